import { ScrollView, View } from "react-native";
import AppText from "./AppText";
import Tappable from "./Tappable";

/** One choice among `options` of `{value, label, count}`: a strip that scrolls, or one that wraps. */
const Chips = ({ label, options, value, onChange, wraps }) => {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${wraps ? "flex-wrap" : "px-5 py-2"}`}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full justify-center rounded-full px-4 ${isChosen ? "bg-selected" : "bg-fill"}`}
          >
            <AppText variant="label" tone={isChosen ? "inverse" : "ink"}>
              {option.count === undefined ? option.label : `${option.label} (${option.count})`}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      {chips}
    </ScrollView>
  );
};

export default Chips;
