import { MINUTE } from "@portal/domain/dates";
import * as shapes from "#platform/shapes";
import { chaseCheckouts, receiveCallback } from "./service.js";

const routes = [
  {
    method: "POST",
    url: "/gateway/callback",
    summary: "Receive the gateway's signed outcome of a checkout",
    access: { name: "the gateway, by its signature" },
    response: shapes.done,
    rawBody: true,
    handler: ({ ctx, body, request }) => receiveCallback(ctx, body, request.headers),
  },
];

export default {
  routes,
  sweeps: [{ name: "open checkouts", every: 5 * MINUTE, run: chaseCheckouts }],
};
