// The browser's part of `npm run bench`. It runs on the real clock.
import { fromLocalDate } from "@garbage/recurrence";

import { startBackend } from "../backend/test/backend";
import { median, report } from "../scripts/bench/report";
import { sampleSchedules } from "../scripts/bench/sample-types";
import { expect, test } from "./support/fixtures";
import { addTypes } from "./support/schedules";
import { button, tab } from "./support/screens";

/** Clicks each label in turn. Times from the click until the frame that shows it has been drawn. */
function timeClicks(page, labels) {
  return page.evaluate(async (all) => {
    const times = [];
    for (const label of all) {
      const control = document.querySelector(`[aria-label="${label}"]`);
      await new Promise((resolve) => setTimeout(resolve, 50));
      // Clicking at the start of a frame leaves no idle wait in the time.
      await new Promise(requestAnimationFrame);
      const started = performance.now();
      control.click();
      await new Promise((resolve) => setTimeout(resolve));
      times.push(performance.now() - started);
    }
    return times;
  }, labels);
}

function noteWhenTodayShows() {
  window.todayShown = new Promise((resolve) => {
    const look = () =>
      document.querySelector(
        '[role=region][aria-label="Tomorrow"], section[aria-label="Tomorrow"]',
      ) && resolve(performance.now());
    new MutationObserver(look).observe(document, { childList: true, subtree: true });
  });
}

test("timings", async ({ browser }) => {
  const backend = await startBackend({ now: Date.now, webRoot: "dist/web" });
  const rows = {};
  for (const count of [1, 13, 30]) {
    const owner = await backend.newOwner();
    const schedules = sampleSchedules(count, fromLocalDate(new Date()), 1);
    await addTypes(
      owner,
      schedules.map((schedule, index) => ({ name: `Type ${index}`, ...schedule })),
    );
    const page = await (await browser.newContext()).newPage();
    await page.addInitScript((key) => localStorage.setItem("account-key", key), owner.key);
    await page.addInitScript(noteWhenTodayShows);
    await page.goto(backend.url);
    await button(page, "Sign in").click();
    await expect(page.getByRole("region", { name: "Tomorrow" })).toBeVisible();

    const starts = [];
    const network = await page.context().newCDPSession(page);
    await network.send("Network.enable");
    await network.send("Network.setBlockedURLs", { urls: ["*/api/*"] });
    for (let start = 0; start < 7; start++) {
      await page.reload();
      starts.push(await page.evaluate(() => window.todayShown));
    }
    await network.detach();
    await page.reload();

    await tab(page, "Calendar");
    const sweep = [...Array(20).fill("Next month"), ...Array(20).fill("Previous month")];
    const months = await timeClicks(page, [...sweep, ...sweep]);
    await tab(page, "Schedules");
    await page.getByRole("button", { name: /^Type 0 / }).click();
    await page.getByRole("radio", { name: "Nth weekday" }).first().click();
    const taps = await timeClicks(
      page,
      Array(20).fill(["2nd Monday", "5th Friday", "1st Sunday"]).flat(),
    );

    rows[`${count} types`] = {
      "month change": median(months),
      "preview update": median(taps),
      "start to Today, offline": median(starts),
    };
    await page.context().close();
  }
  for (const row of Object.values(rows))
    row["month change / 1 type"] = row["month change"] / rows["1 types"]["month change"];
  report("Browser: median milliseconds", rows);
  await backend.stop();
});
