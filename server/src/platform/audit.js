const SECRET_FIELD = /password|secret|token|^code$/i;
const DETAILS_LIMIT = 20_000;

export function recordAudit(ctx, { staffId, action, recordId, details }) {
  const json = JSON.stringify(details ?? {}, (key, value) =>
    SECRET_FIELD.test(key) ? undefined : value,
  );
  return ctx.db
    .insertInto("auditEntries")
    .values({
      staffId,
      action,
      recordId,
      details: json.length > DETAILS_LIMIT ? { omitted: "Too long to keep" } : json,
      at: ctx.clock.now(),
    })
    .execute();
}
