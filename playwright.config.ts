import { type LaunchOptions, defineConfig } from "@playwright/test";

import { findChromium, findHeadlessShell } from "./scripts/chromium";

/** Every new window would load the address bar's pop-ups and a spare renderer: a second of CPU. */
const UNUSED_BROWSER_PARTS = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "SpareRendererForSitePerProcess",
];

/** Chromium reads only the last --disable-features, so Playwright's own list is given again. */
const DISABLED_BY_PLAYWRIGHT = [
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
  "SuppressFullscreenFromUnfocusedView",
  "TcpPortRandomizationWin",
  "ThirdPartyStoragePartitioning",
];

/** The headless shell installs no app and denies notifications, which changes what Settings shows. */
const NEED_WHOLE_BROWSER = "{acceptance,accessibility,conflicts,home-screen,reminders}.spec.ts";

const launching = (executablePath = findChromium()): LaunchOptions => ({
  executablePath,
  args: [
    `--disable-features=${[...DISABLED_BY_PLAYWRIGHT, ...UNUSED_BROWSER_PARTS]}`,
    "--disable-gpu",
    // A page lives too briefly for optimised code to pay for its compiling.
    "--js-flags=--no-opt --no-maglev",
  ],
});

// Each test starts its own backend, which serves the export in dist/web. Run `npm run build` first.
export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  // Journeys wait now and then, so it takes three to fill two cores.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  projects: [
    { name: "browser", testMatch: NEED_WHOLE_BROWSER, use: { launchOptions: launching() } },
    // It draws no window around the page, which saves a sixth of a journey's CPU.
    {
      name: "shell",
      testIgnore: NEED_WHOLE_BROWSER,
      use: { launchOptions: launching(findHeadlessShell()) },
    },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    // A worker would hide requests from `page.route`. Journeys that are about it allow it.
    serviceWorkers: "block",
    actionTimeout: 15_000,
  },
});
