import { HOUR_MS } from "@khazri/domain/businessDate";
import { addReservation } from "../../dev/seed/seedHelpers.js";
import { getNightTime } from "../../dev/seed/seedTimes.js";
import {
  callFunctionAs,
  database,
  findDocuments,
  getButton,
  getVisibleText,
  openApp,
  readDeviceStorage,
  signIn,
  waitUntil,
} from "./support";
import { fillWizard, getQrCode, NIGHT_OFFSET } from "./support/wizard";

const findReservations = (userId) => findDocuments("reservations", { userId });

const openConfirmStepAsAnna = async (options) => {
  const app = await openApp(options);
  await signIn(app.page, "anna");
  await fillWizard(app.page);
  await app.page.getByText(/T12 is held for you/).waitFor();
  return app;
};

/** Leaves a request stored on the phone that the server has not received. */
const submitWithoutSending = async (app) => {
  app.disconnectBackend();
  await getButton(app.page, "Reserve T12").click();
  await app.page.getByText("No answer from the club yet").waitFor();
};

const submitAndLoseReply = async (app) => {
  app.dropNextResponse("createReservation");
  await getButton(app.page, "Reserve T12").click();
  await app.page.getByText("No answer from the club yet").waitFor();
};

const revokeSessions = (userId) => callFunctionAs("manager", "resetMemberPassword", { userId });

test("Retry after a lost reply opens the one reservation that was made", async () => {
  const app = await openConfirmStepAsAnna();
  await submitAndLoseReply(app);
  await getButton(app.page, "Retry").click();

  await expect(getQrCode(app.page)).toBeVisible();
  expect(await findReservations("anna")).toHaveLength(1);
});

test("a relaunch after the server committed reports the one reservation", async () => {
  const app = await openConfirmStepAsAnna();
  await submitAndLoseReply(app);
  await app.relaunch();

  await expect(app.page.getByText("Your table is booked")).toBeVisible();
  await getButton(app.page, "View reservation").click();
  await expect(getQrCode(app.page)).toBeVisible();
  expect(await findReservations("anna")).toHaveLength(1);
});

test("a relaunch during submit completes the booking", async () => {
  const app = await openConfirmStepAsAnna();
  app.stallBackend();
  await getButton(app.page, "Reserve T12").click();
  await waitUntil(async () => (await readDeviceStorage(app.page)).includes("expectedTotal"));
  await app.relaunch();
  app.restoreBackend();

  await expect(app.page.getByText("Your table is booked")).toBeVisible({ timeout: 45000 });
  expect(await findReservations("anna")).toHaveLength(1);
});

test("a relaunch reports the refusal of a request that never arrived", async () => {
  const app = await openConfirmStepAsAnna();
  await submitWithoutSending(app);
  const startAt = getNightTime(Date.now(), NIGHT_OFFSET, "23:00");
  await addReservation({ database }, { userId: "nigar", tableId: "T12", startAt });
  app.restoreBackend();
  await app.relaunch();

  await expect(app.page.getByText("Your table wasn’t booked")).toBeVisible();
  await expect(app.page.getByText(/Table T12 is already booked for that night/)).toBeVisible();
});

test("a relaunch an hour later does not book a request that never arrived", async () => {
  const app = await openConfirmStepAsAnna({ clockTime: Date.now() });
  await submitWithoutSending(app);
  await app.page.clock.setSystemTime(Date.now() + HOUR_MS);
  app.restoreBackend();
  await app.relaunch();

  await expect(app.page.getByText(/Your request never reached the club/)).toBeVisible();
  expect(await findReservations("anna")).toHaveLength(0);
});

test("a session revoked in the wizard ends on Login", async () => {
  const { page } = await openConfirmStepAsAnna();
  await revokeSessions("anna");

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect(page.getByTestId("receipt")).toHaveCount(0);
});

test("a phone whose clock is three days slow books by the server's time", async () => {
  const { page } = await openConfirmStepAsAnna({ clockTime: Date.now() - 72 * HOUR_MS });
  await expect(page.getByText(/T12 is held for you · [45]:\d\d/)).toBeVisible();
  await getButton(page, "Reserve T12").click();

  await expect(getQrCode(page)).toBeVisible();
  expect(await findReservations("anna")).toMatchObject([
    { startAt: getNightTime(Date.now(), NIGHT_OFFSET, "23:00") },
  ]);
});

test("the reply to a request of the previous user shows the next user nothing", async () => {
  const { page, delayNextResponse } = await openConfirmStepAsAnna();
  const delayedReply = delayNextResponse("createReservation");
  await getButton(page, "Reserve T12").click();
  const deliverReply = await delayedReply;
  await revokeSessions("anna");
  await signIn(page, "ilqar");

  const replyArrival = page.waitForEvent("requestfinished", (request) =>
    request.url().endsWith("/createReservation"),
  );
  deliverReply();
  await replyArrival;

  await expect(getVisibleText(page, "Book again")).toBeVisible();
  await expect(page.getByText(/T12|Your table is booked/)).toHaveCount(0);
  expect(await readDeviceStorage(page)).not.toContain("expectedTotal");
  expect(await findReservations("ilqar")).toHaveLength(1);
});
