import { instalmentInput, instalmentTerms } from "@portal/domain/bookings";
import { id } from "@portal/domain/fields";
import { staffWith } from "#modules/access/service";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";
import { addInstalments, editInstalment, presentInstalment, removeInstalment } from "./service.js";
import { instalmentCore } from "./shapes.js";

const sales = staffWith("accounts", "projects");

export const staffRoutes = resourceRoutes({
  name: "instalments",
  noun: "instalment",
  table: "dues",
  read: sales,
  write: sales,
  input: instalmentInput,
  editInput: instalmentTerms,
  select: (ctx) => ctx.db.selectFrom("dues").selectAll().where("kind", "=", "instalment"),
  shape: instalmentCore.extend({ bookingId: shapes.id }),
  computed: ["outstanding", "status", "isOverdue"],
  present: (row, ctx) => presentInstalment(row, ctx.clock.today()),
  sort: ["dueDate", "asc"],
  search: ["label"],
  filters: { bookingId: id },
  create: async ({ ctx, body }) => (await addInstalments(ctx, [body]))[0],
  update: ({ ctx, body }, instalment) => editInstalment(ctx, instalment, body),
  remove: ({ ctx }, instalment) => removeInstalment(ctx, instalment),
});
