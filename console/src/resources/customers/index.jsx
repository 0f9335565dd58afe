import People from "@mui/icons-material/PeopleOutlined";
import { customerInput } from "@portal/domain/homes";
import { TextInput } from "react-admin";
import { PhoneField } from "../../kit/fields.jsx";
import { formPages } from "../../kit/formPages.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";

const list = (
  <RecordTable empty="No customers here.">
    <Col source="name" />
    <Col source="phone" field={PhoneField} />
    <Col source="email" />
  </RecordTable>
);

const Inputs = () => (
  <>
    <TextInput source="name" />
    <TextInput
      source="phone"
      label="Mobile number"
      helperText="They sign in with it. Changing it signs them out."
    />
    <TextInput source="email" />
  </>
);

export default {
  resources: [
    {
      name: "customers",
      menu: { group: "Homes", order: 20, label: "Customers", icon: People },
      recordRepresentation: ({ name, phone }) => (phone ? `${name} (${phone})` : name),
      list,
      ...formPages({ schema: customerInput, Inputs }),
    },
  ],
};
