import { setTimeout as delay } from "node:timers/promises";
import { getBatchedReader } from "./batchedReader.js";

jest.mock("node:timers/promises");

const waitForNextTurn = () => new Promise(setImmediate);

const createPendingPromise = () => new Promise(() => {});

beforeEach(() => delay.mockImplementation(createPendingPromise));

/** A reference is a string here, and its snapshot is that string in upper case. */
const buildDatabase = () => ({
  getAll: jest.fn(async (...references) => references.map((text) => text.toUpperCase())),
});

/** Starts a read of "a" that stays in flight until `finishRead` is called. */
const startSlowRead = async () => {
  const database = buildDatabase();
  let finishRead;
  database.getAll.mockReturnValueOnce(
    new Promise((resolve) => {
      finishRead = () => resolve(["stale"]);
    }),
  );
  const reader = getBatchedReader(database);
  reader.getAll("a");
  await waitForNextTurn();
  return { database, reader, finishRead };
};

describe("getBatchedReader", () => {
  it("sends concurrent calls as one read", async () => {
    const database = buildDatabase();
    await Promise.all(["a", "b"].map((reference) => getBatchedReader(database).getAll(reference)));
    expect(database.getAll.mock.calls).toEqual([["a", "b"]]);
  });

  it("returns to each call its own snapshots, in order", async () => {
    const reader = getBatchedReader(buildDatabase());
    const results = await Promise.all([reader.getAll("b", "a"), reader.getAll("a", "c", "d")]);
    expect(results).toEqual([
      ["B", "A"],
      ["A", "C", "D"],
    ]);
  });

  it("collects the calls that arrive during a read into the next read", async () => {
    const { database, reader, finishRead } = await startSlowRead();
    const calls = [reader.getAll("b")];
    await waitForNextTurn();
    calls.push(reader.getAll("c"));
    finishRead();
    await Promise.all(calls);
    expect(database.getAll.mock.calls).toEqual([["a"], ["b", "c"]]);
  });

  it("never answers from a read that started before the call", async () => {
    const { reader, finishRead } = await startSlowRead();
    const call = reader.getAll("a");
    finishRead();
    expect(await call).toEqual(["A"]);
  });

  it("stops waiting for a stalled read after the timeout", async () => {
    const { reader } = await startSlowRead();
    delay.mockResolvedValueOnce();
    expect(await reader.getAll("b")).toEqual(["B"]);
  });

  it("rejects every call of a failed read", async () => {
    const database = buildDatabase();
    const error = new Error("The read failed.");
    database.getAll.mockRejectedValueOnce(error);
    const reader = getBatchedReader(database);
    const results = await Promise.allSettled([reader.getAll("a"), reader.getAll("b")]);
    expect(results.map(({ reason }) => reason)).toEqual([error, error]);
  });

  it("reads again after a failed read", async () => {
    const database = buildDatabase();
    database.getAll.mockRejectedValueOnce(new Error("The read failed."));
    const reader = getBatchedReader(database);
    await Promise.allSettled([reader.getAll("a")]);
    expect(await reader.getAll("a")).toEqual(["A"]);
  });
});
