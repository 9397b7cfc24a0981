import { readdirSync } from "node:fs";

const SCENES_DIRECTORY = new URL("scenes/", import.meta.url);

/**
 * @typedef {object} Scene
 * @property {string} name
 * @property {string} [username] Signed in before `run`; without it, the app stays on Login.
 * @property {object} [appOptions] See launchApp.
 * @property {(backend: object) => Promise<void>} [prepare] Runs before the app opens.
 * @property {(context: object) => Promise<void>} run Receives the members of the backend driver,
 *   and `page`, `app`, `language`, `t` and `captureScreenshot`.
 */

const loadSceneFile = async (fileName) => {
  const { default: scenes } = await import(new URL(fileName, SCENES_DIRECTORY));
  return scenes.map((scene) => ({ ...scene, id: `${fileName.replace(".mjs", "")}/${scene.name}` }));
};

/** Each of `filters` is a file name without its extension, or `<file name>/<scene name>`. */
export const loadScenes = async (filters) => {
  const isSelected = (predicate) => filters.length === 0 || filters.some(predicate);
  const fileNames = readdirSync(SCENES_DIRECTORY).filter(
    (fileName) =>
      fileName.endsWith(".mjs") &&
      isSelected((filter) => fileName === `${filter.split("/")[0]}.mjs`),
  );
  const scenes = (await Promise.all(fileNames.map(loadSceneFile))).flat();
  return scenes.filter(({ id }) => isSelected((filter) => `${id}/`.startsWith(`${filter}/`)));
};
