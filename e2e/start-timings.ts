// The start to Today, for `npm run bench`.
//
// Playwright only signs in, since it would distort a start twice. Its windows are private, and so keep
// no compiled code. And its inspector reads every error's stack, which can parse the script again.
import { mkdirSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

import { chromium } from "@playwright/test";
import { launch } from "chrome-launcher";
import devtools from "chrome-remote-interface";

import { median, report } from "../scripts/bench/report";
import { findChromium } from "../scripts/chromium";
import { SETTLE_MS, TYPES, test } from "./support/served-app";
import { signedInPage } from "./support/timing";

const CPU_SLOWDOWN = 4;
/** Chromium keeps a script's compiled code once it has seen the script twice. */
const WARM_UPS = 2;
const ROUNDS = 15;
/** For a new tab's own start-up, which would otherwise compete with the app's. */
const NEW_TAB_MS = 500;

async function signedInBrowser(backend, hasWorker) {
  const userDataDir = test.info().outputPath("profile");
  mkdirSync(userDataDir, { recursive: true });
  const context = await chromium.launchPersistentContext(userDataDir, {
    serviceWorkers: hasWorker ? "allow" : "block",
  });
  await signedInPage({ newContext: () => context }, backend, TYPES);
  await setTimeout(SETTLE_MS);
  await context.close();
  const chromeFlags = ["--headless", ...(process.getuid?.() === 0 ? ["--no-sandbox"] : [])];
  return launch({ chromePath: findChromium(), userDataDir, chromeFlags });
}

/** Runs in the page, before the app. */
function noteWhenTodayShows(hasWorker) {
  if (!hasWorker) delete Navigator.prototype.serviceWorker;
  window.todayShown = new Promise((resolve) => {
    // A message posted during a frame arrives once it is drawn.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(performance.now());
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[aria-label="Tomorrow"]')) return;
      observer.disconnect();
      requestAnimationFrame(() => port2.postMessage(null));
    }).observe(document, { childList: true, subtree: true });
  });
}

/** In a new tab, as when someone opens the app. A reload would keep the compiled code in memory. */
async function timeStart({ port }, url, hasWorker) {
  const { viewport, deviceScaleFactor } = test.info().project.use;
  const target = await devtools.New({ port });
  const { Emulation, Fetch, Page, Runtime } = await devtools({ port, target });
  await Page.enable();
  await Page.addScriptToEvaluateOnNewDocument({ source: `(${noteWhenTodayShows})(${hasWorker})` });
  // These requests are held, and never answered.
  await Fetch.enable({ patterns: [{ urlPattern: "*/api/*" }] });
  await Emulation.setDeviceMetricsOverride({ ...viewport, deviceScaleFactor, mobile: true });
  await Emulation.setCPUThrottlingRate({ rate: CPU_SLOWDOWN });
  await setTimeout(NEW_TAB_MS);
  await Promise.all([Page.loadEventFired(), Page.navigate({ url })]);
  const { result } = await Runtime.evaluate({ expression: "todayShown", awaitPromise: true });
  await devtools.Close({ port, id: target.id });
  return result.value;
}

const STARTS = { "with the service worker": true, "without it, as on plain HTTP": false };

for (const [name, hasWorker] of Object.entries(STARTS)) {
  test(`the start to Today, ${name}`, async ({ backend }) => {
    const browser = await signedInBrowser(backend, hasWorker);
    try {
      const times = [];
      for (let round = 0; round < WARM_UPS + ROUNDS; round++) {
        times.push(await timeStart(browser, backend.url, hasWorker));
      }
      report(`Start to Today, CPU slowed ${CPU_SLOWDOWN} times`, {
        [name]: { "median milliseconds": median(times.slice(WARM_UPS)) },
      });
    } finally {
      await browser.kill();
    }
  });
}
