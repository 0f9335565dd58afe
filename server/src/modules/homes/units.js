import { sql } from "kysely";
import * as z from "zod";
import { id } from "@portal/domain/fields";
import { unitInput } from "@portal/domain/homes";
import { anyStaff, staffWith } from "#modules/access/service";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";
import { unitLabelSql } from "./service.js";

export const unitRoutes = resourceRoutes({
  name: "units",
  noun: "unit",
  table: "units",
  read: anyStaff,
  write: staffWith("projects"),
  input: unitInput,
  editInput: unitInput.omit({ projectId: true }),
  select: (ctx) =>
    ctx.db
      .selectFrom("units")
      .innerJoin("projects", "projects.id", "units.projectId")
      .leftJoin("bookings", (join) =>
        join.onRef("bookings.unitId", "=", "units.id").on("bookings.endedAt", "is", null),
      )
      .selectAll("units")
      .select([
        "projects.name as projectName",
        "bookings.id as bookingId",
        unitLabelSql.as("label"),
      ]),
  shape: z.object({
    id: shapes.id,
    projectId: shapes.id,
    projectName: shapes.text,
    label: shapes.text,
    tower: shapes.text,
    number: shapes.text,
    floor: shapes.count.nullable(),
    layout: shapes.text.nullable(),
    carpetAreaSqft: shapes.count.nullable(),
    parking: shapes.text.nullable(),
    bookingId: shapes.id.nullable(),
  }),
  sort: ["label", "asc"],
  search: ["label", "projectName"],
  filters: {
    projectId: id,
    isBooked: { schema: z.stringbool(), where: (is) => sql`(booking_id is not null) = ${is}` },
  },
  remove: true,
});
