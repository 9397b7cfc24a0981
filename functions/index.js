import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import { setGlobalOptions } from "firebase-functions/options";
import { onSchedule } from "firebase-functions/scheduler";
import { executeOperation } from "./src/core/executeOperation.js";
import * as operations from "./src/operations.js";
import { sweepNight } from "./src/sweep/sweepNight.js";

initializeApp();
// Four password hashes at once take 128 MiB on top of the runtime, too much for the default 256.
setGlobalOptions({ region: "europe-west3", memory: "512MiB", concurrency: 80, maxInstances: 10 });

const createCallable = (operationName, operation) =>
  onCall((request) =>
    executeOperation(operation, {
      operationName,
      data: request.data,
      token: request.auth?.token,
      database: getFirestore(),
      auth: getAuth(),
      now: Date.now(),
      // Google's front end appends the caller's address; earlier entries are client-supplied.
      clientAddress: (request.rawRequest.get("x-forwarded-for") ?? "").split(",").at(-1).trim(),
    }),
  );

const callables = Object.fromEntries(
  Object.entries(operations).map(([name, operation]) => [name, createCallable(name, operation)]),
);

export const {
  addBillLine,
  addMinimumSpendShortfall,
  addQueueWalkIn,
  adjustBill,
  admitQueueEntry,
  callQueueEntry,
  cancelReservation,
  changeArrivalTime,
  changePassword,
  chargeCard,
  checkInReservation,
  completeBill,
  confirmReservation,
  createMember,
  createReservation,
  createSession,
  deleteAccount,
  findMemberByCard,
  getServerTime,
  holdTable,
  issueCard,
  joinQueue,
  leaveQueue,
  moveReservation,
  refundTransaction,
  releaseTableHold,
  removeBillLine,
  removeProfilePhoto,
  removeQueueEntry,
  replaceCard,
  reportCrash,
  resetMemberPassword,
  resolveTransaction,
  reverseTopUp,
  saveMenuItem,
  seatWalkIn,
  sendAnnouncement,
  setCardBlocked,
  setMemberDisabled,
  setMemberRole,
  setMenuItemAvailability,
  setProfilePhoto,
  setTableBlocked,
  topUpCard,
  undoCheckIn,
  updateGuestCount,
  updateMember,
  updatePreOrder,
  updateReservationSettings,
  updateTable,
} = callables;

export const runNightSweep = onSchedule({ schedule: "every 1 minutes", maxInstances: 1 }, () =>
  sweepNight({ database: getFirestore(), now: Date.now() }),
);
