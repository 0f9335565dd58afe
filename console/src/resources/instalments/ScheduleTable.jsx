import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from "@mui/material";
import { dayLabel } from "@portal/domain/dates";
import { rupees, sumOf } from "@portal/domain/money";

export const STEP_LABELS = {
  agreement: "The agreement's registration",
  possession: "The offer of possession",
};

function whenDue({ dueDate, step }) {
  if (dueDate) return dayLabel(dueDate);
  return `On demand, after ${step ? STEP_LABELS[step].toLowerCase() : "its milestone"}`;
}

export const amountColumn = (title, amountOf) => ({
  title,
  align: "right",
  cell: (item) => rupees(amountOf(item)),
  total: (items) => rupees(sumOf(items, amountOf)),
});

const COLUMNS = [
  { title: "Instalment", cell: (item) => item.label, total: () => "Total" },
  { title: "Due", cell: whenDue },
  amountColumn("Amount with GST", (item) => item.amount),
];

/** Instalments with their totals. `extras` are further columns of `{title, align, cell, total}`. */
export function ScheduleTable({ items, extras = [] }) {
  const row = (contentOf, key, sx) => (
    <TableRow key={key}>
      {[...COLUMNS, ...extras].map((column) => (
        <TableCell key={column.title} align={column.align} sx={sx}>
          {contentOf(column)}
        </TableCell>
      ))}
    </TableRow>
  );
  return (
    <TableContainer>
      <Table size="small" aria-label="Schedule">
        <TableHead>{row((column) => column.title)}</TableHead>
        <TableBody>
          {items.map((item, at) => row((column) => column.cell(item), item.id ?? at))}
          {row((column) => column.total?.(items), "total", { fontWeight: 700, border: 0 })}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
