import { test as base, expect } from "@playwright/test";
import { startPortal } from "#test/startPortal";
import { LAPTOP, openApp, openConsole, PHONE } from "./faces.js";

export { expect };

export const test = base.extend({
  isSeeded: [false, { option: true, scope: "worker" }],

  // One real server for each worker. Tests make their own projects, so they share no records.
  workerPortal: [
    async ({ isSeeded }, provide) => {
      const portal = await startPortal({ isSeeded, isWorking: true });
      await provide(portal);
      await portal.close();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  async portal({ workerPortal }, provide) {
    await provide(workerPortal);
    workerPortal.clock.reset();
  },

  /** Opens pages, each in a browser of its own. An uncaught error in any of them fails the test. */
  async newPage({ browser }, provide) {
    const [contexts, errors] = [[], []];
    await provide(async (options) => {
      contexts.push(await browser.newContext(options));
      return (await contexts.at(-1).newPage()).on("pageerror", (error) => errors.push(error));
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** `phoneOf(person, path)` is the app at phone size, signed in. With no person it is signed out. */
  phoneOf: ({ portal, newPage }, provide) =>
    provide(async (person, path) => openApp(await newPage(PHONE), portal, person, path)),

  /** `consoleOf(role, path)` is the console, signed in as staff with that role. */
  consoleOf: ({ portal, newPage }, provide) =>
    provide(async (role, path) => openConsole(await newPage(LAPTOP), portal, role, path)),
});
