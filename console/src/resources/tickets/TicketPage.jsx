import { Alert, Box, Divider, Stack, Typography } from "@mui/material";
import { Link, Show, useRecordContext } from "react-admin";
import { PhoneField, StatusChip } from "../../kit/fields.jsx";
import { useApi, useCanCall } from "../../kit/hooks.js";
import { Loaded } from "../../kit/Loaded.jsx";
import { Conversation } from "./Conversation.jsx";
import { topicOf } from "./Inbox.jsx";
import { Reply } from "./Reply.jsx";

const NEW_MESSAGES_EVERY = 15_000;

function Origin({ instalmentLabel }) {
  const { bookingId, unitLabel, projectName, customerName, customerPhone } = useRecordContext();
  const home = `${unitLabel}, ${projectName}`;
  const canOpenBooking = useCanCall()("GET /staff/bookings/:id");
  return (
    <Typography color="textSecondary">
      {customerName} {customerPhone && "· "}
      <PhoneField source="customerPhone" /> ·{" "}
      {canOpenBooking ? <Link to={`/bookings/${bookingId}/show`}>{home}</Link> : home}
      {instalmentLabel && ` · About the instalment “${instalmentLabel}”`}
    </Typography>
  );
}

function Ticket() {
  const { id, bookingEndedAt } = useRecordContext();
  const query = useApi(`/staff/tickets/${id}/thread`, {}, { refetchInterval: NEW_MESSAGES_EVERY });
  // A poll that fails must not take a half-written reply off the screen.
  const lastGood = query.data ? { data: query.data } : query;
  return (
    <Loaded query={lastGood}>
      {(ticket) => (
        <Stack spacing={2.5} sx={{ p: 3 }}>
          <Box>
            <Stack direction="row" spacing={2} sx={{ alignItems: "center" }}>
              <Typography variant="h6" component="h2" sx={{ overflowWrap: "anywhere" }}>
                {ticket.subject}
              </Typography>
              <StatusChip status={ticket.status} />
            </Stack>
            <Typography color="textSecondary">{topicOf(ticket)}</Typography>
            <Origin instalmentLabel={ticket.relatedInstalmentLabel} />
          </Box>
          {bookingEndedAt && (
            <Alert severity="warning">This booking has ended, so nobody will see a reply.</Alert>
          )}
          <Divider />
          <Conversation ticket={ticket} />
          {ticket.status === "closed" ? (
            <Alert severity="info">This is closed and read-only.</Alert>
          ) : (
            <Reply key={id} ticket={ticket} />
          )}
        </Stack>
      )}
    </Loaded>
  );
}

export const TicketPage = () => (
  <Show sx={{ maxWidth: 900 }}>
    <Ticket />
  </Show>
);
