import Flag from "@mui/icons-material/FlagOutlined";
import { MILESTONE_STATUSES, milestoneInput } from "@portal/domain/construction";
import { NumberInput, TextInput } from "react-admin";
import { DayField, StatusField } from "../../kit/fields.jsx";
import { formPages } from "../../kit/formPages.jsx";
import { ChoiceInput, DayInput, projectFilter, RecordInput } from "../../kit/inputs.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";

const list = (
  <RecordTable filters={[projectFilter]} empty="No milestones here.">
    <Col source="order" />
    <Col source="title" />
    <Col source="plannedDate" field={DayField} />
    <Col source="actualDate" field={DayField} />
    <Col source="status" field={StatusField} />
  </RecordTable>
);

const Inputs = ({ isEdit }) => (
  <>
    <RecordInput source="projectId" reference="projects" label="Project" readOnly={isEdit} />
    <TextInput source="title" />
    <NumberInput source="order" />
    <DayInput source="plannedDate" />
    <ChoiceInput source="status" values={MILESTONE_STATUSES} />
    <DayInput source="actualDate" />
  </>
);

export default {
  resources: [
    {
      name: "milestones",
      menu: { group: "Construction", order: 10, label: "Milestones", icon: Flag },
      list,
      ...formPages({ schema: milestoneInput, Inputs, defaults: { status: "pending" } }),
    },
  ],
};
