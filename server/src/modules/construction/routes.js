import * as z from "zod";
import { allowIf, isResident, unitMember } from "#modules/access/service";
import { newestFirst, pageQuery } from "#platform/paging";
import { rowById } from "#platform/queries";
import * as shapes from "#platform/shapes";
import { milestoneShape, updateShape } from "./shapes.js";

const milestonesOf = (ctx, { projectId, tower }) =>
  ctx.db
    .selectFrom("milestones")
    .where("milestones.projectId", "=", projectId)
    .where((row) => row.or([row("tower", "is", null), row("tower", "=", tower)]));

const percentOf = async (ctx, { projectId }) =>
  (await rowById(ctx, "projects", projectId)).overallPercent;

export const routes = [
  {
    method: "GET",
    url: "/units/:unitId/milestones",
    summary: "List a unit's construction milestones",
    access: unitMember,
    response: shapes.listOf(milestoneShape, { overallPercent: shapes.count }),
    handler: async ({ ctx, booking }) => ({
      items: await milestonesOf(ctx, booking)
        .selectAll()
        .orderBy("order")
        .orderBy("plannedDate")
        .execute(),
      overallPercent: await percentOf(ctx, booking),
    }),
  },
  {
    method: "GET",
    url: "/units/:unitId/milestones/:id/updates",
    summary: "List a milestone's updates",
    access: unitMember,
    query: pageQuery,
    response: shapes.listOf(updateShape),
    async handler({ ctx, booking, params, query }) {
      allowIf(
        await milestonesOf(ctx, booking)
          .select("id")
          .where("id", "=", params.id)
          .executeTakeFirst(),
      );
      const updates = ctx.db
        .selectFrom("progressUpdates")
        .selectAll()
        .where("milestoneId", "=", params.id);
      return newestFirst(updates, "progressUpdates.postedAt", query);
    },
  },
];

export const homeCards = {
  progress: {
    when: (booking) => !isResident(booking),
    shape: z.object({
      overallPercent: shapes.count,
      latest: updateShape.extend({ milestoneTitle: shapes.text }).nullable(),
    }),
    async load({ ctx, booking }) {
      const latest = await milestonesOf(ctx, booking)
        .innerJoin("progressUpdates", "progressUpdates.milestoneId", "milestones.id")
        .selectAll("progressUpdates")
        .select("milestones.title as milestoneTitle")
        .orderBy("postedAt", "desc")
        .limit(1)
        .executeTakeFirst();
      return { overallPercent: await percentOf(ctx, booking), latest: latest ?? null };
    },
  },
};
