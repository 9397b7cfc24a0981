import { Timestamp } from "firebase-admin/firestore";
import { convertTimestamps } from "./timestamps.js";

test("converts a timestamp to epoch milliseconds", () => {
  expect(convertTimestamps({ startAt: Timestamp.fromMillis(1500) })).toEqual({ startAt: 1500 });
});

test("keeps every other value", () => {
  const fields = { note: null, guests: 0, orderLines: [{ qty: 1 }] };

  expect(convertTimestamps(fields)).toEqual({ note: null, guests: 0, orderLines: [{ qty: 1 }] });
});
