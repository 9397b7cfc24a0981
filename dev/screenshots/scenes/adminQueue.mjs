import {
  closeSheet,
  openAdminArea,
  pressButton,
  waitForHeading,
} from "../../automation/adminNavigation.mjs";
import { addQueueEntry } from "../../seed/seedHelpers.js";

export default [
  {
    name: "tonight",
    username: "door",
    prepare: async (backend) => {
      await backend.openClubAllDay();
      await addQueueEntry(backend, { userId: "anna", state: "called", guestCount: 4 });
      await addQueueEntry(backend, { userId: "ilqar", state: "expired" });
    },
    run: async (context) => {
      const { page, app, t, captureScreenshot, callFunctionAs, findDocuments } = context;
      await openAdminArea(context);
      await pressButton(page, t("adminQueue.title"));
      const admitButton = page.getByRole("button", { name: t("adminQueue.admit") }).first();
      await admitButton.waitFor();
      await captureScreenshot("admin-queue");
      await admitButton.click();
      await page.getByRole("radio").nth(1).click();
      await captureScreenshot("admin-queue-admit");
      await closeSheet(context);
      await pressButton(page, t("adminQueue.walkIn.title"));
      await captureScreenshot("admin-queue-walk-in");
      await closeSheet(context);
      for (const { id: queueEntryId } of await findDocuments("queueEntries")) {
        await callFunctionAs("door", "admitQueueEntry", { queueEntryId });
      }
      await waitForHeading(page, t("adminQueue.empty.title"));
      await captureScreenshot("admin-queue-empty");
      await app.goOffline();
      await captureScreenshot("admin-queue-offline");
    },
  },
];
