import { Typography } from "@mui/material";

export const TwoLines = ({ top, under }) => (
  <div style={{ overflowWrap: "anywhere" }}>
    <Typography variant="body2">{top}</Typography>
    <Typography variant="caption" color="textSecondary">
      {under}
    </Typography>
  </div>
);
