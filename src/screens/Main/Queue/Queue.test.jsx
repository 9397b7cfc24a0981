import { act, screen } from "@testing-library/react-native";
import { buildQueueEntry, buildSettings, NOW } from "@tests/app/support/builders";
import {
  mockFunctions,
  rejectAsUnreachable,
  rejectWithRefusal,
} from "@tests/app/support/mockFunctions";
import { buildQueueResources, WAITING_IDS_KEY } from "@tests/app/support/queueResources";
import {
  advanceTime,
  FAILED,
  LOADING,
  renderScreen,
  SHEET_ANIMATION_MS,
} from "@tests/app/support/renderScreen";
import Queue from "./Queue";

const renderQueue = (queueEntry, options) =>
  renderScreen(Queue, { resources: buildQueueResources(queueEntry), ...options });

const getButton = (name) => screen.getByRole("button", { name });

describe("without data", () => {
  test("shows a skeleton while loading", async () => {
    await renderQueue(LOADING);

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  test("offers Retry after an error", async () => {
    await renderQueue(FAILED);

    expect(getButton("Retry")).toBeOnTheScreen();
  });

  test("cannot be joined offline", async () => {
    await renderQueue(null, { isOffline: true });

    expect(screen.getByText("The queue is live, so it needs a connection.")).toBeOnTheScreen();
    expect(screen.queryByText("Join the queue")).toBeNull();
  });
});

test("a closed queue says when it opens", async () => {
  await renderScreen(Queue, { resources: { [WAITING_IDS_KEY]: [] } });

  expect(screen.getByText("21:00")).toBeOnTheScreen();
  expect(screen.getByText("Sat 16 Jan")).toBeOnTheScreen();
});

describe("before joining", () => {
  test("shows the queue's length and the wait on joining now", async () => {
    await renderQueue(null);

    expect(screen.getByText("2 parties")).toBeOnTheScreen();
    expect(screen.getByText("About 15 min")).toBeOnTheScreen();
  });

  test("says that nobody waits", async () => {
    const { deliverResource } = await renderQueue(null);

    await deliverResource(WAITING_IDS_KEY, []);

    expect(screen.getByText("No one yet")).toBeOnTheScreen();
  });

  test("joins with the chosen party size", async () => {
    const { joinQueue } = mockFunctions({ joinQueue: () => ({}) });
    const { user } = await renderQueue(null);

    await user.press(getButton("Increase: Guests"));
    await user.press(getButton("Join the queue"));

    expect(joinQueue).toHaveBeenCalledWith(expect.objectContaining({ guestCount: 3 }));
  });

  test("keeps the party size while the queue is unavailable", async () => {
    const { user, deliverResource } = await renderQueue(null);
    await user.press(getButton("Increase: Guests"));

    await deliverResource("reservationSettings", buildSettings());
    await deliverResource("reservationSettings", buildQueueResources().reservationSettings);

    expect(screen.getByText("3")).toBeOnTheScreen();
  });

  test("shows the server's refusal", async () => {
    mockFunctions({ joinQueue: () => rejectWithRefusal("queueFull", "The queue is full.") });
    const { user } = await renderQueue(null);

    await user.press(getButton("Join the queue"));

    expect(await screen.findByText("The queue is full.")).toBeOnTheScreen();
  });
});

describe("while waiting", () => {
  test("shows the position and the wait", async () => {
    await renderQueue();

    expect(screen.getByText("3")).toBeOnTheScreen();
    expect(screen.getByText("About 15 min")).toBeOnTheScreen();
  });

  test("follows the position live", async () => {
    const { deliverResource } = await renderQueue();

    await deliverResource(WAITING_IDS_KEY, ["entry-1"]);

    expect(screen.getByText("You’re next")).toBeOnTheScreen();
  });

  test("keeps the display on only while focused", async () => {
    const { adapters, navigation } = await renderQueue();
    expect(adapters.keepAwake.activeCount).toBe(1);

    await act(async () => navigation.navigate("Home"));

    expect(adapters.keepAwake.activeCount).toBe(0);
  });

  test("shows no position and no Live tag offline", async () => {
    await renderQueue(buildQueueEntry(), { isOffline: true });

    expect(screen.getByText("You’re still in the queue")).toBeOnTheScreen();
    expect(screen.queryByText("3")).toBeNull();
    expect(screen.queryByText("Live")).toBeNull();
  });

  test("leaves only after confirmation", async () => {
    const { leaveQueue } = mockFunctions({ leaveQueue: () => ({}) });
    const { user } = await renderQueue();
    await user.press(getButton("Leave the queue"));
    expect(leaveQueue).not.toHaveBeenCalled();

    await user.press(getButton("Yes, leave"));

    expect(leaveQueue).toHaveBeenCalledTimes(1);
  });

  test("a call closes the question about leaving", async () => {
    const { user, deliverResource } = await renderQueue();
    await user.press(getButton("Leave the queue"));
    await advanceTime(SHEET_ANIMATION_MS);

    await deliverResource("latestQueueEntry", buildQueueEntry({ state: "called", calledAt: NOW }));
    await advanceTime(SHEET_ANIMATION_MS);

    expect(screen.queryByText("Leave the queue?")).toBeNull();
  });

  test("says when leaving failed", async () => {
    mockFunctions({ leaveQueue: rejectAsUnreachable });
    const { user } = await renderQueue();

    await user.press(getButton("Leave the queue"));
    await user.press(getButton("Yes, leave"));

    expect(screen.getByText(/We couldn’t reach the club/)).toBeOnTheScreen();
  });
});

describe("after a call", () => {
  test("counts down, also offline", async () => {
    await renderQueue(buildQueueEntry({ state: "called", calledAt: NOW }), { isOffline: true });

    await advanceTime(3000);

    expect(screen.getByRole("timer")).toHaveTextContent(/9:57/);
  });

  test("expires when the countdown ends", async () => {
    await renderQueue(buildQueueEntry({ state: "called", calledAt: NOW - 599000 }));

    await advanceTime(1000);

    expect(screen.getByText("You missed your turn")).toBeOnTheScreen();
  });

  test("an expired guest rejoins with the same party", async () => {
    const { joinQueue } = mockFunctions({ joinQueue: () => ({}) });
    const { user } = await renderQueue(buildQueueEntry({ state: "expired", guestCount: 4 }));

    await user.press(getButton("Join the queue again"));

    expect(joinQueue).toHaveBeenCalledWith(expect.objectContaining({ guestCount: 4 }));
  });

  test("a guest admitted to a table can open its reservation", async () => {
    const queueEntry = buildQueueEntry({ state: "admitted", reservationId: "r1" });
    const { user, getCurrentRoute } = await renderQueue(queueEntry);

    await user.press(getButton("See your table"));

    expect(getCurrentRoute().params).toEqual({ reservationId: "r1" });
  });
});
