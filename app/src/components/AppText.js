import { Text } from "react-native";

const VARIANTS = {
  title: "text-title font-bold",
  amount: "text-amount font-bold",
  section: "text-section font-semibold",
  header: "text-header font-semibold",
  button: "text-row font-semibold",
  row: "text-row font-medium",
  label: "text-body font-semibold",
  body: "text-body",
  tag: "text-detail font-semibold",
  detail: "text-detail",
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  neutral: "text-neutral",
  inverse: "text-page",
  action: "text-action",
  good: "text-good",
  warn: "text-warn",
  bad: "text-bad",
  busy: "text-busy",
};

/** On a grey fill use the `neutral` tone: `muted` is too faint there. */
const AppText = ({ variant = "body", tone = "ink", className = "", ...rest }) => (
  <Text className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...rest} />
);

export default AppText;
