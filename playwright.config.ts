import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/chromium";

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
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    // A worker would hide requests from `page.route`. Journeys that are about it allow it.
    serviceWorkers: "block",
    actionTimeout: 15_000,
  },
});
