import { BlurView } from "expo-blur";
import { Platform, View } from "react-native";
import { FILL_PARENT } from "../constants/layout";

// Blur is costly on Android, which gets a plain tint.
const CAN_BLUR = Platform.OS !== "android";

/** A frosted backing for its parent. */
const Frost = () => (
  <View style={{ ...FILL_PARENT, zIndex: -1, pointerEvents: "none" }}>
    {CAN_BLUR && <BlurView intensity={70} tint="light" style={FILL_PARENT} />}
    <View className={`flex-1 ${CAN_BLUR ? "bg-page/70" : "bg-page/95"}`} />
  </View>
);

export default Frost;
