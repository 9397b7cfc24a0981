import {
  openAdminSection,
  openMember,
  waitForSheetToClose,
} from "../../dev/automation/adminNavigation.mjs";
import {
  callFunctionAs,
  createTranslator,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  readDocument,
  signIn,
} from "./support";
import { openAdminSectionApp } from "./support/adminArea";
import { openConfirmStep, openGuestsStep, pickNight } from "./support/wizard";

const t = createTranslator("en");

const openSignedIn = async (username) => {
  const { page } = await openApp();
  await signIn(page, username);
  await getTab(page, "Home").waitFor();
  return page;
};

const openIlqar = async (username) => {
  const app = await openAdminSectionApp("members", username);
  await openMember({ page: app.page, t }, "İlqar Qasımov");
  return app;
};

const enterTopUp = async (page, amountText) => {
  await getButton(page, "Top up").click();
  await page.getByLabel("Amount").fill(amountText);
};

const confirmSheet = async (page, name) => {
  await page.getByRole("dialog").getByRole("button", { name }).click();
  await waitForSheetToClose(page);
};

const changeRole = async (page, roleName, confirmLabel) => {
  await getButton(page, "Change role").click();
  await page.getByRole("radio", { name: roleName }).click();
  await confirmSheet(page, confirmLabel);
};

const readBalance = async () => (await readDocument("memberCards/ilqar-blue")).balance;

test("every spelling of a name, phone or card finds the member", async () => {
  const { page } = await openAdminSectionApp("members");
  const searchField = page.getByRole("searchbox", { name: "Name, phone or card" });
  for (const query of ["ilqar", "ILQAR", "ılqar", "QASIMOV", "qas il", "055 234", "7408"]) {
    await searchField.fill("nobody");
    await getVisibleText(page, "No one found").waitFor();
    await searchField.fill(query);
    await expect(page.getByRole("button", { name: "İlqar Qasımov" })).toBeVisible();
  }
});

test("a top-up typed as 12,50 adds 1250 qəpik, and its reversal takes them back", async () => {
  const { page } = await openIlqar();
  await enterTopUp(page, "12,50");
  await confirmSheet(page, "Add 12.50");
  expect(await readBalance()).toBe(16250);

  await page.getByRole("button", { name: /^Top-up.*12\.50/ }).click();
  await confirmSheet(page, "Reverse 12.50");
  expect(await readBalance()).toBe(15000);
});

test("a top-up whose response was lost is checked after a relaunch and applied once", async () => {
  const app = await openIlqar();
  const { page } = app;
  await enterTopUp(page, "50");
  await app.dropNextResponse("topUpCard");
  await page.getByRole("button", { name: /^Add 50/ }).click();
  await getButton(page, "Later").waitFor();

  await app.relaunch();
  await openAdminSection({ page, t }, "members");
  await openMember({ page, t }, "İlqar Qasımov");
  await getButton(page, "Check the result").click();
  await expect(getVisibleText(page, "It went through")).toBeVisible();
  expect(await readBalance()).toBe(20000);
});

test("a top-up that never arrived is checked, sent again and applied once", async () => {
  const { page } = await openIlqar();
  await enterTopUp(page, "50");
  await page.route("**/topUpCard", (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: /^Add 50/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Check the result" }).click();
  await getVisibleText(page, "It didn’t go through").waitFor();

  await confirmSheet(page, "Add 50.00");
  expect(await readBalance()).toBe(20000);
});

test("a top-up after issuing a card goes to the new card", async () => {
  const { page } = await openIlqar();
  await getButton(page, "New card").click();
  await page.getByLabel("Card number").fill("9940 5555 0000 1111");
  await confirmSheet(page, "Issue card");
  await page.getByLabel("Card 2 of 2").waitFor();
  await getButton(page, "Top up").click();
  await expect(page.getByRole("dialog").getByText("1111")).toBeVisible();
});

test("a lost card is replaced and keeps its balance", async () => {
  const { page } = await openIlqar("door");
  await getButton(page, "Block").click();
  await confirmSheet(page, "Block card");
  await getButton(page, "Replace").click();
  await page.getByLabel("Card number").fill("9940 5555 0000 1111");
  await confirmSheet(page, "Replace card");
  expect(await readDocument("memberCards/ilqar-blue")).toMatchObject({
    cardNumber: "9940555500001111",
    blocked: false,
    balance: 15000,
  });
});

test("refunds stop at the amount that was spent", async () => {
  const charge = {
    clientRequestId: "charge",
    memberCardId: "ilqar-blue",
    amount: 4000,
    description: "Negroni",
  };
  await callFunctionAs("door", "chargeCard", charge);
  const { page } = await openIlqar();
  const paymentRow = page.getByRole("button", { name: /^Negroni/ });
  await paymentRow.click();
  await page.getByLabel("Amount").fill("25");
  await confirmSheet(page, "Refund 25.00");

  await paymentRow.click();
  await page.getByLabel("Amount").fill("15.01");
  await getButton(page, "Refund").click();
  await expect(page.getByRole("dialog").getByText(/^At most 15\s₼/)).toBeVisible();
  expect(await readBalance()).toBe(13500);
});

test("a password reset ends the member's session and the shared password signs them in", async () => {
  const memberPage = await openSignedIn("ilqar");
  const { page } = await openIlqar();
  await page.evaluate(() => {
    globalThis.navigator.share = async ({ text }) =>
      Object.assign(globalThis, { sharedText: text });
  });
  await getTab(page, "Account").click();
  await getButton(page, "Reset password").click();
  await getButton(page, "Yes, reset it").click();
  await getButton(page, "Send the password").click();
  await expect(memberPage.getByText("Your session has ended")).toBeVisible();

  const [, password] = (await page.evaluate(() => globalThis.sharedText)).match(/password: (\S+)/);
  await signIn(memberPage, "ilqar", { password });
  await expect(memberPage.getByLabel("New password", { exact: true })).toBeVisible();
});

test("the admin role arrives and leaves without a new sign-in", async () => {
  const memberPage = await openSignedIn("ilqar");
  const { page } = await openIlqar();
  await getTab(page, "Account").click();
  await changeRole(page, "Restricted admin", "Make a restricted admin");
  await openAdminSection({ page: memberPage, t }, "members");
  await expect(memberPage.getByRole("button", { name: "@root" })).toBeVisible();

  await changeRole(page, "Guest", "Remove admin rights");
  await expect(getTab(memberPage, "Home")).toBeVisible();
  await expect(memberPage.getByRole("button", { name: "Admin area" })).toBeHidden();
});

test("a restricted admin can charge a card but not top it up", async () => {
  const { page } = await openIlqar("door");
  await expect(getButton(page, "Top up")).toBeHidden();
  await getButton(page, "Charge").click();
  await page.getByLabel("Amount").fill("18");
  await confirmSheet(page, "Deduct 18.00");
  expect(await readBalance()).toBe(13200);
});

test("reserving from a member's screen presets that member", async () => {
  const { page } = await openIlqar("door");
  await getTab(page, "Reservations").click();
  await getButton(page, "Reserve a table").click();
  await pickNight(page);
  await openGuestsStep(page);
  await openConfirmStep(page);

  await expect(page.getByTestId("receipt")).toContainText("İlqar Qasımov");
});
