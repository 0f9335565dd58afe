// A backup copies the files that its snapshot names, so none may be removed until it ends.
import { sql } from "kysely";

const LOCK = "hashtext('portal backup')";

/** Held until `client` disconnects. Take it before the snapshot. */
export const holdBackupLock = (client) => client.query(`select pg_advisory_lock(${LOCK})`);

export async function isBackupRunning(ctx) {
  const query = sql`select pg_try_advisory_xact_lock_shared(${sql.raw(LOCK)}) as free`;
  return !(await query.execute(ctx.db)).rows[0].free;
}
