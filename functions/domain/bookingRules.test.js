import { parseBakuTime } from "../../tests/functions/support/clubFixture.js";
import {
  areOpeningHoursValid,
  getBusinessDateError,
  getPartySizeError,
  getSlotError,
  listBookableDates,
  listStartTimeSlots,
} from "./bookingRules.js";
import { formatClockTime } from "./businessDate.js";
import { applySettingsDefaults } from "./settings.js";

const buildConditions = ({ settings, now = "2027-01-16 12:00", ...overrides } = {}) => ({
  businessDate: "2027-01-16",
  settings: applySettingsDefaults(settings),
  now: parseBakuTime(now),
  ...overrides,
});

const listSlotTimes = (overrides, isDisabled = false) =>
  listStartTimeSlots(buildConditions(overrides))
    .filter((slot) => slot.isDisabled === isDisabled)
    .map((slot) => formatClockTime(slot.startAt));

describe("areOpeningHoursValid", () => {
  it.each([
    [22, 4, true],
    [18, 23, true],
    [0, 6, true],
    [22, 12, true],
    [12, 12, true],
    [22, 22, false],
    [10, 14, false],
    [22, 13, false],
  ])("judges %d to %d as %s", (openHour, closeHour, expected) => {
    expect(areOpeningHoursValid({ openHour, closeHour })).toBe(expected);
  });
});

describe("listStartTimeSlots", () => {
  it("offers a guest twelve slots from 22:00 to 03:30", () => {
    const times = listSlotTimes();
    expect([times.length, times[0], times.at(-1)]).toEqual([12, "22:00", "03:30"]);
  });

  it("shows a guest the two hours after closing as disabled", () => {
    expect(listSlotTimes({}, true)).toEqual(["04:00", "04:30", "05:00", "05:30"]);
  });

  it("ends the disabled slots at the rollover", () => {
    expect(listSlotTimes({ settings: { closeHour: 11 } }, true)).toEqual(["11:00", "11:30"]);
  });

  it("offers every future half hour when the club is open all day", () => {
    const settings = { openHour: 12, closeHour: 12 };
    expect(listSlotTimes({ settings, businessDate: "2027-01-17" })).toHaveLength(48);
  });

  it("offers an admin the whole business date", () => {
    expect(listSlotTimes({ isAdmin: true })).toHaveLength(48);
  });

  it.each([
    [false, "23:30"],
    [true, "23:00"],
  ])("starts at 23:10 with isAdmin %s from %s", (isAdmin, expectedTime) => {
    expect(listSlotTimes({ now: "2027-01-16 23:10", isAdmin })[0]).toBe(expectedTime);
  });
});

describe("getSlotError", () => {
  it.each([
    ["2027-01-16 22:59", false, null],
    ["2027-01-16 23:00", false, "startTimePassed"],
    ["2027-01-16 23:29", true, null],
    ["2027-01-16 23:30", true, "startTimePassed"],
  ])("answers 23:00 asked at %s with isAdmin %s as %s", (now, isAdmin, expectedError) => {
    const startAt = parseBakuTime("2027-01-16 23:00");
    expect(getSlotError(buildConditions({ startAt, now, isAdmin }))).toBe(expectedError);
  });
});

describe("getBusinessDateError", () => {
  it.each([
    ["2027-01-15", "datePassed"],
    ["2027-01-16", null],
    ["2027-01-20", "clubClosed"],
    ["2027-01-30", null],
    ["2027-01-31", "tooFarAhead"],
  ])("answers %s with %s", (businessDate, expectedError) => {
    const settings = { closedDates: ["2027-01-20"] };
    expect(getBusinessDateError(buildConditions({ businessDate, settings }))).toBe(expectedError);
  });
});

describe("listBookableDates", () => {
  it.each([
    ["2027-01-17 03:29", false, "2027-01-16"],
    ["2027-01-17 03:30", false, "2027-01-17"],
    ["2027-01-17 05:00", true, "2027-01-16"],
  ])("at %s with isAdmin %s runs from %s to 30 January", (now, isAdmin, expectedFirstDate) => {
    const dates = listBookableDates(buildConditions({ now, isAdmin }));
    expect([dates[0], dates.at(-1)]).toEqual([expectedFirstDate, "2027-01-30"]);
  });
});

describe("getPartySizeError", () => {
  it.each([
    [6, 6, null],
    [7, 6, "invalidPartySize"],
    [0, 6, "invalidPartySize"],
    [2.5, 6, "invalidPartySize"],
    [9, 12, "invalidPartySize"],
  ])("answers %d guests on %d seats with %s", (guests, seats, expectedError) => {
    expect(getPartySizeError(buildConditions({ guests, table: { seats } }))).toBe(expectedError);
  });
});
