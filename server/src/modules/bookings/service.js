import { sql } from "kysely";
import { unitLabelSql } from "#modules/homes/service";
import { announce } from "#modules/notifications/service";
import { firstOrNotFound, insertRow, insertRows, rowById } from "#platform/queries";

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

export async function createBooking(ctx, { ownerIds, ...terms }) {
  const { projectId } = await rowById(ctx, "units", terms.unitId);
  const booking = await insertRow(ctx, "bookings", { ...terms, projectId });
  const owner = (userId) => ({ bookingId: booking.id, userId, relation: "owner" });
  await insertRows(ctx, "members", [...new Set(ownerIds)].map(owner));
  await announce(ctx, { bookingIds: [booking.id] });
  return booking;
}
