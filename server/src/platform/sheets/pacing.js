import { setImmediate } from "node:timers/promises";

const ROWS_AT_A_STRETCH = 500;

/** `rows.flatMap(convert)`, pausing often enough that requests are answered meanwhile. */
export async function flatMapPaced(rows, convert) {
  const results = [];
  for (let start = 0; start < rows.length; start += ROWS_AT_A_STRETCH) {
    results.push(...rows.slice(start, start + ROWS_AT_A_STRETCH).flatMap((row) => convert(row)));
    await setImmediate();
  }
  return results;
}
