import { announce } from "#modules/notifications/service";

export async function announceToGuards(ctx, projectId) {
  const guards = await ctx.db
    .selectFrom("users")
    .select("id")
    .where((user) => user.and({ guardProjectId: projectId, disabledAt: null }))
    .execute();
  await announce(ctx, { userIds: guards.map((guard) => guard.id) });
}
