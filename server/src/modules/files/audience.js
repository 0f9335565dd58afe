import { allowIf } from "#modules/access/service";

const PURCHASE_AUDIENCES = ["owners", "projectOwners"];

async function customerMayRead(ctx, userId, file) {
  const { audience, bookingId, projectId, tower } = file;
  const isForBooking = ["owners", "members", "gate"].includes(audience);
  const membership = await ctx.db
    .selectFrom("memberships")
    .select("bookingId")
    .where("userId", "=", userId)
    .$if(isForBooking, (query) => query.where("bookingId", "=", bookingId))
    .$if(!isForBooking && audience !== "customers", (query) =>
      query.where("projectId", "=", projectId),
    )
    .$if(Boolean(tower), (query) => query.where("tower", "=", tower))
    .$if(PURCHASE_AUDIENCES.includes(audience), (query) => query.where("relation", "=", "owner"))
    .executeTakeFirst();
  return Boolean(membership);
}

const guardsProject = (ctx, userId, projectId) =>
  ctx.db
    .selectFrom("users")
    .select("id")
    .where((user) => user.and({ id: userId, guardProjectId: projectId, disabledAt: null }))
    .executeTakeFirst();

async function mayRead(ctx, { staffId, role, userId }, file) {
  if (file.audience === "uploader") return file.uploadedBy === (staffId ?? userId);
  if (staffId)
    return role !== "facility" || ![...PURCHASE_AUDIENCES, "staff"].includes(file.audience);
  if (file.audience === "staff") return false;
  if (file.audience === "gate" && (await guardsProject(ctx, userId, file.projectId))) return true;
  return customerMayRead(ctx, userId, file);
}

export const allowReading = async (ctx, actor, file) => allowIf(await mayRead(ctx, actor, file));
