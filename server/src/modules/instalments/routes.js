import * as z from "zod";
import { isOwner, unitOwner } from "#modules/access/service";
import * as shapes from "#platform/shapes";
import { nextInstalment, ownersSchedule } from "./schedule.js";
import { instalmentShape, summaryShape } from "./shapes.js";

export const routes = [
  {
    method: "GET",
    url: "/units/:unitId/instalments",
    summary: "List a unit's instalments",
    access: unitOwner,
    response: shapes.listOf(instalmentShape, { summary: summaryShape }),
    handler: ({ ctx, booking }) => ownersSchedule(ctx, booking),
  },
];

export const homeCards = {
  instalments: {
    when: isOwner,
    shape: z.object({ next: instalmentShape.nullable(), summary: summaryShape }),
    async load({ ctx, booking }) {
      const { items, summary } = await ownersSchedule(ctx, booking);
      return { next: nextInstalment(items), summary };
    },
  },
};
