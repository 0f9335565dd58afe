import { dayInIndia } from "@portal/domain/dates";
import { Problem } from "@portal/domain/problems";
import { failPayment, lockPayment, settlePayment } from "#modules/payments/service";
import { originOf } from "#platform/origin";
import { updateRow } from "#platform/queries";
import { standardProvider } from "./provider.js";

export { signedHeaders, verifySigned } from "./provider.js";

const CURRENCY = "INR";

function providerOf({ config }) {
  if (!config.gateway) throw new Problem("not_found");
  return standardProvider(config.gateway);
}

/** The address of the payment's one checkout, opened at the gateway if need be. */
export async function checkoutUrlOf(root, payment, returnUrl) {
  if (payment.checkoutUrl) return payment.checkoutUrl;
  const { id: paymentId, reference, amount } = payment;
  const callbackUrl = `${originOf(root)}/gateway/callback`;
  const checkout = await providerOf(root)
    .startCheckout({ paymentId, reference, amount, currency: CURRENCY, returnUrl, callbackUrl })
    .catch((error) => {
      root.log.error({ reason: error.message }, "Gateway failed");
      throw new Problem("unavailable", "Online payment is not answering. Nothing was charged");
    });
  return root.transact(async (ctx) => {
    const current = await lockPayment(ctx, paymentId);
    if (current.status !== "pending") return returnUrl;
    if (current.checkoutUrl) return current.checkoutUrl;
    await updateRow(ctx, "payments", paymentId, {
      providerRef: checkout.id,
      checkoutUrl: checkout.url,
    });
    return checkout.url;
  });
}

async function applyOutcome(ctx, outcome) {
  const payment = await lockPayment(ctx, outcome.paymentId);
  if (outcome.amount !== payment.amount || outcome.currency !== CURRENCY) {
    throw new Problem("invalid", "The amount or currency differs from the payment's");
  }
  if (outcome.status === "failed") await failPayment(ctx, payment.id, "declined", outcome.reason);
  if (outcome.status !== "succeeded") return;
  const receivedOn = dayInIndia(outcome.paidAt ?? ctx.clock.now());
  await settlePayment(ctx, payment.id, {
    method: "gateway",
    providerRef: outcome.checkoutId,
    receivedOn,
  });
}

export async function receiveCallback(ctx, rawBody, headers) {
  const { eventId, ...outcome } = providerOf(ctx).verifyCallback(rawBody, headers);
  const isNew = await ctx.db
    .insertInto("gatewayEvents")
    .values({ id: eventId, receivedAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (isNew) await applyOutcome(ctx, outcome);
}

/** Asks the gateway about open checkouts, in case a callback was lost. */
export async function chaseCheckouts(root) {
  if (!root.config.gateway) return;
  const open = await root.db
    .selectFrom("payments")
    .select("providerRef")
    .where("status", "=", "pending")
    .where("checkoutUrl", "is not", null)
    .execute();
  for (const { providerRef } of open) {
    await providerOf(root)
      .askStatus(providerRef)
      .then((outcome) => root.transact((ctx) => applyOutcome(ctx, outcome)))
      .catch((error) => root.log.warn({ reason: error.message }, "Gateway gave no status"));
  }
}
