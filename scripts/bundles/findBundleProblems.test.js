import path from "node:path";
import testLogins from "../../dev/seed/testLogins.json";
import { findBundleProblems } from "./findBundleProblems.js";
import { readDevelopmentValues } from "./readDevelopmentValues.js";

const developmentValues = readDevelopmentValues(path.join(__dirname, "../.."));

const checkBundle = (overrides) =>
  findBundleProblems(
    {
      platform: "android",
      bytecode: Buffer.from("http://localhost:8081/"),
      modulePaths: ["index.js", "src/devices/list.js", "node_modules/library/dev/index.js"],
      ...overrides,
    },
    developmentValues,
  );

test("accepts a clean bundle", () => {
  expect(checkBundle()).toEqual([]);
});

test("accepts an Android bundle of exactly 6.5 MB", () => {
  expect(checkBundle({ bytecode: Buffer.alloc(6_500_000) })).toEqual([]);
});

test("refuses an Android bundle one byte over the limit", () => {
  expect(checkBundle({ bytecode: Buffer.alloc(6_500_001) })).toEqual([
    "has 6500001 bytes of bytecode, over the limit of 6500000",
  ]);
});

test("sets no size limit for iOS", () => {
  expect(checkBundle({ platform: "ios", bytecode: Buffer.alloc(6_500_001) })).toEqual([]);
});

test.each(["dev/emulatorPorts.json", "tests/app/render.js"])(
  "refuses the module %s",
  (filePath) => {
    expect(checkBundle({ modulePaths: ["index.js", filePath] })).toEqual([`contains ${filePath}`]);
  },
);

test("refuses the password of the test logins without printing it", () => {
  expect(checkBundle({ bytecode: Buffer.from(`signIn("${testLogins.password}")`) })).toEqual([
    "contains the password of the test logins",
  ]);
});

test.each(["127.0.0.1", "10.0.2.2", "localhost:9099"])("refuses the emulator host %s", (host) => {
  expect(checkBundle({ bytecode: Buffer.from(`connect("${host}")`) })).toEqual([
    `contains the emulator host ${host}`,
  ]);
});

test("finds a host inside a UTF-16 string", () => {
  expect(checkBundle({ bytecode: Buffer.from("Xəzri 10.0.2.2", "utf16le") })).toEqual([
    "contains the emulator host 10.0.2.2",
  ]);
});

test("refuses the emulator project id", () => {
  expect(checkBundle({ bytecode: Buffer.from('projectId: "demo-khazri"') })).toEqual([
    "contains the emulator project id",
  ]);
});

test("needs no dev directory", () => {
  expect(readDevelopmentValues(__dirname)).toEqual([]);
});
