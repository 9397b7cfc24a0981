import { readJsonFile, TEST_LOGINS_PATH } from "../stack/settings.mjs";
import { readLanguage } from "./pageScripts.mjs";
import { findTranslations } from "./translations.mjs";

export const TEST_PASSWORD = readJsonFile(TEST_LOGINS_PATH).password;

/** Signs in through the Login screen, in the phone's language, and waits until it is gone. */
export const signIn = async (
  page,
  username,
  { password = TEST_PASSWORD, rememberMe = true } = {},
) => {
  const language = await page.evaluate(readLanguage);
  const getControl = (role, englishName) =>
    findTranslations(englishName, language).reduce(
      (locator, name) => locator.or(page.getByRole(role, { name, exact: true })),
      page.getByRole(role, { name: englishName, exact: true }),
    );

  const identifierField = getControl("textbox", "Phone or username");
  await identifierField.fill(username);
  await getControl("textbox", "Password").fill(password);
  await getControl("switch", "Remember me").setChecked(rememberMe);
  await getControl("button", "Sign in").click();
  await identifierField.waitFor({ state: "hidden" });
};
