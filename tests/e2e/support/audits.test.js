import { findControlDefects } from "../../../dev/automation/findControlDefects.mjs";
import { findTextDefects } from "../../../dev/automation/findTextDefects.mjs";
import { launchBrowser } from "../../../dev/automation/launchBrowser.mjs";

let browser;
let page;

beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage();
});

afterAll(() => browser.close());

const createBox = (style, content) => `<div style="width: 44px; ${style}">${content}</div>`;

test.each([
  ["an overflowing text", createBox("white-space: nowrap", "Too wide a text"), /overflows/],
  ["a broken word", createBox("overflow-wrap: break-word", "Reservations"), /wraps inside/],
  ["a translation key", "common.retry", /is not translated/],
  ["an unfilled placeholder", "Table {{label}}", /is not translated/],
])("the text audit reports %s", async (_description, html, expectedMessage) => {
  await page.setContent(html);

  expect(await findTextDefects(page)).toEqual([expect.stringMatching(expectedMessage)]);
});

test.each([
  ["an ellipsis", "overflow: hidden; text-overflow: ellipsis"],
  ["a horizontal scroller", "overflow-x: auto"],
])("the text audit accepts %s", async (_description, style) => {
  await page.setContent(createBox(style, "Reservations"));

  expect(await findTextDefects(page)).toEqual([]);
});

test("the text audit accepts a word that only starts like NaN", async () => {
  await page.setContent("Qarpız və nanə");

  expect(await findTextDefects(page)).toEqual([]);
});

test.each([
  [createBox("height: 44px; cursor: pointer", "Pay"), 'control "Pay" (44 × 44) has no role'],
  ['<div role="tab" style="width: 44px; height: 44px"></div>', 'tab "" (44 × 44) has no label'],
  [
    '<div role="tab" style="width: 44px; height: 43px">Pay</div>',
    'tab "Pay" (44 × 43) is smaller than 44 points',
  ],
])("the control audit reports a defect of %s", async (html, expectedMessage) => {
  await page.setContent(html);

  expect(await findControlDefects(page)).toEqual([expectedMessage]);
});
