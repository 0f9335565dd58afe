import { Text, View } from "react-native";
import useAccount from "../hooks/useAccount";

const InitialIcon = ({ color, strokeWidth }) => {
  const { user } = useAccount();
  return (
    <View
      aria-hidden
      className="h-[26px] w-[26px] items-center justify-center rounded-full"
      style={{ borderColor: color, borderWidth: strokeWidth * 0.8 }}
    >
      <Text allowFontScaling={false} className="text-[12px] font-semibold" style={{ color }}>
        {[...(user?.name ?? "")][0]?.toUpperCase()}
      </Text>
    </View>
  );
};

export default InitialIcon;
