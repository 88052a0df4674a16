// The year view beside a month change on Calendar, for `npm run bench`.
import { dateIn, fromLocalDate, monthAt, monthIndexOf } from "@garbage/recurrence";

import { startBackend } from "../backend/test/backend";
import { median, report } from "../scripts/bench/report";
import { sampleTypes } from "../scripts/bench/sample-types";
import { expect, test } from "./support/fixtures";
import { weekly } from "./support/schedules";
import { button, openNewType, openType, tab } from "./support/screens";
import { signedInPage, timeClick } from "./support/timing";
import { tapDays, yearDay } from "./support/year";

const TODAY = fromLocalDate(new Date());
const ROUNDS = 32;
const WARM_UP = 8;

const dayIn = (monthsAhead: number, day = 1) =>
  dateIn(monthAt(monthIndexOf(TODAY) + monthsAhead), day);

/** Each prepares a page, and gives the way to time one round on it. */
const ACTIONS = {
  async "a month change on Calendar"(page) {
    await tab(page, "Calendar");
    return (round) => {
      const isForward = round < ROUNDS / 2;
      const month = isForward ? round + 1 : ROUNDS - round - 1;
      return timeClick(
        button(page, isForward ? "Next month" : "Previous month"),
        `[data-testid=day-${dayIn(month)}]`,
      );
    };
  },
  async "a tap that brings two patterns"(page) {
    await openNewType(page, "Copied");
    await button(page, "Copy a calendar").click();
    await tapDays(page, dayIn(0, 8));
    const day = yearDay(page, dayIn(0, 22));
    return async () => {
      const time = await timeClick(day, '[aria-label^="Yes: "]');
      await day.click();
      return time;
    };
  },
  async "a correction that brings new days"(page) {
    await openType(page, "Twice a week");
    await button(page, "Whole year").click();
    await page.getByTestId(/^year-month-.*-03-01$/).click();
    const thursdays = page.getByRole("checkbox", { name: /^Thursday, March/ });
    await expect(thursdays.first()).toBeInViewport();
    await thursdays.nth(0).uncheck();
    await thursdays.nth(1).uncheck();
    const day = page.getByTestId(await thursdays.nth(2).getAttribute("data-testid"));
    return async () => {
      const time = await timeClick(day, '[aria-label^="Use: Every Mon, from"]');
      await day.click();
      return time;
    };
  },
  async "opening a year of 104 days"(page) {
    await openType(page, "Twice a week");
    return async () => {
      const time = await timeClick(button(page, "Whole year"), "[data-testid^=year-month-]");
      await button(page, "Back").click();
      return time;
    };
  },
};

test("the year view", async ({ browser }) => {
  const backend = await startBackend({ now: Date.now, webRoot: "dist/web" });
  const types = [{ name: "Twice a week", rules: weekly(1, 4) }, ...sampleTypes(12, TODAY, 1)];
  const actions = [];
  for (const [name, prepare] of Object.entries(ACTIONS)) {
    actions.push({
      name,
      time: await prepare(await signedInPage(browser, backend, types)),
      samples: [],
    });
  }
  // They take turns, so that noise hits all alike.
  for (let round = 0; round < ROUNDS; round++) {
    for (const { time, samples } of actions) samples.push(await time(round));
  }

  const medianOf = ({ samples }, kind) => median(samples.slice(WARM_UP).map((time) => time[kind]));
  const rows = actions.map((action) => [
    action.name,
    {
      "click to frame": medianOf(action, "frame"),
      "in month changes, frame": medianOf(action, "frame") / medianOf(actions[0], "frame"),
      "main thread": medianOf(action, "thread"),
      "in month changes, thread": medianOf(action, "thread") / medianOf(actions[0], "thread"),
    },
  ]);
  report("The year view at 13 types: median milliseconds", Object.fromEntries(rows));
  await backend.stop();
});
