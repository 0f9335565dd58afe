import Payments from "@mui/icons-material/PaymentsOutlined";
import { BookingField } from "../../kit/BookingField.jsx";
import { InstantField, RupeeField, StatusField } from "../../kit/fields.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";

const list = (
  <RecordTable rowClick={false} empty="No payments here.">
    <Col source="createdAt" label="Started" field={InstantField} />
    <Col label="Booking" field={BookingField} />
    <Col source="reference" />
    <Col source="amount" field={RupeeField} align="right" />
    <Col source="status" field={StatusField} />
  </RecordTable>
);

export default {
  resources: [
    {
      name: "payments",
      menu: { group: "Money", order: 10, label: "Payments", icon: Payments },
      list,
    },
  ],
};
