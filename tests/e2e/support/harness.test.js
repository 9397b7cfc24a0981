import { auth, getUserId, openApp, TEST_PASSWORD, waitUntil } from ".";

const getSignInButton = (scope) => scope.getByRole("button", { name: "Sign in", exact: true });

const submitLogin = async (page) => {
  await page.getByLabel("Phone or username").fill("anna");
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await getSignInButton(page).click();
};

test("a desktop window shows the app in a phone-sized frame", async () => {
  const { page } = await openApp();

  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();

  await expect(getSignInButton(page.frameLocator("iframe"))).toBeVisible();
  expect(await page.locator("iframe").boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test("a dropped response reaches the app as a failure after the server has committed", async () => {
  const app = await openApp();
  app.dropNextResponse("createSession");

  await submitLogin(app.page);

  await expect(app.page.getByRole("alert")).toBeVisible();
  await expect(auth.getUser(await getUserId("anna"))).resolves.toBeDefined();
});

test("a stalled request completes when the backend is restored", async () => {
  const app = await openApp();
  app.stallBackend();
  await submitLogin(app.page);

  app.restoreBackend();

  await expect(app.page.getByLabel("Phone or username")).toBeHidden();
});

test.each(["error", "warn"])("a console.%s in the page is collected", async (methodName) => {
  const app = await openApp();

  await app.page.evaluate((name) => console[name]("Example message"), methodName);

  await waitUntil(() => app.errors.length > 0);
  expect(app.errors.splice(0)).toEqual(["Example message"]);
});
