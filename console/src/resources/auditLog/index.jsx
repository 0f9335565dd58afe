import History from "@mui/icons-material/HistoryOutlined";
import { Box } from "@mui/material";
import { useRecordContext } from "react-admin";
import { InstantField } from "../../kit/fields.jsx";
import { DayInput, RecordInput } from "../../kit/inputs.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";

function Details() {
  const { details } = useRecordContext();
  const isEmpty = Object.keys(details ?? {}).length === 0;
  return (
    <Box component="pre" sx={{ m: 1, whiteSpace: "pre-wrap", overflowWrap: "anywhere" }}>
      {isEmpty ? "Nothing was entered for this action." : JSON.stringify(details, null, 2)}
    </Box>
  );
}

const filters = [
  <RecordInput
    key="who"
    source="staffId"
    reference="staff-accounts"
    label="Who"
    helperText={false}
    alwaysOn
  />,
  <DayInput key="from" source="from" alwaysOn />,
  <DayInput key="to" source="to" alwaysOn />,
];

const list = (
  <RecordTable filters={filters} expand={Details} rowClick="expand" empty="No staff actions here.">
    <Col source="at" label="When" field={InstantField} />
    <Col source="staffName" label="Who" />
    <Col source="action" />
    <Col source="recordId" label="Record" sx={{ color: "text.secondary" }} />
  </RecordTable>
);

export default {
  resources: [
    {
      name: "audit-entries",
      menu: { group: "Settings", order: 80, label: "Audit log", icon: History },
      list,
    },
  ],
};
