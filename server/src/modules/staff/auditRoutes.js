import { sql } from "kysely";
import * as z from "zod";
import { daysAfter, instantInIndia } from "@portal/domain/dates";
import { day, id, text } from "@portal/domain/fields";
import { admin } from "#modules/access/service";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";

const startOf = (date) => instantInIndia(date, "00:00");

export const auditRoutes = resourceRoutes({
  name: "audit-entries",
  noun: "audit entry",
  table: "auditEntries",
  read: admin,
  select: (ctx) =>
    ctx.db
      .selectFrom("auditEntries")
      .innerJoin("staff", "staff.id", "auditEntries.staffId")
      .selectAll("auditEntries")
      .select("staff.name as staffName"),
  shape: z.object({
    id: shapes.count,
    at: shapes.instant,
    staffId: shapes.id,
    staffName: shapes.text,
    action: shapes.text,
    recordId: shapes.text.nullable(),
    details: z.unknown(),
  }),
  sort: ["at", "desc"],
  search: ["action", "recordId", "details"],
  filters: {
    id: z.coerce.number().int().min(1),
    staffId: id,
    recordId: text(100),
    from: { schema: day, where: (date) => sql`at >= ${startOf(date)}` },
    to: { schema: day, where: (date) => sql`at < ${startOf(daysAfter(date, 1))}` },
  },
  // Entries are numbered, and the list shows each one whole.
}).filter(({ url }) => !url.endsWith("/:id"));
