import {
  estimateWaitMinutes,
  getQueueEntryState,
  getQueuePosition,
  getQueueStatus,
} from "./queueRules.js";
import { applySettingsDefaults } from "./settings.js";

const parseBakuTime = (text) => Date.parse(`${text}+04:00`);

const getStatusAt = (timeText, settings) =>
  getQueueStatus(applySettingsDefaults(settings), parseBakuTime(timeText));

describe("getQueueStatus", () => {
  test.each([
    ["2027-01-16T20:59:59", "notOpenYet"],
    ["2027-01-16T21:00:00", "open"],
    ["2027-01-17T03:59:59", "open"],
    ["2027-01-17T04:00:00", "closedForNight"],
    ["2027-01-17T12:00:00", "notOpenYet"],
  ])("with hours 22 to 4, %s is %s", (timeText, expectedStatus) => {
    expect(getStatusAt(timeText)).toBe(expectedStatus);
  });

  test.each(["2027-01-16T11:59:59", "2027-01-16T12:00:00", "2027-01-17T05:00:00"])(
    "with hours 12 to 12, %s is open",
    (timeText) => {
      expect(getStatusAt(timeText, { openHour: 12, closeHour: 12 })).toBe("open");
    },
  );

  test("a club that opens at midnight opens its queue at 23:00", () => {
    expect(getStatusAt("2027-01-16T23:00:00", { openHour: 0 })).toBe("open");
  });

  test("a closed date stays closed after midnight", () => {
    expect(getStatusAt("2027-01-17T01:00:00", { closedDates: ["2027-01-16"] })).toBe("closedDate");
  });
});

describe("position and wait", () => {
  test("positions start at 1", () => {
    expect(getQueuePosition(["a", "b"], "b")).toBe(2);
  });

  test("an entry that is not waiting has no position", () => {
    expect(getQueuePosition(["a", "b"], "c")).toBeNull();
  });

  test("the wait is the position times the minutes per party", () => {
    expect(estimateWaitMinutes(3, { queueMinutesPerParty: 7 })).toBe(21);
  });
});

describe("getQueueEntryState", () => {
  const calledAt = parseBakuTime("2027-01-16T23:00:00");

  test.each([
    ["called", "2027-01-16T23:09:59", "called"],
    ["called", "2027-01-16T23:10:00", "expired"],
    ["admitted", "2027-01-16T23:10:00", "admitted"],
  ])("an entry stored as %s is, at %s, %s", (state, timeText, expectedState) => {
    expect(getQueueEntryState({ state, calledAt }, parseBakuTime(timeText))).toBe(expectedState);
  });
});
