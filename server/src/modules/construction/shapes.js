import * as z from "zod";
import { MILESTONE_STATUSES } from "@portal/domain/construction";
import * as shapes from "#platform/shapes";

export const milestoneShape = z.object({
  id: shapes.id,
  projectId: shapes.id,
  title: shapes.text,
  order: shapes.count,
  plannedDate: shapes.day,
  actualDate: shapes.day.nullable(),
  status: z.enum(MILESTONE_STATUSES),
});

export const updateShape = z.object({
  id: shapes.id,
  milestoneId: shapes.id,
  caption: shapes.text,
  photoUrls: z.array(shapes.text),
  postedAt: shapes.instant,
});
