import { pressButton } from "../../automation/adminNavigation.mjs";
import { addCard, addQueueEntry } from "../../seed/seedHelpers.js";

const LONG_PRESS = { delay: 800 };

/** A point on the strip that stays uncovered in the wallet's stack. */
const STRIP_POINT = { position: { x: 120, y: 30 } };

const getCard = (page, lastDigits) => page.getByRole("button", { name: lastDigits }).first();

const openHistory = async (page, t) => {
  await pressButton(page, t("home.history"));
  await page.getByRole("tab", { name: t("history.lists.visits") }).waitFor();
};

const showVisits = (page, t) => page.getByRole("tab", { name: t("history.lists.visits") }).click();

export default [
  {
    name: "member",
    username: "leyla",
    prepare: async ({ database, openClubAllDay }) => {
      await openClubAllDay();
      await addQueueEntry({ database }, { userId: "leyla" });
    },
    run: async ({ page, app, t, captureScreenshot }) => {
      await getCard(page, "4821").waitFor();
      await captureScreenshot("home");
      await getCard(page, "4821").click();
      await captureScreenshot("home-card-back");

      await getCard(page, "4821").click(LONG_PRESS);
      await page.getByText(t("cards.latest")).waitFor();
      await captureScreenshot("wallet");
      await page.getByRole("button", { name: /4821.*420/ }).click(STRIP_POINT);
      await captureScreenshot("wallet-open-card");

      await page.getByRole("button", { name: t("cards.allHistory") }).click();
      await captureScreenshot("history-one-card");
      await page.getByRole("button", { name: t("history.allCards") }).click();
      await captureScreenshot("history");
      await showVisits(page, t);
      await captureScreenshot("history-visits");

      await app.goOffline();
      await app.relaunch();
      await page.getByText(t("home.offlineBooking")).waitFor();
      await captureScreenshot("home-offline");
      await openHistory(page, t);
      await captureScreenshot("history-offline");
    },
  },
  {
    name: "no-card",
    username: "anna",
    run: async ({ page, t, captureScreenshot }) => {
      await page.getByText(t("cards.emptyTitle")).waitFor();
      await captureScreenshot("home-no-card");
      await openHistory(page, t);
      await captureScreenshot("history-empty");
      await showVisits(page, t);
      await captureScreenshot("history-no-visits");
    },
  },
  {
    name: "book-again",
    username: "ilqar",
    run: async ({ page, t, captureScreenshot, database }) => {
      await page.getByText(t("home.bookAgain")).waitFor();
      await captureScreenshot("home-book-again");
      await openHistory(page, t);
      await captureScreenshot("history-single-card");
      await pressButton(page, t("ui.back"));

      await database.doc("memberCards/ilqar-blue").update({ blocked: true, balance: 12345650 });
      for (let cardCount = 1; cardCount < 10; cardCount += 1) {
        await addCard({ database }, { userId: "ilqar", balance: cardCount * 12550 });
      }
      await page.getByLabel(t("cards.position", { position: 1, total: 10 })).waitFor();
      await captureScreenshot("home-blocked-card");
      await getCard(page, "7408").click(LONG_PRESS);
      await page.getByText(t("cards.wallet"), { exact: true }).waitFor();
      await captureScreenshot("wallet-ten-cards");
      await page.getByRole("button", { name: t("cards.blocked") }).click(STRIP_POINT);
      await captureScreenshot("wallet-blocked-card");
    },
  },
  {
    name: "loading",
    username: "leyla",
    run: async ({ page, app, t, captureScreenshot }) => {
      await openHistory(page, t);
      app.interceptListeners("stalled");
      await showVisits(page, t);
      await captureScreenshot("history-loading");
    },
  },
  {
    name: "admin",
    username: "manager",
    run: async ({ page, t, captureScreenshot }) => {
      await page.getByText(t("home.invitationTitle")).waitFor();
      await captureScreenshot("home-admin");
    },
  },
];
