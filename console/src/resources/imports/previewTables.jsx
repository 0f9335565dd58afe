import {
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TablePagination,
  TableRow,
} from "@mui/material";
import { counted } from "@portal/domain/imports";
import { useState } from "react";
import { StatusChip } from "../../kit/fields.jsx";
import { Section } from "./Section.jsx";

const PER_PAGE = 10;

const isAmount = (cell) => typeof cell === "string" && /^₹[\d,.]+$/.test(cell);

function PagedTable({ label, headings, rows }) {
  const [wanted, setPage] = useState(0);
  const page = Math.min(wanted, Math.ceil(rows.length / PER_PAGE) - 1);
  const alignOf = (column) => (isAmount(rows[0][column]) ? "right" : "left");
  return (
    <TableContainer>
      <Table size="small" aria-label={label}>
        <TableHead>
          <TableRow>
            {headings.map((heading, column) => (
              <TableCell
                key={heading}
                align={alignOf(column)}
                width={column === 0 ? 72 : undefined}
              >
                {heading}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.slice(page * PER_PAGE, (page + 1) * PER_PAGE).map((cells, at) => (
            <TableRow key={at}>
              {cells.map((cell, column) => (
                <TableCell key={column} align={alignOf(column)} sx={{ whiteSpace: "pre-line" }}>
                  {cell}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
      {rows.length > PER_PAGE && (
        <TablePagination
          component="div"
          count={rows.length}
          page={page}
          rowsPerPage={PER_PAGE}
          rowsPerPageOptions={[]}
          onPageChange={(event, next) => setPage(next)}
        />
      )}
    </TableContainer>
  );
}

export function FindingsTable({ label, findings, count }) {
  if (count === 0) return null;
  const rows = findings.map(({ row, cell, column, message }) => [
    row,
    cell && `${column ?? "No title"} (${cell})`,
    message,
  ]);
  if (count > rows.length) rows.push([null, null, `And ${count - rows.length} more`]);
  return <PagedTable label={label} headings={["Row", "Column", "What"]} rows={rows} />;
}

export function RowsTable({ headings, rows, toAdd, alreadyThere }) {
  if (rows.length === 0) return null;
  const isPart = rows.length < toAdd + alreadyThere;
  const shown = rows.map(({ row, cells, isKnown }) => [
    row,
    ...cells,
    <StatusChip
      key="state"
      label={isKnown ? "Already in" : "New"}
      tone={isKnown ? "neutral" : "good"}
    />,
  ]);
  return (
    <Section
      title={isPart ? `The first ${counted(rows.length, "row")} as read` : "The rows as read"}
    >
      <PagedTable label="Rows" headings={["Row", ...headings, "State"]} rows={shown} />
    </Section>
  );
}
