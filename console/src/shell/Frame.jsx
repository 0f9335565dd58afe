import { Stack } from "@mui/material";
import { AppBar, Layout, TitlePortal, useIsOffline } from "react-admin";
import { StatusChip } from "../kit/fields.jsx";
import { Crashed } from "./deadEnds.jsx";
import { DemoBadge } from "./DemoBadge.jsx";
import { GroupedMenu } from "./GroupedMenu.jsx";

const TopBar = () => (
  <AppBar color="inherit" alwaysOn>
    <TitlePortal component="h1" />
    <Stack direction="row" spacing={1}>
      <div aria-live="polite">
        {useIsOffline() && <StatusChip tone="bad" label="Offline: nothing can be saved" />}
      </div>
      <DemoBadge />
    </Stack>
  </AppBar>
);

export const Frame = (props) => (
  <Layout {...props} appBar={TopBar} menu={GroupedMenu} error={Crashed} appBarAlwaysOn />
);
