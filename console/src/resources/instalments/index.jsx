import { instalmentInput, instalmentTerms } from "@portal/domain/bookings";
import { TextInput, useRecordContext } from "react-admin";
import { ActionButton } from "../../kit/ActionButton.jsx";
import { DayField, RupeeField, StatusField } from "../../kit/fields.jsx";
import { DayInput, RupeeInput } from "../../kit/inputs.jsx";
import { Col, NestedTable } from "../../kit/RecordTable.jsx";

const inputs = (
  <>
    <TextInput source="label" autoFocus />
    <RupeeInput source="amount" label="Amount with GST" />
    <DayInput source="dueDate" />
  </>
);

const rowActions = (instalment) => (
  <>
    <ActionButton
      label="Edit"
      submitLabel="Save"
      route="PUT /staff/instalments/:id"
      schema={instalmentTerms}
      defaults={instalment}
      done="Instalment saved"
    >
      {inputs}
    </ActionButton>
    {instalment.paidAmount === 0 && (
      <ActionButton
        label="Delete"
        color="error"
        route="DELETE /staff/instalments/:id"
        done="Instalment deleted"
      >
        <p>Remove “{instalment.label}” from the schedule?</p>
      </ActionButton>
    )}
  </>
);

function Schedule() {
  const { id: bookingId } = useRecordContext();
  return (
    <>
      <ActionButton
        label="Add instalment"
        submitLabel="Save"
        variant="outlined"
        route="POST /staff/instalments"
        schema={instalmentInput}
        defaults={{ bookingId }}
        done="Instalment added"
      >
        {inputs}
      </ActionButton>
      <NestedTable
        resource="instalments"
        filter={{ bookingId }}
        rowClick={false}
        empty="No instalments yet."
      >
        <Col source="label" />
        <Col source="dueDate" field={DayField} />
        <Col source="amount" field={RupeeField} align="right" />
        <Col source="paidAmount" label="Paid" field={RupeeField} align="right" />
        <Col source="status" field={StatusField} disableSort />
        <Col label="Actions" render={rowActions} />
      </NestedTable>
    </>
  );
}

export default {
  bookingTabs: [
    {
      label: "Schedule",
      path: "schedule",
      order: 20,
      needs: "GET /staff/instalments",
      component: Schedule,
    },
  ],
};
