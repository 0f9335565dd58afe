import { readSetting, writeSetting } from "#platform/settings";

/** `{name, address, gstin, phone, email, signatory}`, or undefined before staff enter them. */
export const developerOf = (ctx) => readSetting(ctx, "developer");

export const saveDeveloper = (ctx, details) => writeSetting(ctx, "developer", details);
