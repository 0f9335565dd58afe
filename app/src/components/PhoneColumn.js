import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { COLUMN_WIDTH } from "../constants/layout";
import Banners from "./Banners";
import ToastCapsule from "./ToastCapsule";

const capsule = (props) => <ToastCapsule {...props} />;
const TOASTS = { success: capsule, error: capsule };

/** The frame of every screen: clear of the status bar, and centred in a wide window. */
const PhoneColumn = ({ children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 items-center bg-fill">
      <View
        className="w-full flex-1 overflow-hidden bg-page"
        style={{ maxWidth: COLUMN_WIDTH, paddingTop: top }}
      >
        <Banners />
        <View className="flex-1">{children}</View>
        <Toast config={TOASTS} topOffset={top + 12} />
      </View>
    </View>
  );
};

export default PhoneColumn;
