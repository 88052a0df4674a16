// A month change beside react-native-calendars with the same dots, for `npm run bench`.
import { dateIn, dueBetween, fromLocalDate, monthAt, monthIndexOf } from "@garbage/recurrence";

import { HOLIDAY_DATES } from "../backend/src/services/holidays";
import { startBackend } from "../backend/test/backend";
import { median, report } from "../scripts/bench/report";
import { sampleTypes } from "../scripts/bench/sample-types";
import { EXPO_ENV, run } from "../scripts/run";
import { expect, test } from "./support/fixtures";
import { button, option, shownMonth, tab } from "./support/screens";
import { signedInPage, timeClick } from "./support/timing";

const TODAY = fromLocalDate(new Date());
const PEER_BUNDLE = "dist/peer/calendar.js";
/** Months from today's, turn by turn: to the end of the calendar's range and back, twice. */
const ROUTE = Array.from({ length: 96 }, (_, turn) => 24 - Math.abs(((turn + 1) % 48) - 24));
const WARM_UP = 16;

const firstOf = (offset: number) => dateIn(monthAt(monthIndexOf(TODAY) + offset), 1);

async function appCalendar(browser, backend, types, view) {
  const page = await signedInPage(browser, backend, types);
  await tab(page, "Calendar");
  await option(page, view).click();
  return {
    dots: shownMonth(page).getByTestId(view === "Dots" ? "dot" : "name"),
    arrow: (isForward) => button(page, isForward ? "Next month" : "Previous month"),
    day: (date) => `[data-testid=day-${date}]`,
  };
}

/** Metro builds the peer's page in the app's own project, so with the app's production settings. */
async function peerCalendar(browser, types) {
  await run(
    `expo export:embed --platform web --dev false --minify --entry-file bench/peer-calendar.tsx --bundle-output ../${PEER_BUNDLE}`,
    { cwd: "mobile", env: EXPO_ENV, stdio: "ignore" },
  );
  const marked = [...dueBetween(types, firstOf(0), firstOf(25), HOLIDAY_DATES)].map(
    ([date, due]) => [date, { dots: due.map(({ name, color }) => ({ key: name, color })) }],
  );
  const page = await (await browser.newContext()).newPage();
  await page.setContent('<!doctype html><body style="margin: 0"><div id="root"></div>');
  await page.evaluate((dates) => (window.markedDates = Object.fromEntries(dates)), marked);
  await page.addScriptTag({ path: PEER_BUNDLE });
  return {
    dots: page.locator('[data-testid^="peer.day_"] [style*=background-color]'),
    arrow: (isForward) => page.getByTestId(`peer.header.${isForward ? "right" : "left"}Arrow`),
    day: (date) => `[data-testid="peer.day_${date}"]`,
  };
}

test("a month change", async ({ browser }) => {
  const backend = await startBackend({ now: Date.now, webRoot: "dist/web" });
  const types = sampleTypes(13, TODAY, 1);
  const peer = await peerCalendar(browser, types);
  const calendars = Object.entries({
    "react-native-calendars": peer,
    Dots: await appCalendar(browser, backend, types, "Dots"),
    Names: await appCalendar(browser, backend, types, "Names"),
  });

  // They take turns, so that noise hits all alike.
  const samples = calendars.map(() => []);
  for (const [turn, month] of ROUTE.entries()) {
    for (const [index, [, { arrow, day, dots }]] of calendars.entries()) {
      const isForward = month > (ROUTE[turn - 1] ?? 0);
      samples[index].push(await timeClick(arrow(isForward), day(firstOf(month))));
      if (turn < WARM_UP) await expect(dots).toHaveCount(await peer.dots.count());
    }
  }

  const medianOf = (index, kind) => median(samples[index].slice(WARM_UP).map((time) => time[kind]));
  const rows = calendars.map(([name], index) => [
    name,
    {
      "click to frame": medianOf(index, "frame"),
      "peer / this, frame": medianOf(0, "frame") / medianOf(index, "frame"),
      "main thread": medianOf(index, "thread"),
      "peer / this, thread": medianOf(0, "thread") / medianOf(index, "thread"),
    },
  ]);
  report("A month change at 13 types: median milliseconds", Object.fromEntries(rows));
  await backend.stop();
});
