import ProfileScreen from "./ProfileScreen";

export default { screens: { Profile: { component: ProfileScreen, path: "profile" } } };
