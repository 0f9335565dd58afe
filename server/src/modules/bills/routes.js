import * as z from "zod";
import { duesOf } from "@portal/domain/bills";
import {
  BILL_STATUSES,
  billStatus,
  lateFeeCharged,
  outstandingOn,
  payableOn,
  summarise,
} from "@portal/domain/dues";
import { isResident, unitMember } from "#modules/access/service";
import * as shapes from "#platform/shapes";

export const billCore = z.object({
  id: shapes.id,
  label: shapes.text,
  period: shapes.text.meta({ description: "YYYY-MM" }),
  amount: shapes.paise,
  lateFee: shapes.paise,
  lateFeeCharged: shapes.paise,
  payable: shapes.paise,
  paidAmount: shapes.paise,
  outstanding: shapes.paise,
  dueDate: shapes.day,
  status: z.enum(BILL_STATUSES),
});

export const presentBill = (row, today) => ({
  ...row,
  lateFeeCharged: lateFeeCharged(row, today),
  payable: payableOn(row, today),
  outstanding: outstandingOn(row, today),
  status: billStatus(row, today),
});

const billShape = billCore.extend({ unitId: shapes.id, pendingPaymentId: shapes.id.nullable() });

const summary = z.object({
  total: shapes.paise,
  paid: shapes.paise,
  outstanding: shapes.paise,
  overdue: shapes.paise,
});

/** A booking's bills, latest month first. */
async function billsOf({ ctx, booking: { bookingId, unitId } }) {
  const rows = await ctx.db
    .selectFrom("dues")
    .selectAll()
    .select((query) =>
      query
        .selectFrom("payments")
        .select("id")
        .whereRef("targetId", "=", "dues.id")
        .where("status", "=", "pending")
        .as("pendingPaymentId"),
    )
    .where((due) => due.and({ bookingId, kind: "bill" }))
    .orderBy("period", "desc")
    .execute();
  const today = ctx.clock.today();
  return {
    items: rows.map((row) => presentBill({ ...row, unitId }, today)),
    summary: summarise(rows, today),
  };
}

export const routes = [
  {
    method: "GET",
    url: "/units/:unitId/bills",
    summary: "List a unit's maintenance bills",
    access: unitMember,
    response: shapes.listOf(billShape, { summary }),
    handler: billsOf,
  },
];

export const homeCards = {
  bills: {
    when: isResident,
    shape: z.object({ oldest: billShape.nullable(), unpaidCount: shapes.count, summary }),
    load: async (call) => duesOf(await billsOf(call)),
  },
};
