import { getBrightnessLevel, setBrightnessLevel } from "@adrianso/react-native-device-brightness";
import { AppState } from "react-native";
import createBrightness from "./createBrightness";

const onError = jest.fn();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const changeAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

const getAppliedLevels = async () => {
  await flushPromises();
  return setBrightnessLevel.mock.calls.flat();
};

beforeEach(() => {
  jest.clearAllMocks();
  getBrightnessLevel.mockResolvedValue(0.4);
});

test("restores the earlier level, even if released before that level was read", async () => {
  const restore = createBrightness({ onError }).maximize();

  restore();

  expect(await getAppliedLevels()).toEqual([1, 0.4]);
});

test("stays at the maximum until the last screen releases it", async () => {
  const brightness = createBrightness({ onError });
  const restoreFirst = brightness.maximize();
  brightness.maximize();

  restoreFirst();

  expect(await getAppliedLevels()).toEqual([1]);
});

test("restores the level while the app is in the background", async () => {
  createBrightness({ onError }).maximize();

  ["inactive", "background", "active"].forEach(changeAppState);

  expect(await getAppliedLevels()).toEqual([1, 0.4, 1]);
});

test("changes nothing when the level cannot be read", async () => {
  const readError = new Error("No current activity");
  getBrightnessLevel.mockRejectedValue(readError);

  createBrightness({ onError }).maximize()();

  expect(await getAppliedLevels()).toEqual([]);
  expect(onError).toHaveBeenCalledWith(readError);
});
