// A first visit, a refresh and the start to Today, beside 0.1.0, for `npm run bench`.
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { resolve } from "node:path";

import { fromLocalDate } from "@garbage/recurrence";

import { RELEASES, againstBaseline } from "../scripts/bench/baseline";
import { report } from "../scripts/bench/report";
import { sampleSchedules } from "../scripts/bench/sample-types";
import { test } from "./support/fixtures";
import { resume } from "./support/screens";
import { inTurns, signedInPage } from "./support/timing";

const CPU_SLOWDOWN = 4;
/** Long enough for everything that the app fetches in the background. */
const SETTLE_MS = 8000;

const TYPES = sampleSchedules(13, fromLocalDate(new Date()), 1);

/** Each release's own backend, serving its own web app. */
const backends = [];
test.beforeAll(async () => {
  for (const root of Object.values(RELEASES)) {
    const { startBackend } = await import(resolve(root, "backend/test/backend.ts"));
    backends.push(await startBackend({ now: Date.now, webRoot: `${root}/dist/web` }));
  }
});
test.afterAll(() => Promise.all(backends.splice(0).map((backend) => backend.stop())));

/** Stands in front of a backend and counts all that it sends, headers included. */
async function meterFor(backend) {
  const { hostname, port } = new URL(backend.url);
  const meter = { kB: 0 };
  const relay = createServer((browserSide) => {
    const serverSide = connect(Number(port), hostname).on("error", () => browserSide.destroy());
    browserSide.on("error", () => serverSide.destroy());
    serverSide.on("data", ({ length }) => (meter.kB += length / 1000));
    browserSide.pipe(serverSide).pipe(browserSide);
  });
  await once(relay.listen(0, hostname).unref(), "listening");
  return Object.assign(meter, { url: `http://${hostname}:${relay.address().port}` });
}

const withOptions = (browser, options) => ({ newContext: () => browser.newContext(options) });

async function firstVisit(browser, backend, { settle = false, ...options }) {
  const meter = await meterFor(backend);
  const device = withOptions(browser, options);
  const page = await signedInPage(device, { ...backend, url: meter.url }, TYPES);
  await page.evaluate(() => document.fonts.ready);
  if (settle) await page.waitForTimeout(SETTLE_MS);
  await page.context().close();
  return meter.kB;
}

const VISITS = {
  "up to Today with its icons": { serviceWorkers: "block" },
  // A browser takes Brotli only from HTTPS or its own machine, and the same goes for service workers.
  "the same, gzip only": {
    serviceWorkers: "block",
    extraHTTPHeaders: { "accept-encoding": "gzip" },
  },
  "with all that follows in the background": { serviceWorkers: "allow", settle: true },
};

test("a first visit", async ({ browser }) => {
  const rows = {};
  for (const [name, options] of Object.entries(VISITS)) {
    const sizes = [];
    for (const backend of backends) sizes.push(await firstVisit(browser, backend, options));
    rows[name] = againstBaseline(...sizes);
  }
  report("A first visit: kB", rows);
});

/** What coming back to the app costs while nothing has changed. */
async function quietRefresh(browser, backend) {
  const page = await signedInPage(
    withOptions(browser, { serviceWorkers: "block" }),
    backend,
    TYPES,
  );
  await page.waitForTimeout(SETTLE_MS);
  const requests = [];
  page.on("request", (request) => requests.push(request));
  await resume(page);
  await page.waitForTimeout(SETTLE_MS);
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  await page.context().close();
  const bytes = sizes.reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
  return { requests: requests.length, bytes };
}

test("a refresh that finds nothing new", async ({ browser }) => {
  const [before, now] = await Promise.all(
    backends.map((backend) => quietRefresh(browser, backend)),
  );
  report("A refresh that finds nothing new", {
    requests: againstBaseline(before.requests, now.requests),
    "bytes in their bodies": againstBaseline(before.bytes, now.bytes),
  });
});

function noteWhenTodayShows() {
  window.todayShown = new Promise((resolve) => {
    const look = () =>
      document.querySelector(
        '[role=region][aria-label="Tomorrow"], section[aria-label="Tomorrow"]',
      ) && resolve(performance.now());
    new MutationObserver(look).observe(document, { childList: true, subtree: true });
  });
}

/** In a new tab, as when someone opens the app. A reload would keep the compiled code in memory. */
async function timeStart({ context, url }) {
  const page = await context.newPage();
  await page.addInitScript(noteWhenTodayShows);
  const devtools = await context.newCDPSession(page);
  await devtools.send("Network.enable");
  await devtools.send("Network.setBlockedURLs", { urls: ["*/api/*"] });
  await devtools.send("Emulation.setCPUThrottlingRate", { rate: CPU_SLOWDOWN });
  await page.goto(url);
  const time = await page.evaluate(() => window.todayShown);
  await page.close();
  return time;
}

const STARTS = { "with the service worker": "allow", "without it, as on plain HTTP": "block" };

for (const [name, serviceWorkers] of Object.entries(STARTS)) {
  test(`the start to Today, ${name}`, async ({ browser }) => {
    const devices = [];
    for (const backend of backends) {
      const page = await signedInPage(withOptions(browser, { serviceWorkers }), backend, TYPES);
      await page.waitForTimeout(SETTLE_MS);
      devices.push({ context: page.context(), url: backend.url });
      await page.close();
    }
    report(`Start to Today, CPU slowed ${CPU_SLOWDOWN} times: median milliseconds`, {
      [name]: againstBaseline(...(await inTurns(devices, 7, timeStart))),
    });
  });
}
