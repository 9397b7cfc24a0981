import { chromium } from "playwright-core";
import { findChromium } from "../stack/prerequisites.mjs";

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    // Playwright would exit on Ctrl-C before the emulators have stopped.
    handleSIGINT: false,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-quic",
      "--disable-sync",
    ],
  });
