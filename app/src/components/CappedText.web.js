import { Text } from "react-native";
import useTextScale from "../hooks/useTextScale";

// A browser ignores `maxFontSizeMultiplier`.
const CappedText = ({ maxFontSizeMultiplier: cap, style, ...rest }) => {
  const scale = useTextScale();
  return <Text style={scale > cap ? [style, { zoom: cap / scale }] : style} {...rest} />;
};

export default CappedText;
