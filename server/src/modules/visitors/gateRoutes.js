import { sql } from "kysely";
import * as z from "zod";
import { DAY } from "@portal/domain/dates";
import { gateEntryInput, passCodeInput } from "@portal/domain/visitors";
import { allowIf, guard } from "#modules/access/service";
import { rowById } from "#platform/queries";
import * as shapes from "#platform/shapes";
import { checkIn, checkOut, enterAtGate, occupiedBookings } from "./entries.js";
import { redeemPass } from "./passes.js";
import { present, shown, visitors, visitorShape } from "./views.js";

const LOG_LENGTH = 300;
const seenAt = sql`coalesce(checked_in_at, visitors.created_at)`;

const guardOfVisitor = {
  ...guard,
  name: "guard of the visitor's project",
  async authorize(call) {
    const { user } = await guard.authorize(call);
    allowIf(
      (await rowById(call.ctx, "visitors", call.params.id)).projectId === user.guardProjectId,
    );
  },
};

// The gate learns of a guest with a pass only when they show its code.
const gateLog = (ctx, projectId) =>
  visitors(ctx)
    .where("visitors.projectId", "=", projectId)
    .where((row) =>
      row.or([row(seenAt, ">", ctx.clock.after(-DAY)), row("status", "=", "checkedIn")]),
    )
    .where((row) => row.or([row("passCode", "is", null), row("checkedInAt", "is not", null)]))
    .orderBy(seenAt, "desc")
    .limit(LOG_LENGTH)
    .execute();

const step = (path, summary, move) => ({
  method: "POST",
  url: `/visitors/:id/${path}`,
  summary,
  access: guardOfVisitor,
  response: visitorShape,
  handler: async ({ ctx, params }) => shown(ctx, await move(ctx, params.id)),
});

export const gateRoutes = [
  {
    method: "GET",
    url: "/gate/units",
    summary: "List the occupied units of the guard's project",
    access: guard,
    response: shapes.listOf(z.object({ id: shapes.id, tower: shapes.text, number: shapes.text })),
    handler: async ({ ctx, user }) => ({
      items: await occupiedBookings(ctx, user.guardProjectId)
        .innerJoin("units", "units.id", "bookings.unitId")
        .select(["units.id", "tower", "number"])
        .orderBy("tower")
        .orderBy(sql`length(number)`)
        .orderBy("number")
        .execute(),
    }),
  },
  {
    method: "GET",
    url: "/gate/visitors",
    summary: "List the last day's visitors, and everyone still inside",
    access: guard,
    response: shapes.listOf(visitorShape),
    handler: async ({ ctx, user }) => ({
      items: (await gateLog(ctx, user.guardProjectId)).map((row) => present(row, ctx)),
    }),
  },
  {
    method: "POST",
    url: "/visitors",
    summary: "Enter a visitor at the gate",
    access: guard,
    body: gateEntryInput,
    status: 201,
    response: visitorShape,
    handler: async ({ ctx, user, body }) => shown(ctx, await enterAtGate(ctx, user, body)),
  },
  {
    method: "POST",
    url: "/gate/passes",
    summary: "Check a pass code, and check its guest in",
    access: guard,
    body: passCodeInput,
    response: visitorShape,
    transaction: false,
    handler: async ({ ctx, user, body }) => shown(ctx, await redeemPass(ctx, user, body.code)),
  },
  step("check-in", "Check an approved visitor in", checkIn),
  step("check-out", "Check a visitor out", checkOut),
];
