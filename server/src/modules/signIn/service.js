export { makeCode } from "./codes.js";
export { signOutEverywhere, startSession } from "./sessions.js";
