import * as z from "zod";
import { choice } from "@portal/domain/fields";
import { passInput } from "@portal/domain/visitors";
import { customer, isResident, memberOfRecord, unitResident } from "#modules/access/service";
import { newestFirst, pageQuery } from "#platform/paging";
import * as shapes from "#platform/shapes";
import { decide } from "./entries.js";
import { cancelPass, issuePass } from "./passes.js";
import {
  ownVisitorShape,
  present,
  shown,
  visitors,
  visitorShape,
  waitingVisitors,
} from "./views.js";

const host = memberOfRecord("visitors", isResident);

export const residentRoutes = [
  {
    method: "GET",
    url: "/units/:unitId/visitors",
    summary: "List a unit's visitors",
    access: unitResident,
    query: pageQuery,
    response: shapes.listOf(ownVisitorShape),
    async handler({ ctx, booking, query }) {
      const own = visitors(ctx).where("bookingId", "=", booking.bookingId);
      const page = await newestFirst(own, "visitors.createdAt", query);
      return { ...page, items: page.items.map((row) => present(row, ctx)) };
    },
  },
  {
    method: "GET",
    url: "/me/waiting-visitors",
    summary: "List who waits at the gate for any of the caller's homes",
    access: customer,
    response: shapes.listOf(visitorShape),
    async handler({ ctx, user }) {
      const homes = ctx.db
        .selectFrom("memberships")
        .select("bookingId")
        .where("userId", "=", user.id);
      return { items: await waitingVisitors(ctx).where("bookingId", "in", homes).execute() };
    },
  },
  {
    method: "POST",
    url: "/units/:unitId/visitors",
    summary: "Pre-approve a guest with a pass code",
    access: unitResident,
    body: passInput,
    status: 201,
    response: ownVisitorShape,
    handler: async ({ ctx, booking, body }) => shown(ctx, await issuePass(ctx, booking, body)),
  },
  {
    method: "POST",
    url: "/visitors/:id/decision",
    summary: "Approve or deny a waiting visitor",
    access: host,
    body: z.object({ decision: choice(["approve", "deny"]) }),
    response: ownVisitorShape,
    handler: async ({ ctx, actor, record, body }) =>
      shown(ctx, await decide(ctx, record.id, actor.userId, body.decision)),
  },
  {
    method: "POST",
    url: "/visitors/:id/cancel",
    summary: "Cancel an unused pass",
    access: host,
    response: ownVisitorShape,
    handler: async ({ ctx, record }) => shown(ctx, await cancelPass(ctx, record)),
  },
];

export const homeCards = {
  visitors: {
    when: isResident,
    shape: z.object({ waiting: z.array(visitorShape) }),
    load: async ({ ctx, booking }) => ({
      waiting: await waitingVisitors(ctx).where("bookingId", "=", booking.bookingId).execute(),
    }),
  },
};
