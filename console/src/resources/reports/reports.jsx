// How each report's answer becomes figures, bars and a table.
import { Link } from "@mui/material";
import { ARREARS_AGES } from "@portal/domain/accounts";
import { dayLabel, monthLabel } from "@portal/domain/dates";
import { sumOf } from "@portal/domain/money";
import { METHOD_LABELS } from "@portal/domain/payments";

const money = (title, value) => ({ title, value, isMoney: true });
const monthColumn = { title: "Month", value: (row) => row.name };
const byMonth = (items) => items.map((row) => ({ ...row, name: monthLabel(row.month) }));
const totalsOf = (items, columns) =>
  Object.fromEntries(columns.map(({ title, value }) => [title, sumOf(items, value)]));

function collections({ items }) {
  const series = Object.entries(METHOD_LABELS)
    .filter(([method]) => items.some((row) => row.byMethod[method]))
    .map(([method, title]) => money(title, (row) => row.byMethod[method] ?? 0));
  const sums = [
    money("Received", (row) => row.received),
    money("Refunded", (row) => row.refunded),
    money("Net", (row) => row.net),
  ];
  const rows = byMonth(items);
  return {
    figures: totalsOf(items, sums),
    bars: { rows, series },
    table: { rows, columns: [monthColumn, ...series, ...sums] },
    note: "By the day the money arrived. Reversed payments are left out.",
  };
}

const ledgerLink = ({ id, unitLabel, projectName }) => (
  <Link href={`#/bookings/${id}/show/ledger`}>{`${unitLabel}, ${projectName}`}</Link>
);

function arrears({ items, count, byAge }) {
  const ages = ARREARS_AGES.map(({ label }, at) => ({ name: label, amount: byAge[at] }));
  const columns = [
    { title: "Booking", value: ledgerLink },
    { title: "Owners", value: (row) => row.ownerNames.join(", ") },
    { title: "Due since", value: (row) => dayLabel(row.oldestDueDate) },
    ...ages.map(({ name }, at) => money(name, (row) => row.byAge[at])),
    money("Overdue", (row) => row.overdue),
  ];
  return {
    figures: {
      Overdue: sumOf(ages),
      ...Object.fromEntries(ages.map((age) => [age.name, age.amount])),
    },
    bars: { rows: ages, series: [money("Overdue", (age) => age.amount)] },
    table: { rows: items, columns },
    note:
      count > items.length
        ? `As of today. These are the largest ${items.length} of ${count} bookings; the export has them all.`
        : "As of today, for current bookings.",
  };
}

function register({ items }) {
  const series = [
    money("Value before GST", (row) => row.base),
    money("CGST", (row) => row.cgst),
    money("SGST", (row) => row.sgst),
  ];
  const sums = [
    ...series,
    money("Total", (row) => row.amount),
    money("Reversed", (row) => row.reversed),
  ];
  const counted = { title: "Receipts", value: (row) => row.count, align: "right" };
  const rows = byMonth(items);
  return {
    figures: totalsOf(items, sums),
    bars: { rows, series },
    table: { rows, columns: [monthColumn, counted, ...sums] },
    note: "By the day of issue. Totals leave out reversed receipts. The export lists every receipt.",
  };
}

export const REPORTS = {
  collections: {
    label: "Collections",
    layOut: collections,
    empty: "No money arrived in this period.",
  },
  arrears: {
    label: "Arrears by age",
    layOut: arrears,
    empty: "Nothing is overdue.",
    isOfToday: true,
  },
  register: {
    label: "Receipt register",
    layOut: register,
    empty: "No receipts were issued in this period.",
  },
};
