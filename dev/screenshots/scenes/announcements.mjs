import { HOUR_MS } from "@khazri/domain/businessDate";
import { pressButton } from "../../automation/adminNavigation.mjs";

const READ_AGE_MS = 100 * HOUR_MS;

export default [
  {
    name: "list",
    username: "leyla",
    prepare: ({ database }) =>
      database
        .doc("users/leyla")
        .update({ announcementsReadAt: new Date(Date.now() - READ_AGE_MS) }),
    run: async ({ page, app, t, captureScreenshot, database, readDocument }) => {
      await page.getByText("Caspian Sessions").waitFor();
      await pressButton(page, new RegExp(`^${t("announcements.title")}`));
      await captureScreenshot("announcements");

      await pressButton(page, /Caspian Sessions/);
      await captureScreenshot("announcements-detail");

      const { photoUrl } = await readDocument("userPhotos/leyla");
      await database.doc("announcements/jazz-mugham").update({ imageUrl: photoUrl });
      await app.evaluateFakes((fakes) => fakes.notifier.setPermission("denied"));
      await database.doc("announcements/caspian-sessions").delete();
      await page.getByText(t("announcements.missingTitle")).waitFor();
      await captureScreenshot("announcements-detail-missing");

      await pressButton(page, t("announcements.seeAll"));
      await app.goOffline();
      await captureScreenshot("announcements-offline-permission-denied");

      await app.goOnline();
      await database.recursiveDelete(database.collection("announcements"));
      await pressButton(page, t("notifications.openSettings"));
      await page.getByText(t("announcements.emptyTitle")).waitFor();
      await captureScreenshot("announcements-empty");
    },
  },
];
