import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import colors from "@assets/colors";
import { LANGUAGES } from "@khazri/domain/languages";
import { name as appName } from "../../app.json";

const resolvePath = (filePath) => path.join(__dirname, "../..", filePath);
const readText = (filePath) => readFileSync(resolvePath(filePath), "utf8");
const findMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match).sort();

const infoPlist = readText("ios/Khazri/Info.plist");
const fontFiles = readdirSync(resolvePath("src/assets/fonts"))
  .filter((fileName) => fileName.endsWith(".ttf"))
  .sort();

test("iOS registers every font", () => {
  expect(findMatches(infoPlist, /<string>(.+\.ttf)</g)).toEqual(fontFiles);
});

test("Xcode copies every font into the app", () => {
  const project = readText("ios/Khazri.xcodeproj/project.pbxproj");

  expect(findMatches(project, /\/\* (\S+\.ttf) in Resources \*\/,/g)).toEqual(fontFiles);
});

test("Xcode compiles every Swift file", () => {
  const project = readText("ios/Khazri.xcodeproj/project.pbxproj");
  const swiftFiles = readdirSync(resolvePath("ios/Khazri"))
    .filter((fileName) => fileName.endsWith(".swift"))
    .sort();

  expect(findMatches(project, /\/\* (\S+\.swift) in Sources \*\/,/g)).toEqual(swiftFiles);
});

test("iOS declares its scene delegate", () => {
  expect(infoPlist).toContain("<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>");
});

test.each(LANGUAGES)("iOS has every purpose string in %s", (language) => {
  const strings = readText(`ios/Khazri/${language}.lproj/InfoPlist.strings`);

  expect(findMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual(
    findMatches(infoPlist, /<key>(\w+UsageDescription)</g),
  );
});

test.each([
  "android/app/src/main/java/az/khazri/app/MainActivity.kt",
  "ios/Khazri/SceneDelegate.swift",
])("%s starts the registered component", (filePath) => {
  expect(readText(filePath)).toContain(`"${appName}"`);
});

test("Android's window has the app's background colour", () => {
  expect(readText("android/app/src/main/res/values/colors.xml")).toContain(
    `<color name="background">${colors.background}</color>`,
  );
});
