import { View } from "react-native";
import AppText from "./AppText";

/** Label and value rows, from `[label, value]` pairs. Those with no value are left out. */
const Facts = ({ rows }) => (
  <View>
    {rows
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <View
          key={label}
          className="flex-row flex-wrap justify-between gap-x-4 border-b border-fill py-3"
        >
          <AppText tone="muted">{label}</AppText>
          <AppText variant="label" selectable className="shrink">
            {value}
          </AppText>
        </View>
      ))}
  </View>
);

export default Facts;
