export const STEP_ORDER = ["date", "table", "guests", "menu", "confirm"];

/** Book again opens on this single step, outside STEP_ORDER: the nights above the receipt. */
export const REBOOK_STEP = "rebook";

const ERROR_CODES_BY_STEP = {
  date: [
    "clubClosed",
    "datePassed",
    "outsideOpeningHours",
    "startTimePassed",
    "tooFarAhead",
    "tooManyReservations",
  ],
  table: ["tableHeld", "tableNotFound", "tableTaken", "tableUnavailable"],
  guests: ["cardBlocked", "cardNotFound", "invalidPartySize", "memberDisabled"],
  menu: ["menuItemUnavailable"],
};

/** Returns the step on which a refusal can be corrected, if there is one. */
export const getCorrectionStep = (errorCode) =>
  STEP_ORDER.find((step) => ERROR_CODES_BY_STEP[step]?.includes(errorCode));

/** Returns the step `offset` positions away in STEP_ORDER, if there is one. */
export const getAdjacentStep = (step, offset) =>
  step === REBOOK_STEP ? undefined : STEP_ORDER[STEP_ORDER.indexOf(step) + offset];
