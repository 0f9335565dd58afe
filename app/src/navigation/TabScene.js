import { View } from "react-native";
import useOnScreen from "../hooks/useOnScreen";

/** A browser keeps covered tabs in the page, where the Tab key would otherwise reach them. */
const TabScene = ({ children }) => (
  <View inert={!useOnScreen()} className="flex-1">
    {children}
  </View>
);

export default TabScene;
