import { KeyboardAvoidingView } from "react-native-keyboard-controller";

const AboveKeyboard = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
    {children}
  </KeyboardAvoidingView>
);

export default AboveKeyboard;
