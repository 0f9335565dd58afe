import { View } from "react-native";

// The browser's Switch is an input of its own, which cannot sit inside the row's control.
const SwitchMark = ({ isOn }) => (
  <View className={`w-12 rounded-full p-0.5 ${isOn ? "items-end bg-action" : "bg-muted"}`}>
    <View className="h-6 w-6 rounded-full bg-page" />
  </View>
);

export default SwitchMark;
