import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { stripVTControlCharacters } from "node:util";
import Metro from "metro";
import { getPreviewUrl, HOST } from "./settings.mjs";

const BUNDLE_URL = "/dev/preview/index.bundle?platform=web";
const FONTS_DIRECTORY = "src/assets/fonts";

/** Each font file is named after its PostScript name, which is the app's `fontFamily`. */
const createFontFace = (fileName) => `@font-face {
  font-family: "${path.parse(fileName).name}";
  font-weight: 100 900;
  src: url("/assets/${FONTS_DIRECTORY}/${fileName}");
}`;

const createFontsStylesheet = () =>
  readdirSync(FONTS_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".ttf"))
    .map(createFontFace)
    .join("\n");

/** Returns `[contentType, body]`. Any unknown path gets the page, so that deep links load. */
const getPageResource = (pathname, { authPort, firestorePort, functionsPort }) => {
  switch (pathname) {
    case "/emulators.json":
      return [
        "application/json",
        JSON.stringify({ host: HOST, authPort, firestorePort, functionsPort }),
      ];
    case "/fonts.css":
      return ["text/css", createFontsStylesheet()];
    case "/preview.css":
      return ["text/css", readFileSync("dev/preview/preview.css")];
    default:
      return ["text/html", readFileSync("dev/preview/index.html")];
  }
};

const isMetroPath = (pathname) => /^\/assets\/|\.(bundle|map)$/.test(pathname);

const errorReporter = {
  update: (event) => {
    if (event.type === "bundling_error") {
      console.error(
        `The preview bundle failed to build: ${stripVTControlCharacters(event.error.message)}`,
      );
    }
  },
};

/**
 * Serves the browser preview. Resolves after the first build, with whether it succeeded.
 * `bundleUrl` is the Metro URL of the bundle that the page receives.
 */
export const startPreview = async ({ ports, bundleUrl = BUNDLE_URL, shouldWatch, onExit }) => {
  const config = await Metro.loadConfig({ config: path.resolve("dev/metro.config.js") });
  const metro = await Metro.createConnectMiddleware(
    { ...config, reporter: errorReporter },
    { watch: shouldWatch },
  );
  onExit(() => metro.end());

  const server = createServer((request, response) => {
    if (request.url === BUNDLE_URL) {
      request.url = bundleUrl;
    }
    const [pathname] = request.url.split("?");
    if (isMetroPath(pathname)) {
      metro.middleware(request, response, () => response.writeHead(404).end());
    } else {
      const [contentType, body] = getPageResource(pathname, ports);
      response.writeHead(200, { "Content-Type": `${contentType}; charset=utf-8` }).end(body);
    }
  });
  await once(server.listen(ports.previewPort, HOST), "listening");

  const response = await fetch(getPreviewUrl(ports) + BUNDLE_URL);
  await response.body.cancel();
  return response.ok;
};
