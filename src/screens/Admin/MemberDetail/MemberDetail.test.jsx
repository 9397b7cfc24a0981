import { screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import {
  buildManagerProfile,
  buildMemberCard,
  buildProfile,
  buildReservation,
  NOW,
} from "@tests/app/support/builders";
import { mockFunctions } from "@tests/app/support/mockFunctions";
import { renderMemberDetail } from "@tests/app/support/renderMemberDetail";
import { advanceTime, FAILED, LOADING, SHEET_ANIMATION_MS } from "@tests/app/support/renderScreen";

const ACCESS_ACTIONS = /Reset password|Change role|Disable account/;

const renderSection = async (name, options) => {
  const view = await renderMemberDetail(options);
  await view.user.press(screen.getByRole("tab", { name }));
  return view;
};

const renderAccount = (memberFields, options) =>
  renderSection("Account", {
    member: buildProfile({ createdAt: NOW, ...memberFields }),
    ...options,
  });

const resetPassword = async (memberFields) => {
  mockFunctions({ resetMemberPassword: () => ({ temporaryPassword: "wind-4821" }) });
  const view = await renderAccount(memberFields);
  await view.pressButton("Reset password");
  await view.pressButton("Yes, reset it");
  await advanceTime(SHEET_ANIMATION_MS);
  return view;
};

test("calls the member", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const { pressButton } = await renderMemberDetail();
  await pressButton("Call Leyla Məmmədova");
  expect(openUrl).toHaveBeenCalledWith("tel:+994501234567");
});

test("lists upcoming reservations", async () => {
  await renderSection("Reservations", { reservations: [buildReservation()] });
  expect(screen.getByRole("button", { name: /T12/ })).toBeOnTheScreen();
});

test("says when there is no reservation", async () => {
  await renderSection("Reservations");
  expect(screen.getByText("No upcoming reservations")).toBeOnTheScreen();
});

describe("reserving for the member", () => {
  const blockedCard = buildMemberCard({ blocked: true });

  test("opens the wizard with the first card that is not blocked", async () => {
    const goldCard = buildMemberCard({ id: "gold", cardNumber: "9940120051860937" });
    const view = await renderSection("Reservations", { cards: [blockedCard, goldCard] });
    await view.pressButton("Reserve a table");
    expect(view.getCurrentRoute()).toMatchObject({
      name: "Wizard",
      params: {
        member: {
          memberCardId: "gold",
          displayName: "Leyla Məmmədova",
          cardNumber: "9940120051860937",
        },
      },
    });
  });

  test.each([
    ["whose cards are all blocked", { cards: [blockedCard] }],
    ["who is disabled", { member: buildProfile({ disabled: true }) }],
  ])("is not offered for a member %s", async (_name, options) => {
    await renderSection("Reservations", options);
    expect(screen.getByText(/^Reserving needs an active account/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Reserve a table" })).toBeNull();
  });
});

test("shows the temporary password after a reset", async () => {
  await resetPassword();
  expect(screen.getByText("wind-4821")).toBeOnTheScreen();
});

test("shares the password in the member's language", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const { pressButton } = await resetPassword({ language: "ru" });
  await pressButton("Send the password");
  expect(share.mock.lastCall[0].message).toContain("Временный пароль: wind-4821");
});

test("makes a new admin restricted by default", async () => {
  const { setMemberRole } = mockFunctions({ setMemberRole: () => ({}) });
  const { pressButton } = await renderAccount();
  await pressButton("Change role");
  await pressButton("Make a restricted admin");
  expect(setMemberRole.mock.calls[0][0]).toMatchObject({ role: "admin", isRestricted: true });
});

test("removes the admin role", async () => {
  const { setMemberRole } = mockFunctions({ setMemberRole: () => ({}) });
  const { user, pressButton } = await renderAccount({ role: "admin" });
  await pressButton("Change role");
  await user.press(screen.getByRole("radio", { name: "Guest" }));
  await pressButton("Remove admin rights");
  expect(setMemberRole.mock.calls[0][0]).toMatchObject({ userId: "leyla", role: "guest" });
});

test.each([
  ["Disable account", "Yes, disable it", true],
  ["Enable account", "Yes, enable it", false],
])("%s asks first", async (rowName, confirmLabel, expectedDisabled) => {
  const { setMemberDisabled } = mockFunctions({ setMemberDisabled: () => ({}) });
  const { pressButton } = await renderAccount({ disabled: !expectedDisabled });
  await pressButton(rowName);
  await pressButton(confirmLabel);
  expect(setMemberDisabled.mock.calls[0][0]).toMatchObject({ disabled: expectedDisabled });
});

test.each([
  ["root", { username: "root", role: "admin" }, false, /root account is protected/],
  ["the admin's own account", buildManagerProfile(), false, /your own account/],
  ["a restricted admin", {}, true, /Only a manager can/],
])(
  "explains the missing access actions for %s",
  async (_name, fields, isRestricted, expectedText) => {
    await renderAccount(fields, { isRestricted });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: ACCESS_ACTIONS })).toBeNull();
  },
);

test("says when the account is deleted", async () => {
  await renderMemberDetail({ member: null });
  expect(screen.getByText("This account is gone")).toBeOnTheScreen();
});

test("shows a skeleton while loading", async () => {
  await renderMemberDetail({ member: LOADING });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("says when loading fails", async () => {
  await renderMemberDetail({ member: FAILED });
  expect(screen.getByText("That didn’t load")).toBeOnTheScreen();
});

test("says when it is offline with nothing loaded", async () => {
  await renderMemberDetail({ member: LOADING, isOffline: true });
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
