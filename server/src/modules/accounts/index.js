import * as z from "zod";
import {
  allocationInput,
  recordedPaymentInput,
  refundInput,
  reversalInput,
} from "@portal/domain/accounts";
import { DUE_KINDS, outstandingOn } from "@portal/domain/dues";
import { choice, fileUrlOf } from "@portal/domain/fields";
import { staffWith } from "#modules/access/service";
import { bookingParticulars } from "#modules/bookings/service";
import { firstOrNotFound } from "#platform/queries";
import * as shapes from "#platform/shapes";
import { recordRefund, refundableOf, reversePayment } from "./corrections.js";
import { previewPayment, recordByStaff } from "./recording.js";

const access = staffWith("accounts");
const numbered = z.object({ id: shapes.id, number: shapes.text });

async function openItems({ ctx, params, query: { kind } }) {
  const booking = await bookingParticulars(ctx, params.id);
  const dues = await ctx.db
    .selectFrom("dues")
    .selectAll()
    .where((due) => due.and({ bookingId: booking.id, kind }))
    .orderBy("dueDate")
    .orderBy("seq")
    .execute();
  return {
    ownerNames: booking.ownerNames,
    refundable: await refundableOf(ctx, booking, kind),
    dues: dues
      .map((due) => ({ ...due, outstanding: outstandingOn(due, ctx.clock.today()) }))
      .filter((due) => due.outstanding > 0),
  };
}

const routes = [
  {
    method: "GET",
    url: "/staff/bookings/:id/open-items",
    summary: "Read what a booking still owes and what can be refunded",
    access,
    query: z.object({ kind: choice(DUE_KINDS).default("instalment") }),
    response: z.object({
      ownerNames: z.array(shapes.text),
      refundable: shapes.paise,
      dues: z.array(
        z.object({
          id: shapes.id,
          label: shapes.text,
          dueDate: shapes.day.nullable(),
          outstanding: shapes.paise,
        }),
      ),
    }),
    handler: openItems,
  },
  {
    method: "GET",
    url: "/staff/ledger/allocation",
    summary: "Preview what a payment would pay",
    access,
    query: allocationInput.extend({ amount: z.coerce.number().pipe(allocationInput.shape.amount) }),
    response: z.object({
      lines: z.array(
        z.object({ label: shapes.text, amount: shapes.paise, left: shapes.paise.nullable() }),
      ),
      isLikeRecorded: shapes.flag,
      pending: z.array(
        z.object({ id: shapes.id, amount: shapes.paise, bankReference: shapes.text.nullable() }),
      ),
    }),
    handler: ({ ctx, query }) => previewPayment(ctx, query),
  },
  {
    method: "POST",
    url: "/staff/ledger/payments",
    summary: "Record a payment",
    access,
    body: recordedPaymentInput,
    status: 201,
    response: z.object({ id: shapes.id, receiptNumber: shapes.text, fileUrl: shapes.text }),
    async handler({ ctx, body }) {
      const { id, receipt: issued } = await recordByStaff(ctx, body);
      const earlier = ctx.db.selectFrom("receipts").selectAll().where("paymentId", "=", id);
      const receipt = issued ?? (await firstOrNotFound(earlier));
      return { id, receiptNumber: receipt.number, fileUrl: fileUrlOf(receipt.fileId) };
    },
  },
  {
    method: "POST",
    url: "/staff/payments/:id/reverse",
    summary: "Reverse a payment",
    access,
    body: reversalInput,
    status: 201,
    response: numbered,
    handler: ({ ctx, params, body }) => reversePayment(ctx, params.id, body.reason),
  },
  {
    method: "POST",
    url: "/staff/ledger/refunds",
    summary: "Record a refund",
    access,
    body: refundInput,
    status: 201,
    response: numbered,
    handler: ({ ctx, body }) => recordRefund(ctx, body),
  },
];

export default { routes };
