import { HOUR } from "@portal/domain/dates";
import { accountRoutes } from "./accountRoutes.js";
import { auditRoutes } from "./auditRoutes.js";
import { routes } from "./routes.js";
import { forgetOldStaffSessions } from "./sessions.js";

export default {
  routes: [...routes, ...accountRoutes, ...auditRoutes],
  sweeps: [{ name: "old staff sessions", every: HOUR, run: forgetOldStaffSessions }],
  constraints: {
    staff_email_unique: { field: "email", message: "A staff account already has this address" },
  },
};
