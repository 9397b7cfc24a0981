import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { MINUTE_MS } from "@khazri/domain/businessDate";
import { getResourceKey } from "@redux/resourceKey";
import { buildManagerProfile, buildReservation, parseBakuTime } from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import { pressButtonsInOrder } from "@tests/app/support/pressButtonsInOrder";
import { advanceTime, FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import Night from "./Night";

const getListKey = (businessDate) => getResourceKey("nightReservations", { businessDate });
const getButton = (name) => screen.getByRole("button", { name });

const pendingReservation = buildReservation({ status: "pending", note: "Cake at midnight" });
const seatedReservation = buildReservation({
  id: "seated",
  status: "seated",
  guestName: "İlqar Qasımov",
  guestPhone: "+994552345678",
  memberCardNumber: "9940120063127408",
  entryCode: "HJ47CD",
  tableId: "T1",
  guests: 3,
});

const renderNight = (reservations, { resources, ...options } = {}) =>
  renderScreen(Night, {
    resources: {
      profile: buildManagerProfile(),
      [getListKey("2027-01-16")]: reservations,
      [getResourceKey("waitingEntryIds", { businessDate: "2027-01-16" })]: ["a", "b"],
      ...resources,
    },
    ...options,
  });

describe("states", () => {
  test("shows a skeleton while loading", async () => {
    await renderNight(LOADING);
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  test("says when no one is expected", async () => {
    await renderNight([]);
    expect(screen.getByText("No one is expected")).toBeOnTheScreen();
  });

  test("offers a retry after a failure", async () => {
    await renderNight(FAILED);
    expect(getButton("Retry")).toBeOnTheScreen();
  });

  test("keeps the loaded list offline, with its actions disabled", async () => {
    await renderNight([pendingReservation], { isOffline: true });
    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(getButton("Confirm")).toBeDisabled();
  });
});

test("counts the guests who are in and the parties in the queue", async () => {
  await renderNight([pendingReservation, seatedReservation]);
  expect(screen.getByLabelText("Guests in: 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("In queue: 2")).toBeOnTheScreen();
});

test("a request shows its pre-order and note", async () => {
  await renderNight([pendingReservation]);
  expect(screen.getByText("Pre-order 180 ₼ · minimum 250 ₼")).toBeOnTheScreen();
  expect(screen.getByText("2 × Prosecco")).toBeOnTheScreen();
  expect(screen.getByText("“Cake at midnight”")).toBeOnTheScreen();
});

test.each(["ilqar", "ILQAR", "ılqar", "QASIMOV", "055 234", "7408", "hj47cd"])(
  "the search %s finds the party in another tab",
  async (query) => {
    const { user } = await renderNight([pendingReservation, seatedReservation]);
    await user.paste(screen.getByRole("searchbox"), query);
    expect(screen.getByText("İlqar Qasımov")).toBeOnTheScreen();
    expect(screen.queryByText("Leyla Məmmədova")).toBeNull();
  },
);

test("a refused confirmation shows the server's reason", async () => {
  mockFunctions({ confirmReservation: () => rejectWithRefusal("wrongStatus", "It is cancelled.") });
  const { user } = await renderNight([pendingReservation]);
  await user.press(getButton("Confirm"));
  expect(await screen.findByText("It is cancelled.")).toBeOnTheScreen();
});

test("the tab stays after its last request is confirmed", async () => {
  const { deliverResource } = await renderNight([pendingReservation]);
  await deliverResource(getListKey("2027-01-16"), [buildReservation()]);
  expect(screen.getByText("Nothing to confirm")).toBeOnTheScreen();
});

test("the phone button dials the guest", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const { user } = await renderNight([pendingReservation]);
  await user.press(getButton("Phone Leyla Məmmədova"));
  expect(openUrl).toHaveBeenCalledWith("tel:+994501234567");
});

test("the clock button opens the time picker", async () => {
  const { user } = await renderNight([pendingReservation]);
  await user.press(getButton("Change time: Leyla Məmmədova"));
  expect(await screen.findByRole("heading", { name: "Change time" })).toBeOnTheScreen();
});

test.each([
  ["Check in", "confirmed", "Door", { reservationId: "reservation-1" }],
  ["Open bill", "seated", "Bill", { reservationId: "reservation-1" }],
  ["View receipt", "billCompleted", "Bill", { reservationId: "reservation-1" }],
  ["Night summary", "seated", "NightSummary", { businessDate: "2027-01-16" }],
  ["Floor map", "seated", "NightMap", { businessDate: "2027-01-16" }],
])("%s with a %s party opens %s", async (label, status, name, params) => {
  const { user, getCurrentRoute } = await renderNight([buildReservation({ status })]);
  await user.press(getButton(label));
  expect(getCurrentRoute()).toMatchObject({ name, params });
});

describe("other nights", () => {
  const buildRequest = (startTime) =>
    buildReservation({ id: startTime, status: "pending", startAt: parseBakuTime(startTime) });

  const renderFriday = async (reservations) => {
    const result = await renderNight([], {
      resources: { [getListKey("2027-01-15")]: reservations },
    });
    await pressButtonsInOrder(result.user, [/^Tonight/, / 15 Jan$/]);
    return result;
  };

  test("the requests banner leads through each night that has one", async () => {
    const { user } = await renderNight([], {
      resources: {
        pendingReservations: ["2027-01-18 23:00", "2027-01-20 23:00"].map(buildRequest),
        [getListKey("2027-01-18")]: [],
      },
    });
    await user.press(getButton("2 to confirm on other nights, Mon 18 Jan"));
    expect(getButton("1 to confirm on another night, Wed 20 Jan")).toBeOnTheScreen();
  });

  test("a past night counts its paid parties and no-shows", async () => {
    await renderFriday([
      buildReservation({ status: "billCompleted", guests: 5 }),
      buildReservation({ id: "no-show", status: "noShow" }),
    ]);
    expect(screen.getByLabelText("Guests: 5")).toBeOnTheScreen();
    expect(screen.getByLabelText("No-shows: 1")).toBeOnTheScreen();
  });

  test("a past night's no-show cannot be checked in", async () => {
    await renderFriday([buildReservation({ status: "noShow" })]);
    expect(screen.getByText("Leyla Məmmədova")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Check in" })).toBeNull();
  });

  test("after a return to tonight, the list follows the 12:00 rollover", async () => {
    const { user } = await renderFriday([]);
    await pressButtonsInOrder(user, [/^Fri 15 Jan/, "Back to tonight"]);
    jest.setSystemTime(parseBakuTime("2027-01-17 11:59"));
    await advanceTime(2 * MINUTE_MS);
    expect(getButton("Tonight · Sun 17")).toBeOnTheScreen();
  });
});
