import { statementOf } from "@portal/domain/statements";
import { bookingParticulars } from "#modules/bookings/service";
import { developerOf } from "#modules/developer/service";
import { statementPdf } from "./pdf.js";

/** The domain's statement for one booking. `kind` is instalment (the default) or bill. */
export async function loadStatement(ctx, bookingId, { kind = "instalment", ...period } = {}) {
  const rowsOf = (table) =>
    ctx.db
      .selectFrom(table)
      .selectAll()
      .where((row) => row.and({ bookingId, kind }));
  const dues = await rowsOf("dues").orderBy("seq").execute();
  const refunds = await rowsOf("refunds").orderBy("createdAt").execute();
  const payments = await ctx.db
    .selectFrom("payments")
    .innerJoin("receipts", "receipts.paymentId", "payments.id")
    .leftJoin("reversals", "reversals.paymentId", "payments.id")
    .selectAll("payments")
    .select(["receipts.number", "receipts.fileId"])
    .select(["reversals.number as reversalNumber", "reversals.reason as reversalReason"])
    .where("payments.bookingId", "=", bookingId)
    .where("targetType", "=", kind)
    .orderBy("settledAt")
    .orderBy("receipts.number")
    .execute();
  return { kind, ...statementOf({ dues, payments, refunds, today: ctx.clock.today() }, period) };
}

/** The bytes of a statement's PDF. `options` are `{kind, from, to}`, all optional. */
export async function drawStatement(ctx, bookingId, options) {
  return statementPdf(ctx, {
    statement: await loadStatement(ctx, bookingId, options),
    booking: await bookingParticulars(ctx, bookingId),
    developer: await developerOf(ctx),
  });
}
