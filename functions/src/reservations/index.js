export { cancelReservation } from "./cancelReservation.js";
export { confirmReservation } from "./confirmReservation.js";
export { createReservation } from "./createReservation.js";
export { changeArrivalTime, updateGuestCount, updatePreOrder } from "./editReservation.js";
export { holdTable, releaseTableHold } from "./holds.js";
export { moveReservation } from "./moveReservation.js";
export { seatWalkIn } from "./seatWalkIn.js";
export { setTableBlocked } from "./setTableBlocked.js";
