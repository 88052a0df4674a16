import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { chromium } from "@playwright/test";

const onPath = (...names: string[]): string[] =>
  (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)));

/** From CHROMIUM_PATH, PATH or Playwright's own download. `npm run install:browser` provides one. */
export function findChromium(): string | undefined {
  const installed = onPath("chromium", "chromium-browser", "google-chrome");
  return process.env.CHROMIUM_PATH || [...installed, chromium.executablePath()].find(existsSync);
}
