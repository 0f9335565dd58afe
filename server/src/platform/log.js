import pino from "pino";

const QUOTED = /"[^]*"|'[^]*'/g;
const IDENTIFYING = /\S+:\/\/\S+|\S+@\S+|\+?\d[\d -]{4,}\d|[\w-]{32,}/g;
// These classes of PostgreSQL message quote only the names of tables, columns and constraints.
const QUOTES_NAMES = /^(23|42)\w{3}$/;

const scrub = (text) => text.replace(QUOTED, "…").replace(IDENTIFYING, "…");

/** Where and how something failed. PostgreSQL's `detail` and `where` hold row values, so they go. */
const withoutValues = (error) => ({
  type: error.constructor?.name,
  code: error.code,
  message: QUOTES_NAMES.test(error.code) ? error.message : scrub(String(error.message)),
  stack: error.stack
    ?.replace(error.message, "")
    .match(/^ {4}at .*/gm)
    ?.join("\n"),
});

// The route's pattern, because real paths hold signed links and search words.
const req = (request) => ({ method: request.method, route: request.routeOptions?.url });

/** JSON lines. In live mode they hold no secrets or personal data; the demo has neither. */
export function createLog({ logLevel: level, isDemo }, destination) {
  if (isDemo) return pino({ level, serializers: { req } }, destination);
  const hooks = {
    logMethod(parts, write) {
      const [first, message = first?.err?.message ?? first?.message] = parts;
      if (typeof first === "string") write.call(this, scrub(first));
      else write.call(this, first, message && scrub(message));
    },
  };
  return pino({ level, hooks, serializers: { req, err: withoutValues } }, destination);
}
