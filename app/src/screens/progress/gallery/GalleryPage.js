import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import AppText from "../../../components/AppText";
import Photo from "../../../components/Photo";
import { FILL_PARENT } from "../../../constants/layout";

const LAYER = {
  isEager: true,
  contentFit: "contain",
  fallback: null,
  style: { ...FILL_PARENT, backgroundColor: "transparent" },
};

/** The thumbnail shows at once. The full photo is fetched only for the page in view. */
const GalleryPage = ({ fileUrl, number, isCurrent, frame, stage }) => {
  const { t } = useTranslation();
  const { zoom, shiftX, shiftY, aspect } = stage;
  const [ownAspect, setOwnAspect] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const measure = ({ source }) => setOwnAspect(source.width / source.height);

  useEffect(() => {
    if (isCurrent && ownAspect) aspect.set(ownAspect);
  }, [aspect, isCurrent, ownAspect]);

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: isCurrent ? shiftX.get() : 0 },
      { translateY: isCurrent ? shiftY.get() : 0 },
      { scale: isCurrent ? zoom.get() : 1 },
    ],
  }));

  return (
    <Animated.View style={[{ position: "absolute", top: 0 }, frame, zoomed]}>
      <Photo {...LAYER} fileUrl={fileUrl} onLoad={measure} />
      {isCurrent && (
        <Photo
          {...LAYER}
          isFullSize
          fileUrl={fileUrl}
          label={t("common.photos.numbered", { number })}
          onLoad={measure}
          onError={() => setHasFailed(true)}
        />
      )}
      {hasFailed && !ownAspect && (
        <View className="flex-1 justify-center px-16">
          <AppText tone="inverse" className="text-center">
            {t("progress.gallery.failed")}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
};

export default GalleryPage;
