import { getFormatters } from "./formatters";

test("shows a start time in Baku time", () => {
  const startAt = Date.parse("2027-01-16T19:00:00Z");
  expect(getFormatters("en").formatStartAt(startAt)).toBe("Sat 16 Jan · 23:00");
});

test("names both days of a start after midnight", () => {
  const startAt = Date.parse("2027-01-16T20:30:00Z");
  expect(getFormatters("en").formatStartAt(startAt)).toBe("Sat 16 Jan · 00:30 (Sun)");
});

test.each([
  ["az", "3 may 2026"],
  ["en", "3 May 2026"],
  ["ru", "3 мая 2026"],
])("formats a date in %s", (language, expectedText) => {
  expect(getFormatters(language).formatDate(Date.parse("2026-05-03T18:00:00Z"))).toBe(expectedText);
});
