import * as z from "zod";
import { email } from "@portal/domain/fields";
import { STAFF_ROLES } from "@portal/domain/homes";
import { anyone, anyStaff, STAFF_COOKIE } from "#modules/access/service";
import * as shapes from "#platform/shapes";
import { checkPassword, startStaffSession } from "./service.js";

const cookieOptions = ({ config }) => ({
  path: "/",
  httpOnly: true,
  sameSite: "strict",
  secure: config.publicUrl?.startsWith("https:") ?? false,
});

// The console shows only what the route table lets this role call.
const callableBy = (ctx, role) =>
  ctx.parts.routes
    .filter(({ access }) => access.roles?.includes(role))
    .map(({ method, url }) => `${method} ${url}`);

async function waitingFor(ctx, role) {
  const visible = Object.entries(ctx.parts.waitingWork).filter(([, { access }]) =>
    access.roles.includes(role),
  );
  const counted = async ([id, work]) => ({ id, ...work, count: await work.count(ctx) });
  return { items: await Promise.all(visible.map(counted)) };
}

export const routes = [
  {
    method: "POST",
    url: "/staff/sign-in",
    summary: "Sign in to the console",
    access: anyone,
    body: z.object({ email, password: z.string("Required").min(1, "Required").max(200) }),
    response: shapes.done,
    transaction: false,
    async handler({ ctx, body, reply }) {
      const { token } = await startStaffSession(ctx, (await checkPassword(ctx, body)).id);
      reply.setCookie(STAFF_COOKIE, token, cookieOptions(ctx));
    },
  },
  {
    method: "POST",
    url: "/staff/sign-out",
    summary: "Sign out of the console",
    access: anyStaff,
    response: shapes.done,
    async handler({ ctx, actor, reply }) {
      await ctx.db.deleteFrom("staffSessions").where("tokenHash", "=", actor.tokenHash).execute();
      reply.clearCookie(STAFF_COOKIE, cookieOptions(ctx));
    },
  },
  {
    method: "GET",
    url: "/staff/me",
    summary: "Read the signed-in staff member",
    access: anyStaff,
    response: z.object({
      id: shapes.id,
      name: shapes.text,
      email: shapes.text,
      role: z.enum(STAFF_ROLES),
      csrfToken: shapes.text,
      routes: z.array(shapes.text),
    }),
    handler: ({ ctx, actor }) => ({
      ...actor,
      id: actor.staffId,
      routes: callableBy(ctx, actor.role),
    }),
  },
  {
    method: "GET",
    url: "/staff/waiting-work",
    summary: "Count the work that waits for this role",
    access: anyStaff,
    response: shapes.listOf(
      z.object({
        id: shapes.text,
        label: shapes.text,
        count: shapes.count,
        resource: shapes.text,
        filter: z.looseObject({}),
      }),
    ),
    handler: ({ ctx, actor }) => waitingFor(ctx, actor.role),
  },
];
