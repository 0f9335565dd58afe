// Spelt out, because Tailwind finds only whole class names.
export const TINTS = {
  good: "bg-good-tint",
  warn: "bg-warn-tint",
  bad: "bg-bad-tint",
  busy: "bg-busy-tint",
  neutral: "bg-neutral-tint",
};
