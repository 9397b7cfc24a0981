import { openAdminSection } from "../../../dev/automation/adminNavigation.mjs";
import { createTranslator, openApp, signIn } from "./index";
import { getButton } from "./navigation";

/** From Home, opens tonight's list. */
export const openNightList = async (page) => {
  await page.getByRole("button", { name: /^Admin area/ }).click();
  await page.getByRole("tab", { name: /^To confirm/ }).waitFor();
};

/** Opens tonight's list on a new phone, signed in as the door host. */
export const openDoorHostApp = async () => {
  const app = await openApp();
  await signIn(app.page, "door");
  await openNightList(app.page);
  return app;
};

/** Opens `section` ("members" or "club") on a new phone, signed in as `username`. */
export const openAdminSectionApp = async (section, username = "manager") => {
  const app = await openApp();
  await signIn(app.page, username, { rememberMe: true });
  await openAdminSection({ page: app.page, t: createTranslator("en") }, section);
  return app;
};

/** Searches the night's list and returns the card of `reservation`. */
export const findParty = async (page, { id, entryCode }) => {
  await page.getByRole("searchbox").fill(entryCode);
  return page.getByTestId(`party-${id}`);
};

export const scanCode = async (page, code) => {
  await page.getByLabel("Scanned code").fill(code);
  await page.getByLabel("Scanned code").press("Enter");
};

export const typeCode = async (page, code) => {
  await page.getByRole("textbox", { name: "Entry code" }).fill(code);
  await getButton(page, "Check the code").click();
};
