import { dayLabel } from "@portal/domain/dates";
import { t } from "i18next";

export function dueLabel({ dueDate, expectedDate }) {
  if (dueDate) return t("payments.dueOn", { day: dayLabel(dueDate) });
  return expectedDate
    ? t("payments.expected", { day: dayLabel(expectedDate) })
    : t("payments.notDemanded");
}
