import notifee, { AlarmType, TriggerType } from "@notifee/react-native";
import i18n from "@i18n/i18n";
import { NOW } from "@tests/app/support/builders";
import createNotifier from "./createNotifier";

const reminder = { id: "r1", title: "Tonight", body: "T12, 23:00", url: "khazri://receipt/r1" };
const notifier = createNotifier({ onError: jest.fn() });

beforeEach(jest.clearAllMocks);

test("shows a notification that opens the app at its URL", async () => {
  await notifier.show(reminder);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: "r1",
    title: "Tonight",
    body: "T12, 23:00",
    data: { url: "khazri://receipt/r1" },
    android: { channelId: "club", smallIcon: "ic_notification", pressAction: { id: "default" } },
  });
});

test("names the channel in the current language", async () => {
  await i18n.changeLanguage("ru");

  await notifier.show(reminder);

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: "club",
    name: "Брони, очередь и новости",
  });
});

test("schedules a future time with an inexact alarm", async () => {
  await notifier.schedule(reminder, NOW + 1);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: NOW + 1,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test("only cancels the replaced notification when the time has passed", async () => {
  await notifier.schedule(reminder, NOW);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith("r1");
});
