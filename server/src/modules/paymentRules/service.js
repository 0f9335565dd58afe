import { STANDARD_PAYMENT_RULES } from "@portal/domain/payments";
import { readSetting, writeSetting } from "#platform/settings";

const KEY = "paymentRules";

/** `{tdsThreshold, tdsRate, upiLimit}` */
export const paymentRulesOf = async (ctx) => ({
  ...STANDARD_PAYMENT_RULES,
  ...(await readSetting(ctx, KEY)),
});

export const savePaymentRules = (ctx, rules) => writeSetting(ctx, KEY, rules);

/** The rule that the domain's `tdsSplit` takes. */
export async function tdsRule(ctx) {
  const { tdsThreshold, tdsRate } = await paymentRulesOf(ctx);
  return { threshold: tdsThreshold, rate: tdsRate };
}
