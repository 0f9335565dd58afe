/** Sends `count` requests at once, and counts them by outcome: `done`, or the refusal's code. */
export async function outcomesOf(count, send) {
  const tally = {};
  for (const { status, body } of await Promise.all(
    Array.from({ length: count }, (_, index) => send(index)),
  )) {
    const outcome = status < 300 ? "done" : body.code;
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}
