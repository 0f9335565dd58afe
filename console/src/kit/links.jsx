import { Link, ReferenceField } from "react-admin";
import { useCanCall } from "./hooks.js";
import { Lines } from "./text.jsx";

/** The address of a list, narrowed by `filter`. */
export const listPath = (resource, filter) =>
  `/${resource}?${new URLSearchParams({ filter: JSON.stringify(filter) })}`;

/** Opens a booking, or one `tab` of it. For a role that may not, it is plain text. */
export function BookingLink({ id, tab, children }) {
  const canOpen = useCanCall()("GET /staff/bookings/:id");
  return canOpen ? (
    <Link to={`/bookings/${id}/show${tab ? `/${tab}` : ""}`}>{children}</Link>
  ) : (
    children
  );
}

/** A table cell that says whose home a row is about. */
export const HomeCell = ({ bookingId, unitLabel, projectName, name, tab }) => (
  <Lines
    first={
      <>
        <BookingLink id={bookingId} tab={tab}>
          {unitLabel}
        </BookingLink>{" "}
        {name}
      </>
    }
    second={projectName}
    sx={{ minWidth: 130 }}
  />
);

/** The same, for a row that has only a `bookingId`. */
export const BookingField = () => (
  <ReferenceField
    source="bookingId"
    reference="bookings"
    link={false}
    render={({ referenceRecord: booking }) =>
      booking && <HomeCell {...booking} bookingId={booking.id} name={booking.ownerNames[0]} />
    }
  />
);
