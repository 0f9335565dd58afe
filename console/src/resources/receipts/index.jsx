import Receipt from "@mui/icons-material/ReceiptLongOutlined";
import { BookingField } from "../../kit/BookingField.jsx";
import { FileLinkField, InstantField, RupeeField } from "../../kit/fields.jsx";
import { projectFilter } from "../../kit/inputs.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";

const list = (
  <RecordTable filters={[projectFilter]} rowClick={false} empty="No receipts here.">
    <Col source="number" />
    <Col source="issuedAt" label="Issued" field={InstantField} />
    <Col label="Booking" field={BookingField} />
    <Col source="amount" field={RupeeField} align="right" />
    <Col source="fileUrl" label="PDF" field={FileLinkField} disableSort />
  </RecordTable>
);

export default {
  resources: [
    {
      name: "receipts",
      menu: { group: "Money", order: 20, label: "Receipts", icon: Receipt },
      list,
    },
  ],
};
