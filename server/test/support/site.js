import { samplePhoto } from "./samples.js";

/** Milestones and their updates, made through the staff routes. */
export function siteOf(portal) {
  const staff = portal.staff("projects");
  const { day } = portal.make;
  const photo = async () => (await staff.upload(await samplePhoto())).fileUrl;
  const milestone = (project, values) =>
    staff.post("/staff/milestones", {
      projectId: project.id,
      title: "Plinth",
      order: 1,
      plannedDate: day(30),
      ...values,
    });

  return {
    milestone,
    finished: (project, values) =>
      milestone(project, { status: "done", actualDate: day(-3), ...values }),
    update: async ({ id }, { photos = 1, caption = "Footings are cast" } = {}) =>
      staff.post("/staff/progress-updates", {
        milestoneId: id,
        caption,
        photoUrls: await Promise.all(Array.from({ length: photos }, photo)),
      }),
  };
}
