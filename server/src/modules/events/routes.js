import { sql } from "kysely";
import * as z from "zod";
import { fileUrl } from "@portal/domain/fields";
import { allowIf, unitMember } from "#modules/access/service";
import { newestFirst, pageQuery } from "#platform/paging";
import { rowById } from "#platform/queries";
import * as shapes from "#platform/shapes";
import { cancelRegistration, enterContest, register } from "./service.js";
import { events, eventShape } from "./views.js";

const EVENTS_LISTED = 100;
const EVENT = "/units/:unitId/events/:id";

const memberOfProject = {
  ...unitMember,
  name: "member of a unit in the event's project",
  async authorize(call) {
    const { booking } = await unitMember.authorize(call);
    allowIf((await rowById(call.ctx, "events", call.params.id)).projectId === booking.projectId);
  },
};

const hasRowIn = (table, userId) =>
  sql`exists (select from ${sql.table(table)} where event_id = events.id and user_id = ${userId})`;

const winnerNames = sql`array(select name from registrations join users on users.id = user_id
  where event_id = events.id and is_winner order by name)`;

export const routes = [
  {
    method: "GET",
    url: "/units/:unitId/events",
    summary: "List the latest events and contests of a unit's project",
    access: unitMember,
    response: shapes.listOf(
      eventShape.extend({
        isRegistered: shapes.flag,
        hasEntered: shapes.flag,
        winnerNames: z.array(shapes.text),
      }),
    ),
    handler: async ({ ctx, booking: { projectId, userId } }) => ({
      items: await events(ctx)
        .select([
          hasRowIn("registrations", userId).as("isRegistered"),
          hasRowIn("contestEntries", userId).as("hasEntered"),
          winnerNames.as("winnerNames"),
        ])
        .where("projectId", "=", projectId)
        .orderBy("startAt", "desc")
        .limit(EVENTS_LISTED)
        .execute(),
    }),
  },
  {
    method: "POST",
    url: `${EVENT}/registration`,
    summary: "Register for an event",
    access: memberOfProject,
    response: shapes.done,
    handler: ({ ctx, actor, params }) => register(ctx, params.id, actor.userId),
  },
  {
    method: "DELETE",
    url: `${EVENT}/registration`,
    summary: "Cancel a registration, with its contest entry",
    access: memberOfProject,
    response: shapes.done,
    handler: ({ ctx, actor, params }) => cancelRegistration(ctx, params.id, actor.userId),
  },
  {
    method: "POST",
    url: `${EVENT}/entries`,
    summary: "Enter a contest with a photo",
    access: memberOfProject,
    body: z.object({ photoUrl: fileUrl }),
    status: 201,
    response: shapes.done,
    handler: ({ ctx, actor, params, body }) =>
      enterContest(ctx, params.id, actor.userId, body.photoUrl),
  },
  {
    method: "GET",
    url: `${EVENT}/entries`,
    summary: "List a contest's entries",
    access: memberOfProject,
    query: pageQuery,
    response: shapes.listOf(
      z.object({ id: shapes.id, photoUrl: shapes.text, at: shapes.instant, isMine: shapes.flag }),
    ),
    handler({ ctx, actor, params, query }) {
      const entries = ctx.db
        .selectFrom("contestEntries")
        .selectAll()
        .select(sql`user_id = ${actor.userId}`.as("isMine"))
        .where("eventId", "=", params.id);
      return newestFirst(entries, "contestEntries.at", query);
    },
  },
];
