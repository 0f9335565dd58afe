import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";

// Below the ports that the system hands out, so that no connection takes one before its server starts.
let next = randomInt(10_000, 30_000);

/** A port for a server in another process. No two calls give the same one. */
export async function freePort() {
  const port = next++;
  const server = createServer().listen(port, "127.0.0.1");
  try {
    await once(server, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return freePort();
    throw error;
  }
  await once(server.close(), "close");
  return port;
}
