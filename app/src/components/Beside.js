import { View } from "react-native";
import useTextScale from "../hooks/useTextScale";

/**
 * Puts `aside`, such as an amount or a pill, to the right of `children`. It drops below them when
 * they would have less than `room`, which grows with the text size.
 */
const Beside = ({ aside, room = 130, className = "items-start", children }) => (
  <View className={`flex-row flex-wrap gap-x-3 gap-y-1 ${className}`}>
    <View className="shrink grow gap-0.5" style={{ flexBasis: room * useTextScale() }}>
      {children}
    </View>
    {aside}
  </View>
);

export default Beside;
