import { defineConfig } from "@playwright/test";

import journeys from "../playwright.config";

export default defineConfig(journeys, {
  testDir: ".",
  testMatch: "screenshots.ts",
  outputDir: "../test-results",
  use: { deviceScaleFactor: 2, reducedMotion: "reduce" },
});
