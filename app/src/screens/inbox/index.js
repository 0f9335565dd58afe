import BellButton from "./BellButton";
import InboxScreen from "./InboxScreen";
import TapRouter from "./TapRouter";

const screens = { Inbox: { component: InboxScreen, path: "notifications" } };

export default { screens, guardScreens: screens, homeButtons: [BellButton], overlays: [TapRouter] };
