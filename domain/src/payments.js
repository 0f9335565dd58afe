import * as z from "zod";
import { MINUTE } from "./dates.js";
import { DUE_KINDS } from "./dues.js";
import { choice, id, paise } from "./fields.js";

export const PAYMENT_STATUSES = ["pending", "succeeded", "failed"];
export const CONFIRMING_AFTER = 30 * MINUTE;

export const METHOD_LABELS = {
  gateway: "Online payment",
  upi: "UPI",
  transfer: "Bank transfer",
  cheque: "Cheque",
  lender: "Lender's disbursement",
  tds: "TDS paid to the tax office",
  cash: "Cash",
  other: "Other",
};

export const isConfirming = (payment, now) =>
  payment.status === "pending" && now - new Date(payment.createdAt) >= CONFIRMING_AFTER;

export const paymentInput = z.object({
  unitId: id,
  targetType: choice(DUE_KINDS),
  targetId: id,
  amount: paise,
});
