// The only writer of allocations and paid amounts. Lock the booking before any change to its
// money; to change many bookings, lock them all first.
import { sql } from "kysely";
import { rebalance } from "@portal/domain/allocation";
import { financialYear } from "@portal/domain/dates";
import { rupees } from "@portal/domain/money";
import { Problem } from "@portal/domain/problems";
import { isAmong } from "#platform/queries";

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
  const { rows } = await sql`
    select given.id as booking_id,
      (select coalesce(json_agg(json_build_object('id', id, 'label', label, 'amount', amount,
          'dueDate', due_date, 'lateFee', late_fee, 'paidAmount', paid_amount,
          'paidOnTime', paid_on_time, 'milestoneId', milestone_id) order by seq), '[]')
        from dues where booking_id = given.id and kind = ${kind}) as dues,
      (select coalesce(json_agg(json_build_object('id', id, 'amount', amount, 'targetId', target_id,
          'receivedOn', received_on) order by settled_at, received_on, id), '[]')
        from payments where booking_id = given.id and target_type = ${kind}
          and status = 'succeeded' and reversed_at is null) as payments,
      (select coalesce(json_agg(json_build_object('paymentId', payment_id, 'dueId', due_id,
          'amount', allocations.amount) order by allocations.id), '[]')
        from allocations join dues on dues.id = due_id
        where allocations.booking_id = given.id and dues.booking_id = given.id
          and kind = ${kind}) as allocations,
      (select coalesce(sum(amount), 0)::bigint
        from refunds where booking_id = given.id and kind = ${kind}) as refunded
    from unnest(${bookingIds}::uuid[]) with ordinality as given (id, place)
    order by place`.execute(ctx.db);
  const today = ctx.clock.today();
  return rows.map((account) => ({ ...account, today }));
}

function saveChanges(ctx, allocations, dues) {
  const column = (name) => dues.map((due) => due[name]);
  return sql`
    with appended as (
      insert into allocations (booking_id, payment_id, due_id, amount, at)
      select given.*, ${ctx.clock.now()}::timestamptz
      from json_to_recordset(${JSON.stringify(allocations)}::text::json)
        as given ("bookingId" uuid, "paymentId" uuid, "dueId" uuid, amount bigint))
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
    rows.push(...result.changes.map((change) => ({ ...change, bookingId })));
    const hasChanged = ({ paidAmount, paidOnTime }, at) =>
      paidAmount !== before[at].paidAmount || paidOnTime !== before[at].paidOnTime;
    changedDues.push(...result.dues.filter(hasChanged));
    return result;
  });
  if (rows.length + changedDues.length > 0) await saveChanges(ctx, rows, changedDues);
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
