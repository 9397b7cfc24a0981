export const getTab = (page, name) => page.getByRole("tab", { name, exact: true });

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

/** Covered screens stay in the page, so a text is looked up among the visible ones. */
export const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const logOut = async (page) => {
  await getTab(page, "Profile").click();
  await getButton(page, "Log out").click();
  await getButton(page, "Yes, log out").click();
  await getButton(page, "Sign in").waitFor();
};

/** Returns everything that the app has stored on the device, as one text. */
export const readDeviceStorage = (page) =>
  page.evaluate(() => JSON.stringify({ ...globalThis.localStorage }));
