import { buildQueueEntry, buildSettings, parseBakuTime } from "@tests/app/support/builders";
import { getQueueView } from "./queueView";

const getViewAt = (bakuTime, options) =>
  getQueueView({
    queueEntry: null,
    waitingEntryIds: [],
    settings: buildSettings(),
    now: parseBakuTime(bakuTime),
    ...options,
  });

test.each([
  ["2027-01-16 20:59", "2027-01-16 21:00"],
  ["2027-01-17 04:00", "2027-01-17 21:00"],
])("at %s the queue is closed until %s", (time, opensAt) => {
  expect(getViewAt(time)).toMatchObject({ phase: "closed", nextOpensAt: parseBakuTime(opensAt) });
});

test("the next opening skips closed dates", () => {
  const settings = buildSettings({ closedDates: ["2027-01-16", "2027-01-17"] });

  expect(getViewAt("2027-01-16 15:00", { settings }).nextOpensAt).toBe(
    parseBakuTime("2027-01-18 21:00"),
  );
});

test("an entry of an earlier night counts as not joined", () => {
  const queueEntry = buildQueueEntry({ state: "admitted" });

  expect(getViewAt("2027-01-17 23:00", { queueEntry }).phase).toBe("notJoined");
});

test("a guest who left counts as not joined", () => {
  const queueEntry = buildQueueEntry({ state: "left" });

  expect(getViewAt("2027-01-16 23:00", { queueEntry }).phase).toBe("notJoined");
});

test("a waiting entry ends at closing, before the sweep stores that", () => {
  expect(getViewAt("2027-01-17 04:00", { queueEntry: buildQueueEntry() }).phase).toBe("closed");
});

test("a call continues past closing", () => {
  const calledAt = parseBakuTime("2027-01-17 03:55");
  const queueEntry = buildQueueEntry({ state: "called", calledAt });

  expect(getViewAt("2027-01-17 04:02", { queueEntry }).phase).toBe("called");
});
