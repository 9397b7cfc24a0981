import { addCard } from "../../dev/seed/seedHelpers.js";
import { database, openApp, signIn } from "./support";

const LONG_PRESS = { delay: 900 };

const openHome = async (username) => {
  const { page } = await openApp();
  await signIn(page, username);
  return page;
};

const getCards = (page) => page.getByRole("button", { name: /^Card ending/ });
const getWalletTitle = (page) => page.getByRole("heading", { name: "Wallet" });

test("a long press on the only card opens nothing and does not flip it", async () => {
  const page = await openHome("ilqar");

  await getCards(page).click(LONG_PRESS);

  await expect(getWalletTitle(page)).toBeHidden();
  await expect(getCards(page)).toBeVisible();
});

test("after a second card is added, a long press opens Wallet with both cards", async () => {
  const page = await openHome("ilqar");
  await expect(getCards(page)).toHaveCount(1);
  await addCard({ database }, { userId: "ilqar" });
  await expect(getCards(page)).toHaveCount(2);

  await getCards(page).first().click(LONG_PRESS);

  await expect(getWalletTitle(page)).toBeVisible();
  await expect(getCards(page)).toHaveCount(2);
});

test("a tapped card shows the user ID, card number, phone, balance and purchase date", async () => {
  await database.doc("memberCards/leyla-blue").update({
    purchasedAt: new Date("2026-03-03T22:00:00+04:00"),
  });
  const page = await openHome("leyla");

  await getCards(page).first().click();

  const flippedCard = page.getByRole("button", { name: /^Card number/ });
  await expect(flippedCard.getByText("leyla", { exact: true })).toBeVisible();
  await expect(flippedCard.getByText("9940 1200 7733 4821")).toBeVisible();
  await expect(flippedCard.getByText("+994 50 123 45 67")).toBeVisible();
  await expect(flippedCard.getByText("420.50 ₼").last()).toBeVisible();
  await expect(flippedCard.getByText("3 Mar 2026")).toBeVisible();
});
