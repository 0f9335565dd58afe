export { addMessage, changeStatus, reopenTicket } from "./conversation.js";
export { openSnagCount } from "./queries.js";
export { raiseTicket } from "./raising.js";
