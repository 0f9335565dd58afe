// A booking's instalments as its owners see them.
import { sql } from "kysely";
import { summarise } from "@portal/domain/dues";
import { gstSplit } from "@portal/domain/money";
import { tdsSplit, tdsStillOwed } from "@portal/domain/tds";
import { expectedPossessionSql } from "#modules/bookings/service";
import { creditOf, creditSql } from "#modules/ledger/service";
import { tdsRule } from "#modules/paymentRules/service";
import { compiledOnce } from "#platform/compiledOnce";
import { extended } from "#platform/queries";
import { presentInstalment } from "./service.js";

const expectedDate = sql`case when step = 'possession' then (
  select ${expectedPossessionSql} from bookings join units on units.id = bookings.unit_id
  where bookings.id = dues.booking_id) else milestones.planned_date end`;

const pendingPaymentId = sql`(select id from payments where target_id = dues.id and status = 'pending')`;

const rejectedPaymentId = sql`(select case when failure = 'rejected' then id end from payments
  where target_id = dues.id order by created_at desc limit 1)`;

const tdsCredited = sql`(select coalesce(sum(allocations.amount), 0)::bigint
  from allocations join payments on payments.id = allocations.payment_id
  where due_id = dues.id and method = 'tds')`;

const tdsInReview = sql`(select coalesce(sum(amount), 0)::bigint from tds_proofs
  where instalment_id = dues.id and status = 'submitted')`;

function tdsOf(instalment, booking, rule) {
  const { tds } = tdsSplit(instalment.amount, booking, rule);
  if (tds === 0) return undefined;
  const { outstanding, tdsCredited: credited, tdsInReview: inReview } = instalment;
  const owed = tdsStillOwed(outstanding, { tds, credited });
  return { rate: rule.rate, amount: tds, credited, inReview, ...owed };
}

const instalmentRows = compiledOnce((ctx, { bookingId }, hasTds) =>
  ctx.db
    .selectFrom("dues")
    .leftJoin("milestones", "milestones.id", "dues.milestoneId")
    .select(["dues.id", "label", "amount", "paidAmount", "dueDate", "milestoneId", "step"])
    .select([expectedDate.as("expectedDate"), creditSql(bookingId, "instalment").as("credit")])
    .select([pendingPaymentId.as("pendingPaymentId"), rejectedPaymentId.as("rejectedPaymentId")])
    .$if(hasTds, (query) =>
      query.select([tdsCredited.as("tdsCredited"), tdsInReview.as("tdsInReview")]),
    )
    .where("dues.bookingId", "=", bookingId)
    .where("kind", "=", "instalment")
    .orderBy("dueDate")
    .orderBy("dues.seq"),
);

/** Dated instalments in date order, then the rest in the plan's order, with their totals. */
export async function ownersSchedule(ctx, booking) {
  const { bookingId, unitId, gstRate } = booking;
  const [today, rule] = [ctx.clock.today(), await tdsRule(ctx)];
  const rows = await instalmentRows(ctx, booking, booking.price >= rule.threshold);
  const items = rows.map((row) => {
    const instalment = presentInstalment(row, today);
    const { gst } = gstSplit(row.amount, gstRate);
    return extended(instalment, { unitId, gstRate, gst, tds: tdsOf(instalment, booking, rule) });
  });
  const credit = rows[0]?.credit ?? (await creditOf(ctx, bookingId, "instalment"));
  return { items, summary: { credit, ...summarise(rows, today) } };
}

/** The first that needs something from the buyer, or else the first that is waiting for staff. */
export function nextInstalment(items) {
  const owed = items.filter((item) => item.outstanding > 0);
  return owed.find((item) => item.outstanding > (item.tds?.inReview ?? 0)) ?? owed[0] ?? null;
}
