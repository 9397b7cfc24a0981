import fc from "fast-check";
import { parseBakuTime } from "../../tests/functions/support/clubFixture.js";
import {
  addDays,
  countDaysBetween,
  formatClockTime,
  getBusinessDate,
  getTimeOnBusinessDate,
  isAfterMidnight,
  isBusinessDate,
  toBakuWallClock,
} from "./businessDate.js";

const PROPERTY_OPTIONS = { seed: 20270116 };
const timeArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });

describe("getBusinessDate", () => {
  it.each([
    ["2027-01-16 23:00", "2027-01-16"],
    ["2027-01-17 01:00", "2027-01-16"],
    ["2027-01-17 11:59", "2027-01-16"],
    ["2027-01-17 12:00", "2027-01-17"],
    ["2027-01-01 00:30", "2026-12-31"],
  ])("puts %s on %s", (timeText, expectedDate) => {
    expect(getBusinessDate(parseBakuTime(timeText))).toBe(expectedDate);
  });

  it("round-trips any time through its business date and wall clock", () => {
    const property = fc.property(timeArbitrary, (time) => {
      const clock = toBakuWallClock(time);
      const restoredTime = getTimeOnBusinessDate(
        getBusinessDate(time),
        clock.hour(),
        clock.minute(),
      );
      expect(restoredTime).toBe(time - (time % 60_000));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("date arithmetic", () => {
  it("crosses a leap day", () => {
    expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  });

  it("counts the days that were added", () => {
    const property = fc.property(timeArbitrary, fc.nat(400), (time, dayCount) => {
      const businessDate = getBusinessDate(time);
      expect(countDaysBetween(businessDate, addDays(businessDate, dayCount))).toBe(dayCount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(["2027-02-30", "2027-1-5", "tonight"])("rejects the date %s", (text) => {
    expect(isBusinessDate(text)).toBe(false);
  });
});

describe("wall clock", () => {
  it("stores Saturday night's 00:30 as 20:30 UTC", () => {
    expect(getTimeOnBusinessDate("2027-01-16", 0, 30)).toBe(Date.parse("2027-01-16T20:30:00Z"));
  });

  it("formats a time in Baku's zone", () => {
    expect(formatClockTime(Date.parse("2027-01-16T20:30:00Z"))).toBe("00:30");
  });

  it.each([
    ["2027-01-16 23:59", false],
    ["2027-01-17 00:00", true],
  ])("reports %s as after midnight: %s", (timeText, expected) => {
    expect(isAfterMidnight(parseBakuTime(timeText))).toBe(expected);
  });
});
