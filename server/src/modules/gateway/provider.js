// The built-in provider. Both directions are JSON, signed as Standard Webhooks.
import { randomUUID } from "node:crypto";
import { Webhook } from "standardwebhooks";
import * as z from "zod";
import { id, instant, optional, text } from "@portal/domain/fields";
import { parseOrRefuse, Problem } from "@portal/domain/problems";
import { callOut } from "#platform/outgoing";

const checkoutAnswer = z.object({ id: text(200), url: z.url({ protocol: /^https?$/ }) });

const outcome = z.object({
  paymentId: id,
  checkoutId: text(200),
  status: z.enum(["pending", "succeeded", "failed"]),
  amount: z.int(),
  currency: text(3),
  paidAt: optional(instant),
  reason: optional(text(200)),
});

export function signedHeaders(secret, body, messageId = randomUUID()) {
  const now = new Date();
  return {
    "content-type": "application/json",
    "webhook-id": messageId,
    "webhook-timestamp": String(Math.floor(now / 1000)),
    "webhook-signature": new Webhook(secret).sign(messageId, now, body),
  };
}

/** The parsed body, if its signature is right and at most five minutes old. */
export function verifySigned(secret, rawBody, headers) {
  try {
    return new Webhook(secret).verify(rawBody, headers);
  } catch {
    throw new Problem("bad_signature");
  }
}

export function standardProvider({ url, secret }) {
  async function call(path, message) {
    const body = JSON.stringify(message);
    return JSON.parse(await callOut(url + path, { headers: signedHeaders(secret, body), body }));
  }

  return {
    startCheckout: async (request) => checkoutAnswer.parse(await call("/checkouts", request)),

    askStatus: async (checkoutId) => outcome.parse(await call("/status", { checkoutId })),

    verifyCallback: (rawBody, headers) => ({
      eventId: parseOrRefuse(text(200), headers["webhook-id"] ?? "none"),
      ...parseOrRefuse(outcome, verifySigned(secret, rawBody, headers)),
    }),
  };
}
