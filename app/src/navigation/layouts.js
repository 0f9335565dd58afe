// Which screens each kind of person has, and which of them are tabs.
import Megaphone from "lucide-react-native/icons/megaphone";
import Car from "lucide-react-native/icons/car";
import Building from "lucide-react-native/icons/building";
import DoorOpen from "lucide-react-native/icons/door-open";
import FolderOpen from "lucide-react-native/icons/folder-open";
import House from "lucide-react-native/icons/house";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import KeyRound from "lucide-react-native/icons/key-round";
import Users from "lucide-react-native/icons/users";
import { areaScreens, guardScreens } from "../screens/areas";
import HomeScreen from "../screens/home/HomeScreen";
import NoUnitScreen from "../screens/home/NoUnitScreen";
import profile from "../screens/profile";
import ContactScreen from "../screens/signIn/ContactScreen";
import CodeScreen from "../screens/signIn/CodeScreen";
import PhoneScreen from "../screens/signIn/PhoneScreen";
import InitialIcon from "./InitialIcon";

const Contact = { component: ContactScreen, path: "contact" };
const customerScreens = {
  Home: { component: HomeScreen, path: "" },
  ...areaScreens,
  ...profile.screens,
};

const LAYOUTS = {
  signedOut: {
    screens: {
      Phone: { component: PhoneScreen, path: "" },
      Code: { component: CodeScreen },
      Contact,
    },
  },
  buyer: {
    screens: customerScreens,
    tabs: {
      Home: House,
      Progress: Building,
      Payments: IndianRupee,
      Documents: FolderOpen,
      Profile: InitialIcon,
    },
  },
  buyerOccupant: {
    screens: customerScreens,
    tabs: { Home: House, Progress: Building, Profile: InitialIcon },
  },
  resident: {
    screens: customerScreens,
    tabs: {
      Home: House,
      Notices: Megaphone,
      Visitors: Users,
      Maintenance: IndianRupee,
      Profile: InitialIcon,
    },
  },
  guard: {
    screens: { ...guardScreens, ...profile.screens },
    tabs: { Gate: DoorOpen, PassCheck: KeyRound, PlateSearch: Car, Profile: InitialIcon },
  },
  noUnit: {
    screens: { Home: { component: NoUnitScreen, path: "" }, Contact, ...profile.screens },
    tabs: { Home: House, Profile: InitialIcon },
  },
};

export function layoutFor({ user, unit }) {
  if (!user) return LAYOUTS.signedOut;
  if (user.guardProject) return LAYOUTS.guard;
  if (!unit) return LAYOUTS.noUnit;
  if (unit.role === "resident") return LAYOUTS.resident;
  return unit.relation === "owner" ? LAYOUTS.buyer : LAYOUTS.buyerOccupant;
}
