import { getPortOffset, getPorts, readJsonFile } from "./settings.mjs";

afterEach(() => {
  delete process.env.KHAZRI_PORT_OFFSET;
});

test("the base ports are those of firebase.json", () => {
  const { auth, firestore, functions } = readJsonFile("firebase.json").emulators;

  expect(getPorts(0)).toMatchObject({
    authPort: auth.port,
    firestorePort: firestore.port,
    functionsPort: functions.port,
  });
});

test("offsets that are multiples of 100 never share a port", () => {
  const remainders = Object.values(getPorts(0)).map((port) => port % 100);

  expect([...new Set(remainders)]).toEqual(remainders);
});

test("KHAZRI_PORT_OFFSET overrides the default offset", () => {
  process.env.KHAZRI_PORT_OFFSET = "200";

  expect(getPortOffset(1000)).toBe(200);
});

test("a KHAZRI_PORT_OFFSET that is not an integer is rejected", () => {
  process.env.KHAZRI_PORT_OFFSET = "abc";

  expect(() => getPortOffset()).toThrow("KHAZRI_PORT_OFFSET must be an integer");
});
