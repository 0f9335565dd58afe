import * as z from "zod";
import { customerInput } from "@portal/domain/homes";
import { anyStaff, staffWith } from "#modules/access/service";
import { signOutEverywhere } from "#modules/signIn/service";
import { updateRow } from "#platform/queries";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";

export const customerRoutes = resourceRoutes({
  name: "customers",
  noun: "customer",
  table: "users",
  read: anyStaff,
  write: staffWith("projects", "accounts"),
  input: customerInput,
  select: (ctx) => ctx.db.selectFrom("users").selectAll().where("guardProjectId", "is", null),
  shape: z.object({
    id: shapes.id,
    name: shapes.text,
    phone: shapes.text.nullable(),
    email: shapes.text.nullable(),
  }),
  sort: ["name", "asc"],
  search: ["name", "phone", "email"],
  async update({ ctx, body }, customer) {
    // Whoever holds the old number may be somebody else now.
    if (body.phone !== customer.phone) await signOutEverywhere(ctx, customer.id);
    return updateRow(ctx, "users", customer.id, body);
  },
});
