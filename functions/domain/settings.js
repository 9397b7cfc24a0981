const DEFAULT_RESERVATION_SETTINGS = {
  mobileReservationEnabled: false,
  openHour: 22,
  closeHour: 4,
  maxDaysAhead: 14,
  maxGuestsPerTable: 8,
  maxTablesPerGuest: 3,
  serviceChargePct: 10,
  autoConfirm: false,
  queueMinutesPerParty: 5,
  closedDates: [],
};

export const applySettingsDefaults = (storedSettings) => ({
  ...DEFAULT_RESERVATION_SETTINGS,
  ...storedSettings,
});
