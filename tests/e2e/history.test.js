import { addCard } from "../../dev/seed/seedHelpers.js";
import {
  callFunctionAs,
  database,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  signIn,
  waitUntil,
} from "./support";

const openHistory = async (username) => {
  const { page } = await openApp();
  await signIn(page, username);
  await getButton(page, "History").click();
  return page;
};

test("a card's tile leaves only that card's transactions", async () => {
  const page = await openHistory("leyla");
  await expect(getVisibleText(page, "−43.90 ₼")).toBeVisible();

  await page.getByRole("button", { name: /^Card ending 0937/ }).click();

  await expect(getVisibleText(page, "Top-up reversed")).toBeVisible();
  await expect(getVisibleText(page, "−43.90 ₼")).toBeHidden();
});

test("a card's tile leaves only the visits that it paid for", async () => {
  const page = await openHistory("leyla");
  await getTab(page, "Visits").click();
  await expect(page.getByRole("button", { name: /Paid, 900\.00/ })).toBeVisible();

  await page.getByRole("button", { name: /^Card ending 4821/ }).click();

  await expect(page.getByRole("button", { name: /Paid, 319\.00/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Paid, 900\.00/ })).toBeHidden();
});

test("a bill's payment opens its receipt", async () => {
  const page = await openHistory("leyla");

  await page.getByRole("button", { name: /^Table T10, −319\.00/ }).click();

  await expect(page.getByTestId("receipt")).toContainText("319.00");
});

test("a top-up at the desk appears live, with the new balance", async () => {
  const page = await openHistory("ilqar");
  await expect(getVisibleText(page, "150.00 ₼")).toBeVisible();

  await callFunctionAs("manager", "topUpCard", {
    clientRequestId: "history-top-up",
    memberCardId: "ilqar-blue",
    amount: 7550,
  });

  await expect(getVisibleText(page, "+75.50 ₼")).toBeVisible();
  await expect(getVisibleText(page, "225.50 ₼")).toBeVisible();
});

test("scrolling reaches a transaction beyond the first page", async () => {
  const entries = Array.from({ length: 30 }, (_, index) => ({
    type: "topup",
    amount: index === 0 ? 777 : 100,
    at: Date.UTC(2026, 0, index + 1),
  }));
  await addCard({ database }, { userId: "anna", entries });
  const page = await openHistory("anna");
  await page.getByTestId("history-list").hover();

  await waitUntil(async () => {
    await page.mouse.wheel(0, 600);
    return getVisibleText(page, "+7.77 ₼").isVisible();
  });

  await expect(getVisibleText(page, "+7.77 ₼")).toBeVisible();
});
