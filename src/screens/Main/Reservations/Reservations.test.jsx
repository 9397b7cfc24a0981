import { fireEvent, screen } from "@testing-library/react-native";
import { PAGE_SIZE } from "@api/queryLimits";
import { getResourceKey } from "@redux/resourceKey";
import { buildReservation, parseBakuTime } from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import Reservations from "./Reservations";

const CARD_NAME = "Sat 16 Jan, Main · T12 · 23:00, Confirmed, 4 guests";

const renderList = (activeReservations, options) =>
  renderScreen(Reservations, { resources: { activeReservations }, ...options });

const renderPastList = async (pastReservations) => {
  const rendered = await renderScreen(Reservations, { resources: { pastReservations } });
  await rendered.user.press(screen.getByRole("tab", { name: "Past" }));
  return rendered;
};

const buildPaidReservation = (overrides) =>
  buildReservation({
    status: "billCompleted",
    startAt: parseBakuTime("2026-12-26 23:00"),
    ...overrides,
  });

const queryButton = (name) => screen.queryByRole("button", { name });

test("opens a reservation from its card", async () => {
  const { user, getCurrentRoute } = await renderList([buildReservation()]);
  await user.press(queryButton(CARD_NAME));
  expect(getCurrentRoute()).toMatchObject({
    name: "ReservationDetail",
    params: { reservationId: "reservation-1" },
  });
});

test("opens the entry code in one tap", async () => {
  const { user, getCurrentRoute } = await renderList([buildReservation()]);
  await user.press(queryButton("Show entry code"));
  expect(getCurrentRoute().name).toBe("EntryCode");
});

test("has no entry code button for a pending reservation", async () => {
  await renderList([buildReservation({ status: "pending" })]);
  expect(queryButton("Show entry code")).toBeNull();
});

test("groups reservations under tonight and the month of their business date", async () => {
  await renderList([
    buildReservation(),
    buildReservation({ id: "second", startAt: parseBakuTime("2027-01-22 23:00") }),
    buildReservation({ id: "third", startAt: parseBakuTime("2027-02-01 01:00") }),
  ]);
  expect(screen.getByText("TONIGHT")).toBeOnTheScreen();
  expect(screen.getByText(/2027/)).toHaveTextContent("JANUARY 2027");
});

test("adds a reservation that arrives while it is open", async () => {
  const { deliverResource } = await renderList([]);
  await deliverResource("activeReservations", [buildReservation()]);
  expect(queryButton(CARD_NAME)).toBeOnTheScreen();
});

test("shows the total of a paid visit", async () => {
  await renderPastList([buildPaidReservation()]);
  expect(screen.getByText("198.00 ₼")).toBeOnTheScreen();
});

test.each(["billCompleted", "cancelled", "noShow"])(
  "books a %s reservation again from its card",
  async (status) => {
    const { user, getCurrentRoute } = await renderPastList([buildPaidReservation({ status })]);
    await user.press(queryButton("Book T12 again"));
    expect(getCurrentRoute()).toMatchObject({
      name: "Wizard",
      params: { sourceReservationId: "reservation-1" },
    });
  },
);

test("requests a longer list at the end of a full page", async () => {
  const page = Array.from({ length: PAGE_SIZE }, (_, index) =>
    buildPaidReservation({ id: `past-${index}` }),
  );
  const { store } = await renderPastList(page);
  fireEvent(screen.getByTestId("reservation-list"), "endReached");
  expect(Object.values(store.getState().resourceRequests).map(({ key }) => key)).toContain(
    getResourceKey("pastReservations", { limit: PAGE_SIZE * 2 }),
  );
});

test("opens the wizard from the empty state", async () => {
  const { user, getCurrentRoute } = await renderList([]);
  expect(screen.getByText("No plans yet")).toBeOnTheScreen();
  await user.press(queryButton("Reserve a table"));
  expect(getCurrentRoute().name).toBe("Wizard");
});

test("explains an empty past", async () => {
  await renderPastList([]);
  expect(screen.getByText("No nights out yet")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderList(LOADING);
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("offers a retry after a failure", async () => {
  await renderList(FAILED);
  expect(queryButton("Retry")).toBeOnTheScreen();
});

test("keeps the list offline, with the tag", async () => {
  await renderList([buildReservation()], { isOffline: true });
  expect(queryButton(CARD_NAME)).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("disables reserving offline", async () => {
  await renderList([], { isOffline: true });
  expect(queryButton("Reserve a table")).toBeDisabled();
});
