import * as z from "zod";
import { choice, day, fileUrl, id, optional, text, wholeNumber } from "./fields.js";

export const MILESTONE_STATUSES = ["pending", "inProgress", "done"];
export const PHOTOS_PER_UPDATE = 50;

export const milestoneInput = z
  .object({
    projectId: id,
    title: text(120),
    order: wholeNumber(1, 1000),
    plannedDate: day,
    status: choice(MILESTONE_STATUSES).default("pending"),
    actualDate: optional(day),
  })
  .refine(({ status, actualDate }) => (status === "done") === Boolean(actualDate), {
    path: ["actualDate"],
    error: "Give the actual date when, and only when, the milestone is done",
  });

export const progressUpdateInput = z.object({
  milestoneId: id,
  caption: text(1000),
  photoUrls: z
    .array(fileUrl)
    .max(PHOTOS_PER_UPDATE, `Add at most ${PHOTOS_PER_UPDATE} photos`)
    .default([]),
});
