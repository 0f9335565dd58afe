import { useEffect } from "react";
import { BackHandler, View } from "react-native";

/** A sheet's content. Android's Back button leaves it. */
const Dialog = ({ label, onLeave, children }) => {
  useEffect(() => {
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => (onLeave(), true));
    return () => backButton.remove();
  }, [onLeave]);

  return (
    <View role="dialog" aria-label={label} aria-modal className="flex-1">
      {children}
    </View>
  );
};

export default Dialog;
