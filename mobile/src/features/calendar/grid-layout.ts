// The sizes of the month grid, worked out before it is drawn so that nothing jumps afterwards.
import type { DayFacts, Week } from "./day-facts";
import { sum } from "./name-lines";

export const DOT_GAP = 1.5;
export const NUMBER_SIZE = 24;
export const CELL_BORDER = 1;
export const NAME_GAP = 2;
/** What a day takes besides its dots or names: its number, its border and the line above it. */
const DAY_FRAME = NUMBER_SIZE + 2 * CELL_BORDER + 3;
/** Keeps one day's dots well clear of the next day's. */
export const DOT_MARGIN = 2.5;
const LEAST_WEEK = 44;
const MOST_DOT_ROWS = 4;

/** Largest first. Below the last, shapes and fills can no longer be told apart. */
const SMALLEST_DOT = 8;
const DOT_SIZES = [15, 12, 10, SMALLEST_DOT];

export type NameLayout = { fontSize: number; lineHeight: number; lines: Map<string, string[]> };

/** `names` is there when days are to show names instead of dots. */
export type GridLayout = {
  dayWidth: number;
  height: number;
  numberFont: number;
  names: NameLayout | undefined;
};

const fitting = (length: number, size: number): number =>
  Math.floor((length + DOT_GAP) / (size + DOT_GAP));

const dotsWidth = (dayWidth: number): number => dayWidth - 2 * (CELL_BORDER + DOT_MARGIN);

/** The largest dots that fit all of a day's types. If none do, the last row ends in a "+N". */
export function layOutDots(
  count: number,
  dayWidth: number,
  dayHeight: number,
): { size: number; shown: number } {
  const capacity = (size: number): number =>
    fitting(dotsWidth(dayWidth), size) * fitting(dayHeight - DAY_FRAME, size);
  const size = DOT_SIZES.find((candidate) => capacity(candidate) >= count);
  if (size) return { size, shown: count };
  return { size: SMALLEST_DOT, shown: Math.max(0, capacity(SMALLEST_DOT) - 3) };
}

/** Equal shares of `total`, except that a crowded week takes what the others can spare. */
export function shareHeight(needs: number[], total: number, least: number): number[] {
  const wanted = needs.map((need) => Math.max(least, need));
  if (sum(wanted) > total) {
    const part = (total - least * needs.length) / (sum(wanted) - least * needs.length);
    return wanted.map((need) => least + (need - least) * part);
  }
  let [left, weeks] = [total, needs.length];
  for (const need of [...wanted].sort((a, b) => b - a)) {
    if (need <= left / weeks) break;
    [left, weeks] = [left - need, weeks - 1];
  }
  return wanted.map((need) => Math.max(need, left / weeks));
}

function heightNeeded({ due }: DayFacts, { dayWidth, names }: GridLayout): number {
  if (names) {
    const lines = sum(due.map(({ name }) => names.lines.get(name)?.length ?? 1));
    return DAY_FRAME + NAME_GAP + lines * names.lineHeight + due.length * (NAME_GAP + 2);
  }
  const rows = Math.ceil(due.length / fitting(dotsWidth(dayWidth), SMALLEST_DOT));
  return DAY_FRAME + Math.min(MOST_DOT_ROWS, rows) * (SMALLEST_DOT + DOT_GAP) - DOT_GAP;
}

/** With dots every month is equally tall. With names it grows until all of them fit. */
export function weekHeights(weeks: Week[], layout: GridLayout): number[] {
  const needs = weeks.map((week) =>
    Math.max(LEAST_WEEK, ...week.map((day) => (day ? heightNeeded(day, layout) : 0))),
  );
  const total = layout.names ? Math.max(layout.height, sum(needs)) : layout.height;
  return shareHeight(needs, total, LEAST_WEEK);
}
