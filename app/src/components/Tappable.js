import { Pressable } from "react-native";

/** Anything that can be tapped: it has a role, and shows that it is pressed. */
const Tappable = ({ className = "", role = "button", isDisabled = false, ...rest }) => (
  <Pressable
    role={role}
    disabled={isDisabled}
    className={`active:opacity-60 ${className}`}
    {...rest}
  />
);

export default Tappable;
