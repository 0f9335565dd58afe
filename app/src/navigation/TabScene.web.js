import { useNavigationState, useRoute } from "@react-navigation/native";
import { View } from "react-native";

/** A browser keeps the other tabs in the page, where the Tab key would otherwise reach them. */
const TabScene = ({ children }) => {
  const { key } = useRoute();
  const isChosen = useNavigationState(({ routes, index }) => routes[index].key === key);
  return <View style={{ flex: 1, visibility: isChosen ? undefined : "hidden" }}>{children}</View>;
};

export default TabScene;
