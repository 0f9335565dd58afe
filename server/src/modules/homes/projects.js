import * as z from "zod";
import { choice } from "@portal/domain/fields";
import { PROJECT_STATUSES, projectInput } from "@portal/domain/homes";
import { anyStaff, staffWith } from "#modules/access/service";
import { announce } from "#modules/notifications/service";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";

export const projectRoutes = resourceRoutes({
  name: "projects",
  noun: "project",
  table: "projects",
  read: anyStaff,
  write: staffWith("projects"),
  input: projectInput,
  shape: z.object({
    id: shapes.id,
    name: shapes.text,
    city: shapes.text,
    address: shapes.text.nullable(),
    status: z.enum(PROJECT_STATUSES),
    overallPercent: shapes.count,
    reraNumber: shapes.text.nullable(),
    receiptPrefix: shapes.text,
  }),
  sort: ["name", "asc"],
  search: ["name", "city"],
  filters: { status: choice(PROJECT_STATUSES) },
  remove: true,
  afterWrite: ({ ctx }, project) => announce(ctx, { projectId: project.id }),
});
