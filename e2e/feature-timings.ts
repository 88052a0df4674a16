// What a person waits for in a small and in a full household, for `npm run bench`.
import { readLeaflet, writeLeaflet } from "@garbage/leaflet";
import { DEFAULT_REMINDER } from "@garbage/protocol";
import { fromLocalDate } from "@garbage/recurrence";
import { require } from "tsx/cjs/api";

import { HOLIDAY_DATES } from "../backend/src/services/holidays";
import { startBackend } from "../backend/test/backend";
import { median, report } from "../scripts/bench/report";
import { growthOf, sampleHouseholds, sampleTable } from "../scripts/bench/sample-households";
import { SEED } from "../scripts/bench/sample-types";
import { time } from "../scripts/bench/time";
import { setBreaks } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { addTypes } from "./support/schedules";
import { button, dayCell, option, tab } from "./support/screens";
import { signedInPage, timeClick } from "./support/timing";

// The app is no ES module package, so Playwright cannot load it.
const { planReminders } = require("../mobile/src/lib/reminders/plan.ts", import.meta.url);

const TODAY = fromLocalDate(new Date());
/** The smallest household has a type for each. */
const ROUNDS = 5;

const named = (label) => `[aria-label="${label}"]`;

/** Pastes into the household that it came from, so that every date is read and compared. */
async function timeImport(page, text) {
  await button(page, "Import from your town's leaflet").click();
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  const times = await timeClick(
    button(page, "Paste copied text"),
    `[role=main]:has(${named("Back")}) [data-testid=dot]`,
  );
  await button(page, "Back").click();
  await button(page, "Paste copied text").waitFor();
  await button(page, "Back").click();
  return times;
}

/** Each action once, from Today and back to where the next round can start. */
async function timeActions(page, { types, breaks, feed }, round) {
  const times = {};
  const { name } = types[round];
  await tab(page, "Calendar");
  times["Names view"] = await timeClick(
    option(page, "Names"),
    "[data-testid=shown-month] [data-testid=name]",
  );
  await option(page, "Dots").click();

  times["open a day"] = await timeClick(dayCell(page, TODAY), "[role=dialog]");
  await button(page.getByRole("group", { name, exact: true }), "Change this day").click();
  times["skip a day"] = await timeClick(
    button(page, "Not collected"),
    `${named(name)} ${named("Undo")}`,
  );
  await button(page, "Close").click();

  await button(page, "Print").click();
  const year = page.getByRole("button", { name: "The next 12 months" });
  times["print 12 months"] = await timeClick(year, `body[data-printed="${round + 1}"]`);
  await button(page, "Close").click();

  await tab(page, "Schedules");
  times["import shared text"] = await timeImport(page, writeLeaflet(types, breaks, "ja"));
  times["import a calendar file"] = await timeImport(page, await feed());
  return times;
}

/** In every frame. The print dialog is the browser's own, so the time ends where it would open. */
function countPrints() {
  window.print = () => {
    const { dataset } = window.top.document.body;
    dataset.printed = Number(dataset.printed ?? 0) + 1;
  };
}

let backend;
const homes = [];
test.beforeAll(async () => {
  backend = await startBackend({ now: Date.now, webRoot: "dist/web" });
  for (const { types, breaks } of sampleHouseholds(TODAY, SEED)) {
    const owner = await backend.newOwner();
    await setBreaks(owner, breaks);
    await addTypes(owner, types);
    const { path } = (await owner.call("POST", "/me/calendar-feed")).body;
    const feed = async () => (await fetch(backend.url + path)).text();
    homes.push({ types, breaks, owner, feed });
  }
});
test.afterAll(() => backend.stop());

test("features in the browser", async ({ browser }) => {
  const pages = [];
  for (const { owner } of homes) {
    const page = await signedInPage(browser, backend, [], owner);
    await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
    await page.addInitScript(countPrints);
    pages.push(page);
  }

  // The households take turns, so that noise hits all alike.
  const samples = homes.map(() => []);
  for (let round = 0; round < ROUNDS; round++) {
    for (const [at, home] of homes.entries())
      samples[at].push(await timeActions(pages[at], home, round));
  }
  for (const [kind, title] of Object.entries({ frame: "click to frame", thread: "main thread" })) {
    const rows = Object.keys(samples[0][0]).map((action) => [
      action,
      growthOf(samples.map((rounds) => median(rounds.map((times) => times[action][kind])))),
    ]);
    report(
      `In the browser, ${title}: median milliseconds (seed ${SEED})`,
      Object.fromEntries(rows),
    );
  }
});

/** Both reminders for 60 days, from what a device has stored. */
async function plannerOf({ owner, breaks }) {
  const reminder = { ...DEFAULT_REMINDER, enabled: true, eveningEnabled: true };
  const household = { breakSetting: { breaks, collectsAtNewYear: false } };
  const state = { account: { reminder, household }, outbox: [], holidaysByYear: {} };
  const types = await owner.types();
  // A new list each time, as after a sync, so that no selector has its answer ready.
  return () => planReminders({ ...state, snapshot: { types: [...types] } }, Date.now(), []);
}

function tableReaderOf(districts: number) {
  const table = new TextEncoder().encode(sampleTable(districts, SEED));
  const read = () => readLeaflet(table, { today: TODAY, holidays: HOLIDAY_DATES }).districts;
  expect(read()).toHaveLength(districts);
  return read;
}

test("features in Node", async () => {
  const jobs = {
    "fetch the feed": homes.map(({ feed }) => feed),
    "plan both reminders": await Promise.all(homes.map(plannerOf)),
    "read 50, 300, 3,000 districts": [50, 300, 3000].map(tableReaderOf),
  };
  const rows = {};
  for (const [name, tasks] of Object.entries(jobs))
    rows[name] = growthOf((await time(tasks, 600)).map((microseconds) => microseconds / 1000));
  report(`In Node: median milliseconds (seed ${SEED})`, rows);
});
