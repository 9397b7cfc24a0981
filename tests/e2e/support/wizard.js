import { getNightDate } from "../../../dev/seed/seedTimes.js";
import { getButton, getTab } from "./navigation";

/** A night on which the seed books no table. */
export const NIGHT_OFFSET = 8;

export const getTable = (page, label) =>
  page.getByRole("button", { name: new RegExp(`^${label},`) });

export const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

export const pressContinue = (page) => getButton(page, "Continue").click();

const getDayOfMonth = () => Number(getNightDate(Date.now(), NIGHT_OFFSET).slice(-2));

export const pickNight = (page) =>
  page.getByRole("button", { name: new RegExp(`^\\w{3} ${getDayOfMonth()} \\w{3}$`) }).click();

/** From Home, opens the wizard and picks the night NIGHT_OFFSET. */
export const openDateStep = async (page) => {
  await getButton(page, "Reserve").click();
  await pickNight(page);
};

/** Continues with T12 from the date step. */
export const openGuestsStep = async (page) => {
  await pressContinue(page);
  await getTable(page, "T12").click();
  await pressContinue(page);
};

/** Continues from the guests step, ordering two fruit platters at 50 ₼. */
export const openConfirmStep = async (page) => {
  await pressContinue(page);
  await getButton(page, "Food").click();
  await getButton(page, "Increase: Fruit platter").click();
  await getButton(page, "Increase: Fruit platter").click();
  await pressContinue(page);
};

/** From Home, fills every step and stops before Reserve. */
export const fillWizard = async (page) => {
  await openDateStep(page);
  await openGuestsStep(page);
  await openConfirmStep(page);
};

/** From Home, opens the map on the night NIGHT_OFFSET, which can be booked at any time of day. */
export const openMapNight = async (page) => {
  await getTab(page, "Map").click();
  await page.getByRole("button", { name: new RegExp(`^\\w{3} ${getDayOfMonth()}$`) }).click();
  await getTable(page, "T12, free").waitFor();
};

export const getQrCode = (page) => page.getByLabel("Entry QR code").filter({ visible: true });
