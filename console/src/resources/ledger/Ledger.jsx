import Download from "@mui/icons-material/FileDownloadOutlined";
import { Box, Button, Link, ToggleButton, ToggleButtonGroup, Typography } from "@mui/material";
import { dayLabel } from "@portal/domain/dates";
import { rupees } from "@portal/domain/money";
import { useState } from "react";
import { useRecordContext } from "react-admin";
import { queryString } from "../../api.js";
import { StatusChip } from "../../kit/fields.jsx";
import { useApi } from "../../kit/hooks.js";
import { Loaded } from "../../kit/Loaded.jsx";
import { RefundButton, ReverseButton } from "./corrections.jsx";
import { Controls, Figures, FigureTable, KIND_LABELS, PeriodBoxes } from "./parts.jsx";
import { RecordPaymentButton } from "./RecordPaymentButton.jsx";

const particulars = ({ label, detail }) => (
  <>
    {label}
    <Typography variant="caption" component="div" color="textSecondary">
      {detail}
    </Typography>
  </>
);

const numberOf = ({ number, fileUrl }) =>
  fileUrl ? (
    <Link href={fileUrl} target="_blank">
      {number}
    </Link>
  ) : (
    number
  );

function actionOf({ type, isReversed, paymentId, number, credit }) {
  if (type !== "payment") return null;
  if (isReversed) return <StatusChip status="reversed" />;
  return <ReverseButton paymentId={paymentId} number={number} amount={credit} />;
}

const COLUMNS = [
  {
    title: "Date",
    value: ({ day }) => <Box sx={{ whiteSpace: "nowrap" }}>{day && dayLabel(day)}</Box>,
  },
  { title: "Particulars", value: particulars },
  { title: "Number", value: numberOf },
  { title: "Charged", value: (row) => row.debit, isMoney: true },
  { title: "Received", value: (row) => row.credit, isMoney: true },
  { title: "Balance", value: (row) => rupees(row.balance), align: "right" },
  { title: "Actions", value: actionOf, align: "right" },
];

const rowsOf = ({ from, to, opening, entries, closing, upcoming }) => [
  { id: "opening", day: from, label: "Opening balance", balance: opening, isTotal: true },
  ...entries,
  { id: "closing", day: to, label: "Closing balance", balance: closing, isTotal: true },
  ...upcoming.map((entry) => ({ ...entry, detail: "Not yet due" })),
];

export function Ledger() {
  const { id: bookingId } = useRecordContext();
  const [kind, setKind] = useState("instalment");
  const [period, setPeriod] = useState({});
  const [url, params] = [`/staff/bookings/${bookingId}/statement`, { kind, ...period }];
  const query = useApi(url, params);
  return (
    <Box sx={{ mt: 1 }}>
      <Controls>
        <ToggleButtonGroup
          exclusive
          size="small"
          aria-label="Account"
          value={kind}
          onChange={(event, chosen) => chosen && setKind(chosen)}
        >
          {Object.entries(KIND_LABELS).map(([value, label]) => (
            <ToggleButton key={value} value={value} sx={{ px: 2 }}>
              {label}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
        <PeriodBoxes period={period} onChange={setPeriod} />
        {["PDF", "CSV"].map((format) => (
          <Button
            key={format}
            size="small"
            startIcon={<Download />}
            aria-label={`Statement ${format}`}
            disabled={!query.isSuccess}
            href={`${url}.${format.toLowerCase()}?${queryString(params)}`}
          >
            {format}
          </Button>
        ))}
        <Box sx={{ flex: 1 }} />
        <RefundButton bookingId={bookingId} kind={kind} />
        <RecordPaymentButton bookingId={bookingId} kind={kind} />
      </Controls>
      <Loaded query={query}>
        {({ summary: { total, paid, outstanding, overdue, credit }, ...statement }) => (
          <>
            <Figures
              figures={{
                Total: total,
                Paid: paid,
                Outstanding: outstanding,
                Overdue: overdue,
                Credit: credit,
              }}
            />
            <FigureTable label="Ledger" columns={COLUMNS} rows={rowsOf(statement)} />
          </>
        )}
      </Loaded>
    </Box>
  );
}
