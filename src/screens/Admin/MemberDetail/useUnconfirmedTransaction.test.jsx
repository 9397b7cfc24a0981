import { screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { mockFunctions, rejectAsUnreachable } from "@tests/app/support/mockFunctions";
import { pressButtonsInOrder } from "@tests/app/support/pressButtonsInOrder";
import { renderMemberDetail } from "@tests/app/support/renderMemberDetail";
import { advanceTime, SHEET_ANIMATION_MS } from "@tests/app/support/renderScreen";

const NOTICE_TITLE = "Top-up of 50.00 ₼ isn’t confirmed";

const getSheet = () => within(screen.UNSAFE_getByType(Modal));

/** Sends a top-up that gets no response, and leaves its sheet open. */
const loseTopUpResponse = async (resolveTransaction = () => ({ isCommitted: true })) => {
  const mocks = mockFunctions({ topUpCard: rejectAsUnreachable, resolveTransaction });
  const { user, pressButton } = await renderMemberDetail();
  const pressButtonAndWait = (name) => pressButtonsInOrder(user, [name]);
  const checkInSheet = async () => {
    await user.press(getSheet().getByRole("button", { name: "Check the result" }));
    await advanceTime(SHEET_ANIMATION_MS);
  };
  const sendTopUp = async () => {
    await pressButton("Top up");
    await pressButton("50 ₼");
    await pressButton("Add 50.00 ₼");
  };
  await sendTopUp();
  return { ...mocks, user, pressButtonAndWait, checkInSheet, sendTopUp };
};

test("the sheet offers a check instead of a retry", async () => {
  await loseTopUpResponse();
  expect(getSheet().getByRole("button", { name: "Check the result" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Add/ })).toBeNull();
});

test("the check names the lost request", async () => {
  const { checkInSheet, topUpCard, resolveTransaction } = await loseTopUpResponse();
  await checkInSheet();
  const [[{ clientRequestId }]] = topUpCard.mock.calls;
  expect(resolveTransaction).toHaveBeenCalledWith({ clientRequestId });
});

test("a committed transaction closes the sheet", async () => {
  const { checkInSheet } = await loseTopUpResponse();
  await checkInSheet();
  expect(screen.queryByText("Top up the card")).toBeNull();
});

test("the same amount after a check is a new request", async () => {
  const { checkInSheet, sendTopUp, topUpCard } = await loseTopUpResponse();
  await checkInSheet();
  await sendTopUp();
  const [[firstRequest], [secondRequest]] = topUpCard.mock.calls;
  expect(secondRequest.clientRequestId).not.toBe(firstRequest.clientRequestId);
});

test("an uncommitted transaction returns to the form with its amount", async () => {
  const { checkInSheet } = await loseTopUpResponse(() => ({ isCommitted: false }));
  await checkInSheet();
  expect(screen.getByRole("button", { name: "Add 50.00 ₼" })).toBeEnabled();
});

test("a failed check leaves the transaction unconfirmed", async () => {
  const { checkInSheet } = await loseTopUpResponse(rejectAsUnreachable);
  await checkInSheet();
  expect(getSheet().getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test("the member's screen keeps the warning in another section", async () => {
  const { user, pressButtonAndWait } = await loseTopUpResponse();
  await pressButtonAndWait("Later");
  await user.press(screen.getByRole("tab", { name: "Account" }));
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test("no other amount can be entered before the check", async () => {
  const { pressButtonAndWait } = await loseTopUpResponse();
  await pressButtonAndWait("Later");
  await pressButtonAndWait("Charge");
  expect(screen.queryByLabelText("Amount")).toBeNull();
});
