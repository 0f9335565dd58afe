export { recordRefund, reversePayment } from "./corrections.js";
export { addEarlierPayments } from "./earlier.js";
export { recordByStaff } from "./recording.js";
