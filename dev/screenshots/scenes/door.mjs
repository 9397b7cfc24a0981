import {
  openAdminSection,
  pressButton,
  waitForHeading,
} from "../../automation/adminNavigation.mjs";
import { addReservation } from "../../seed/seedHelpers.js";
import { RESERVATION_IDS } from "../../seed/seedIds.js";
import { getTonightSlot } from "../../seed/seedTimes.js";

export default [
  {
    name: "results",
    username: "door",
    prepare: async (backend) => {
      await backend.openClubAllDay();
      for (const tableId of ["S5", "S11"]) {
        await addReservation(backend, { guestName: "Emil Rzayev", tableId, entryCode: "HJ47CD" });
      }
      // A walk-in has since taken this no-show's table.
      const startAt = getTonightSlot(Date.now(), -2);
      await addReservation(backend, {
        userId: "anna",
        status: "noShow",
        startAt,
        entryCode: "KM82PX",
      });
      await addReservation(backend, { guestName: "Samir Əhmədov", status: "seated" });
    },
    run: async (context) => {
      const { page, app, t, captureScreenshot, readDocument } = context;
      const readCode = async (id) => (await readDocument(`reservations/${id}`)).entryCode;
      const captureResult = async (code, outcome) => {
        await page.getByLabel(t("door.codeLabel"), { exact: true }).fill(code);
        await pressButton(page, t("door.checkCode"));
        await waitForHeading(page, t(`door.titles.${outcome}`));
        await captureScreenshot(`door-${outcome}`);
        await pressButton(page, t("door.nextGuest"));
      };
      const confirmedCode = await readCode(RESERVATION_IDS.tonightConfirmed);

      await openAdminSection(context, "scan");
      await captureResult(confirmedCode, "accepted");
      await captureScreenshot("door-scanner");
      await captureResult(confirmedCode, "alreadyCheckedIn");
      await captureResult(await readCode(RESERVATION_IDS.tonightPendingVip), "notConfirmed");
      await captureResult(await readCode(RESERVATION_IDS.leylaUpcoming), "wrongNight");
      await captureResult(await readCode(RESERVATION_IDS.tonightCancelled), "reservationCancelled");
      await captureResult(await readCode(RESERVATION_IDS.tonightPaid), "billPaid");
      await captureResult("7M99RZ", "unknownCode");
      await captureResult("HJ47CD", "ambiguousCode");
      await captureResult("KM82PX", "refused");
      await app.goOffline();
      await captureResult(confirmedCode, "cannotCheck");
      await app.goOnline();
      await pressButton(page, t("ui.close"));
      await app.evaluateFakes((fakes) => fakes.scanner.setPermission("denied"));
      await pressButton(page, t("night.bar.scan"));
      await captureScreenshot("door-camera-denied");
    },
  },
];
