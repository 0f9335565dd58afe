import Inbox from "@mui/icons-material/InboxOutlined";
import { ListSubheader } from "@mui/material";
import { AppBar, Layout, Menu, TitlePortal, useSidebarState } from "react-admin";
import { useCanCall } from "../kit/hooks.js";
import { DemoBadge } from "./DemoBadge.jsx";
import { addedBySections, MENU_GROUPS } from "./sections.js";

const TopBar = () => (
  <AppBar color="inherit" alwaysOn>
    <TitlePortal component="h1" />
    <DemoBadge />
  </AppBar>
);

function GroupedMenu() {
  const canCall = useCanCall();
  const [isOpen] = useSidebarState();
  const lists = addedBySections("resources").map(({ name, menu }) => ({
    menu,
    path: `/${name}`,
    needs: `GET /staff/${name}`,
  }));
  const links = [...lists, ...addedBySections("pages")]
    .filter(({ menu, needs }) => menu && canCall(needs))
    .sort((a, b) => a.menu.order - b.menu.order);

  function itemsOf(group) {
    const items = links
      .filter(({ menu }) => menu.group === group)
      .map(({ path, menu: { label, icon: Icon } }) => (
        <Menu.Item key={path} to={path} primaryText={label} leftIcon={<Icon fontSize="small" />} />
      ));
    if (items.length === 0 || !isOpen) return items;
    const heading = (
      <ListSubheader
        key={group}
        role="presentation"
        disableSticky
        sx={{ mt: 1.5, fontSize: 12, lineHeight: 2 }}
      >
        {group}
      </ListSubheader>
    );
    return [heading, ...items];
  }

  return (
    <Menu>
      <Menu.DashboardItem primaryText="Waiting work" leftIcon={<Inbox fontSize="small" />} />
      {MENU_GROUPS.flatMap(itemsOf)}
    </Menu>
  );
}

export const Frame = (props) => <Layout {...props} appBar={TopBar} menu={GroupedMenu} />;
