import { View } from "react-native";
import { RAISED } from "../constants/layout";
import Tappable from "./Tappable";

const Card = ({ className = "", ...rest }) => {
  const Surface = rest.onPress ? Tappable : View;
  return <Surface style={RAISED} className={`rounded-card bg-page p-5 ${className}`} {...rest} />;
};

export default Card;
