import Photos from "@mui/icons-material/PhotoLibraryOutlined";
import { progressUpdateInput } from "@portal/domain/construction";
import { TextInput } from "react-admin";
import { InstantField } from "../../kit/fields.jsx";
import { formPages } from "../../kit/formPages.jsx";
import { RecordInput } from "../../kit/inputs.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";
import { UploadsInput } from "../../kit/UploadsInput.jsx";

const list = (
  <RecordTable empty="No updates posted yet.">
    <Col source="postedAt" field={InstantField} />
    <Col source="caption" />
    <Col label="Photos" render={(update) => update.photoUrls.length} />
  </RecordTable>
);

const Inputs = () => (
  <>
    <RecordInput source="milestoneId" reference="milestones" label="Milestone" />
    <TextInput source="caption" multiline />
    <UploadsInput source="photoUrls" label="Photos" />
  </>
);

export default {
  resources: [
    {
      name: "progress-updates",
      menu: { group: "Construction", order: 20, label: "Progress updates", icon: Photos },
      recordRepresentation: "caption",
      list,
      ...formPages({ schema: progressUpdateInput, Inputs }),
    },
  ],
};
