import Tag from "lucide-react-native/icons/tag";
import OffersScreen from "./OffersScreen";

export default {
  screens: { Offers: { component: OffersScreen, path: "offers" } },
  shortcuts: [{ screen: "Offers", label: "offers.title", icon: Tag, order: 61 }],
};
