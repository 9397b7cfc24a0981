import { getBusinessDate } from "@khazri/domain/businessDate";
import { pressButton } from "../../automation/adminNavigation.mjs";

const openQueue = (page, t) => page.getByRole("tab", { name: t("common.tabs.queue") }).click();

const waitForHeading = (page, name) => page.getByRole("heading", { name }).waitFor();

export default [
  {
    name: "phases",
    username: "leyla",
    prepare: ({ openClubAllDay }) => openClubAllDay(),
    run: async ({ page, app, t, captureScreenshot, database, findDocuments, callFunctionAs }) => {
      await openQueue(page, t);
      await waitForHeading(page, t("queue.join.title"));
      await captureScreenshot("queue-not-joined");

      await pressButton(page, t("queue.join.action"));
      await page.getByText(t("queue.waiting.keepOpen")).waitFor();
      await captureScreenshot("queue-waiting-permission-prompt");
      await pressButton(page, t("notifications.prompt.dismiss"));
      await captureScreenshot("queue-waiting");

      await pressButton(page, t("queue.leave.action"));
      await captureScreenshot("queue-leave");
      await pressButton(page, t("queue.leave.cancel"));

      await app.goOffline();
      await captureScreenshot("queue-waiting-offline");
      await app.goOnline();

      const [{ id: queueEntryId }] = await findDocuments("queueEntries", { userId: "leyla" });
      await callFunctionAs("manager", "callQueueEntry", { queueEntryId });
      await waitForHeading(page, t("queue.called.title"));
      await captureScreenshot("queue-call-alert");
      await pressButton(page, t("queue.called.acknowledge"));
      await captureScreenshot("queue-called");

      await database.doc(`queueEntries/${queueEntryId}`).update({ state: "expired" });
      await waitForHeading(page, t("queue.expired.title"));
      await captureScreenshot("queue-expired");

      await callFunctionAs("manager", "admitQueueEntry", { queueEntryId, tableId: "T12" });
      await waitForHeading(page, t("queue.admitted.title"));
      await captureScreenshot("queue-admitted");
    },
  },
  {
    name: "unavailable",
    username: "leyla",
    prepare: ({ updateSettings }) => updateSettings({ closedDates: [getBusinessDate(Date.now())] }),
    run: async ({ page, app, t, captureScreenshot }) => {
      await openQueue(page, t);
      await waitForHeading(page, t("queue.closed.title"));
      await captureScreenshot("queue-closed");

      await app.goOffline();
      await app.relaunch();
      await openQueue(page, t);
      await waitForHeading(page, t("common.offlineTitle"));
      await captureScreenshot("queue-offline");
    },
  },
];
