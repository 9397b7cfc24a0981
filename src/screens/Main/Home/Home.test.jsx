import { screen } from "@testing-library/react-native";
import {
  buildAnnouncement,
  buildManagerProfile,
  buildReservation,
  parseBakuTime,
} from "@tests/app/support/builders";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import Home from "./Home";

const renderHome = (resources, options) => renderScreen(Home, { resources, ...options });

const getButton = (name) => screen.getByRole("button", { name });

test("greets the guest by first name", async () => {
  await renderHome();
  expect(screen.getByText("Good afternoon")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Leyla" })).toBeOnTheScreen();
});

test.each([
  ["Reserve", "Wizard"],
  ["Map", "ClubMap"],
  ["Reservations", "Reservations"],
  ["History", "History"],
])("the %s button opens %s", async (label, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderHome();
  await user.press(getButton(label));
  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test("shows the latest announcement", async () => {
  await renderHome({ announcements: [buildAnnouncement()] });
  expect(screen.getByText("Caspian Sessions")).toBeOnTheScreen();
});

test("only the bell marks announcements as unread", async () => {
  await renderHome({ announcements: [buildAnnouncement()] });
  expect(getButton("Announcements, 1 unread")).toBeOnTheScreen();
  expect(getButton(/Caspian Sessions/)).not.toHaveTextContent(/New/i);
});

describe("the next reservation", () => {
  test("has its entry code one tap away", async () => {
    const { user, getCurrentRoute } = await renderHome({
      activeReservations: [buildReservation({ id: "next" }), buildReservation({ id: "later" })],
    });
    await user.press(getButton("Show entry code"));
    expect(getCurrentRoute()).toMatchObject({
      name: "EntryCode",
      params: { reservationId: "next" },
    });
  });

  test("is not hidden by an open bill of an earlier night", async () => {
    const startAt = parseBakuTime("2027-01-15 23:00");
    await renderHome({
      activeReservations: [
        buildReservation({ id: "open-bill", status: "seated", startAt }),
        buildReservation({ id: "next" }),
      ],
    });
    expect(screen.getByText("Confirmed")).toBeOnTheScreen();
  });

  test("is replaced by Book again, from the last paid visit", async () => {
    const { user, getCurrentRoute } = await renderHome({
      pastReservations: [
        buildReservation({ id: "cancelled", status: "cancelled" }),
        buildReservation({ id: "paid", status: "billCompleted" }),
      ],
    });
    await user.press(getButton("Book again, Main · T12 · 4 guests"));
    expect(getCurrentRoute()).toMatchObject({
      name: "Wizard",
      params: { sourceReservationId: "paid" },
    });
  });

  test("is replaced by an invitation for a guest who has never visited", async () => {
    const { user, getCurrentRoute } = await renderHome();
    await user.press(getButton(/^You have nothing booked/));
    expect(getCurrentRoute().name).toBe("Wizard");
  });

  test("is not replaced by an invitation while it loads", async () => {
    await renderHome({ activeReservations: LOADING });
    expect(screen.queryByText("You have nothing booked")).toBeNull();
  });

  test("shows the error state when it fails", async () => {
    await renderHome({ activeReservations: FAILED });
    expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
  });

  test("shares one error state with the cards when both fail", async () => {
    await renderHome({ activeReservations: FAILED, memberCards: FAILED });
    expect(screen.getAllByText("That didn’t load")).toHaveLength(1);
  });
});

describe("offline", () => {
  test("the header has the offline tag", async () => {
    await renderHome({}, { isOffline: true });
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  test("Reserve is disabled, with Retry", async () => {
    await renderHome({}, { isOffline: true });
    expect(getButton("Reserve")).toBeDisabled();
    expect(getButton("Retry")).toBeEnabled();
  });

  test("the cached entry code stays available", async () => {
    await renderHome({ activeReservations: [buildReservation()] }, { isOffline: true });
    expect(getButton("Show entry code")).toBeEnabled();
  });
});

describe("the admin panel", () => {
  const renderAdminHome = (resources) =>
    renderHome({ profile: buildManagerProfile(), ...resources });

  test("is hidden from a guest", async () => {
    await renderHome();
    expect(screen.queryByText("Admin area")).toBeNull();
  });

  test("comes with the admin badge", async () => {
    await renderAdminHome();
    expect(screen.getByText("Admin")).toBeOnTheScreen();
  });

  test("counts the pending reservations", async () => {
    await renderAdminHome({
      pendingReservations: ["first", "second"].map((id) =>
        buildReservation({ id, status: "pending" }),
      ),
    });
    expect(screen.getByText("2 requests to confirm")).toBeOnTheScreen();
  });

  test.each([
    [/^Admin area/, "Night"],
    ["Scan at the door", "Door"],
  ])("has a button %s that opens %s", async (label, expectedRouteName) => {
    const { user, getCurrentRoute } = await renderAdminHome();
    await user.press(getButton(label));
    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });
});
