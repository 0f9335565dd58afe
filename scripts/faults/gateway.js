import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { signedHeaders } from "#platform/webhooks";

/** A stand-in gateway on loopback. */
export async function startGateway() {
  const secret = `whsec_${randomBytes(24).toString("base64")}`;
  const checkouts = new Map();

  const answers = {
    "/checkouts"({ paymentId, amount, currency }) {
      const checkoutId = `stand_in_${paymentId}`;
      if (!checkouts.has(checkoutId)) {
        checkouts.set(checkoutId, { paymentId, checkoutId, amount, currency, status: "pending" });
      }
      return { id: checkoutId, url: `${url}/checkout/${checkoutId}` };
    },
    "/status": ({ checkoutId }) => checkouts.get(checkoutId),
  };

  const server = createServer((request, response) =>
    json(request).then(
      (message) => response.end(JSON.stringify(answers[request.url](message))),
      () => response.destroy(),
    ),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    settings: { GATEWAY_URL: url, GATEWAY_SECRET: secret },

    /** Takes the money, and gives the signed callback to deliver. */
    charge(checkoutUrl) {
      const checkout = checkouts.get(checkoutUrl.split("/").at(-1));
      checkout.status = "succeeded";
      const body = JSON.stringify(checkout);
      return {
        body,
        headers: () => signedHeaders(secret, body, `paid_${checkout.paymentId}`),
        // From then on it denies the payment, so that asking again cannot hide a lost one.
        acknowledge: () => void (checkout.status = "pending"),
      };
    },

    stop: () => server.close().closeAllConnections(),
  };
}
