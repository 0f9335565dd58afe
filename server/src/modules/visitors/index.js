import { SECOND } from "@portal/domain/dates";
import { choice, id } from "@portal/domain/fields";
import { VISITOR_STATUSES } from "@portal/domain/visitors";
import { staffWith } from "#modules/access/service";
import { searchUnitLabel } from "#modules/homes/service";
import { resourceRoutes } from "#platform/resource";
import * as shapes from "#platform/shapes";
import { eraseInvitations, expireVisitors } from "./entries.js";
import { gateRoutes } from "./gateRoutes.js";
import { homeCards, residentRoutes } from "./residentRoutes.js";
import { present, visitors, visitorShape } from "./views.js";

const staffRoutes = resourceRoutes({
  name: "visitors",
  noun: "visitor",
  read: staffWith("facility"),
  select: (ctx) =>
    visitors(ctx)
      .leftJoin("projects", "projects.id", "visitors.projectId")
      .select("projects.name as projectName"),
  shape: visitorShape.extend({ projectName: shapes.text }),
  present,
  sort: ["createdAt", "desc"],
  search: ["name", "phone", searchUnitLabel],
  filters: { projectId: id, bookingId: id, status: choice(VISITOR_STATUSES) },
});

export default {
  routes: [...residentRoutes, ...gateRoutes, ...staffRoutes],
  homeCards,
  sweeps: [{ name: "expired visitors", every: 10 * SECOND, run: expireVisitors }],
  erasers: [eraseInvitations],
};
