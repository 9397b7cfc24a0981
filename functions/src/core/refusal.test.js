import { readdirSync } from "node:fs";
import path from "node:path";
import { ACTIVE_STATUSES, PAST_STATUSES } from "@khazri/domain/reservationStatus";

const SOURCE_DIRECTORY = path.resolve("functions/src");

const SAMPLE_PARAMETERS = {
  amount: 500,
  balance: 100,
  bill: { total: 11000 },
  businessDate: "2027-01-16",
  cardNumber: "9940120077334821",
  checkedInAt: Date.UTC(2027, 0, 16, 19),
  closeHour: 4,
  maxCardCount: 20,
  maxDaysAhead: 14,
  maxGuestCount: 8,
  maxPartySize: 6,
  maxTablesPerGuest: 3,
  menuItemIds: ["vintage"],
  openHour: 22,
  opensAt: Date.UTC(2027, 0, 16, 17),
  refundableAmount: 100,
  retryAfterMinutes: 15,
  status: "seated",
  tableLabel: "T12",
  total: 11000,
};

/** The refusals whose text depends on a parameter. */
const VARIANTS = [
  ...[...ACTIVE_STATUSES, ...PAST_STATUSES].map((status) => ["wrongStatus", { status }]),
  ["refundTooLarge", { refundableAmount: 0 }],
];

const factoryEntries = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith("Refusals.js"))
  .flatMap((filePath) => Object.values(require(path.join(SOURCE_DIRECTORY, filePath))))
  .flatMap(Object.entries);
const errorCodes = factoryEntries.map(([errorCode]) => errorCode);
const factoriesByCode = Object.fromEntries(factoryEntries);

test("no two refusals share an error code", () => {
  expect(errorCodes).toEqual([...new Set(errorCodes)]);
});

describe.each([...errorCodes.map((errorCode) => [errorCode, {}]), ...VARIANTS])(
  "%s %j",
  (errorCode, parameters) => {
    const createDetail = () =>
      factoriesByCode[errorCode]({ ...SAMPLE_PARAMETERS, ...parameters }).detail;

    test("has its own text in Azerbaijani, English and Russian", () => {
      expect(createDetail()).toEqual({
        az: expect.stringMatching(/^(?=.*[əğıİöüçş])\P{Script=Cyrillic}+$/u),
        en: expect.stringMatching(/^[^əğıİöüçş\p{Script=Cyrillic}]+$/u),
        ru: expect.stringMatching(/\p{Script=Cyrillic}/u),
      });
    });

    test("shows no missing value", () => {
      expect(Object.values(createDetail()).join()).not.toMatch(
        /undefined|null|NaN|Invalid Date|\[object/,
      );
    });
  },
);
