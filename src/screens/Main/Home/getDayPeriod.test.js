import { parseBakuTime } from "@tests/app/support/builders";
import getDayPeriod from "./getDayPeriod";

test.each([
  ["04:59", "evening"],
  ["05:00", "morning"],
  ["11:59", "morning"],
  ["12:00", "afternoon"],
  ["17:59", "afternoon"],
  ["18:00", "evening"],
])("%s in Baku is in the %s", (clockTime, expectedPeriod) => {
  expect(getDayPeriod(parseBakuTime(`2027-01-16 ${clockTime}`))).toBe(expectedPeriod);
});
