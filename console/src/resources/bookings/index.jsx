import Key from "@mui/icons-material/KeyOutlined";
import { bookingInput, bookingTerms, GST_RATES } from "@portal/domain/bookings";
import { percentLabel } from "@portal/domain/money";
import { AutocompleteArrayInput, ReferenceArrayInput, SelectInput } from "react-admin";
import { DayField, NamesField, RupeeField } from "../../kit/fields.jsx";
import { formPages } from "../../kit/formPages.jsx";
import { DayInput, projectFilter, RecordInput, RupeeInput } from "../../kit/inputs.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";
import { BookingPage } from "./BookingPage.jsx";

const list = (
  <RecordTable filters={[projectFilter]} empty="No bookings here.">
    <Col source="unitLabel" label="Unit" />
    <Col source="projectName" label="Project" />
    <Col source="ownerNames" label="Owners" field={NamesField} />
    <Col source="bookedOn" field={DayField} />
    <Col source="price" field={RupeeField} align="right" />
  </RecordTable>
);

const Inputs = ({ isEdit }) => (
  <>
    {!isEdit && (
      <RecordInput source="unitId" reference="units" label="Unit" filter={{ isBooked: false }} />
    )}
    {!isEdit && (
      <ReferenceArrayInput source="ownerIds" reference="customers">
        <AutocompleteArrayInput label="Owners" />
      </ReferenceArrayInput>
    )}
    <RupeeInput source="price" label="Price before GST" />
    <SelectInput
      source="gstRate"
      label="GST"
      choices={GST_RATES.map((id) => ({ id, name: percentLabel(id) }))}
    />
    <DayInput source="bookedOn" />
  </>
);

export default {
  resources: [
    {
      name: "bookings",
      menu: { group: "Homes", order: 10, label: "Bookings", icon: Key },
      recordRepresentation: ({ unitLabel, projectName, ownerNames }) =>
        `${unitLabel}, ${projectName} (${ownerNames[0]})`,
      list,
      show: BookingPage,
      ...formPages({
        schema: bookingInput,
        editSchema: bookingTerms,
        Inputs,
        defaults: { gstRate: GST_RATES[0] },
        redirect: "show",
      }),
    },
  ],
};
