import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH } from "../constants/layout";

const useColumnWidth = () => Math.min(useWindowDimensions().width, COLUMN_WIDTH);

export default useColumnWidth;
