// For the benchmarks that compare this release with 0.1.0.
import { resolve } from "node:path";

import { fromLocalDate } from "@garbage/recurrence";
import { test as base } from "@playwright/test";

import { RELEASES } from "../../scripts/bench/baseline";
import { sampleSchedules } from "../../scripts/bench/sample-types";

/** Long enough for everything that the app fetches in the background. */
export const SETTLE_MS = 8000;

export const TYPES = sampleSchedules(13, fromLocalDate(new Date()), 1);

export const test = base.extend({
  /** Each release's own backend, serving its own web app. */
  backends: async ({ browserName: _ }, provide) => {
    const backends = [];
    for (const root of Object.values(RELEASES)) {
      const { startBackend } = await import(resolve(root, "backend/test/backend.ts"));
      backends.push(await startBackend({ now: Date.now, webRoot: `${root}/dist/web` }));
    }
    await provide(backends);
    await Promise.all(backends.map((backend) => backend.stop()));
  },
});
