import * as v from "valibot";
import { noteSchema, requestedLinesSchema } from "./reservationSchemas.js";

const buildLines = (lineCount, qty = 1) =>
  Array.from({ length: lineCount }, (_, index) => ({ menuItemId: `item${index}`, qty }));

describe("noteSchema", () => {
  it.each([
    [300, true],
    [301, false],
  ])("judges %d characters as %s", (length, expected) => {
    expect(v.safeParse(noteSchema, "ə".repeat(length)).success).toBe(expected);
  });
});

describe("requestedLinesSchema", () => {
  it.each([
    [50, 99, true],
    [51, 1, false],
    [1, 100, false],
    [1, 0, false],
  ])("judges %d lines of %d as %s", (lineCount, qty, expected) => {
    expect(v.safeParse(requestedLinesSchema, buildLines(lineCount, qty)).success).toBe(expected);
  });

  it("rejects an item that is listed twice", () => {
    const lines = [...buildLines(1), ...buildLines(1)];
    expect(v.safeParse(requestedLinesSchema, lines).success).toBe(false);
  });
});
