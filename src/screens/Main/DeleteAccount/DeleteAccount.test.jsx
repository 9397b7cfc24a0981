import { screen } from "@testing-library/react-native";
import { buildMemberCard, buildReservation } from "@tests/app/support/builders";
import { mockFunctions, rejectWithRefusal } from "@tests/app/support/mockFunctions";
import {
  advanceTime,
  FAILED,
  LOADING,
  renderScreen,
  SHEET_ANIMATION_MS,
} from "@tests/app/support/renderScreen";
import DeleteAccount from "./DeleteAccount";

jest.mock("@api/services/sessionService", () => ({ endAuthSession: jest.fn() }));

const getDeleteButton = () => screen.getByRole("button", { name: "Delete my account" });

const pressConfirmButton = async (user) => {
  await user.paste(screen.getByLabelText("Password"), "secret-password");
  await user.press(getDeleteButton());
  await advanceTime(SHEET_ANIMATION_MS);
  await user.press(screen.getByRole("button", { name: "Delete for good" }));
};

const confirmDeletion = async (user) => {
  await pressConfirmButton(user);
  await advanceTime(SHEET_ANIMATION_MS);
};

test("warns about the balance of all cards", async () => {
  const memberCards = [buildMemberCard(), buildMemberCard({ id: "card-2", balance: 8000 })];
  await renderScreen(DeleteAccount, { resources: { memberCards } });
  expect(screen.getByText("You still have 500.50 ₼ on your cards")).toBeOnTheScreen();
});

test("offers a call to the club about the balance", async () => {
  await renderScreen(DeleteAccount, { resources: { memberCards: [buildMemberCard()] } });
  expect(screen.getByRole("button", { name: "Call the club" })).toBeOnTheScreen();
});

test("has no balance warning for a member without cards", async () => {
  await renderScreen(DeleteAccount);
  expect(screen.queryByText(/You still have/)).toBeNull();
});

test("says that upcoming reservations are cancelled", async () => {
  await renderScreen(DeleteAccount, { resources: { activeReservations: [buildReservation()] } });
  expect(screen.getByText("Your upcoming reservation is cancelled")).toBeOnTheScreen();
});

test.each([
  ["the cards are loading", { resources: { memberCards: LOADING } }],
  ["the cards failed to load", { resources: { memberCards: FAILED } }],
  ["the app is offline", { isOffline: true }],
])("disables deletion while %s", async (_state, options) => {
  await renderScreen(DeleteAccount, options);
  expect(getDeleteButton()).toBeDisabled();
});

test("sends no request while the sheet is closing", async () => {
  const { deleteAccount } = mockFunctions({ deleteAccount: () => ({}) });
  const { user } = await renderScreen(DeleteAccount);
  await pressConfirmButton(user);
  expect(deleteAccount).not.toHaveBeenCalled();
});

test("signs out once the account is deleted", async () => {
  mockFunctions({ deleteAccount: () => ({}) });
  const { user, store } = await renderScreen(DeleteAccount);
  await confirmDeletion(user);
  expect(store.getState().session.endReason).toBe("signedOut");
});

test("shows a refusal beside the password", async () => {
  mockFunctions({ deleteAccount: () => rejectWithRefusal("wrongPassword", "Not right.") });
  const { user } = await renderScreen(DeleteAccount);
  await confirmDeletion(user);
  expect(screen.getByText("Not right.")).toBeOnTheScreen();
});
