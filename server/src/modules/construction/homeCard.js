import { sql } from "kysely";
import * as z from "zod";
import { isResident } from "#modules/access/service";
import * as shapes from "#platform/shapes";
import { isNewTo, isOwnMilestone } from "./queries.js";
import { updateShape } from "./shapes.js";

const updatesFor = (ctx, booking) =>
  ctx.db
    .selectFrom("progressUpdates")
    .innerJoin("milestones", "milestones.id", "progressUpdates.milestoneId")
    .where(isOwnMilestone(booking));

export const progressCard = {
  when: (booking) => !isResident(booking),
  shape: z.object({
    overallPercent: shapes.count,
    newCount: shapes.count,
    photoUrl: shapes.text.nullable(),
    latest: updateShape.extend({ milestoneTitle: shapes.text }).nullable(),
  }),
  async load({ ctx, booking }) {
    const updates = updatesFor(ctx, booking);
    const newest = updates.orderBy("postedAt", "desc").limit(1);
    const [summary, latest] = await Promise.all([
      ctx.db
        .selectFrom("projects")
        .select([
          "overallPercent",
          updates
            .select(sql`count(*)`.as("count"))
            .where(isNewTo(ctx, booking.userId))
            .as("newCount"),
          newest
            .select(sql`photo_urls[1]`.as("url"))
            .where(sql`cardinality(photo_urls) > 0`)
            .as("photoUrl"),
        ])
        .where("id", "=", booking.projectId)
        .executeTakeFirst(),
      newest
        .selectAll("progressUpdates")
        .select("milestones.title as milestoneTitle")
        .executeTakeFirst(),
    ]);
    return { ...summary, latest: latest ?? null };
  },
};
