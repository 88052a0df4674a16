import type { IsoDate } from "@garbage/recurrence";

import type { Day } from "../days";

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/**
 * The sets of months that agree with `days`, if one of their months has no collection: every second
 * month, a season that is over, and a pause after which collection goes on.
 */
export function seasonsOf(days: Day[], due: ReadonlySet<IsoDate>): number[][] {
  const on = new Set(days.filter(({ date }) => due.has(date)).map(({ month }) => month));
  const off = new Set(days.map(({ month }) => month).filter((month) => !on.has(month)));
  if (off.size === 0) return [];
  const seasons = [
    MONTHS.filter((month) => month % 2 === 0),
    MONTHS.filter((month) => month % 2 === 1),
    MONTHS.filter((month) => on.has(month)),
  ].filter(
    (months) =>
      on.size > 1 &&
      [...on].every((month) => months.includes(month)) &&
      !months.some((month) => off.has(month)),
  );
  return off.size < MONTHS.length ? [...seasons, MONTHS.filter((month) => !off.has(month))] : [];
}
