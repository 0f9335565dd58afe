import { View } from "react-native";
import AppText from "../../components/AppText";
import Beside from "../../components/Beside";
import Tappable from "../../components/Tappable";

/** A title with its amount opposite, and lines of detail that keep the full width. */
const MoneyRow = ({ title, amount, tone, isStruck, details, children, ...rest }) => {
  const Surface = rest.onPress ? Tappable : View;
  const figure = (
    <AppText
      variant="button"
      tone={isStruck ? "muted" : tone}
      className={isStruck ? "line-through" : ""}
    >
      {amount}
    </AppText>
  );
  return (
    <Surface className="min-h-14 gap-0.5 border-b border-fill py-4" {...rest}>
      <Beside room={140} aside={figure}>
        <AppText variant="row">{title}</AppText>
      </Beside>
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
