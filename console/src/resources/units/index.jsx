import Door from "@mui/icons-material/DoorFrontOutlined";
import { unitInput } from "@portal/domain/homes";
import { NumberInput, TextInput } from "react-admin";
import { formPages } from "../../kit/formPages.jsx";
import { projectFilter, RecordInput } from "../../kit/inputs.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";
import { UnitPage, unitStatusChip } from "./UnitPage.jsx";

const list = (
  <RecordTable
    filters={[projectFilter]}
    tabs={{
      All: {},
      Available: { status: "available" },
      Booked: { status: "booked" },
      "Handed over": { status: "handedOver" },
    }}
    empty="No units here."
  >
    <Col source="label" label="Unit" />
    <Col source="projectName" label="Project" />
    <Col source="status" render={unitStatusChip} />
    <Col source="floor" />
    <Col source="layout" />
    <Col source="carpetAreaSqft" label="Carpet area (sq ft)" />
  </RecordTable>
);

const Inputs = ({ isEdit }) => (
  <>
    <RecordInput source="projectId" reference="projects" label="Project" readOnly={isEdit} />
    <TextInput source="tower" />
    <TextInput source="number" />
    <NumberInput source="floor" />
    <TextInput source="layout" helperText="Such as 2 BHK" />
    <NumberInput source="carpetAreaSqft" label="Carpet area (sq ft)" />
    <TextInput source="parking" />
  </>
);

export default {
  resources: [
    {
      name: "units",
      menu: { group: "Homes", order: 30, label: "Units", icon: Door },
      recordRepresentation: (unit) => `${unit.label}, ${unit.projectName}`,
      list,
      show: UnitPage,
      ...formPages({ schema: unitInput, Inputs }),
    },
  ],
};
