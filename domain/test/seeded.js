import fc from "fast-check";

/** Checks a property on the same cases every run. */
export const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 2027, numRuns: 500 });
