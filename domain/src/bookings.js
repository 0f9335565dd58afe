import * as z from "zod";
import { day, id, paise, text, wholeNumber } from "./fields.js";

export const GST_RATES = [500, 100, 0];

export const bookingTerms = z.object({
  price: paise,
  gstRate: wholeNumber(0, 2800),
  bookedOn: day,
});

export const bookingInput = bookingTerms.extend({
  unitId: id,
  ownerIds: z.array(id, "Choose at least one owner").min(1, "Choose at least one owner").max(10),
});

export const instalmentTerms = z.object({ label: text(120), amount: paise, dueDate: day });

export const instalmentInput = instalmentTerms.extend({ bookingId: id });
