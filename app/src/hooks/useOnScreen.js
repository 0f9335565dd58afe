import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

/** False while another screen or tab covers this one. Always true outside a screen. */
const useOnScreen = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const stops = ["focus", "blur"].map((event) => navigation?.addListener(event, listener));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};

export default useOnScreen;
