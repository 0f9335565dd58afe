import { routes } from "./routes.js";

export default {
  routes,
  constraints: {
    payments_one_pending: { code: "payment_pending" },
    payments_key_once: { code: "key_reused" },
    payments_bank_credit_once: {
      field: "bankReference",
      message: "A payment with this bank reference is already recorded",
    },
  },
};
