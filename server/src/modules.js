import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";

const FOLDER = new URL("./modules/", import.meta.url);

/**
 * A folder of `modules/` says what it adds to the portal in its `index.js`:
 *
 *   routes        route descriptions, or a function of `parts` that returns them
 *   jobs          name → `{lane, run}`
 *   sweeps        `[{name, every, run}]`
 *   constraints   a database constraint's name → the error that users see
 *   fileMakers    name → `(ctx, recipe)` giving the bytes of a promised PDF
 *   homeCards     name → `{shape, when(booking), load(call)}`, for the app's Home
 *   waitingWork   name → `{label, access, count(ctx), resource, filter}`, for the console's dashboard
 *   erasers       `[(ctx, userId)]`, run when a deletion request is processed
 */
export async function loadModules(extras = []) {
  const load = async (area) => ({ area, ...(await import(`${FOLDER}${area}/index.js`)).default });
  const areas = (await readdir(FOLDER)).filter((area) =>
    existsSync(new URL(`${area}/index.js`, FOLDER)),
  );
  const modules = [...(await Promise.all(areas.map(load))), ...extras];
  const merged = (name) => Object.assign({}, ...modules.map((module) => module[name]));
  const joined = (name) => modules.flatMap((module) => module[name] ?? []);

  const parts = { routes: [], sweeps: joined("sweeps"), erasers: joined("erasers") };
  for (const name of ["jobs", "constraints", "fileMakers", "homeCards", "waitingWork"]) {
    parts[name] = merged(name);
  }
  for (const { area, routes = [] } of modules) {
    const described = typeof routes === "function" ? routes(parts) : routes;
    parts.routes.push(...described.map((route) => ({ area, ...route })));
  }
  return parts;
}
