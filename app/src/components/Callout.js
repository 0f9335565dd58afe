import { View } from "react-native";
import { TINTS } from "../constants/tints";
import AppText from "./AppText";

const Callout = ({ tone = "neutral", title, text, className = "", children }) => (
  <View className={`gap-1 rounded-field p-4 ${TINTS[tone]} ${className}`}>
    {Boolean(title) && (
      <AppText variant="label" tone={tone}>
        {title}
      </AppText>
    )}
    {Boolean(text) && <AppText tone={tone}>{text}</AppText>}
    {children}
  </View>
);

export default Callout;
