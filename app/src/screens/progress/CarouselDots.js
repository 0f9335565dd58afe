import { View } from "react-native";

const MOST_DOTS = 7;

/** With many photos the dots are a window that follows the current one. */
const CarouselDots = ({ count, index }) => {
  const shown = Math.min(count, MOST_DOTS);
  const first = Math.max(0, Math.min(index - Math.floor(shown / 2), count - shown));
  return (
    <View aria-hidden className="flex-row gap-1.5 rounded-full bg-ink/40 px-2 py-1.5">
      {Array.from({ length: shown }, (_, at) => (
        <View
          key={at}
          className={`h-1.5 rounded-full ${first + at === index ? "w-4 bg-page" : "w-1.5 bg-page/60"}`}
        />
      ))}
    </View>
  );
};

export default CarouselDots;
