import { RESERVATION_IDS } from "../../dev/seed/seedIds.js";
import {
  callFunctionAs,
  getButton,
  getTab,
  getVisibleText,
  openApp,
  readDeviceStorage,
  readDocument,
  signIn,
  waitUntil,
} from "./support";

const CACHE_KEY = "persist:khazri";
const CACHED_TEXTS = [RESERVATION_IDS.leylaUpcoming, "9940120077334821", "Caspian Sessions"];

/** Signs Leyla in and waits until her reservation, cards and announcements are on the device. */
const openWithCache = async () => {
  const app = await openApp();
  await signIn(app.page, "leyla");
  await waitUntil(async () => {
    const storedText = await readDeviceStorage(app.page);
    return CACHED_TEXTS.every((text) => storedText.includes(text));
  });
  return app;
};

const relaunchOffline = async () => {
  const app = await openWithCache();
  await app.goOffline();
  await app.relaunch();
  return app;
};

const expectEntryCodeToOpen = async (page) => {
  const { entryCode } = await readDocument(`reservations/${RESERVATION_IDS.leylaUpcoming}`);
  await page.getByRole("button", { name: "Show entry code" }).click();
  await expect(getVisibleText(page, entryCode)).toBeVisible();
};

test("an offline launch shows the cached Home with the offline tag and Reserve disabled", async () => {
  const { page } = await relaunchOffline();
  await expect(getVisibleText(page, "420.50")).toBeVisible();
  await expect(getVisibleText(page, "Caspian Sessions")).toBeVisible();
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await expect(getButton(page, "Reserve")).toBeDisabled();
});

test("an active reservation shows its QR offline, with the offline tag", async () => {
  const { page } = await relaunchOffline();
  await getVisibleText(page, /T4/).click();
  await expect(page.getByTestId("entry-qr")).toBeVisible();
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
});

test("the map is replaced by Retry offline", async () => {
  const { page } = await relaunchOffline();
  await getTab(page, "Map").click();
  await expect(getVisibleText(page, "The map needs a connection")).toBeVisible();
  await expect(getButton(page, "Retry")).toBeVisible();
});

test("a second offline launch still has the QR", async () => {
  const { page, relaunch } = await relaunchOffline();
  await getVisibleText(page, /^Offline$/).waitFor();
  await relaunch();
  await expectEntryCodeToOpen(page);
});

test("the QR opens while the network stalls at launch", async () => {
  const app = await openWithCache();
  app.stallBackend();
  await app.relaunch();
  await expectEntryCodeToOpen(app.page);
});

test("a stalled launch ends in the offline tag", async () => {
  const app = await openWithCache();
  app.stallBackend();
  await app.relaunch();
  await expect(getVisibleText(app.page, /^Offline$/)).toBeVisible();
});

test("a change made during an outage arrives on reconnect", async () => {
  const { page, goOnline } = await relaunchOffline();
  await getButton(page, "Show entry code").waitFor();
  await callFunctionAs("manager", "cancelReservation", {
    reservationId: RESERVATION_IDS.leylaUpcoming,
    cancellationReason: "Private event",
  });
  await goOnline();
  await expect(getButton(page, "Show entry code")).toBeHidden();
  await expect(getButton(page, "Reserve")).toBeEnabled();
});

test("a corrupt cache is refilled from the server without a new sign-in", async () => {
  const app = await openWithCache();
  await app.page.addInitScript(
    (key) => globalThis.localStorage.setItem(key, '{"session":"{\\"isSig'),
    CACHE_KEY,
  );
  await app.relaunch();
  await expectEntryCodeToOpen(app.page);
});

test("Login offers the cached QR after Auth drops the session", async () => {
  const app = await openWithCache();
  await app.page.addInitScript(() => {
    const { localStorage } = globalThis;
    Object.keys(localStorage)
      .filter((key) => key.startsWith("firebase:authUser"))
      .forEach((key) => localStorage.removeItem(key));
  });
  await app.relaunch();
  await app.page.getByText("Show my entry code").click();
  await expect(app.page.getByTestId("entry-qr")).toBeVisible();
});
