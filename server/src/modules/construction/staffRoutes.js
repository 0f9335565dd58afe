import { milestoneInput, progressUpdateInput } from "@portal/domain/construction";
import { id } from "@portal/domain/fields";
import { staffWith } from "#modules/access/service";
import { attachFiles } from "#modules/files/service";
import { announce } from "#modules/notifications/service";
import { insertRow, rowById, updateRow } from "#platform/queries";
import { resourceRoutes } from "#platform/resource";
import { milestoneShape, updateShape } from "./shapes.js";

const read = staffWith("projects", "accounts");
const write = staffWith("projects");

async function publishPhotos({ ctx, actor, body }, kept) {
  const { projectId, tower } = await rowById(ctx, "milestones", body.milestoneId);
  const scope = { audience: "project", projectId, tower };
  await attachFiles(ctx, actor, body.photoUrls, scope, { kept, photosOnly: true });
  await announce(ctx, { projectId, tower });
}

export const staffRoutes = [
  ...resourceRoutes({
    name: "milestones",
    noun: "milestone",
    table: "milestones",
    read,
    write,
    input: milestoneInput,
    shape: milestoneShape,
    sort: ["order", "asc"],
    search: ["title"],
    filters: { projectId: id },
    remove: true,
    afterWrite: ({ ctx }, { projectId }) => announce(ctx, { projectId }),
  }),
  ...resourceRoutes({
    name: "progress-updates",
    noun: "progress update",
    table: "progressUpdates",
    read,
    write,
    input: progressUpdateInput,
    shape: updateShape,
    sort: ["postedAt", "desc"],
    search: ["caption"],
    filters: { milestoneId: id },
    async create(call) {
      await publishPhotos(call);
      return insertRow(call.ctx, "progressUpdates", {
        ...call.body,
        postedAt: call.ctx.clock.now(),
      });
    },
    async update(call, update) {
      await publishPhotos(call, update.photoUrls);
      return updateRow(call.ctx, "progressUpdates", update.id, call.body);
    },
  }),
];
