import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import usePullToRefresh from "../hooks/usePullToRefresh";

/** The scrolling body of a form or a detail screen. */
const Scroller = ({ className = "", canRefresh, children, ...rest }) => {
  const pullToRefresh = usePullToRefresh();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={canRefresh ? <RefreshControl {...pullToRefresh} /> : undefined}
      {...rest}
    >
      <View className={`px-5 pt-4 ${className}`} style={{ paddingBottom: 24 + bottom }}>
        {children}
      </View>
    </ScrollView>
  );
};

export default Scroller;
