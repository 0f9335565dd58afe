import Visitor from "@mui/icons-material/EmojiPeopleOutlined";
import { instantLabel } from "@portal/domain/dates";
import { visitorState } from "@portal/domain/visitors";
import { FileLinkField, InstantField, PhoneField, StatusChip } from "../../kit/fields.jsx";
import { projectFilter } from "../../kit/inputs.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";
import { TwoLines } from "../tickets/TwoLines.jsx";

const TABS = {
  All: {},
  Waiting: { status: "waiting" },
  Inside: { status: "checkedIn" },
  Expired: { status: "expired" },
};

const who = ({ name, purpose }) => <TwoLines top={name} under={purpose} />;
const where = ({ unitLabel, projectName }) => <TwoLines top={unitLabel} under={projectName} />;
const stay = ({ checkedInAt, checkedOutAt }) => (
  <TwoLines
    top={checkedInAt && instantLabel(checkedInAt)}
    under={checkedOutAt && `Left ${instantLabel(checkedOutAt)}`}
  />
);

const list = (
  <RecordTable
    filters={[projectFilter]}
    tabs={TABS}
    rowClick={false}
    empty="No visitors here. Guards and residents add them in the app."
  >
    <Col source="createdAt" label="Added" field={InstantField} />
    <Col source="name" label="Visitor" render={who} />
    <Col source="phone" label="Mobile number" field={PhoneField} />
    <Col source="unitLabel" label="Unit" render={where} />
    <Col source="status" render={(visitor) => <StatusChip status={visitorState(visitor)} />} />
    <Col source="checkedInAt" label="Came in" render={stay} disableSort />
    <Col source="photoUrl" label="Photo" field={FileLinkField} disableSort />
  </RecordTable>
);

export default {
  resources: [
    {
      name: "visitors",
      menu: { group: "Community", order: 12, label: "Visitor log", icon: Visitor },
      list,
    },
  ],
};
