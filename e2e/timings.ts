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

async function signedInPage(browser, backend, count) {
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
  return page;
}

/** The pages take turns, so that noise hits all alike. Gives each page's median. */
async function inTurns(pages, rounds, time) {
  const samples = pages.map(() => []);
  for (let round = 0; round < rounds; round++) {
    for (const [index, page] of pages.entries()) samples[index].push(await time(page, round));
  }
  return samples.map((times) => median(times.flat()));
}

test("timings", async ({ browser }) => {
  const backend = await startBackend({ now: Date.now, webRoot: "dist/web" });
  const counts = [1, 13, 30];
  const pages = [];
  for (const count of counts) pages.push(await signedInPage(browser, backend, count));

  for (const page of pages) await tab(page, "Calendar");
  const months = await inTurns(pages, 16, (page, round) =>
    timeClicks(page, Array(5).fill(round % 8 < 4 ? "Next month" : "Previous month")),
  );

  for (const page of pages) {
    await tab(page, "Schedules");
    await page.getByRole("button", { name: /^Type 0 / }).click();
    await page.getByRole("radio", { name: "Nth weekday" }).first().click();
  }
  const taps = await inTurns(pages, 20, (page) =>
    timeClicks(page, ["2nd Monday", "5th Friday", "1st Sunday"]),
  );

  for (const page of pages) {
    page.on("dialog", (dialog) => dialog.accept());
    const network = await page.context().newCDPSession(page);
    await network.send("Network.enable");
    await network.send("Network.setBlockedURLs", { urls: ["*/api/*"] });
  }
  const starts = await inTurns(pages, 7, async (page) => {
    await page.goto(backend.url);
    return page.evaluate(() => window.todayShown);
  });

  const rows = counts.map((count, index) => [
    `types: ${count}`,
    {
      "month change": months[index],
      "against 1 type": months[index] / months[0],
      "preview update": taps[index],
      "start to Today, offline": starts[index],
    },
  ]);
  report("Browser: median milliseconds", Object.fromEntries(rows));
  await backend.stop();
});
