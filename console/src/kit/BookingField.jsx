import { ReferenceField } from "react-admin";

export const BookingField = () => (
  <ReferenceField source="bookingId" reference="bookings" link="show" />
);
