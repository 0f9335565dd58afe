import { View } from "react-native";
import AppText from "../../components/AppText";
import Tappable from "../../components/Tappable";

/** A title with its amount opposite, and lines of detail that keep the full width. */
const MoneyRow = ({ title, amount, tone, isStruck, details, children, ...rest }) => {
  const Surface = rest.onPress ? Tappable : View;
  return (
    <Surface className="min-h-14 gap-0.5 border-b border-fill py-4" {...rest}>
      <View className="flex-row items-start gap-4">
        <AppText variant="row" className="flex-1">
          {title}
        </AppText>
        <AppText
          variant="button"
          tone={isStruck ? "muted" : tone}
          className={isStruck ? "line-through" : ""}
        >
          {amount}
        </AppText>
      </View>
      {details.filter(Boolean).map((detail) => (
        <AppText key={detail} tone="muted">
          {detail}
        </AppText>
      ))}
      {Boolean(children) && <View className="mt-1">{children}</View>}
    </Surface>
  );
};

export default MoneyRow;
