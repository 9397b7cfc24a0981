import { parseBakuTime } from "../../tests/functions/support/clubFixture.js";
import { getDefaultStartTime } from "./bookingDefaults.js";
import { applySettingsDefaults } from "./settings.js";

const getSaturdayDefault = ({ settings, ...overrides } = {}) =>
  getDefaultStartTime({
    businessDate: "2027-01-16",
    settings: applySettingsDefaults(settings),
    now: parseBakuTime("2027-01-16 15:00"),
    ...overrides,
  });

test("the default is an hour after opening", () => {
  expect(getSaturdayDefault()).toBe(parseBakuTime("2027-01-16 23:00"));
});

test("later in the night the default is the next slot", () => {
  const now = parseBakuTime("2027-01-17 00:10");
  expect(getSaturdayDefault({ now })).toBe(parseBakuTime("2027-01-17 00:30"));
});

test("a slot less than 15 minutes away is not the default", () => {
  const now = parseBakuTime("2027-01-17 00:16");
  expect(getSaturdayDefault({ now })).toBe(parseBakuTime("2027-01-17 01:00"));
});

test("a club that opens for one hour defaults to its opening time", () => {
  const settings = { openHour: 22, closeHour: 23 };
  expect(getSaturdayDefault({ settings, isAdmin: true })).toBe(parseBakuTime("2027-01-16 22:00"));
});

test("the clock time of another night is kept", () => {
  const preferredStartAt = parseBakuTime("2027-01-10 01:30");
  expect(getSaturdayDefault({ preferredStartAt })).toBe(parseBakuTime("2027-01-17 01:30"));
});

test("a preferred time outside the opening hours is not kept for a guest", () => {
  const preferredStartAt = parseBakuTime("2027-01-10 05:00");
  expect(getSaturdayDefault({ preferredStartAt })).toBe(parseBakuTime("2027-01-16 23:00"));
});

test("after closing an admin gets the half hour in progress", () => {
  const now = parseBakuTime("2027-01-17 05:10");
  expect(getSaturdayDefault({ now, isAdmin: true })).toBe(parseBakuTime("2027-01-17 05:00"));
});

test("after closing a guest gets no time", () => {
  expect(getSaturdayDefault({ now: parseBakuTime("2027-01-17 04:10") })).toBeNull();
});

test("a closed night has no time", () => {
  expect(getSaturdayDefault({ settings: { closedDates: ["2027-01-16"] } })).toBeNull();
});
