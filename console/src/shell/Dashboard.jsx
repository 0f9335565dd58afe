import Next from "@mui/icons-material/ChevronRight";
import { Box, Card, ListItemButton, Typography } from "@mui/material";
import { Title } from "react-admin";
import { Link } from "react-router-dom";
import { useCanCall } from "../kit/hooks.js";
import { Panel } from "../kit/layout.jsx";
import { listPath } from "../kit/links.jsx";
import { Loaded } from "../kit/Loaded.jsx";
import { Note, Nothing } from "../kit/text.jsx";
import { useMenuGroups, useWaitingWork, workOn } from "./navigation.js";
import { addedBySections } from "./sections.js";

const WorkRow = ({ label, count, resource, filter }) => (
  <ListItemButton
    component={Link}
    to={listPath(resource, filter)}
    sx={{ mx: -1, px: 1, gap: 1.5, borderRadius: "8px" }}
  >
    <Typography variant="h6" component="span" color="primary" sx={{ minWidth: 28 }}>
      {count.toLocaleString("en-IN")}
    </Typography>
    <Typography sx={{ flex: 1 }}>{label}</Typography>
    <Next color="disabled" fontSize="small" />
  </ListItemButton>
);

function Work({ items }) {
  const waiting = items.filter(({ count }) => count > 0);
  const clear = items.filter(({ count }) => count === 0);
  const groups = useMenuGroups().map(({ name, links }) => ({ name, work: workOn(links, waiting) }));
  const elsewhere = waiting.filter((item) => !groups.some(({ work }) => work.includes(item)));
  return (
    <>
      {waiting.length === 0 && (
        <Card sx={{ mb: 2 }}>
          <Nothing>Nothing is waiting for you. New work appears here by itself.</Nothing>
        </Card>
      )}
      <Box
        sx={{
          display: "grid",
          gap: 2,
          mb: 2,
          gridTemplateColumns: "repeat(auto-fill, minmax(320px, 1fr))",
        }}
      >
        {[...groups, { name: "Other", work: elsewhere }]
          .filter(({ work }) => work.length > 0)
          .map(({ name, work }) => (
            <Panel key={name} title={name} sx={{ pb: 1.5 }}>
              {work.map((item) => (
                <WorkRow key={item.id} {...item} />
              ))}
            </Panel>
          ))}
      </Box>
      {clear.length > 0 && (
        <Note>
          <b>All clear:</b> {clear.map(({ label }) => label).join(" · ")}
        </Note>
      )}
    </>
  );
}

export function Dashboard() {
  const canCall = useCanCall();
  const panels = addedBySections("dashboardPanels").filter(({ needs }) => canCall(needs));
  return (
    <Box sx={{ mt: 2 }}>
      <Title title="Waiting work" />
      {panels.map(({ component: Leading }, index) => (
        <Leading key={index} />
      ))}
      <Loaded query={useWaitingWork()}>{({ items }) => <Work items={items} />}</Loaded>
    </Box>
  );
}
