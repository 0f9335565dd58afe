// An audience is `{userIds}`, or `{bookingIds}` or `{projectId}` narrowed by `tower`,
// `ownersOnly`, `role` and `exceptUserId`. It is resolved from the database each time.
import { isAmong } from "#platform/queries";

async function peopleIn(ctx, audience) {
  const { userIds, bookingIds, projectId, tower, ownersOnly, role, exceptUserId } = audience;
  if (userIds) return userIds.map((userId) => ({ userId, bookingId: null, unitId: null }));
  return ctx.db
    .selectFrom("memberships")
    .select(["userId", "bookingId", "unitId"])
    .$if(Boolean(bookingIds), (query) => query.where(isAmong("bookingId", bookingIds)))
    .$if(!bookingIds, (query) => query.distinctOn("userId").where("projectId", "=", projectId))
    .$if(Boolean(tower), (query) => query.where("tower", "=", tower))
    .$if(Boolean(ownersOnly), (query) => query.where("relation", "=", "owner"))
    .$if(Boolean(role), (query) => query.where("role", "=", role))
    .$if(Boolean(exceptUserId), (query) => query.where("userId", "!=", exceptUserId))
    .execute();
}

const idsOf = (people) => [...new Set(people.map((person) => person.userId))];

/** Tells open apps that something changed. They then fetch again what they show. */
export async function announce(ctx, audience) {
  ctx.live.send(ctx, idsOf(await peopleIn(ctx, audience)), "changed", {});
}

const ROWS_PER_INSERT = 500;

/**
 * Adds `{category, title, body, link: {screen, params}, onceKey?}` to each person's feed, and
 * announces it. A message with a `onceKey` reaches each person once. `message` may be a function
 * of the booking's id.
 */
export async function notify(ctx, audience, message) {
  const people = await peopleIn(ctx, audience);
  const rows = people.map(({ userId, bookingId, unitId }) => {
    const { link, ...text } = typeof message === "function" ? message(bookingId) : message;
    const ownersOnly = Boolean(audience.ownersOnly);
    const createdAt = ctx.clock.now();
    return { ...text, userId, bookingId, ownersOnly, link: { ...link, unitId }, createdAt };
  });
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const added = await ctx.db
      .insertInto("notifications")
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .execute();
    ctx.live.send(ctx, idsOf(added), "changed", {});
  }
}

/** Who hears about a booking's instalments or bills. */
export const payersOf = (bookingId, kind) => ({
  bookingIds: [bookingId],
  ownersOnly: kind === "instalment",
});
