import { database, getTab, getUserId, getVisibleText, openApp, signIn } from "./support";

test("data is live again after a return from the background", async () => {
  const app = await openApp();
  await signIn(app.page, "leyla");
  await getTab(app.page, "Profile").click();
  await app.moveToBackground();
  await app.moveToForeground();

  await database.doc(`users/${await getUserId("leyla")}`).update({ displayName: "Leyla Quliyeva" });

  await expect(getVisibleText(app.page, "Leyla Quliyeva")).toBeVisible();
});
