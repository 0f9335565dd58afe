import Gift from "lucide-react-native/icons/gift";
import NewReferralScreen from "./NewReferralScreen";
import ReferralsScreen from "./ReferralsScreen";

export default {
  screens: {
    Referrals: { component: ReferralsScreen, path: "referrals" },
    NewReferral: { component: NewReferralScreen, path: "referrals/new" },
  },
  shortcuts: [{ screen: "Referrals", label: "referrals.title", icon: Gift, order: 62 }],
};
