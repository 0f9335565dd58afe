import { DAY } from "@portal/domain/dates";
import { fieldProblem, Problem } from "@portal/domain/problems";
import { REFERRAL_POINTS } from "@portal/domain/referrals";
import { announce } from "#modules/notifications/service";
import { addPoints } from "#modules/rewards/service";
import { insertRow, updateRow } from "#platform/queries";
import { throttle } from "#platform/throttle";

// Refusals count too, or the form could be used to learn who our customers are.
const TRIES = {
  limit: 20,
  per: DAY,
  message: "You can send 20 referrals a day. Try again tomorrow",
};

export async function refer(ctx, referrerId, friend) {
  await throttle(ctx, `referral:${referrerId}`, TRIES);
  const customer = await ctx.db
    .selectFrom("users")
    .select("id")
    .where((user) => user.and({ phone: friend.phone, guardProjectId: null }))
    .executeTakeFirst();
  if (customer)
    throw fieldProblem("phone", new Problem("duplicate_referral").message, "duplicate_referral");
  return insertRow(ctx, "referrals", {
    ...friend,
    referrerId,
    status: "submitted",
    createdAt: ctx.clock.now(),
  });
}

export async function setReferralStatus(ctx, referralId, status) {
  const referral = await updateRow(ctx, "referrals", referralId, { status });
  const userId = referral.referrerId;
  if (status === "booked") {
    await addPoints(ctx, {
      userId,
      referralId,
      points: REFERRAL_POINTS,
      reason: `${referral.name} booked a home`,
    });
  }
  await announce(ctx, { userIds: [userId] });
  return referral;
}
