import { HOUR_MS } from "@khazri/domain/businessDate";

const getButton = (page, name) => page.getByRole("button", { name });

const openAnnouncements = (page, t) => getButton(page, t("announcements.title")).click();

const READ_AGE_MS = 100 * HOUR_MS;

export default [
  {
    name: "list",
    username: "leyla",
    prepare: ({ database }) =>
      database
        .doc("users/leyla")
        .update({ announcementsReadAt: new Date(Date.now() - READ_AGE_MS) }),
    run: async ({ page, app, t, capture, database, readDocument }) => {
      await getButton(page, "Caspian Sessions").waitFor();
      await openAnnouncements(page, t);
      await capture("announcements");

      await getButton(page, "Caspian Sessions").click();
      await capture("announcements-detail");

      const { photoUrl } = await readDocument("userPhotos/leyla");
      await database.doc("announcements/jazz-mugham").update({ imageUrl: photoUrl });
      await app.evaluateFakes((fakes) => fakes.notifier.setPermission("denied"));
      await database.doc("announcements/caspian-sessions").delete();
      await page.getByText(t("announcements.missingTitle")).waitFor();
      await capture("announcements-detail-missing");

      await getButton(page, t("announcements.seeAll")).click();
      await app.goOffline();
      await capture("announcements-offline-permission-denied");

      await app.goOnline();
      await database.recursiveDelete(database.collection("announcements"));
      await getButton(page, t("notifications.openSettings")).click();
      await page.getByText(t("announcements.emptyTitle")).waitFor();
      await capture("announcements-empty");
    },
  },
];
