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
    run: async ({ page, app, t, capture }) => {
      await getCard(page, "4821").waitFor();
      await capture("home");
      await getCard(page, "4821").click();
      await capture("home-card-back");

      await getCard(page, "4821").click(LONG_PRESS);
      await page.getByText(t("cards.latest")).waitFor();
      await capture("wallet");
      await page.getByRole("button", { name: /4821.*420/ }).click(STRIP_POINT);
      await capture("wallet-open-card");

      await page.getByRole("button", { name: t("cards.allHistory") }).click();
      await capture("history-one-card");
      await page.getByRole("button", { name: t("history.allCards") }).click();
      await capture("history");
      await showVisits(page, t);
      await capture("history-visits");

      await app.goOffline();
      await app.relaunch();
      await page.getByText(t("home.offlineBooking")).waitFor();
      await capture("home-offline");
      await openHistory(page, t);
      await capture("history-offline");
    },
  },
  {
    name: "no-card",
    username: "anna",
    run: async ({ page, t, capture }) => {
      await page.getByText(t("cards.emptyTitle")).waitFor();
      await capture("home-no-card");
      await openHistory(page, t);
      await capture("history-empty");
      await showVisits(page, t);
      await capture("history-no-visits");
    },
  },
  {
    name: "book-again",
    username: "ilqar",
    run: async ({ page, t, capture, database }) => {
      await page.getByText(t("home.bookAgain")).waitFor();
      await capture("home-book-again");
      await openHistory(page, t);
      await capture("history-single-card");
      await pressButton(page, t("ui.back"));

      await database.doc("memberCards/ilqar-blue").update({ blocked: true, balance: 12345650 });
      for (let cardCount = 1; cardCount < 10; cardCount += 1) {
        await addCard({ database }, { userId: "ilqar", balance: cardCount * 12550 });
      }
      await page.getByLabel(t("cards.position", { position: 1, total: 10 })).waitFor();
      await capture("home-blocked-card");
      await getCard(page, "7408").click(LONG_PRESS);
      await page.getByText(t("cards.wallet"), { exact: true }).waitFor();
      await capture("wallet-ten-cards");
      await page.getByRole("button", { name: t("cards.blocked") }).click(STRIP_POINT);
      await capture("wallet-blocked-card");
    },
  },
  {
    name: "loading",
    username: "leyla",
    run: async ({ page, app, t, capture }) => {
      await openHistory(page, t);
      app.interceptListeners("stalled");
      await showVisits(page, t);
      await capture("history-loading");
    },
  },
  {
    name: "admin",
    username: "manager",
    run: async ({ page, t, capture }) => {
      await page.getByText(t("home.invitationTitle")).waitFor();
      await capture("home-admin");
    },
  },
];
