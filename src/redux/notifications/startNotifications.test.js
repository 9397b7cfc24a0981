import {
  buildAnnouncement,
  buildProfile,
  buildQueueEntry,
  buildReservation,
  NOW,
} from "@tests/app/support/builders";
import { FAILED, LOADING } from "@tests/app/support/createTestStore";
import { startTestNotifications } from "@tests/app/support/startTestNotifications";
import { reconnectRequested } from "../slices/connectionSlice";
import { languageChosen } from "../slices/deviceSlice";
import { preferencesChanged } from "../slices/resourcesSlice";
import { signedOut } from "../slices/sessionSlice";

const startWith = (resources) => startTestNotifications({ resources });

describe("announcements", () => {
  test("one is shown in the user's language, with its link", async () => {
    const app = await startWith();
    await app.dispatch(languageChosen("ru"));
    const translations = { ru: { title: "Вечер винила", body: "До рассвета" } };

    await app.emitAnnouncement(buildAnnouncement({ id: "vinyl", translations }));

    expect(app.listShown()).toEqual([
      {
        id: "announcement:vinyl",
        title: "Вечер винила",
        body: "До рассвета",
        url: "khazri://announcements/vinyl",
      },
    ]);
  });

  test("none is shown without the permission", async () => {
    const app = await startTestNotifications({ permission: "denied" });

    await app.emitAnnouncement(buildAnnouncement());

    expect(app.listShown()).toEqual([]);
  });

  test("the gateway follows the toggle", async () => {
    const app = await startWith();

    await app.dispatch(preferencesChanged({ notificationsEnabled: false }));

    expect(app.pushGateway.getState().isEnabled).toBe(false);
  });

  test("the gateway is unregistered at sign-out", async () => {
    const app = await startWith();

    await app.dispatch(signedOut());

    expect(app.pushGateway.getState().isRegistered).toBe(false);
  });

  test("the gateway is not registered while the password is temporary", async () => {
    const app = await startWith({ profile: buildProfile({ mustChangePassword: true }) });

    expect(app.pushGateway.getState().isRegistered).toBe(false);
  });

  test("the gateway registers again after a listener failure", async () => {
    const app = await startWith();
    const register = jest.spyOn(app.pushGateway, "register");

    await app.deliverResource("announcements", FAILED);
    await app.dispatch(reconnectRequested());

    expect(register).toHaveBeenCalledTimes(1);
  });
});

describe("reservations", () => {
  const pending = buildReservation({ status: "pending" });
  const confirmed = buildReservation({ status: "confirmed" });
  const buildCancelled = (cancelledBy) =>
    buildReservation({ status: "cancelled", cancelledBy, cancellationReason: "Private event" });

  test("a confirmation notifies once", async () => {
    const app = await startWith({ activeReservations: [pending] });

    await app.deliverResource("activeReservations", [confirmed]);
    await app.deliverResource("activeReservations", [{ ...confirmed, guests: 5 }]);

    expect(app.listShown()).toMatchObject([{ title: "Your table is confirmed" }]);
  });

  test("a cancellation by the club notifies with its reason", async () => {
    const app = await startWith({ activeReservations: [confirmed] });

    await app.deliverResource("activeReservations", []);
    await app.deliverResource("pastReservations", [buildCancelled("club")]);

    expect(app.listShown()).toMatchObject([
      {
        title: "The club cancelled your reservation",
        body: "Sat 16 Jan · 23:00, Main T12. Private event",
      },
    ]);
  });

  test("the guest's own cancellation does not notify", async () => {
    const app = await startWith({ activeReservations: [confirmed] });

    await app.deliverResource("pastReservations", [buildCancelled("guest")]);

    expect(app.listShown()).toEqual([]);
  });

  test("an auto-confirmed booking does not notify", async () => {
    const app = await startWith();

    await app.deliverResource("activeReservations", [confirmed]);

    expect(app.listShown()).toEqual([]);
  });

  test("an undone check-in does not notify", async () => {
    const app = await startWith({ activeReservations: [buildReservation({ status: "seated" })] });

    await app.deliverResource("activeReservations", [confirmed]);

    expect(app.listShown()).toEqual([]);
  });

  test("a cancellation from before the launch is not replayed", async () => {
    const app = await startWith({ pastReservations: LOADING });

    await app.deliverResource("pastReservations", [buildCancelled("club")]);

    expect(app.listShown()).toEqual([]);
  });

  test("nothing notifies with the toggle off", async () => {
    const profile = buildProfile({ notificationsEnabled: false });
    const app = await startWith({ profile, activeReservations: [pending] });

    await app.deliverResource("activeReservations", [confirmed]);

    expect(app.listShown()).toEqual([]);
  });
});

describe("queue calls", () => {
  const called = buildQueueEntry({ state: "called", calledAt: NOW });

  test("a call notifies with its deadline", async () => {
    const app = await startWith({ latestQueueEntry: buildQueueEntry() });

    await app.deliverResource("latestQueueEntry", called);

    expect(app.listShown()).toMatchObject([
      { title: "It’s your turn", body: "Come to the door by 15:10.", url: "khazri://queue" },
    ]);
  });

  test("a call from before the launch is not replayed", async () => {
    const app = await startWith({ latestQueueEntry: LOADING });

    await app.deliverResource("latestQueueEntry", called);

    expect(app.listShown()).toEqual([]);
  });

  test("a call that expired before it arrived does not notify", async () => {
    const app = await startWith({ latestQueueEntry: buildQueueEntry() });

    await app.deliverResource("latestQueueEntry", { ...called, calledAt: NOW - 600000 });

    expect(app.listShown()).toEqual([]);
  });
});
