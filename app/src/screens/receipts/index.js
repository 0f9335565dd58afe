import ReceiptIcon from "lucide-react-native/icons/receipt-indian-rupee";
import LatestReceiptCard from "./LatestReceiptCard";
import ReceiptScreen from "./ReceiptScreen";
import ReceiptsScreen from "./ReceiptsScreen";
import StatementScreen from "./StatementScreen";

export default {
  screens: {
    Receipts: { component: ReceiptsScreen, path: "receipts" },
    Receipt: { component: ReceiptScreen, path: "receipts/:paymentId" },
    Statement: { component: StatementScreen, path: "statement" },
  },
  homeCards: [{ name: "receipts", order: 35, component: LatestReceiptCard }],
  shortcuts: [
    {
      screen: "Receipts",
      label: "receipts.shortcut",
      icon: ReceiptIcon,
      order: 22,
      when: (unit) => unit.relation === "owner" || unit.role === "resident",
    },
  ],
};
