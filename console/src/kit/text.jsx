import { Box, Typography } from "@mui/material";

/** A table cell's value, with a quieter detail under it. */
export const Lines = ({ first, second, sx }) => (
  <Box sx={sx}>
    {first}
    <Typography variant="caption" color="textSecondary" component="div" sx={{ lineHeight: 1.4 }}>
      {second}
    </Typography>
  </Box>
);

/** A quiet explanation above the inputs or figures that it is about. */
export const Note = (props) => (
  <Typography variant="body2" color="textSecondary" sx={{ mb: 1.5 }} {...props} />
);

/** Stands in for rows, and says why there are none. */
export const Nothing = (props) => (
  <Typography component="div" color="textSecondary" sx={{ p: 5, textAlign: "center" }} {...props} />
);
