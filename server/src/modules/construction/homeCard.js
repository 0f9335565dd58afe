import { sql } from "kysely";
import * as z from "zod";
import { isResident } from "#modules/access/service";
import { compiledOnce } from "#platform/compiledOnce";
import * as shapes from "#platform/shapes";
import { isNewTo, isOwnMilestone } from "./queries.js";
import { updateShape } from "./shapes.js";

const updatesFor = (ctx, booking) =>
  ctx.db
    .selectFrom("progressUpdates")
    .innerJoin("milestones", "milestones.id", "progressUpdates.milestoneId")
    .where(isOwnMilestone(booking));

const newestFor = (ctx, booking) =>
  updatesFor(ctx, booking).orderBy("postedAt", "desc").limit(sql.lit(1));

const summaries = compiledOnce((ctx, booking) =>
  ctx.db
    .selectFrom("projects")
    .select([
      "overallPercent",
      updatesFor(ctx, booking)
        .select(sql`count(*)`.as("count"))
        .where(isNewTo(ctx, booking.userId))
        .as("newCount"),
      newestFor(ctx, booking)
        .select(sql`photo_urls[1]`.as("url"))
        .where(sql`cardinality(photo_urls) > 0`)
        .as("photoUrl"),
    ])
    .where("id", "=", booking.projectId),
);

const latestUpdates = compiledOnce((ctx, booking) =>
  newestFor(ctx, booking).selectAll("progressUpdates").select("milestones.title as milestoneTitle"),
);

export const progressCard = {
  when: (booking) => !isResident(booking),
  shape: z.object({
    overallPercent: shapes.count,
    newCount: shapes.count,
    photoUrl: shapes.text.nullable(),
    latest: updateShape.extend({ milestoneTitle: shapes.text }).nullable(),
  }),
  async load({ ctx, booking }) {
    const [[summary], [latest = null]] = await Promise.all([
      summaries(ctx, booking),
      latestUpdates(ctx, booking),
    ]);
    return { latest, ...summary };
  },
};
