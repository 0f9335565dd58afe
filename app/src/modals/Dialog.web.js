import { useEffect, useRef } from "react";
import { View } from "react-native";

/** A sheet's content. It borrows the keyboard's focus, and Escape leaves it. */
const Dialog = ({ label, onLeave, children }) => {
  const dialog = useRef(null);

  useEffect(() => {
    const opener = window.document.activeElement;
    if (dialog.current.contains(opener)) return undefined;
    dialog.current.focus({ preventScroll: true });
    return () => opener.focus({ preventScroll: true });
  }, []);

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-label={label}
      aria-modal
      tabIndex={-1}
      // Captured, because a text field keeps its keys to itself.
      onKeyDownCapture={({ key }) => key === "Escape" && onLeave()}
      className="flex-1 outline-none"
    >
      {children}
    </View>
  );
};

export default Dialog;
