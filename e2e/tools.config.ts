import { defineConfig } from "@playwright/test";

import journeys from "../playwright.config";

// Drives the app for `npm run screenshots` and `npm run bench`, which are not tests.
export default defineConfig(journeys, {
  projects: [
    { name: "screenshots", testDir: ".", testMatch: "screenshots.ts" },
    { name: "bench", testDir: "../scripts/bench/browser", testMatch: "*-timings.ts" },
  ],
  outputDir: "../test-results",
  workers: 1,
  timeout: 300_000,
  use: { deviceScaleFactor: 2, reducedMotion: "reduce" },
});
