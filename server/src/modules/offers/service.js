import { notify } from "#modules/notifications/service";
import { insertRow } from "#platform/queries";

export async function publishOffer(ctx, input) {
  const offer = await insertRow(ctx, "offers", input);
  if (offer.validUntil < ctx.clock.today()) return offer;
  const customers = await ctx.db.selectFrom("memberships").select("userId").distinct().execute();
  await notify(
    ctx,
    { userIds: customers.map((customer) => customer.userId) },
    {
      category: "offers",
      title: offer.title,
      body: "A new offer for our customers.",
      link: { screen: "Offers" },
    },
  );
  return offer;
}

/** `subject` is `{offerId}` or `{projectId}`. */
export function setInterest(ctx, userId, subject, isInterested) {
  const interest = { userId, ...subject };
  if (!isInterested)
    return ctx.db
      .deleteFrom("interests")
      .where((row) => row.and(interest))
      .execute();
  return ctx.db
    .insertInto("interests")
    .values({ ...interest, createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
