import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { COLUMN_WIDTH, FILL_PARENT } from "../constants/layout";

const SWEEP = ["#FFFFFF00", "#FFFFFFB0", "#FFFFFF00"];
const ROW = ["mt-4 h-4 w-2/3 rounded-full", "mb-3 h-3 w-1/3 rounded-full"];
const PHOTO = ["mt-2 h-56 rounded-photo", ...ROW];
const SHAPES = {
  row: ROW,
  rows: [ROW, ROW, ROW, ROW, ROW].flat(),
  summary: [["mt-2 h-40 rounded-card"], ROW, ROW, ROW].flat(),
  photos: [PHOTO, PHOTO].flat(),
};

/** Stands in for content that is loading. `shape` is rows, summary, photos, or row within a page. */
const Skeleton = ({ shape = "rows" }) => {
  const { t } = useTranslation();
  const position = useSharedValue(-COLUMN_WIDTH);
  useEffect(
    () => position.set(withRepeat(withTiming(COLUMN_WIDTH, { duration: 1600 }), -1)),
    [position],
  );
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() }] }));

  return (
    <View
      role="progressbar"
      aria-label={t("common.loading")}
      className={`gap-2 overflow-hidden ${shape === "row" ? "" : "px-5"}`}
    >
      {SHAPES[shape].map((bone, index) => (
        <View key={index} className={`bg-fill ${bone}`} />
      ))}
      <Animated.View style={[FILL_PARENT, sweep]}>
        <LinearGradient
          colors={SWEEP}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={FILL_PARENT}
        />
      </Animated.View>
    </View>
  );
};

export default Skeleton;
