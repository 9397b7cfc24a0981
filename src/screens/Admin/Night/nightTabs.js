import { PAST_STATUSES } from "@khazri/domain/reservationStatus";

const STATUSES_BY_TAB = {
  toConfirm: ["pending"],
  expected: ["confirmed"],
  seated: ["seated"],
  done: PAST_STATUSES,
};

export const NIGHT_TABS = Object.keys(STATUSES_BY_TAB);

export const filterByTab = (reservations, tab) =>
  reservations.filter(({ status }) => STATUSES_BY_TAB[tab].includes(status));

/** Returns the first tab that has a reservation. */
export const getInitialTab = (reservations) =>
  NIGHT_TABS.find((tab) => filterByTab(reservations, tab).length > 0) ?? "expected";
