export { addEarlierPayments } from "./earlier.js";
