// The start to Today, for `npm run bench`.
import { fromLocalDate } from "@garbage/recurrence";

import { startBackend } from "../backend/test/backend";
import { report } from "../scripts/bench/report";
import { sampleSchedules } from "../scripts/bench/sample-types";
import { test } from "./support/fixtures";
import { inTurns, signedInPage } from "./support/timing";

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
  const counts = [1, 13, 30];
  const pages = [];
  for (const count of counts) {
    const types = sampleSchedules(count, fromLocalDate(new Date()), 1);
    pages.push(await signedInPage(browser, backend, types));
  }

  for (const page of pages) {
    await page.addInitScript(noteWhenTodayShows);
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
      "start to Today, offline": starts[index],
    },
  ]);
  report("Browser: median milliseconds", Object.fromEntries(rows));
  await backend.stop();
});
