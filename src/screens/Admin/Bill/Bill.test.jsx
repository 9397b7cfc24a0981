import { screen } from "@testing-library/react-native";
import { buildManagerProfile, buildOrderLine } from "@tests/app/support/builders";
import {
  mockFunctions,
  rejectAsUnreachable,
  rejectWithRefusal,
} from "@tests/app/support/mockFunctions";
import { buildOpenBill, renderBill } from "@tests/app/support/renderBill";
import { advanceTime, FAILED, LOADING } from "@tests/app/support/renderScreen";

const RESPONSE_DELAY_MS = 10000;

const getButton = (name) => screen.getByRole("button", { name });
const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
const listRequestIds = (mock) => mock.mock.calls.map(([request]) => request.clientRequestId);

describe("states", () => {
  test("shows a skeleton while loading", async () => {
    await renderBill({ reservation: LOADING });
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  test("offers a retry after a failure", async () => {
    await renderBill({ reservation: FAILED });
    expect(getButton("Retry")).toBeOnTheScreen();
  });

  test("says when nothing is ordered", async () => {
    await renderBill({ reservation: buildOpenBill({ orderLines: [] }) });
    expect(screen.getByText("Nothing ordered yet")).toBeOnTheScreen();
  });

  test("a party that is not checked in has no open bill", async () => {
    await renderBill({ reservation: buildOpenBill({ status: "confirmed" }) });
    expect(screen.getByText("No open bill")).toBeOnTheScreen();
  });

  test("changes are disabled offline", async () => {
    await renderBill({ isOffline: true });
    expect(getButton("Increase: Prosecco")).toBeDisabled();
    expect(getButton("Complete bill")).toBeDisabled();
  });
});

describe("queued edits", () => {
  test("three quick taps are three requests", async () => {
    const { addBillLine } = mockFunctions({ addBillLine: respondSlowly });
    const { pressButtons } = await renderBill();
    await pressButtons("Increase: Prosecco", "Increase: Prosecco", "Increase: Prosecco");
    expect(screen.getByText("+3")).toBeOnTheScreen();
    await advanceTime(RESPONSE_DELAY_MS);
    await advanceTime(RESPONSE_DELAY_MS);
    expect(new Set(listRequestIds(addBillLine)).size).toBe(3);
  });

  test("the bill cannot be completed while an edit is unsaved", async () => {
    mockFunctions({ addBillLine: respondSlowly });
    const { pressButtons } = await renderBill();
    await pressButtons("Increase: Prosecco");
    expect(getButton("Complete bill")).toBeDisabled();
  });

  test("a retry reuses the failed edit's id, and the next tap has its own", async () => {
    const { addBillLine } = mockFunctions({ addBillLine: () => ({}) });
    addBillLine.mockImplementationOnce(rejectAsUnreachable);
    const { pressButtons } = await renderBill();
    await pressButtons("Increase: Prosecco", "Increase: Prosecco", "Retry");
    const [failedId, retriedId, nextId] = listRequestIds(addBillLine);
    expect(retriedId).toBe(failedId);
    expect(nextId).toEqual(expect.not.stringContaining(failedId));
    expect(addBillLine).toHaveBeenCalledTimes(3);
  });

  test("a refused edit shows the server's reason", async () => {
    mockFunctions({ addBillLine: () => rejectWithRefusal("menuItemUnavailable", "Sold out.") });
    const { pressButtons } = await renderBill();
    await pressButtons("Increase: Prosecco");
    expect(screen.getByText("Sold out.")).toBeOnTheScreen();
  });
});

test("items picked from the menu are added with their quantity", async () => {
  const { addBillLine } = mockFunctions({ addBillLine: () => ({}) });
  const { user, pressButtons } = await renderBill();
  await user.press(screen.getByRole("tab", { name: "Menu" }));
  await pressButtons("Increase: Prosecco", "Increase: Prosecco", "Add to bill");
  expect(addBillLine.mock.lastCall[0]).toMatchObject({ menuItemId: "prosecco", qty: 2 });
});

test.each(["12,50", "12.50"])("a free amount typed as %s is 1250 qəpik", async (text) => {
  const { addBillLine } = mockFunctions({ addBillLine: () => ({}) });
  const { user, pressButtons } = await renderBill();
  await pressButtons("Add an amount");
  await user.paste(screen.getByLabelText("Amount"), text);
  await pressButtons("Add to bill");
  expect(addBillLine.mock.lastCall[0]).toMatchObject({ name: "Till order", unitPrice: 1250 });
});

test("a line's last unit is removed only after a confirmation", async () => {
  const { removeBillLine } = mockFunctions({ removeBillLine: () => ({}) });
  const reservation = buildOpenBill({ orderLines: [buildOrderLine({ qty: 1 })] });
  const { pressButtons } = await renderBill({ reservation });
  await pressButtons("Remove: Prosecco");
  expect(removeBillLine).not.toHaveBeenCalled();
  await pressButtons("Remove");
  expect(removeBillLine.mock.lastCall[0]).toMatchObject({ lineId: "prosecco", qty: 1 });
});

test("offers to add the shortfall", async () => {
  const { addMinimumSpendShortfall } = mockFunctions({ addMinimumSpendShortfall: () => ({}) });
  const { pressButtons } = await renderBill();
  expect(screen.getByText("+70.00 ₼")).toBeOnTheScreen();
  await pressButtons("Add the shortfall to the minimum");
  expect(addMinimumSpendShortfall).toHaveBeenCalledTimes(1);
});

describe("adjustments", () => {
  test("a manager gives 10% of the subtotal as a discount", async () => {
    const { adjustBill } = mockFunctions({ adjustBill: () => ({}) });
    const { pressButtons } = await renderBill();
    await pressButtons("Discount", "10%", "Save");
    expect(adjustBill.mock.lastCall[0].discount).toBe(1800);
  });

  test("the preset that equals the amount is selected", async () => {
    const { pressButtons } = await renderBill();
    await pressButtons("Discount", "10%");
    expect(getButton("10%")).toBeSelected();
  });

  test("a cancelled discount is not in the field on reopening", async () => {
    const { pressButtons } = await renderBill();
    await pressButtons("Discount", "10%", "Cancel", "Discount");
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("");
  });

  test("a manager cancels the service charge", async () => {
    const { adjustBill } = mockFunctions({ adjustBill: () => ({}) });
    const { user } = await renderBill();
    await user.press(screen.getByRole("switch", { name: "Service charge" }));
    expect(adjustBill.mock.lastCall[0].serviceChargeCancelled).toBe(true);
  });

  test("restricted staff see neither control", async () => {
    await renderBill({ profile: buildManagerProfile({ isRestricted: true }) });
    expect(screen.queryByRole("button", { name: "Discount" })).toBeNull();
    expect(screen.queryByRole("switch")).toBeNull();
  });
});
