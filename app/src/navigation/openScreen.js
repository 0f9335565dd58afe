import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationHandle = createNavigationContainerRef();

/** Opens a screen by name, whether it is a tab for this person or not. */
export function openScreen(name, params) {
  const isTab = !navigationHandle.getRootState().routeNames.includes(name);
  if (isTab) navigationHandle.navigate("Tabs", { screen: name, params }, { pop: true });
  else navigationHandle.navigate(name, params);
}
