import { Alert } from "@mui/material";
import { dayInIndia, dayLabel } from "@portal/domain/dates";
import { percentLabel, rupees, withGst } from "@portal/domain/money";
import { Link, Show, TabbedShowLayout, TabbedShowLayoutTabs, useRecordContext } from "react-admin";
import { FactRow } from "../../kit/FactRow.jsx";
import { inWords } from "../../kit/fields.jsx";
import { Heading } from "../../kit/Heading.jsx";
import { useCanCall } from "../../kit/hooks.js";
import { addedBySections } from "../../shell/sections.js";
import { BookingActions } from "./BookingActions.jsx";
import { stageChip } from "./stages.jsx";

const bookingLink = (id, text) => id && <Link to={`/bookings/${id}/show`}>{text}</Link>;

function Header() {
  const booking = useRecordContext();
  const { price, gstRate, endedAt } = booking;
  return (
    <>
      <Heading title={`${booking.unitLabel}, ${booking.projectName}`} badge={stageChip(booking)}>
        {!endedAt && <BookingActions booking={booking} />}
      </Heading>
      {endedAt && (
        <Alert severity="info" sx={{ mb: 2 }}>
          {inWords(booking.stage)} on {dayLabel(dayInIndia(endedAt))}: {booking.endReason}{" "}
          {bookingLink(booking.transferredToId, "Open the new booking")}
        </Alert>
      )}
      <FactRow
        sx={{ mb: 2 }}
        facts={{
          Owners: booking.ownerNames.join(", "),
          "Price before GST": rupees(price),
          [`With ${percentLabel(gstRate)} GST`]: gstRate > 0 && rupees(withGst(price, gstRate)),
          "Booked on": dayLabel(booking.bookedOn),
          "Payment plan": booking.planName,
          "Transferred from": bookingLink(booking.transferredFromId, "The earlier booking"),
        }}
      />
    </>
  );
}

export function BookingPage() {
  const canCall = useCanCall();
  const tabs = addedBySections("bookingTabs").filter(({ needs }) => canCall(needs));
  return (
    <Show title="Booking" actions={false} component="div" emptyWhileLoading>
      <Header />
      <TabbedShowLayout
        tabs={<TabbedShowLayoutTabs variant="scrollable" />}
        sx={{ "& .RaTabbedShowLayout-content": { px: 0 } }}
      >
        {tabs.map(({ label, path, component: Panel }, index) => (
          <TabbedShowLayout.Tab key={label} label={label} path={index === 0 ? undefined : path}>
            <Panel />
          </TabbedShowLayout.Tab>
        ))}
      </TabbedShowLayout>
    </Show>
  );
}
