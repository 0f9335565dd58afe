import Download from "@mui/icons-material/FileDownloadOutlined";
import {
  Box,
  Button,
  Card,
  MenuItem,
  Skeleton,
  Tab,
  Tabs,
  TextField,
  Typography,
} from "@mui/material";
import { financialYearSpan } from "@portal/domain/receipts";
import { lazy, Suspense, useState } from "react";
import { Title } from "react-admin";
import { queryString } from "../../api.js";
import { useApi } from "../../kit/hooks.js";
import { Loaded } from "../../kit/Loaded.jsx";
import {
  Controls,
  Figures,
  FigureTable,
  KIND_LABELS,
  PeriodBoxes,
  today,
} from "../ledger/parts.jsx";
import { REPORTS } from "./reports.jsx";

const MoneyBars = lazy(() => import("./MoneyBars.jsx"));

const Picker = ({ options, onChange, ...rest }) => (
  <TextField
    select
    fullWidth={false}
    sx={{ minWidth: 180 }}
    onChange={(event) => onChange(event.target.value)}
    slotProps={{ inputLabel: { shrink: true }, select: { displayEmpty: true } }}
    {...rest}
  >
    {options.map(([value, label]) => (
      <MenuItem key={value} value={value}>
        {label}
      </MenuItem>
    ))}
  </TextField>
);

function Report({ report: { label, layOut, empty }, answer }) {
  if (answer.items.length === 0) {
    return (
      <Typography color="textSecondary" sx={{ p: 6, textAlign: "center" }}>
        {empty}
      </Typography>
    );
  }
  const { figures, bars, table, note } = layOut(answer);
  return (
    <>
      <Figures figures={figures} />
      <Suspense fallback={<Skeleton variant="rounded" height={260} />}>
        <MoneyBars {...bars} />
      </Suspense>
      <Typography variant="body2" color="textSecondary" sx={{ my: 2 }}>
        {note}
      </Typography>
      <FigureTable label={label} {...table} />
    </>
  );
}

export function ReportsPage() {
  const [name, setName] = useState("collections");
  const [projectId, setProjectId] = useState("");
  const [kind, setKind] = useState("instalment");
  const [period, setPeriod] = useState(() => financialYearSpan(today()));
  const projects = useApi("/staff/projects", { perPage: 1000 }).data?.items ?? [];
  const report = REPORTS[name];
  const [url, params] = [
    `/staff/reports/${name}`,
    { projectId, kind, ...(!report.isOfToday && period) },
  ];
  const query = useApi(url, params);

  return (
    <Card sx={{ mt: 2 }}>
      <Title title="Reports" />
      <Tabs value={name} variant="scrollable" onChange={(event, chosen) => setName(chosen)}>
        {Object.entries(REPORTS).map(([value, { label }]) => (
          <Tab key={value} value={value} label={label} />
        ))}
      </Tabs>
      <Box sx={{ p: 2.5, borderTop: 1, borderColor: "divider" }}>
        <Controls>
          <Picker
            label="Project"
            value={projectId}
            onChange={setProjectId}
            options={[
              ["", "All projects"],
              ...projects.map((project) => [project.id, project.name]),
            ]}
          />
          <Picker
            label="Account"
            value={kind}
            onChange={setKind}
            options={Object.entries(KIND_LABELS)}
          />
          {!report.isOfToday && <PeriodBoxes period={period} onChange={setPeriod} />}
          <Button
            variant="outlined"
            startIcon={<Download />}
            disabled={!query.isSuccess}
            href={`${url}.csv?${queryString(params)}`}
            sx={{ ml: "auto" }}
          >
            Export spreadsheet
          </Button>
        </Controls>
        <Loaded query={query}>{(answer) => <Report report={report} answer={answer} />}</Loaded>
      </Box>
    </Card>
  );
}
