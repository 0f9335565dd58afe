/** Categories that a person can switch off. Alerts are always pushed. */
export const OPTIONAL_CATEGORIES = [
  "payments",
  "progress",
  "documents",
  "tickets",
  "notices",
  "visitors",
  "offers",
  "events",
  "rewards",
];

export const NOTIFICATION_CATEGORIES = ["alerts", ...OPTIONAL_CATEGORIES];

export const wantsPush = (notifyPrefs, category) =>
  category === "alerts" || notifyPrefs[category] !== false;
