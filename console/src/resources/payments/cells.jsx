import { Typography } from "@mui/material";
import { Link } from "react-admin";

export const Lines = ({ first, second }) => (
  <>
    {first}
    <Typography variant="caption" color="textSecondary" component="div">
      {second}
    </Typography>
  </>
);

export const HomeLink = ({ record: { bookingId, unitLabel, projectName, payerName } }) => (
  <Lines
    first={<Link to={`/bookings/${bookingId}/show`}>{unitLabel}</Link>}
    second={[payerName, projectName].filter(Boolean).join(", ")}
  />
);
