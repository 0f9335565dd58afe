import * as z from "zod";
import { INSTALMENT_STATUSES } from "@portal/domain/dues";
import * as shapes from "#platform/shapes";

export const instalmentCore = z.object({
  id: shapes.id,
  label: shapes.text,
  amount: shapes.paise,
  paidAmount: shapes.paise,
  outstanding: shapes.paise,
  status: z.enum(INSTALMENT_STATUSES),
  isOverdue: shapes.flag,
  dueDate: shapes.day.nullable(),
  milestoneId: shapes.id.nullable(),
  step: shapes.text.nullable(),
});

export const instalmentShape = instalmentCore.extend({
  unitId: shapes.id,
  expectedDate: shapes.day.nullable(),
  pendingPaymentId: shapes.id.nullable(),
});

export const summaryShape = z.object({
  total: shapes.paise,
  paid: shapes.paise,
  outstanding: shapes.paise,
  overdue: shapes.paise,
});
