import { renderHook } from "@testing-library/react-native";
import { mockWindowSize } from "@tests/app/support/mockWindowSize";
import useIsShortWindow from "./useIsShortWindow";

test.each([
  [739, true],
  [740, false],
])("a window of height %i is short: %s", (height, expectedIsShort) => {
  mockWindowSize({ height });
  expect(renderHook(useIsShortWindow).result.current).toBe(expectedIsShort);
});
