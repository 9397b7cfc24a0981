export { checkInReservation, undoCheckIn } from "./checkIn.js";
