import { Link, ReferenceField } from "react-admin";
import { useCanCall } from "./hooks.js";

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

export const BookingField = () => (
  <ReferenceField source="bookingId" reference="bookings" link="show" />
);
