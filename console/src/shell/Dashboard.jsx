import { Box, Card, CardActionArea, Stack, Typography } from "@mui/material";
import { Title } from "react-admin";
import { Link } from "react-router-dom";
import { useApi, useCanCall } from "../kit/hooks.js";
import { Loaded } from "../kit/Loaded.jsx";
import { addedBySections } from "./sections.js";

const WorkCard = ({ label, count, resource, filter }) => (
  <Card>
    <CardActionArea
      component={Link}
      to={{
        pathname: `/${resource}`,
        search: `filter=${encodeURIComponent(JSON.stringify(filter))}`,
      }}
      sx={{ p: 2.5, height: "100%" }}
    >
      <Typography variant="h5" component="p" color={count > 0 ? "primary" : "textSecondary"}>
        {count}
      </Typography>
      <Typography color="textSecondary">{label}</Typography>
    </CardActionArea>
  </Card>
);

export function Dashboard() {
  const canCall = useCanCall();
  const query = useApi("/staff/waiting-work", {}, { refetchInterval: 30_000 });
  const panels = addedBySections("dashboardPanels").filter(({ needs }) => canCall(needs));
  return (
    <Stack spacing={3} sx={{ mt: 2 }}>
      <Title title="Waiting work" />
      <Loaded query={query}>
        {({ items }) => (
          <Box
            sx={{
              display: "grid",
              gap: 2,
              gridTemplateColumns: "repeat(auto-fill, minmax(220px, 1fr))",
            }}
          >
            {[...items]
              .sort((a, b) => Math.sign(b.count) - Math.sign(a.count))
              .map((work) => (
                <WorkCard key={work.id} {...work} />
              ))}
          </Box>
        )}
      </Loaded>
      {panels.map(({ component: Panel }, index) => (
        <Panel key={index} />
      ))}
    </Stack>
  );
}
