import path from "node:path";
import { launchApp } from "../automation/launchApp.mjs";
import { signIn } from "../automation/signIn.mjs";
import { createTranslator } from "../automation/translations.mjs";

/** Sheets and screens finish their entrance animations within this time. */
const ANIMATION_DURATION_MS = 700;

const captureScreen = async (page, filePath) => {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: filePath });
};

/** Runs `scene` on a new seed, in the language and viewport of `variant`. */
export const runScene = async ({ scene, variant, browser, backend, ports }) => {
  const { language, viewport } = variant;
  await backend.reset();
  await scene.prepare?.(backend);

  const appOptions = { language, viewport, deviceScaleFactor: 2, ...scene.appOptions };
  const app = await launchApp(browser, ports, appOptions);
  const { page } = app;
  const capture = (name) =>
    captureScreen(page, path.join("screenshots", variant.name, `${name}.png`));

  try {
    if (scene.username) {
      await signIn(page, scene.username);
    }
    await scene.run({ ...backend, app, page, language, t: createTranslator(language), capture });
    if (app.errors.length > 0) {
      throw new Error(`The page reported errors:\n${[...new Set(app.errors)].join("\n")}`);
    }
  } catch (error) {
    await captureScreen(page, path.join("test-results", variant.name, `${scene.id}.png`));
    throw error;
  } finally {
    await app.close();
  }
};
