import ViewerScreen from "./ViewerScreen";

export default { screens: { Viewer: { component: ViewerScreen, path: "view" } } };
