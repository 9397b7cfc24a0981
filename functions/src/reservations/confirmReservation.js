import { createStatusOperation } from "./createStatusOperation.js";

export const confirmReservation = createStatusOperation("confirm", { status: "confirmed" });
