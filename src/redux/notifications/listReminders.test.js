import { buildReservation, NOW, parseBakuTime } from "@tests/app/support/builders";
import listReminders from "./listReminders";

const listFor = (reservationOverrides, options) =>
  listReminders({
    reservations: [buildReservation(reservationOverrides)],
    language: "en",
    deviceTime: NOW,
    clockOffset: 0,
    ...options,
  });

const getTimes = (reminders) => reminders.map(({ time }) => time);

test("reminds an hour before the cancellation deadline and an hour before the start", () => {
  expect(listFor()).toEqual([
    {
      time: parseBakuTime("2027-01-16 20:00"),
      notification: {
        id: "deadlineReminder:reservation-1",
        title: "Still coming?",
        body: "Sat 16 Jan · 23:00, Main T12. You can change or cancel until 21:00.",
        url: "khazri://reservations/reservation-1",
      },
    },
    {
      time: parseBakuTime("2027-01-16 22:00"),
      notification: {
        id: "startReminder:reservation-1",
        title: "See you in an hour",
        body: "Sat 16 Jan · 23:00, Main T12. Show your QR code at the door.",
        url: "khazri://reservations/reservation-1",
      },
    },
  ]);
});

test("omits a reminder whose time has come", () => {
  const reminders = listFor({}, { deviceTime: parseBakuTime("2027-01-16 20:00") });

  expect(getTimes(reminders)).toEqual([parseBakuTime("2027-01-16 22:00")]);
});

test("converts the times to a phone clock that is 30 minutes slow", () => {
  expect(getTimes(listFor({}, { clockOffset: 1800000 }))).toEqual([
    parseBakuTime("2027-01-16 19:30"),
    parseBakuTime("2027-01-16 21:30"),
  ]);
});

test("does not promise a QR code for a pending reservation", () => {
  const [, startReminder] = listFor({ status: "pending" });

  expect(startReminder.notification.title).toBe("Your table is not confirmed yet");
});

test.each(["seated", "cancelled", "billCompleted", "noShow"])("has none for %s", (status) => {
  expect(listFor({ status })).toEqual([]);
});
