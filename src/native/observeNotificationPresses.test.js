import notifee, { EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import observeNotificationPresses from "./observeNotificationPresses";

const notification = { id: "queue", data: { url: "khazri://queue" } };
const handler = jest.fn();
const onError = jest.fn();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const emitEvent = (subscribe, type) =>
  subscribe.mock.lastCall[0]({ type, detail: { notification } });

const observeOn = (os) => {
  jest.replaceProperty(Platform, "OS", os);
  return observeNotificationPresses({ onError });
};

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue({ notification });
});

test.each(["onForegroundEvent", "onBackgroundEvent"])("reports a press from %s", (source) => {
  observeOn("ios")(handler);

  emitEvent(notifee[source], EventType.PRESS);

  expect(handler.mock.calls).toEqual([["khazri://queue"]]);
});

test("ignores a dismissal", () => {
  observeOn("ios")(handler);

  emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});

test("reports nothing after the handler unsubscribes", () => {
  const unsubscribe = observeOn("ios")(handler);

  unsubscribe();
  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(handler).not.toHaveBeenCalled();
});

test("keeps an early press for the first subscription only", () => {
  const onPress = observeOn("ios");
  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  onPress(handler)();
  onPress(handler);

  expect(handler.mock.calls).toEqual([["khazri://queue"]]);
});

test("reports the notification that launched the app on Android", async () => {
  observeOn("android")(handler);

  await flushPromises();

  expect(handler.mock.calls).toEqual([["khazri://queue"]]);
});

test("reports a launching press once when Android also sends it as an event", async () => {
  const onPress = observeOn("android");
  emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  onPress(handler);
  await flushPromises();

  expect(handler).toHaveBeenCalledTimes(1);
});
