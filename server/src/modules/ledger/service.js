// The only writer of allocations and paid amounts. Lock the booking before any change to its
// money; to change many bookings, lock them all first.
import { sql } from "kysely";
import { rebalance } from "@portal/domain/allocation";
import { financialYear } from "@portal/domain/dates";
import { rupees, sumOf } from "@portal/domain/money";
import { Problem } from "@portal/domain/problems";
import { loadRows } from "#platform/bulk";
import { groupBy, isAmong } from "#platform/queries";

export { outstandingSql } from "./dueSql.js";

export const lockBookings = (ctx, bookingIds) =>
  ctx.db
    .selectFrom("bookings")
    .select("id")
    .where(isAmong("id", bookingIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

export const standingPayments = (ctx, kind) =>
  ctx.db
    .selectFrom("payments")
    .where("payments.targetType", "=", kind)
    .where("payments.status", "=", "succeeded")
    .where("payments.reversedAt", "is", null);

/** Each booking's records of one kind, in the form that the domain's `rebalance` takes. */
export async function loadAccounts(ctx, bookingIds, kind) {
  const byBooking = async (query, table) =>
    groupBy(await query.where(isAmong(`${table}.bookingId`, bookingIds)).execute(), "bookingId");
  const ofKind = (table) => ctx.db.selectFrom(table).selectAll().where("kind", "=", kind);
  const dues = await byBooking(ofKind("dues").orderBy("seq"), "dues");
  const refunds = await byBooking(ofKind("refunds"), "refunds");
  const payments = await byBooking(
    standingPayments(ctx, kind)
      .select(["id", "bookingId", "amount", "targetId", "receivedOn"])
      .orderBy("settledAt")
      .orderBy("receivedOn")
      .orderBy("id"),
    "payments",
  );
  const allocations = await byBooking(
    ctx.db
      .selectFrom("allocations")
      .innerJoin("dues", "dues.id", "allocations.dueId")
      .selectAll("allocations")
      .where("dues.kind", "=", kind)
      .orderBy("allocations.id"),
    "allocations",
  );
  return bookingIds.map((bookingId) => ({
    bookingId,
    dues: dues.get(bookingId) ?? [],
    payments: payments.get(bookingId) ?? [],
    allocations: allocations.get(bookingId) ?? [],
    refunded: sumOf(refunds.get(bookingId) ?? []),
    today: ctx.clock.today(),
  }));
}

function savePaidFigures(ctx, dues) {
  const column = (name) => dues.map((due) => due[name]);
  return sql`
    update dues set paid_amount = figures.paid, paid_on_time = figures.on_time
    from unnest(${column("id")}::uuid[], ${column("paidAmount")}::bigint[], ${column("paidOnTime")}::bigint[])
      as figures (id, paid, on_time)
    where dues.id = figures.id`.execute(ctx.db);
}

/**
 * Allocates whatever a change to these locked bookings has freed or made due.
 * Returns `{changes, dues, credit}` for each.
 */
export async function rebalanceAccounts(ctx, bookingIds, kind) {
  const rows = [];
  const changedDues = [];
  const results = (await loadAccounts(ctx, [...new Set(bookingIds)], kind)).map((account) => {
    const result = rebalance(account);
    if (result.credit < 0) {
      const excess = rupees(-result.credit);
      throw new Problem("wrong_state", `Refunds would exceed the money received by ${excess}`);
    }
    const { bookingId, dues: before } = account;
    rows.push(...result.changes.map((change) => ({ ...change, bookingId, at: ctx.clock.now() })));
    const hasChanged = ({ paidAmount, paidOnTime }, at) =>
      paidAmount !== before[at].paidAmount || paidOnTime !== before[at].paidOnTime;
    changedDues.push(...result.dues.filter(hasChanged));
    return result;
  });
  await loadRows(ctx, "allocations", rows);
  if (changedDues.length > 0) await savePaidFigures(ctx, changedDues);
  return results;
}

/** Money received that no due has taken and that was not refunded, as an SQL expression. */
export const creditSql = (bookingId, kind) => sql`(
  (select coalesce(sum(amount), 0) from payments where booking_id = ${bookingId}
    and target_type = ${kind} and status = 'succeeded' and reversed_at is null)
  - (select coalesce(sum(paid_amount), 0) from dues where booking_id = ${bookingId} and kind = ${kind})
  - (select coalesce(sum(amount), 0) from refunds where booking_id = ${bookingId} and kind = ${kind})
)::bigint`;

export async function creditOf(ctx, bookingId, kind) {
  const query = ctx.db.selectNoFrom(creditSql(bookingId, kind).as("credit"));
  return (await query.executeTakeFirst()).credit;
}

/** The next number of a project's series. Its row stays locked, so a rollback leaves no gap. */
export async function nextSerial(ctx, projectId, series, day) {
  const year = financialYear(day);
  const { last } = await ctx.db
    .insertInto("counters")
    .values({ projectId, series, financialYear: year, last: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["projectId", "series", "financialYear"])
        .doUpdateSet({ last: sql`counters.last + 1` }),
    )
    .returning("last")
    .executeTakeFirst();
  return { year, serial: last };
}
