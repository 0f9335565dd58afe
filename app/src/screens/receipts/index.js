import ReceiptScreen from "./ReceiptScreen";

export default {
  screens: { Receipt: { component: ReceiptScreen, path: "receipts/:paymentId" } },
};
