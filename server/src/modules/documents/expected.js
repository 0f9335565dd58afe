import { sql } from "kysely";
import { EXPECTED_PAPERS } from "@portal/domain/documents";

const isMissing = ([paper, dates]) => sql`(
  coalesce(${sql.join(dates.map((date) => sql.ref(`bookings.${date}`)))}) is not null
  and not exists (select from booking_documents held
    where held.booking_id = bookings.id and held.paper = ${sql.lit(paper)}))`;

const expectations = Object.entries(EXPECTED_PAPERS);

/** For a query over `bookings`: the papers that its dates call for, and that its owners lack. */
export const missingPapersSql = sql`array_remove(array[${sql.join(
  expectations.map((each) => sql`case when ${isMissing(each)} then ${sql.lit(each[0])} end`),
)}], null)`;

export const lacksPaperSql = (paper) => isMissing([paper, EXPECTED_PAPERS[paper]]);

export const lacksPapersSql = sql`(${sql.join(expectations.map(isMissing), sql` or `)})`;
