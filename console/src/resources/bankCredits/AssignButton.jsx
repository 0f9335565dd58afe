import { Box, Button, Stack, Typography } from "@mui/material";
import { methodOf } from "@portal/domain/bankReferences";
import { dayLabel } from "@portal/domain/dates";
import { CREDIT_METHODS, creditAssignment } from "@portal/domain/imports";
import { colours } from "@portal/domain/look";
import { rupees } from "@portal/domain/money";
import { METHOD_LABELS } from "@portal/domain/payments";
import { useMutation } from "@tanstack/react-query";
import { BooleanInput, TextInput, useNotify, useRefresh } from "react-admin";
import { useFormContext } from "react-hook-form";
import { callApi } from "../../api.js";
import { ActionButton } from "../../kit/ActionButton.jsx";
import { useApi } from "../../kit/hooks.js";
import { ChoiceInput, RecordInput } from "../../kit/inputs.jsx";
import { Loaded } from "../../kit/Loaded.jsx";

const METHODS = Object.fromEntries(CREDIT_METHODS.map((name) => [name, METHOD_LABELS[name]]));
const RECEIPTED = "Receipt issued";

const describe = ({ amount, receivedOn, bankReference }) =>
  [rupees(amount), receivedOn && dayLabel(receivedOn), bankReference].filter(Boolean).join(" · ");

function Suggestion({ credit, booking, payment, reason }) {
  const [notify, refresh, { setValue }] = [useNotify(), useRefresh(), useFormContext()];
  const isRecorded = payment?.status === "succeeded";
  const tie = useMutation({
    mutationFn: () =>
      callApi("POST", `/staff/bank-credits/${credit.id}/tie`, { paymentId: payment.id }),
    onSuccess() {
      notify(isRecorded ? "Linked. No second receipt was issued" : RECEIPTED, { type: "success" });
      refresh();
    },
    onError: (error) => notify(error.message, { type: "error" }),
  });

  function choose() {
    setValue("bookingId", booking.id);
    setValue("targetType", booking.handoverDate ? "bill" : "instalment");
  }

  return (
    <Stack component="li" direction="row" spacing={2} sx={{ py: 1, alignItems: "center" }}>
      <Box sx={{ flex: 1 }}>
        <Typography sx={{ fontWeight: 500 }}>
          {booking.unitLabel}, {booking.ownerNames.join(", ")}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {reason}
          {payment && `: ${describe(payment)}`}
        </Typography>
      </Box>
      <Button
        size="small"
        variant="outlined"
        loading={tie.isPending}
        onClick={payment ? () => tie.mutate() : choose}
        sx={{ flexShrink: 0 }}
      >
        {payment ? (isRecorded ? "Link to it" : "Issue its receipt") : "Choose"}
      </Button>
    </Stack>
  );
}

function Suggestions({ credit }) {
  const query = useApi(`/staff/bank-credits/${credit.id}/suggestions`);
  return (
    <Loaded query={query}>
      {({ items }) => (
        <Box sx={{ my: 2 }}>
          <Typography variant="body2" color="textSecondary" sx={{ fontWeight: 600 }}>
            {items.length > 0
              ? "Suggestions"
              : "Nothing in it points to a booking. Search for one."}
          </Typography>
          <Box component="ul" sx={{ m: 0, p: 0 }}>
            {items.map((item) => (
              <Suggestion key={item.payment?.id ?? item.booking.id} credit={credit} {...item} />
            ))}
          </Box>
        </Box>
      )}
    </Loaded>
  );
}

export const AssignButton = ({ credit }) => (
  <ActionButton
    label="Assign"
    title={`${rupees(credit.amount)} on ${dayLabel(credit.receivedOn)}`}
    submitLabel="Issue receipt"
    route="POST /staff/bank-credits/:id/assign"
    schema={creditAssignment}
    defaults={{ targetType: "instalment", method: methodOf(credit.narration) }}
    done={RECEIPTED}
  >
    <Typography
      variant="body2"
      sx={{ p: 1.5, borderRadius: 1, bgcolor: colours.fill, overflowWrap: "anywhere" }}
    >
      {credit.narration || credit.reference || "No narration"}
    </Typography>
    <Suggestions credit={credit} />
    <RecordInput source="bookingId" reference="bookings" label="Booking" />
    <Stack direction="row" spacing={2} useFlexGap>
      <ChoiceInput
        source="targetType"
        label="Towards"
        values={{ instalment: "Instalments", bill: "Maintenance" }}
      />
      <ChoiceInput source="method" values={METHODS} />
    </Stack>
    <TextInput source="payerName" label="Paid by" helperText="The first owner, if left empty" />
    <BooleanInput
      source="isSeparatePayment"
      label="Separate from any payment of this amount around that day"
    />
  </ActionButton>
);
