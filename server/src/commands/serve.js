import { readConfig } from "../config.js";
import { openPortal } from "../portal.js";

export function closeOnSignal(portal) {
  let closing;
  const close = () => (closing ??= portal.close().then(() => process.exit(0)));
  process.on("SIGINT", close).on("SIGTERM", close);
}

export default async function serve() {
  const portal = await openPortal(readConfig("live"));
  closeOnSignal(portal);
  const address = await portal.listen();
  portal.startWork();
  console.log(`The portal is running at ${address}`);
}
