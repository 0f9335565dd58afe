import { sql } from "kysely";

/** `A-1204`, in a query that has `units`. */
export const unitLabelSql = sql`units.tower || '-' || units.number`;
