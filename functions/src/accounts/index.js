export { createSession } from "./createSession.js";
export { getServerTime } from "./getServerTime.js";
