import { PAPER_NAMES, PAPERS } from "@portal/domain/documents";

/** name → label, for a list of choices. */
export const paperLabels = (names = PAPER_NAMES) =>
  Object.fromEntries(names.map((name) => [name, PAPERS[name].label]));

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;
