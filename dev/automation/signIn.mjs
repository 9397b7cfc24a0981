import { readJsonFile, TEST_LOGINS_PATH } from "../stack/settings.mjs";
import { readLanguage } from "./pageScripts.mjs";
import { createTranslator } from "./translations.mjs";

export const TEST_PASSWORD = readJsonFile(TEST_LOGINS_PATH).password;

/** Signs in through the Login screen, in the phone's language, and waits until it is gone. */
export const signIn = async (
  page,
  username,
  { password = TEST_PASSWORD, rememberMe = true } = {},
) => {
  const t = createTranslator(await page.evaluate(readLanguage));
  const getControl = (role, key) => page.getByRole(role, { name: t(key), exact: true });

  const identifierField = getControl("textbox", "auth.loginIdentifier");
  await identifierField.fill(username);
  await getControl("textbox", "auth.password").fill(password);
  await getControl("switch", "auth.rememberMe").setChecked(rememberMe);
  await getControl("button", "auth.signIn").click();
  await identifierField.waitFor({ state: "hidden" });
};
