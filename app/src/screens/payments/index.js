import IndianRupee from "lucide-react-native/icons/indian-rupee";
import InstalmentScreen from "./InstalmentScreen";
import NextInstalmentCard from "./NextInstalmentCard";
import PaymentScreen from "./PaymentScreen";
import PaymentsScreen from "./PaymentsScreen";
import TdsProofScreen from "./TdsProofScreen";

export default {
  screens: {
    Payments: { component: PaymentsScreen, path: "payments" },
    Instalment: { component: InstalmentScreen, path: "instalments/:instalmentId" },
    TdsProof: { component: TdsProofScreen, path: "instalments/:instalmentId/tds" },
    Payment: { component: PaymentScreen, path: "payments/:paymentId" },
  },
  homeCards: [{ name: "instalments", order: 20, component: NextInstalmentCard }],
  shortcuts: [
    {
      screen: "Payments",
      label: "payments.instalments",
      icon: IndianRupee,
      order: 20,
      when: (unit) => unit.role === "resident" && unit.relation === "owner",
    },
  ],
};
