// Shared by the ledger, the reports and the bills.
import {
  Box,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  TextField,
  Typography,
} from "@mui/material";
import { dayInIndia } from "@portal/domain/dates";
import { rupees } from "@portal/domain/money";

export const KIND_LABELS = { instalment: "Instalments", bill: "Maintenance" };

export const today = () => dayInIndia(new Date());

export const Controls = (props) => (
  <Stack
    direction="row"
    useFlexGap
    sx={{ gap: 1.5, flexWrap: "wrap", alignItems: "center" }}
    {...props}
  />
);

export const SideBySide = (props) => (
  <Box sx={{ display: "grid", columnGap: 2, gridTemplateColumns: { sm: "1fr 1fr" } }} {...props} />
);

/** From and To boxes for `period`, outside any form. A half-typed year is not passed on. */
export const PeriodBoxes = ({ period, onChange }) =>
  Object.entries({ from: "From", to: "To" }).map(([name, label]) => (
    <TextField
      key={name}
      type="date"
      label={label}
      fullWidth={false}
      defaultValue={period[name] ?? ""}
      onChange={({ target: { value } }) =>
        (!value || value >= "1990") && onChange({ ...period, [name]: value })
      }
      slotProps={{ inputLabel: { shrink: true } }}
    />
  ));

/** `figures` maps a label to paise. */
export const Figures = ({ figures }) => (
  <Stack
    component="dl"
    direction="row"
    useFlexGap
    sx={{ my: 2, gap: "8px 40px", flexWrap: "wrap" }}
  >
    {Object.entries(figures).map(([label, amount]) => (
      <div key={label}>
        <Typography component="dt" variant="body2" color="textSecondary">
          {label}
        </Typography>
        <Typography component="dd" variant="h6">
          {rupees(amount)}
        </Typography>
      </div>
    ))}
  </Stack>
);

/** `columns` are `{title, value(row), isMoney, align}`. A row with `isTotal` is bold. */
export function FigureTable({ label, columns, rows }) {
  const alignOf = ({ isMoney, align }) => align ?? (isMoney ? "right" : "left");
  const contentOf = ({ isMoney, value }, row) =>
    isMoney ? (value(row) ? rupees(value(row)) : "") : value(row);
  return (
    <TableContainer tabIndex={0}>
      <Table size="small" aria-label={label}>
        <TableHead>
          <TableRow>
            {columns.map((column) => (
              <TableCell key={column.title} align={alignOf(column)}>
                {column.title}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row, at) => (
            <TableRow key={row.id ?? at}>
              {columns.map((column) => (
                <TableCell
                  key={column.title}
                  align={alignOf(column)}
                  sx={{
                    fontWeight: row.isTotal ? 700 : undefined,
                    whiteSpace: alignOf(column) === "right" ? "nowrap" : undefined,
                  }}
                >
                  {contentOf(column, row)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
