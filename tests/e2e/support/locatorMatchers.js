import { pollValue } from "../../../dev/automation/waitUntil.mjs";

/** Stands for the value of a locator that matches no element. */
const NO_ELEMENT = Symbol("no element");

const readIfPresent = (readValue) => async (locator) =>
  (await locator.count()) === 0 ? NO_ELEMENT : readValue(locator);

const readText = readIfPresent(async (locator) =>
  (await locator.innerText()).replace(/\s+/g, " ").trim(),
);

const isEqual = (actual, expected) =>
  expected instanceof RegExp ? expected.test(actual) : actual === expected;

const includesText = (actual, expected) =>
  expected instanceof RegExp ? expected.test(actual) : actual.includes(expected);

/** Returns a matcher `(locator, expected, { timeout })` that retries until it passes. */
const createValueMatcher = (readValue, isMatch = isEqual) =>
  async function matchLocator(locator, expected, { timeout } = {}) {
    const isNot = Boolean(this.isNot);
    const isSatisfied = (value) => value !== NO_ELEMENT && isMatch(value, expected) !== isNot;
    const actual = await pollValue(() => readValue(locator), isSatisfied, timeout);
    return {
      pass: isSatisfied(actual) !== isNot,
      message: () =>
        [
          `Locator: ${locator}`,
          `Expected: ${isNot ? "not " : ""}${this.utils.printExpected(expected)}`,
          `Received: ${this.utils.printReceived(actual)}`,
        ].join("\n"),
    };
  };

/** Returns a matcher `(locator, { timeout })` that retries until `readState` resolves with true. */
const createStateMatcher = (readState) =>
  function matchLocatorState(locator, options) {
    return createValueMatcher(readState).call(this, locator, true, options);
  };

export const locatorMatchers = {
  toBeVisible: createStateMatcher((locator) => locator.isVisible()),
  toBeHidden: createStateMatcher((locator) => locator.isHidden()),
  toBeEnabled: createStateMatcher(readIfPresent((locator) => locator.isEnabled())),
  toBeDisabled: createStateMatcher(readIfPresent((locator) => locator.isDisabled())),
  toBeChecked: createStateMatcher(readIfPresent((locator) => locator.isChecked())),
  toHaveCount: createValueMatcher((locator) => locator.count()),
  toHaveText: createValueMatcher(readText),
  toContainText: createValueMatcher(readText, includesText),
};
