// What a first visit and a refresh download, for `npm run bench`.
import { once } from "node:events";
import { connect, createServer } from "node:net";

import { report } from "../scripts/bench/report";
import { resume } from "./support/screens";
import { SETTLE_MS, TYPES, test } from "./support/served-app";
import { signedInPage } from "./support/timing";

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

test("a first visit", async ({ browser, backend }) => {
  const rows = {};
  for (const [name, options] of Object.entries(VISITS)) {
    rows[name] = { kB: await firstVisit(browser, backend, options) };
  }
  report("A first visit", rows);
});

test("a refresh that finds nothing new", async ({ browser, backend }) => {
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
  report("A refresh", {
    "that finds nothing new": { requests: requests.length, "bytes in their bodies": bytes },
  });
});
