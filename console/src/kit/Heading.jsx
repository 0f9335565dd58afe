import { Stack, Typography } from "@mui/material";

/** A page's title, or with `isSection` a section's, with a `badge` beside it and buttons as children. */
export const Heading = ({ title, badge, isSection, children }) => (
  <Stack
    direction="row"
    sx={{ alignItems: "center", flexWrap: "wrap", gap: 1.5, mt: isSection ? 4 : 2, mb: 1.5 }}
  >
    <Typography variant={isSection ? "h6" : "h5"} component={isSection ? "h3" : "h2"}>
      {title}
    </Typography>
    {badge}
    <Stack direction="row" sx={{ ml: "auto", gap: 1, flexWrap: "wrap", alignItems: "center" }}>
      {children}
    </Stack>
  </Stack>
);
