import { colours } from "@portal/domain/look";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { RAISED } from "../constants/layout";
import AppText from "./AppText";
import Frost from "./Frost";
import Tappable from "./Tappable";

const ToastCapsule = ({ type, text1, text2, isVisible, hide, onPress }) => {
  const [Icon, colour] =
    type === "error" ? [CircleAlert, colours.bad] : [CircleCheck, colours.action];
  if (!isVisible) return null;
  return (
    <View role="alert" className="w-[94%] rounded-[28px]" style={RAISED}>
      <Tappable
        onPress={() => (hide(), onPress())}
        className="min-h-14 flex-row items-center gap-3 overflow-hidden rounded-[28px] px-5 py-3"
      >
        <Frost />
        <Icon size={22} color={colour} />
        <View className="flex-1">
          <AppText variant="label">{text1}</AppText>
          {Boolean(text2) && <AppText tone="neutral">{text2}</AppText>}
        </View>
      </Tappable>
    </View>
  );
};

export default ToastCapsule;
