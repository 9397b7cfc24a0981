import skipRepeatedWrites from "./skipRepeatedWrites";

const createStorage = () => {
  const setItem = jest.fn(async () => {});
  return { setItem, storage: skipRepeatedWrites({ setItem }) };
};

test("writes a value only when it differs from the last one", async () => {
  const { setItem, storage } = createStorage();
  await Promise.all(["a", "a", "b", "a"].map((value) => storage.setItem("cache", value)));
  expect(setItem.mock.calls.map(([, value]) => value)).toEqual(["a", "b", "a"]);
});

test("writes the same value again after a failed write", async () => {
  const { setItem, storage } = createStorage();
  setItem.mockRejectedValueOnce(new Error("The disk is full."));
  await expect(storage.setItem("cache", "a")).rejects.toThrow("The disk is full.");
  await storage.setItem("cache", "a");
  expect(setItem).toHaveBeenCalledTimes(2);
});
