// What the gateway's word does to a payment, whether it called us or we asked.
import { dayInIndia } from "@portal/domain/dates";
import { rupees } from "@portal/domain/money";
import { Problem } from "@portal/domain/problems";
import {
  failPayment,
  lockPayment,
  noteCheckout,
  recordPayment,
  settleLocked,
} from "#modules/payments/service";

export const CURRENCY = "INR";

const CLOSED = { checkoutUrl: null, chaseAt: null };

const isCounted = (ctx, providerRef) =>
  ctx.db
    .selectFrom("payments")
    .select("id")
    .where((row) => row.and({ providerRef, status: "succeeded", method: "gateway" }))
    .executeTakeFirst();

async function takeMoney(ctx, payment, { checkoutId, amount, paidAt }) {
  const receivedOn = dayInIndia(Math.min(new Date(paidAt ?? ctx.clock.now()), ctx.clock.now()));
  const facts = { method: "gateway", providerRef: checkoutId, receivedOn };
  if (payment.status !== "succeeded" && !payment.claimedAt) {
    await settleLocked(ctx, payment, facts);
    return;
  }
  if (await isCounted(ctx, checkoutId)) return;
  // The payment already stands for other money, or for a transfer that staff must decide.
  const { bookingId, targetType, targetId, payerName, createdBy } = payment;
  const sameTarget = { bookingId, targetType, targetId, payerName, createdBy };
  await recordPayment(ctx, { ...sameTarget, ...facts, amount });
}

/** Safe to repeat, and in any order. */
export async function applyOutcome(ctx, outcome) {
  const payment = await lockPayment(ctx, outcome.paymentId);
  const expected = payment.askedAmount ?? payment.amount;
  if (outcome.amount !== expected || outcome.currency !== CURRENCY) {
    const reported = `${outcome.amount} in ${outcome.currency} minor units`;
    const asked = `${payment.reference} is for ${rupees(expected)}`;
    throw new Problem("invalid", `${asked}, but the gateway reported ${reported}`);
  }
  if (outcome.status === "pending") return;
  const isCurrent = (payment.providerRef ?? outcome.checkoutId) === outcome.checkoutId;
  if (isCurrent && payment.checkoutUrl) await noteCheckout(ctx, payment, CLOSED);
  if (outcome.status === "succeeded") await takeMoney(ctx, payment, outcome);
  else if (isCurrent && !payment.claimedAt) {
    await failPayment(ctx, payment.id, "declined", outcome.reason);
  }
}
