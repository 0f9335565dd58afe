import { View } from "react-native";

// A phone's lists draw only the rows around the screen.
const OnceSeen = ({ isEager, ...rest }) => <View {...rest} />;

export default OnceSeen;
