import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { reachOf, turnOf } from "../swipes";

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const GLIDE = { duration: 220 };
const CLOSING_DISTANCE = 130;

/** One drag turns the page, closes the gallery or moves a zoomed photo: its start decides which. */
const useGalleryGestures = ({ index, count, width, height, onTurn, onClose }) => {
  const slide = useSharedValue(-index * width);
  const drop = useSharedValue(0);
  const zoom = useSharedValue(1);
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);
  const aspect = useSharedValue(4 / 3);
  const purpose = useSharedValue(null);

  useEffect(() => {
    slide.set(withTiming(-index * width, GLIDE));
    zoom.set(1);
    shiftX.set(0);
    shiftY.set(0);
  }, [index, width, slide, zoom, shiftX, shiftY]);

  const turnBy = (step) => onTurn((current) => clamp(current + step, 0, count - 1));

  /** Keeps the photo's edges from leaving the window's. */
  const place = (scale, x, y, glides) => {
    "worklet";
    const shownWidth = Math.min(width, height * aspect.get()) * scale;
    const roomX = Math.max(0, (shownWidth - width) / 2);
    const roomY = Math.max(0, (shownWidth / aspect.get() - height) / 2);
    const to = (value) => (glides ? withTiming(value, GLIDE) : value);
    zoom.set(to(scale));
    shiftX.set(to(clamp(x, -roomX, roomX)));
    shiftY.set(to(clamp(y, -roomY, roomY)));
  };

  /** The part of the photo under the point stays there. */
  const zoomBy = (factor, point, glides) => {
    "worklet";
    const scale = clamp(zoom.get() * factor, 1, MOST_ZOOM);
    const growth = scale / zoom.get();
    const x = point ? point.x - width / 2 : 0;
    const y = point ? point.y - height / 2 : 0;
    place(scale, x - (x - shiftX.get()) * growth, y - (y - shiftY.get()) * growth, glides);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoomBy(scaleChange, { x: focalX, y: focalY }, false);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }, isTapped) => {
      if (isTapped) zoomBy(zoom.get() > 1 ? 0 : TAP_ZOOM, { x, y }, true);
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => purpose.set(null))
    .onChange(({ translationX, translationY, changeX, changeY, numberOfPointers }) => {
      if (zoom.get() > 1 || numberOfPointers > 1) purpose.set("move");
      if (!purpose.get() && (translationX || translationY)) {
        purpose.set(Math.abs(translationX) > Math.abs(translationY) ? "turn" : "close");
      }
      if (purpose.get() === "move") {
        place(zoom.get(), shiftX.get() + changeX, shiftY.get() + changeY, false);
      }
      if (purpose.get() === "close") drop.set(translationY);
      if (purpose.get() === "turn") {
        const isPastEnd = translationX > 0 ? index === 0 : index === count - 1;
        slide.set(-index * width + translationX / (isPastEnd ? 3 : 1));
      }
    })
    .onEnd((release) => {
      const reachY = reachOf(release.translationY, release.velocityY);
      if (purpose.get() === "close" && Math.abs(reachY) > CLOSING_DISTANCE) {
        scheduleOnRN(onClose);
        return;
      }
      const next = clamp(index + (purpose.get() === "turn" ? turnOf(release) : 0), 0, count - 1);
      drop.set(withTiming(0, GLIDE));
      slide.set(withTiming(-next * width, GLIDE));
      scheduleOnRN(onTurn, next);
    });

  const gesture = Gesture.Simultaneous(pinch, drag, doubleTap);
  return { gesture, slide, drop, zoom, shiftX, shiftY, aspect, turnBy, zoomBy };
};

export default useGalleryGestures;
