// Each function takes `{ page, t }`, as a scene's `run` receives them.

export const pressButton = (scope, name) =>
  scope.getByRole("button", { name, exact: typeof name === "string" }).click();

export const waitForSheetToClose = (page) => page.getByRole("dialog").waitFor({ state: "hidden" });

export const closeSheet = async ({ page, t }) => {
  await pressButton(page.getByRole("dialog"), t("ui.close"));
  await waitForSheetToClose(page);
};

export const pressTab = (page, name) => page.getByRole("tab", { name }).click();

export const waitForHeading = (page, name) =>
  page.getByRole("heading", { name, exact: true }).waitFor();

/** Opens the night list. Starts on Home. */
export const openAdminArea = ({ page, t }) =>
  page.getByRole("button", { name: t("home.adminArea") }).click();

/** `section` is "map", "scan", "members" or "club". Starts on Home. */
export const openAdminSection = async ({ page, t }, section) => {
  await openAdminArea({ page, t });
  await pressButton(page, t(`night.bar.${section}`));
};

/** Starts on Members. */
export const openMember = async ({ page, t }, displayName) => {
  await page.getByRole("searchbox", { name: t("members.search") }).fill(displayName);
  await page.getByRole("button", { name: displayName }).click();
  await page.getByRole("heading", { name: displayName }).waitFor();
};

/** Starts on Club. */
export const openClubTool = ({ page }, title) => pressButton(page, new RegExp(`^${title}`));
