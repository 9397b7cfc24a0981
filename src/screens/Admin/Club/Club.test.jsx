import { screen } from "@testing-library/react-native";
import { buildManagerProfile, buildSettings } from "@tests/app/support/builders";
import { mockFunctions, rejectAsUnreachable } from "@tests/app/support/mockFunctions";
import { FAILED, LOADING, renderScreen } from "@tests/app/support/renderScreen";
import Club from "./Club";

const BOOKING_OFF = buildSettings({ mobileReservationEnabled: false });

const renderClub = (reservationSettings = buildSettings(), { isRestricted, ...options } = {}) =>
  renderScreen(Club, {
    resources: { profile: buildManagerProfile({ isRestricted }), reservationSettings },
    ...options,
  });

const getSwitch = () => screen.getByRole("switch", { name: "Booking in the app" });

test("switches booking off after a confirmation", async () => {
  const { updateReservationSettings } = mockFunctions({ updateReservationSettings: () => ({}) });
  const { user } = await renderClub();
  await user.press(getSwitch());
  await user.press(screen.getByRole("button", { name: "Switch off" }));
  expect(updateReservationSettings.mock.calls).toMatchObject([
    [{ mobileReservationEnabled: false }],
  ]);
});

test("switches booking on at once", async () => {
  const { updateReservationSettings } = mockFunctions({ updateReservationSettings: () => ({}) });
  const { user } = await renderClub(BOOKING_OFF);
  await user.press(getSwitch());
  expect(updateReservationSettings.mock.calls).toMatchObject([
    [{ mobileReservationEnabled: true }],
  ]);
});

test("says when switching on fails", async () => {
  mockFunctions({ updateReservationSettings: rejectAsUnreachable });
  const { user } = await renderClub(BOOKING_OFF);
  await user.press(getSwitch());
  expect(screen.getByText(/couldn’t reach the club/)).toBeOnTheScreen();
});

test("hours from 12 to 12 read as any time of day", async () => {
  await renderClub(buildSettings({ openHour: 12, closeHour: 12 }));
  expect(screen.getByText("Members can reserve tables for any time of day.")).toBeOnTheScreen();
});

test("disables the switch offline", async () => {
  await renderClub(buildSettings(), { isOffline: true });
  expect(getSwitch()).toBeDisabled();
});

test.each([
  ["Menu", "ClubMenu"],
  ["Tables", "ClubTables"],
  ["Settings", "ClubSettings"],
  ["Announcement", "AnnouncementComposer"],
  ["Night summary", "NightSummary"],
])("opens %s", async (title, expectedRoute) => {
  const { user, getCurrentRoute } = await renderClub();
  await user.press(screen.getByText(title));
  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test("gives a restricted admin no switch", async () => {
  await renderClub(buildSettings(), { isRestricted: true });
  expect(screen.queryByRole("switch")).toBeNull();
});

test("locks the manager's tools for a restricted admin", async () => {
  await renderClub(buildSettings(), { isRestricted: true });
  expect(screen.getAllByText("Managers only")).toHaveLength(3);
});

test("shows a skeleton while loading", async () => {
  await renderClub(LOADING);
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderClub(FAILED);
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderClub(LOADING, { isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
