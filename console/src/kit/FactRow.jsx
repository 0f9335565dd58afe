import { Box, Typography } from "@mui/material";

/** Labelled values side by side, from an object of label → value. Empty ones are left out. */
export const FactRow = ({ facts, sx }) => (
  <Box component="dl" sx={{ display: "flex", flexWrap: "wrap", gap: "12px 40px", m: 0, ...sx }}>
    {Object.entries(facts)
      .filter(([, value]) => value || value === 0)
      .map(([label, value]) => (
        <div key={label}>
          <Typography component="dt" variant="caption" color="textSecondary">
            {label}
          </Typography>
          <Typography component="dd" sx={{ fontWeight: 600, overflowWrap: "anywhere" }}>
            {value}
          </Typography>
        </div>
      ))}
  </Box>
);
