import {
  Alert,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from "@mui/material";
import { demandRequest } from "@portal/domain/demands";
import { rupees } from "@portal/domain/money";
import { useWatch } from "react-hook-form";
import { FactRow } from "../../kit/FactRow.jsx";
import { useApi } from "../../kit/hooks.js";
import { Loaded } from "../../kit/Loaded.jsx";

const AMOUNTS = {
  paid: "Already paid",
  balance: "Demanded",
  tds: "Of which TDS",
  arrears: "Arrears",
};

const Letters = ({ items }) => (
  <TableContainer tabIndex={0} sx={{ maxHeight: 260 }}>
    <Table size="small" stickyHeader aria-label="Letters to issue">
      <TableHead>
        <TableRow>
          <TableCell>Unit</TableCell>
          <TableCell>Owners</TableCell>
          {Object.values(AMOUNTS).map((label) => (
            <TableCell key={label} align="right">
              {label}
            </TableCell>
          ))}
        </TableRow>
      </TableHead>
      <TableBody>
        {items.map((letter) => (
          <TableRow key={letter.id}>
            <TableCell>{letter.unitLabel}</TableCell>
            <TableCell>{letter.ownerNames.join(", ")}</TableCell>
            {Object.keys(AMOUNTS).map((name) => (
              <TableCell key={name} align="right">
                {rupees(letter[name])}
              </TableCell>
            ))}
          </TableRow>
        ))}
      </TableBody>
    </Table>
  </TableContainer>
);

/** What the form around it would raise. */
export function DemandPreview() {
  const { data: request } = demandRequest.safeParse(useWatch());
  const query = useApi("/staff/demands/preview", request, { enabled: Boolean(request) });
  if (!request) return null;
  return (
    <Loaded query={query}>
      {({ items, count, amount, unregistered, hasBankAccount }) => (
        <Stack spacing={1.5}>
          <FactRow facts={{ Letters: count, "Total demanded": rupees(amount) }} />
          {!hasBankAccount && (
            <Alert severity="warning">
              This project has no bank account yet, so its letters will not name one.
            </Alert>
          )}
          {unregistered > 0 && (
            <Alert severity="warning">
              Bookings here with no registered agreement: {unregistered}. No more than 10% of the
              price should be collected before it is registered.
            </Alert>
          )}
          <Letters items={items} />
          {count > items.length && (
            <Typography color="textSecondary">The first {items.length} are listed.</Typography>
          )}
        </Stack>
      )}
    </Loaded>
  );
}
