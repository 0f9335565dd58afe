// A gateway on loopback that follows docs/gateway.md, and can be made to misbehave.
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { Webhook } from "standardwebhooks";

export async function startStandInGateway() {
  const secret = `whsec_${randomBytes(24).toString("base64")}`;
  const webhook = new Webhook(secret);
  const checkouts = new Map();
  const calls = [];
  const faults = [];

  const answers = {
    "/checkouts"(request) {
      const id = `co_${request.paymentId}`;
      const opened = { ...request, checkoutId: id, status: "pending" };
      if (!checkouts.has(id)) checkouts.set(id, opened);
      return { id, url: `${url}/page/${id}` };
    },
    "/status": ({ checkoutId }) => checkouts.get(checkoutId),
  };

  const server = createServer(async (request, response) => {
    if (request.method === "GET") {
      const headers = { "content-type": "text/html", "x-frame-options": "DENY" };
      return response.writeHead(200, headers).end("<h1>Stand-in checkout</h1>");
    }
    const message = webhook.verify(await text(request), request.headers);
    calls.push({ path: request.url, messageId: request.headers["webhook-id"], ...message });
    const answer = answers[request.url](message);
    const fault = faults.shift();
    if (fault === "silence") return undefined;
    if (fault === "nonsense") return response.end("<html>");
    return response.writeHead(fault ?? 200).end(JSON.stringify(answer));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    config: { url, secret },
    calls,
    /** What the next calls get in place of an answer: a status, "silence" or "nonsense". */
    faults,
    checkoutOf: (payment) => checkouts.get(`co_${payment.id}`),

    /** The body and headers of a callback about this payment. */
    callback(payment, changes, { sentAt = new Date(), signer = webhook } = {}) {
      const { id, amount } = payment;
      const outcome = { paymentId: id, checkoutId: `co_${id}`, amount, currency: "INR" };
      const body = JSON.stringify({ ...outcome, status: "succeeded", ...changes });
      const eventId = `evt_${randomBytes(9).toString("hex")}`;
      const headers = {
        "webhook-id": eventId,
        "webhook-timestamp": String(Math.floor(sentAt / 1000)),
        "webhook-signature": signer.sign(eventId, sentAt, body),
      };
      return [body, headers];
    },

    close: () => server.close().closeAllConnections(),
  };
}
