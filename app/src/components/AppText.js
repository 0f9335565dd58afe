import { useContext } from "react";
import TextGrowth from "../contexts/TextGrowth";
import CappedText from "./CappedText";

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

// Type that is already large grows less, so that a crore amount still fits its line.
const MOST_GROWTH = {
  title: 1.35,
  amount: 1.5,
  section: 1.65,
  header: 1.8,
  button: 1.85,
  row: 1.85,
};

/** On a grey fill use the `neutral` tone: `muted` is too faint there. */
const AppText = ({ variant = "body", tone = "ink", className = "", ...rest }) => (
  <CappedText
    maxFontSizeMultiplier={Math.min(useContext(TextGrowth), MOST_GROWTH[variant] ?? Infinity)}
    className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    {...rest}
  />
);

export default AppText;
