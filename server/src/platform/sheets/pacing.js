import { setImmediate } from "node:timers/promises";

// A request needs several turns of the event loop, and waits for one stretch at each.
const ROWS_AT_A_STRETCH = 50;

/** `rows.flatMap(convert)`, pausing often enough that requests are answered meanwhile. */
export async function flatMapPaced(rows, convert) {
  const results = [];
  for (let start = 0; start < rows.length; start += ROWS_AT_A_STRETCH) {
    results.push(...rows.slice(start, start + ROWS_AT_A_STRETCH).flatMap((row) => convert(row)));
    await setImmediate();
  }
  return results;
}
