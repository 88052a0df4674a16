import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { launch } from "../backend/test/command";
import { scratchFolder } from "../backend/test/setup";

test("with no Chromium, the install script installs one and the Playwright config does not", async () => {
  // The only programs in reach are stand-ins for the installers.
  const folder = scratchFolder();
  const called = join(folder, "called");
  for (const name of ["apt-get", "npx"]) {
    writeFileSync(join(folder, name), `#!/bin/sh\necho > "${called}"\n`, { mode: 0o755 });
  }
  const env = { PATH: folder, PLAYWRIGHT_BROWSERS_PATH: folder, CHROMIUM_PATH: "" };
  async function installs(script) {
    expect(await launch(script, [], env).ended).toMatchObject({ code: 0 });
    return existsSync(called);
  }
  expect(await installs("playwright.config.ts")).toBe(false);
  expect(await installs("scripts/install-browser.ts")).toBe(true);
});
