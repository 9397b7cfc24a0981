import path from "node:path";
import { findControlDefects } from "../automation/findControlDefects.mjs";
import { findTextDefects } from "../automation/findTextDefects.mjs";
import { launchApp } from "../automation/launchApp.mjs";
import { signIn } from "../automation/signIn.mjs";
import { createTranslator } from "../automation/translations.mjs";
import { waitForStableScreen } from "../automation/waitForStableScreen.mjs";

/** Reduced motion skips entrance animations and stops the skeletons' pulse. */
const APP_OPTIONS = { deviceScaleFactor: 2, reducedMotion: "reduce" };

/** Runs `scene` on a new seed, in the language and viewport of `variant`. */
export const runScene = async ({ scene, variant, browser, backend, ports }) => {
  const { language, viewport } = variant;
  await backend.reset();
  await scene.prepare?.(backend);

  const appOptions = { ...APP_OPTIONS, language, viewport, ...scene.appOptions };
  const app = await launchApp(browser, ports, appOptions);
  const { page } = app;
  const t = createTranslator(language);
  const screenDefects = [];

  const captureScreenshot = async (name) => {
    await waitForStableScreen({ page, t }, { isLoading: name.endsWith("-loading") });
    await page.screenshot({ path: path.join("screenshots", variant.name, `${name}.png`) });
    const defects = [...(await findTextDefects(page)), ...(await findControlDefects(page))];
    screenDefects.push(...defects.map((defect) => `${name}: ${defect}`));
  };

  try {
    if (scene.username) {
      await signIn(page, scene.username);
    }
    await scene.run({ ...backend, app, page, language, t, captureScreenshot });
    const defects = new Set([...app.errors, ...screenDefects]);
    if (defects.size > 0) {
      throw new Error(`The scene has defects:\n${[...defects].join("\n")}`);
    }
  } catch (error) {
    await page.screenshot({ path: path.join("test-results", variant.name, `${scene.id}.png`) });
    throw error;
  } finally {
    await app.close();
  }
};
