import Mail from "@mui/icons-material/MailOutlined";
import { ActionButton } from "../../kit/ActionButton.jsx";
import { InstantField, PhoneField, StatusChip } from "../../kit/fields.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";

const handling = ({ handledAt, name }) =>
  handledAt ? (
    <StatusChip status="done" label="Handled" />
  ) : (
    <ActionButton
      label="Mark handled"
      route="POST /staff/enquiries/:id/handled"
      done="Marked as handled"
    >
      <p>Has someone answered {name}?</p>
    </ActionButton>
  );

const list = (
  <RecordTable
    tabs={{ All: {}, Waiting: { isHandled: false } }}
    rowClick={false}
    empty="No messages from the contact form here."
  >
    <Col source="createdAt" label="Sent" field={InstantField} />
    <Col source="name" />
    <Col source="phone" field={PhoneField} />
    <Col source="email" />
    <Col source="message" />
    <Col label="State" render={handling} />
  </RecordTable>
);

export default {
  resources: [
    {
      name: "enquiries",
      menu: { group: "Inbox", order: 20, label: "Contact form", icon: Mail },
      list,
    },
  ],
};
