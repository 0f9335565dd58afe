/** Keeps a date or a phone number on one line. */
export const unbroken = (text) => text.replaceAll(" ", "\u00A0");
