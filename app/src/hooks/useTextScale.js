import { useWindowDimensions } from "react-native";

/** How many times larger than usual the person has set their text. */
const useTextScale = () => useWindowDimensions().fontScale;

export default useTextScale;
