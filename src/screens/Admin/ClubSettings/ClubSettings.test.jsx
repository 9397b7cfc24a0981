import { screen } from "@testing-library/react-native";
import { getResourceKey } from "@redux/resourceKey";
import { buildManagerProfile, buildSettings } from "@tests/app/support/builders";
import { mockFunctions } from "@tests/app/support/mockFunctions";
import {
  advanceTime,
  FAILED,
  LOADING,
  renderScreen,
  SHEET_ANIMATION_MS,
} from "@tests/app/support/renderScreen";
import ClubSettings from "./ClubSettings";

const renderSettings = async (
  reservationSettings = buildSettings(),
  { isRestricted, ...options } = {},
) => {
  const { updateReservationSettings } = mockFunctions({ updateReservationSettings: () => ({}) });
  const view = await renderScreen(ClubSettings, {
    resources: { profile: buildManagerProfile({ isRestricted }), reservationSettings },
    ...options,
  });
  const pressButton = (name) => view.user.press(screen.getByRole("button", { name }));

  /** Resolves with the fields that Save sent, or undefined. */
  const saveSettings = async () => {
    await pressButton("Save");
    const request = updateReservationSettings.mock.lastCall?.[0];
    return request && { ...request, clientRequestId: undefined };
  };
  return { ...view, pressButton, saveSettings };
};

test("sends only the changed field", async () => {
  const { user, saveSettings } = await renderSettings();
  await user.paste(screen.getByLabelText("Service charge, %"), "12,5");
  expect(await saveSettings()).toEqual({ serviceChargePct: 12.5 });
});

test("keeps what another manager changed meanwhile", async () => {
  const { user, deliverResource, saveSettings } = await renderSettings();
  await deliverResource("reservationSettings", buildSettings({ maxDaysAhead: 30 }));
  await user.press(screen.getByRole("switch", { name: "Auto-confirm" }));
  expect(await saveSettings()).toEqual({ autoConfirm: true });
});

test("cannot save before a change", async () => {
  await renderSettings();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test.each([
  ["", "Enter a number."],
  ["366", "At most 365."],
  ["1.5", "Enter a whole number."],
])('refuses "%s" days ahead', async (text, expectedMessage) => {
  const { user, saveSettings } = await renderSettings();
  await user.paste(screen.getByLabelText("Days ahead"), text);
  await saveSettings();
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("changes the closing hour", async () => {
  const { pressButton, saveSettings } = await renderSettings();
  await pressButton("Closes: 04:00");
  await pressButton("05:00");
  await advanceTime(SHEET_ANIMATION_MS);
  expect(await saveSettings()).toEqual({ closeHour: 5 });
});

test("refuses hours that run through noon", async () => {
  const { pressButton } = await renderSettings();
  await pressButton("Closes: 04:00");
  await pressButton("14:00");
  await advanceTime(SHEET_ANIMATION_MS);
  expect(screen.getByRole("alert")).toHaveTextContent("Opening hours cannot run through 12:00.");
});

test("closes a night", async () => {
  const { pressButton, saveSettings } = await renderSettings();
  await pressButton("Add a date");
  await pressButton(/23 Jan/);
  await advanceTime(SHEET_ANIMATION_MS);
  expect(await saveSettings()).toEqual({ closedDates: ["2027-01-23"] });
});

test("says how many reservations stay on a night that is being closed", async () => {
  const { pressButton, deliverResource } = await renderSettings();
  await deliverResource(getResourceKey("upcomingAvailability", { firstDate: "2027-01-16" }), [
    { id: "2027-01-22_T1", businessDate: "2027-01-22", status: "reserved" },
    { id: "2027-01-23_T1", businessDate: "2027-01-23", status: "reserved" },
    { id: "2027-01-23_T2", businessDate: "2027-01-23", status: "reserved" },
    { id: "2027-01-23_T3", businessDate: "2027-01-23", status: "unavailable" },
  ]);
  await pressButton("Add a date");
  await pressButton(/23 Jan/);
  await advanceTime(SHEET_ANIMATION_MS);
  expect(screen.getByText("Sat 23 Jan has 2 reservations")).toBeOnTheScreen();
});

test("reopens a night and drops the past ones", async () => {
  const closedDates = ["2027-01-01", "2027-01-20", "2027-01-23"];
  const { pressButton, saveSettings } = await renderSettings(buildSettings({ closedDates }));
  await pressButton("Reopen Wed 20 Jan");
  expect(await saveSettings()).toEqual({ closedDates: ["2027-01-23"] });
});

test("is locked for a restricted admin", async () => {
  await renderSettings(buildSettings(), { isRestricted: true });
  expect(screen.getByText("Managers only")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderSettings(LOADING);
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderSettings(FAILED);
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderSettings(LOADING, { isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
