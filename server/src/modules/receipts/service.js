import { randomUUID } from "node:crypto";
import { dayInIndia } from "@portal/domain/dates";
import { gstSplit } from "@portal/domain/money";
import { receiptNumber } from "@portal/domain/receipts";
import { bookingParticulars } from "#modules/bookings/service";
import { developerOf } from "#modules/developer/service";
import { promisePdfs } from "#modules/files/service";
import { nextSerial } from "#modules/ledger/service";
import { originOf } from "#platform/origin";
import { insertRow } from "#platform/queries";
import { randomToken } from "#platform/tokens";

/** Everything that the receipt prints, copied now so that later edits never change it. */
function contentsOf({ payment, booking, developer, lines }) {
  const gstRate = payment.targetType === "instalment" ? booking.gstRate : 0;
  return {
    developer: developer ?? { name: booking.projectName },
    project: { name: booking.projectName, city: booking.city, reraNumber: booking.reraNumber },
    unitLabel: booking.unitLabel,
    ownerNames: booking.ownerNames,
    payerName: payment.payerName,
    method: payment.method,
    reference: payment.reference,
    bankReference: payment.bankReference ?? payment.providerRef,
    receivedOn: payment.receivedOn,
    amount: payment.amount,
    tax: { gstRate, ...gstSplit(payment.amount, gstRate) },
    lines,
  };
}

/** Numbers the receipt of a payment that has just succeeded. `lines` are `{dueId, label, amount}`. */
export async function issueReceipt(ctx, payment, lines) {
  const booking = await bookingParticulars(ctx, payment.bookingId);
  const developer = await developerOf(ctx);
  const { bookingId } = payment;
  const [id, checkToken, issuedAt] = [randomUUID(), randomToken(16), ctx.clock.now()];

  const { year, serial } = await nextSerial(
    ctx,
    booking.projectId,
    "receipt",
    dayInIndia(issuedAt),
  );
  const number = receiptNumber(booking.receiptPrefix, year, serial);
  const [fileId] = await promisePdfs(ctx, [
    {
      name: `Receipt ${number}`,
      recipe: { maker: "receipt", id },
      audience: payment.targetType === "instalment" ? "owners" : "members",
      bookingId,
    },
  ]);
  return insertRow(ctx, "receipts", {
    id,
    paymentId: payment.id,
    bookingId,
    projectId: booking.projectId,
    number,
    financialYear: year,
    serial,
    contents: contentsOf({ payment, booking, developer, lines }),
    fileId,
    checkToken,
    issuedAt,
  });
}

export const checkUrlOf = (ctx, receipt) => `${originOf(ctx)}/r/${receipt.checkToken}`;
