import { sql } from "kysely";
import { EXPECTED_PAPERS } from "@portal/domain/documents";

const PAPER_NAMES = Object.keys(EXPECTED_PAPERS);

const isExpected = (paper) =>
  sql`coalesce(${sql.join(EXPECTED_PAPERS[paper].map((date) => sql.ref(`bookings.${date}`)))}) is not null`;

const papersWhere = (condition) =>
  sql`array_remove(array[${sql.join(
    PAPER_NAMES.map((paper) => sql`case when ${condition(paper)} then ${sql.lit(paper)} end`),
  )}], null)`;

// These are for a query over `bookings`.
const isMissing = (paper) => sql`(${isExpected(paper)} and not exists (
  select from booking_documents held
  where held.booking_id = bookings.id and held.paper = ${sql.lit(paper)}))`;

/** The papers that its dates call for, and that its owners lack. */
export const missingPapersSql = papersWhere(isMissing);

/** Whether it lacks any, from one pass over everyone's papers. */
export const lacksPapersSql = sql`bookings.id not in (
  select bookings.id from bookings join (
    select booking_id, array_agg(paper) as papers from booking_documents
    where paper = any(${PAPER_NAMES}) group by booking_id) held on held.booking_id = bookings.id
  where ${papersWhere(isExpected)} <@ held.papers)`;
