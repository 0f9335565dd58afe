import { after } from "node:test";
import { startPortal } from "./startPortal.js";

export { onPostgresOnly } from "./database.js";

/** A real portal for this test file, closed when the file ends. */
export async function portalForTests(options) {
  const portal = await startPortal(options);
  after(portal.close);
  return portal;
}
