import { notify } from "#modules/notifications/service";
import { insertRow } from "#platform/queries";

export const residentsOf = ({ projectId }) => ({ projectId, role: "resident" });

export async function postNotice(ctx, input) {
  const notice = await insertRow(ctx, "notices", { ...input, postedAt: ctx.clock.now() });
  await notify(ctx, residentsOf(notice), {
    category: notice.category === "alert" ? "alerts" : "notices",
    title: notice.title,
    body: [...notice.body].slice(0, 140).join(""),
    link: { screen: "Notices" },
  });
  return notice;
}
