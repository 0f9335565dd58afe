import NoticesCard from "./NoticesCard";
import NoticesScreen from "./NoticesScreen";

export default {
  screens: { Notices: { component: NoticesScreen, path: "notices" } },
  homeCards: [{ name: "notices", order: 25, component: NoticesCard }],
};
