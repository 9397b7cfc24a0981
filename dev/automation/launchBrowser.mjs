import { chromium } from "playwright-core";
import { findChromium } from "../stack/prerequisites.mjs";

const DISABLED_FEATURES = [
  // Otherwise each browser context renders two hidden address bar popups, in about 1 s of CPU time.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's own.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "ThirdPartyStoragePartitioning",
];

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    // Playwright would exit on Ctrl-C before the emulators have stopped.
    handleSIGINT: false,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      `--disable-features=${DISABLED_FEATURES.join(",")}`,
      "--disable-quic",
      "--disable-sync",
    ],
  });
