// A test portal for the app's Jest tests, which cannot load the server's modules themselves.
// Beside it, `POST /<name>` calls `portal.make[name]` with the body's arguments.
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { startPortal } from "./startPortal.js";

const portal = await startPortal({ isSeeded: true, isWorking: true });
const make = { ...portal.make, demoTokens: async (n) => (await portal.demoPerson(n)).tokens() };
const maker = createServer(async (request, response) => {
  response.end(JSON.stringify(await make[request.url.slice(1)](...(await json(request)))));
});
await once(maker.listen(0, "127.0.0.1"), "listening");

process.on("disconnect", () => portal.close().then(() => process.exit()));
process.send({ portalUrl: portal.url, makerUrl: `http://127.0.0.1:${maker.address().port}` });
