import { BookingLink } from "../../kit/links.jsx";
import { Lines } from "../../kit/text.jsx";

export const HomeLink = ({ record: { bookingId, unitLabel, projectName, payerName } }) => (
  <Lines
    first={
      <>
        <BookingLink id={bookingId} tab="ledger">
          {unitLabel}
        </BookingLink>{" "}
        {payerName}
      </>
    }
    second={projectName}
    sx={{ minWidth: 130 }}
  />
);
