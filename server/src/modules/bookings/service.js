import { sql } from "kysely";
import { fieldProblem } from "@portal/domain/problems";
import { unitLabelSql } from "#modules/homes/service";
import { announce } from "#modules/notifications/service";
import { firstOrNotFound, insertRows, isAmong, rowById } from "#platform/queries";

const ownerNamesSql = sql`array(
  select users.name from members join users on users.id = members.user_id
  where members.booking_id = bookings.id and members.relation = 'owner' order by members.seq)`;

/** Bookings, ended ones included, with the names that staff and papers know them by. */
export const describedBookings = (ctx) =>
  ctx.db
    .selectFrom("bookings")
    .innerJoin("units", "units.id", "bookings.unitId")
    .innerJoin("projects", "projects.id", "bookings.projectId")
    .selectAll("bookings")
    .select([
      "units.tower",
      "projects.name as projectName",
      unitLabelSql.as("unitLabel"),
      ownerNamesSql.as("ownerNames"),
    ]);

/** One booking, with what its papers print about the project. */
export const bookingParticulars = (ctx, bookingId) =>
  firstOrNotFound(
    describedBookings(ctx)
      .select([
        "projects.reraNumber",
        "projects.receiptPrefix",
        "projects.city",
        "projects.bankAccount",
      ])
      .where("bookings.id", "=", bookingId),
  );

/** Guards see every home's visitors, so a guard's number never belongs to a home. */
export async function refuseNonCustomers(ctx, userIds, field) {
  const outsider = await ctx.db
    .selectFrom("users")
    .select(["name", "guardProjectId"])
    .where(isAmong("id", userIds))
    .where((user) =>
      user.or([user("guardProjectId", "is not", null), user("erasedAt", "is not", null)]),
    )
    .executeTakeFirst();
  if (!outsider) return;
  throw fieldProblem(
    field,
    outsider.guardProjectId
      ? `This number belongs to ${outsider.name}, a guard, and cannot be added to a home`
      : "This person's data has been erased",
  );
}

/**
 * Each is `{unitId, ownerIds, price, gstRate, bookedOn}` with any other column of `bookings`.
 * Gives `{id, unitId, projectId}` for each, in order. It adds no instalments.
 */
export async function createBookings(ctx, entries) {
  const units = await ctx.db
    .selectFrom("units")
    .select(["id", "projectId"])
    .where(
      isAmong(
        "id",
        entries.map((entry) => entry.unitId),
      ),
    )
    .execute();
  const projectIds = new Map(units.map((unit) => [unit.id, unit.projectId]));
  const rows = entries.map(({ ownerIds: _, ...terms }) => {
    if (!projectIds.has(terms.unitId)) throw fieldProblem("unitId", "This unit does not exist");
    return { ...terms, projectId: projectIds.get(terms.unitId) };
  });
  await refuseNonCustomers(
    ctx,
    entries.flatMap((entry) => entry.ownerIds),
    "owners",
  );
  const bookings = await insertRows(ctx, "bookings", rows, ["id", "unitId", "projectId"]);
  const owners = bookings.flatMap(({ id: bookingId }, at) =>
    [...new Set(entries[at].ownerIds)].map((userId) => ({ bookingId, userId, relation: "owner" })),
  );
  await insertRows(ctx, "members", owners);
  await announce(ctx, { bookingIds: bookings.map((booking) => booking.id) });
  return bookings;
}

export async function createBooking(ctx, entry) {
  const [{ id }] = await createBookings(ctx, [entry]);
  return rowById(ctx, "bookings", id);
}
