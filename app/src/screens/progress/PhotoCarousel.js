import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { scheduleOnRN } from "react-native-worklets";
import AppText from "../../components/AppText";
import Photo from "../../components/Photo";
import Tappable from "../../components/Tappable";
import { GUTTER } from "../../constants/layout";
import useColumnWidth from "../../hooks/useColumnWidth";
import { openScreen } from "../../navigation/openScreen";
import CarouselDots from "./CarouselDots";
import { turnOf } from "./swipes";

const DRAG_DISTANCE = 10;

// The carousel takes sideways drags only, so that the feed still scrolls from a photo.
const SCROLLS_VERTICALLY = { touchAction: "pan-y" };

/** Only the thumbnail in view is fetched, and its neighbours from the first swipe on. */
const PhotoCarousel = ({ photoUrls, caption }) => {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const width = useColumnWidth() - 2 * GUTTER;
  const size = { width, height: Math.round((width * 3) / 4) };
  const total = photoUrls.length;
  const pressedAt = useRef(NaN);
  const carousel = useRef(null);
  const [isBrowsing, setIsBrowsing] = useState(false);

  // The carousel's own paging goes by speed alone, and so undoes a slow drag however long it was.
  const configureDrag = useCallback(
    (gesture) => {
      function turnBy(step) {
        const next = Math.max(0, Math.min(index + step, total - 1));
        setIndex(next);
        carousel.current?.scrollTo({ index: next });
      }
      gesture.activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE]).failOffsetY([-14, 14]);
      gesture.onEnd((release) => {
        "worklet";
        scheduleOnRN(turnBy, turnOf(release));
      });
      Object.assign(gesture.config, SCROLLS_VERTICALLY);
    },
    [index, total],
  );

  // A browser ends a mouse drag with a click, which must not open the gallery.
  function open({ nativeEvent }, at) {
    const wasDragged = Math.abs(nativeEvent.pageX - pressedAt.current) > DRAG_DISTANCE;
    pressedAt.current = NaN;
    if (!wasDragged) openScreen("Gallery", { photoUrls, index: at, caption });
  }

  const slide = ({ item, index: at }) => (
    <Tappable
      aria-hidden={at !== index}
      tabIndex={at === index ? 0 : -1}
      style={SCROLLS_VERTICALLY}
      onPointerDown={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX)}
      onPress={(event) => open(event, at)}
    >
      <View style={{ pointerEvents: "none" }}>
        <Photo
          fileUrl={item}
          isEager={isBrowsing}
          label={t("progress.photoOf", { number: at + 1, total, caption })}
          style={size}
        />
      </View>
    </Tappable>
  );

  if (total === 1) {
    return (
      <View className="overflow-hidden rounded-photo">
        {slide({ item: photoUrls[0], index: 0 })}
      </View>
    );
  }
  return (
    <View className="overflow-hidden rounded-photo bg-fill">
      <Carousel
        ref={carousel}
        data={photoUrls}
        renderItem={slide}
        loop={false}
        style={size}
        itemSize={width}
        renderWindowSize={isBrowsing ? 2 : 1}
        snapMode="nearest"
        snapMomentum={0}
        onScrollStart={() => setIsBrowsing(true)}
        onConfigurePanGesture={configureDrag}
      />
      <View
        className="absolute inset-0 items-center justify-between p-3"
        style={{ pointerEvents: "none" }}
      >
        <View aria-hidden className="self-end rounded-full bg-ink/70 px-2.5 py-1">
          <AppText variant="tag" tone="inverse">
            {t("progress.counter", { number: index + 1, total })}
          </AppText>
        </View>
        <CarouselDots count={total} index={index} />
      </View>
    </View>
  );
};

export default PhotoCarousel;
