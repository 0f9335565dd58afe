import { useApi, useCanCall } from "../kit/hooks.js";
import { addedBySections, MENU_GROUPS } from "./sections.js";

const listLinks = () =>
  addedBySections("resources").map(({ name, menu }) => ({
    menu,
    path: `/${name}`,
    needs: `GET /staff/${name}`,
  }));

/** The pages that this role may open, as `[{name, links: [{path, label, icon}]}]`. */
export function useMenuGroups() {
  const canCall = useCanCall();
  const links = [...listLinks(), ...addedBySections("pages")]
    .filter(({ menu, needs }) => menu && canCall(needs))
    .map(({ path, menu }) => ({ path, ...menu }))
    .sort((a, b) => a.order - b.order);
  return MENU_GROUPS.map((name) => ({
    name,
    links: links.filter(({ group }) => group === name),
  })).filter((group) => group.links.length > 0);
}

export const useWaitingWork = () => useApi("/staff/waiting-work", {}, { refetchInterval: 30_000 });

/** The waiting work that is done on one of `links`. */
export const workOn = (links, work) =>
  links.flatMap(({ path }) => work.filter(({ resource }) => path === `/${resource}`));
