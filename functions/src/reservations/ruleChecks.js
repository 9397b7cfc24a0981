import { getMaxPartySize, getPartySizeError } from "@khazri/domain/bookingRules";
import { getActionError } from "@khazri/domain/reservationStatus";
import { reservationRefusals } from "./reservationRefusals.js";
import { ruleRefusals } from "./ruleRefusals.js";

export const assertBookingEnabled = (settings) => {
  if (!settings.mobileReservationEnabled) {
    throw ruleRefusals.bookingDisabled();
  }
};

/** @param {string | null} errorCode The result of a time or date check of the domain. */
export const assertNoTimeError = (errorCode, settings) => {
  if (errorCode) {
    throw ruleRefusals[errorCode](settings);
  }
};

export const assertPartyFits = ({ guests, table, settings }) => {
  if (getPartySizeError({ guests, table, settings })) {
    const maxPartySize = getMaxPartySize(table, settings);
    throw ruleRefusals.invalidPartySize({ tableLabel: table.label, maxPartySize });
  }
};

/** @param {string} action See getActionError. */
export const assertActionAllowed = (action, reservation, { caller, now }) => {
  const errorCode = getActionError(action, { reservation, now, isAdmin: caller.isAdmin });
  if (errorCode === "wrongStatus") {
    throw reservationRefusals.wrongStatus(reservation);
  }
  if (errorCode === "deadlinePassed") {
    throw ruleRefusals.deadlinePassed();
  }
};
