import { assertReleaseConfig } from "./assertReleaseConfig.mjs";

test("accepts a real project", () => {
  expect(() => assertReleaseConfig({ projectId: "khazri-club", apiKey: "key" })).not.toThrow();
});

test.each([
  [{ projectId: "", apiKey: "" }, "firebaseConfig.json has no projectId or apiKey."],
  [{ projectId: "khazri-club" }, "firebaseConfig.json has no apiKey."],
  [{ projectId: " ", apiKey: "key" }, "firebaseConfig.json has no projectId."],
  [{ projectId: "demo-club", apiKey: "key" }, "names the emulator project demo-club."],
])("refuses %j", (firebaseConfig, expectedMessage) => {
  expect(() => assertReleaseConfig(firebaseConfig)).toThrow(expectedMessage);
});
