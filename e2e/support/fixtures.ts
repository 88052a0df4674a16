import { test as base, expect } from "@playwright/test";

import { START, startBackend } from "../../backend/test/backend";

export { expect };

export const japan = (time: string) => Date.parse(`${time.replace(" ", "T")}+09:00`);

/** Signing in is two requests, and the app waits 12 s for each. A journey must not give up sooner. */
const SIGN_IN = { timeout: 30_000 };

/** A backend that serves the built app, and whose clock the browsers share. It runs on from START. */
async function startTown() {
  let offset = START - Date.now();
  const now = () => Date.now() + offset;
  const backend = await startBackend({ now, webRoot: "dist/web" });
  const pages = [];

  async function visit(page, path = "/") {
    if (!pages.includes(page)) {
      pages.push(page);
      await page.clock.install({ time: now() });
    }
    await page.goto(backend.url + path);
  }

  return {
    ...backend,
    now,
    visit,
    /** Signs in as a person that the test made through the API, and waits for Today. */
    async open(page, person) {
      await visit(page);
      await page.evaluate((key) => localStorage.setItem("account-key", key), person.key);
      // Waited for by itself, so that a failure tells a lost tap or reply from a stuck screen.
      const [reply] = await Promise.all([
        page.waitForResponse("**/auth/session", SIGN_IN),
        page.getByRole("button", { name: /^(Sign in|サインイン)$/ }).click(),
      ]);
      expect(reply.status()).toBe(200);
      await expect(page).toHaveURL(/\/today$/, SIGN_IN);
    },
    /** Moves every clock on. Timers that fall due in between fire once, as after sleep. */
    passTimeUntil(instant: number) {
      // Holding its one connection stops the backend, or the jump could clear a reminder just sent.
      return backend.db.connection().execute(async () => {
        const step = instant - now();
        offset += step;
        for (const page of pages) await page.clock.fastForward(Math.ceil(step));
      });
    },
  };
}

export const test = base.extend({
  town: async ({ browserName: _ }, provide) => {
    const town = await startTown();
    await provide(town);
    await town.stop();
  },
  owner: async ({ town }, provide) => provide(await town.newOwner()),
  /** Another device, with storage of its own. */
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
  page: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on(
      "console",
      (line) => /Content Security Policy/.test(line.text()) && errors.push(line.text()),
    );
    await provide(page);
    expect(errors).toEqual([]);
  },
});
