import { type IsoDate, type Schedule, daysFrom, plusDays, weekdayOf } from "@garbage/recurrence";

/** Fewer dates than this in other weeks are moved days, not a slip. */
const LEAST_RUN = 3;

/** Stretches of dates that are each one cycle after the last. */
function runsOf(dates: IsoDate[], gaps: number[], length: number): IsoDate[][] {
  const runs: IsoDate[][] = [];
  for (const [at, date] of dates.entries()) {
    if (gaps[at - 1] === length) runs.at(-1)?.push(date);
    else runs.push([date]);
  }
  return runs.filter((run) => run.length >= LEAST_RUN);
}

/** Finds a cycle with slips: ascending dates that shift to other weeks part of the way through. */
export function slippedCycle(dates: IsoDate[]): Pick<Schedule, "rules" | "slips"> | undefined {
  const gaps = dates.slice(1).map((date, at) => daysFrom(dates[at] as IsoDate, date));
  const length = [...gaps].sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? 0;
  const everyWeeks = length / 7;
  if (everyWeeks !== 2 && everyWeeks !== 3 && everyWeeks !== 4) return undefined;
  const runs = runsOf(dates, gaps, length);
  const anchorDate = runs[0]?.[0];
  if (!anchorDate) return undefined;

  const slips: Schedule["slips"] = {};
  for (const [at, run] of runs.slice(1).entries()) {
    const lastTurn = runs[at]?.at(-1) as IsoDate;
    const to = run[0] as IsoDate;
    const gap = daysFrom(lastTurn, to);
    // A shift to another weekday is a new pattern, not a slip.
    if (gap % 7 !== 0) return undefined;
    if (gap % length !== 0) slips[plusDays(lastTurn, length)] = { to, anchorDate };
  }
  if (Object.keys(slips).length === 0) return undefined;
  return {
    rules: [{ kind: "biweekly", weekdays: [weekdayOf(anchorDate)], anchorDate, everyWeeks }],
    slips,
  };
}
