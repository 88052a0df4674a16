import { defineConfig } from "@playwright/test";

import journeys from "../playwright.config";
import { findChromium } from "../scripts/chromium";

// Drives the app for `npm run screenshots` and `npm run bench`, which are not tests.
export default defineConfig(
  { ...journeys, projects: undefined },
  {
    testDir: ".",
    testMatch: ["screenshots.ts", "*timings.ts"],
    outputDir: "../test-results",
    workers: 1,
    timeout: 300_000,
    use: {
      // The browser as people have it, without the journeys' savings.
      launchOptions: { executablePath: findChromium() },
      deviceScaleFactor: 2,
      reducedMotion: "reduce",
    },
  },
);
