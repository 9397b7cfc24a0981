import { describeOutcome, LEAST_PRIVILEGED_CALLERS, setUpUnchangedNight } from "./nightServer.js";
import { listOperationCases } from "./operationCases.js";

const INVALID_INPUT = "invalid-argument invalidInput";

/** Truncated, so that a crash with a long stack is still reported. */
const TRUNCATED_FIELDS = ["stack", "componentStack"];

const UNKNOWN_ID_OUTCOMES = {
  userId: "not-found memberNotFound",
  memberCardId: "not-found cardNotFound",
  transactionId: "not-found transactionNotFound",
  reservationId: "not-found reservationNotFound",
  tableId: "not-found tableNotFound",
  queueEntryId: "not-found queueEntryNotFound",
};

const server = setUpUnchangedNight();

/** Returns `{ path, value }` for every field of `container`, nested ones included. */
const listFields = (container, parentPath = []) =>
  Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, key, value }, ...(typeof value === "object" ? listFields(value, path) : [])];
  });

const replaceField = (request, path, value) => {
  const copy = JSON.parse(JSON.stringify(request));
  path.slice(0, -1).reduce((container, key) => container[key], copy)[path.at(-1)] = value;
  return copy;
};

/**
 * Sends each function's request once for each field that passes `isSelected`, with only that field
 * replaced. Resolves with the outcomes by "function.field".
 */
const collectOutcomes = async (isSelected, getReplacement) => {
  const outcomes = {};
  for (const { name, access, request, alternativeFields } of listOperationCases(server.ids)) {
    for (const field of listFields({ ...request, ...alternativeFields }).filter(isSelected)) {
      const data = replaceField(request, field.path, getReplacement(field));
      const response = server.callOperation(name, LEAST_PRIVILEGED_CALLERS[access], data);
      outcomes[[name, ...field.path].join(".")] = await describeOutcome(response);
    }
  }
  expect(outcomes).not.toEqual({});
  return outcomes;
};

const omitInvalidInput = (outcomes) =>
  Object.fromEntries(Object.entries(outcomes).filter(([, outcome]) => outcome !== INVALID_INPUT));

const isString = ({ value }) => typeof value === "string";
const isNumber = ({ value }) => typeof value === "number";
const isId = ({ key }) => key.endsWith("Id");
const isLimitedString = (field) => isString(field) && !TRUNCATED_FIELDS.includes(field.key);

test.each([
  ["a number for a string", isString, 7],
  ["an object for a string", isString, { length: 1 }],
  ["a string for any other type", (field) => !isString(field), "7"],
  ["a negative number", isNumber, -1],
  ["an unsafe integer", isNumber, 2 ** 53],
  ["a fraction", isNumber, 1.005],
  ["NaN", isNumber, NaN],
  ["an id with slashes", isId, "leyla/cards/leyla-card"],
  ["a relative id", isId, ".."],
  ["a reserved id", isId, "__name__"],
  ["an empty id", isId, ""],
])("every function refuses %s", async (_case, isSelected, replacement) => {
  const outcomes = await collectOutcomes(isSelected, () => replacement);

  expect(omitInvalidInput(outcomes)).toEqual({});
});

test("every function refuses a string of a million characters", async () => {
  const outcomes = await collectOutcomes(isLimitedString, () => "a".repeat(1_000_000));

  expect(omitInvalidInput(outcomes)).toEqual({
    "setProfilePhoto.photoBase64": "invalid-argument photoTooLarge",
  });
});

test("every function refuses an array of 1,000 valid items", async () => {
  const buildItem = (item, index) =>
    item.menuItemId ? { ...item, menuItemId: `item-${index}` } : item;

  const outcomes = await collectOutcomes(
    ({ value }) => Array.isArray(value),
    ({ value }) => Array(1000).fill(value[0]).map(buildItem),
  );

  expect(omitInvalidInput(outcomes)).toEqual({});
});

test.each(Object.entries(UNKNOWN_ID_OUTCOMES))(
  "every function refuses an unknown %s",
  async (fieldName, expectedOutcome) => {
    const outcomes = await collectOutcomes(
      ({ key }) => key === fieldName,
      () => "unknown",
    );

    expect(new Set(Object.values(outcomes))).toEqual(new Set([expectedOutcome]));
  },
);
