// The app as the benchmarks of a first visit and of the start find it.
import { fromLocalDate } from "@garbage/recurrence";
import { test as base } from "@playwright/test";

import { startBackend } from "../../backend/test/backend";
import { sampleSchedules } from "../../scripts/bench/sample-types";

/** Long enough for everything that the app fetches in the background. */
export const SETTLE_MS = 8000;

export const TYPES = sampleSchedules(13, fromLocalDate(new Date()), 1);

export const test = base.extend({
  backend: async ({ browserName: _ }, provide) => {
    const backend = await startBackend({ now: Date.now, webRoot: "dist/web" });
    await provide(backend);
    await backend.stop();
  },
});
