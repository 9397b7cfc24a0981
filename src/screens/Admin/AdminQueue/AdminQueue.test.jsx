import { screen } from "@testing-library/react-native";
import { MINUTE_MS } from "@khazri/domain/businessDate";
import { getResourceKey } from "@redux/resourceKey";
import {
  buildAvailability,
  buildManagerProfile,
  buildQueueEntry,
  buildSettings,
  buildTable,
  NOW,
} from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { advanceTime, FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import AdminQueue from "./AdminQueue";

const getNightKey = (name) => getResourceKey(name, { businessDate: "2027-01-16" });
const getButton = (name) => screen.getByRole("button", { name });
const buildCalledEntry = (minutesAgo) =>
  buildQueueEntry({ state: "called", calledAt: NOW - minutesAgo * MINUTE_MS });

/** T12 is free, T1 is reserved and T2 seats only 2. */
const renderQueue = (entries, { waitingEntryIds = ["entry-1"], settings, ...options } = {}) =>
  renderScreen(AdminQueue, {
    resources: {
      profile: buildManagerProfile(),
      reservationSettings: buildSettings(settings),
      tables: [buildTable("T12"), buildTable("T1"), buildTable("T2", { seats: 2 })],
      [getNightKey("tableAvailability")]: [buildAvailability("T1")],
      [getNightKey("nightQueueEntries")]: entries,
      [getNightKey("waitingEntryIds")]: waitingEntryIds,
    },
    ...options,
  });

describe("states", () => {
  test("shows a skeleton while loading", async () => {
    await renderQueue(LOADING);
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  test("says when no one is waiting", async () => {
    await renderQueue([]);
    expect(screen.getByText("No one is waiting")).toBeOnTheScreen();
  });

  test("offers a retry after a failure", async () => {
    await renderQueue(FAILED);
    expect(getButton("Retry")).toBeOnTheScreen();
  });

  test("keeps the line offline, where a guest can still be phoned", async () => {
    await renderQueue([buildQueueEntry()], { isOffline: true });
    expect(getButton("Call in")).toBeDisabled();
    expect(getButton("Phone Leyla Məmmədova")).toBeEnabled();
  });

  test("a closed queue takes no walk-in", async () => {
    await renderQueue([], { settings: { closedDates: ["2027-01-16"] } });
    expect(getButton("Add a walk-in")).toBeDisabled();
  });

  test("says when guests can join", async () => {
    await renderQueue([]);
    expect(screen.getByText(/^Guests can join from 21:00/)).toBeOnTheScreen();
  });
});

test("positions follow waitingEntryIds", async () => {
  const entries = [buildQueueEntry(), buildQueueEntry({ id: "entry-2", guestName: "Samir" })];
  await renderQueue(entries, { waitingEntryIds: ["entry-2", "entry-1"] });
  expect(screen.getByTestId("queue-entry-entry-2")).toHaveTextContent(/^1Samir/);
  expect(screen.getByTestId("queue-entry-entry-1")).toHaveTextContent(/^2Leyla/);
});

test("a call counts down", async () => {
  await renderQueue([buildCalledEntry(3)]);
  await advanceTime(1000);
  expect(screen.getByText("6:59")).toBeOnTheScreen();
});

test("a party whose call has run out can be called again", async () => {
  const { callQueueEntry } = mockFunctions({ callQueueEntry: () => ({}) });
  const { user } = await renderQueue([buildCalledEntry(10)]);
  await user.press(getButton("Call again"));
  expect(callQueueEntry.mock.lastCall[0].queueEntryId).toBe("entry-1");
});

test("a refused call shows the server's reason", async () => {
  mockFunctions({ callQueueEntry: () => rejectWithRefusal("queueEntryLeft", "They have left.") });
  const { user } = await renderQueue([buildQueueEntry()]);
  await user.press(getButton("Call in"));
  expect(await screen.findByText("They have left.")).toBeOnTheScreen();
});

describe("admission", () => {
  test("offers only free tables that seat the party", async () => {
    const { user } = await renderQueue([buildQueueEntry()]);
    await user.press(getButton("Admit"));
    expect(screen.getAllByRole("radio", { name: /^T\d/ })).toHaveLength(1);
    expect(screen.getByRole("radio", { name: /^T12 · Main/ })).toBeOnTheScreen();
  });

  test("lists six tables until staff ask for all", async () => {
    const { user, deliverResource } = await renderQueue([buildQueueEntry()]);
    await deliverResource(
      "tables",
      Array.from({ length: 9 }, (_, index) => buildTable(`S${index}`)),
    );
    await user.press(getButton("Admit"));
    expect(screen.getAllByRole("radio", { name: /^S\d/ })).toHaveLength(6);
    await user.press(getButton("Show all tables (9)"));
    expect(screen.getAllByRole("radio", { name: /^S\d/ })).toHaveLength(9);
  });

  test("needs no table", async () => {
    const { admitQueueEntry } = mockFunctions({ admitQueueEntry: () => ({}) });
    const { user } = await renderQueue([buildQueueEntry()]);
    await user.press(getButton("Admit"));
    await user.press(getButton("Admit without a table"));
    expect(admitQueueEntry.mock.lastCall[0]).not.toHaveProperty("tableId");
  });
});

test("a party is removed only after a confirmation", async () => {
  const { removeQueueEntry } = mockFunctions({ removeQueueEntry: () => ({}) });
  const { user } = await renderQueue([buildQueueEntry()]);
  await user.press(getButton("Remove Leyla Məmmədova"));
  expect(removeQueueEntry).not.toHaveBeenCalled();
  await user.press(getButton("Remove"));
  expect(removeQueueEntry.mock.lastCall[0].queueEntryId).toBe("entry-1");
});

test("a walk-in is added with a name, a party size and a phone", async () => {
  const { addQueueWalkIn } = mockFunctions({ addQueueWalkIn: () => ({}) });
  const { user } = await renderQueue([]);
  await user.press(getButton("Add a walk-in"));
  await user.paste(screen.getByLabelText("Guest’s name"), "Samir");
  await user.paste(screen.getByLabelText("Phone (optional)"), "050 123 45 67");
  await user.press(getButton("Increase: Guests"));
  await user.press(getButton("Add to the queue"));
  expect(addQueueWalkIn.mock.lastCall[0]).toMatchObject({
    guestName: "Samir",
    guestCount: 3,
    guestPhone: "+994501234567",
  });
});
