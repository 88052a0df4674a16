// Which month each grid of a page is. The column of its 1st, its length, its heading, its place among
// the others and the years that the page names must all agree.
import { type IsoDate, type MonthIndex, monthAt, monthIndexOf } from "@garbage/recurrence";

import { YEAR, yearFirst } from "../../grammar/numbers";
import { fold } from "../../grammar/tokenize";
import { range, unique } from "../../lists";
import { boxAround, gapBetween, heightOf, least, middleX } from "../box";
import { type Text, linesOf } from "../text";
import { PROSE } from "../wording";
import type { Grid } from "./grids";

export type DatedGrid = { grid: Grid; month: MonthIndex };

type NamedYear = { year: number; isFiscal: boolean; month?: number };

const ENGLISH_MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const NAMED_YEAR = new RegExp(
  `(?<![a-z\\d])(${YEAR})(?:\\(\\d{4}\\))?(?:(?![\\d年円-])|年(?:\\(\\d{4}年?\\))?(度)?(?:(\\d\\d?)月)?)`,
  "g",
);

/** The month that a phrase heads, from 1. */
function monthIn({ text, size }: Text, grid: Grid): number | undefined {
  const plain = fold(text);
  if (PROSE.test(plain) || /[~日]/.test(plain)) return undefined;
  const isLarge = size > 1.2 * grid.numberSize;
  const digits =
    /(?<!\d)(\d\d?) ?月/.exec(plain)?.[1] ??
    (isLarge ? /^\d\d?(?!\d)/.exec(plain)?.[0] : undefined);
  const month = Number(digits ?? ENGLISH_MONTHS.indexOf(plain.slice(0, 3)) + 1);
  return month >= 1 && month <= 12 ? month : undefined;
}

/** Of the months that are named nearer to this grid than to another, the one in the largest print. */
function headingOf(grid: Grid, grids: Grid[], phrases: Text[]): number | undefined {
  const headings = phrases.filter((phrase) => {
    if (gapBetween(phrase, grid) > heightOf(grid) / 2 || !monthIn(phrase, grid)) return false;
    const notAbove = grids.filter((other) => phrase.top < other.bottom - heightOf(other) / 3);
    return least(notAbove, (other) => gapBetween(phrase, other)) === grid;
  });
  const heading = least(headings, ({ size }) => -size);
  return heading && monthIn(heading, grid);
}

const yearsNamedIn = (phrases: Text[]): NamedYear[] =>
  phrases.flatMap(({ text }) =>
    Array.from(
      fold(text)
        .replace(/(?<!\w) | (?!\w)/g, "")
        .matchAll(NAMED_YEAR),
      ([, year = "", fiscal, month]) => ({
        year: yearFirst(year)[0] ?? 0,
        isFiscal: fiscal !== undefined,
        month: month === undefined ? undefined : Number(month),
      }),
    ),
  );

function agreesWith({ year, isFiscal, month }: NamedYear, months: number[]): boolean {
  const january = year * 12;
  if (isFiscal)
    return (
      months.filter((own) => own >= january + 3 && own < january + 15).length > months.length / 2
    );
  if (month) return months.includes(january + month - 1);
  // A year alone is printed at the first month, and again at January.
  return Math.floor(Math.min(...months) / 12) === year || months.includes(january);
}

/** Row by row, column by column, and each half of a spread by itself. */
function ordersOf(grids: Grid[]): Grid[][] {
  const byRows = linesOf(grids).flat();
  const turned = grids.map((grid) => ({
    grid,
    left: grid.top,
    right: grid.bottom,
    top: grid.left,
    bottom: grid.right,
  }));
  const middle = middleX(boxAround(grids));
  return [
    byRows,
    linesOf(turned)
      .flat()
      .map(({ grid }) => grid),
    [
      ...byRows.filter((grid) => middleX(grid) < middle),
      ...byRows.filter((grid) => middleX(grid) >= middle),
    ],
  ];
}

function fits({ grid, month }: DatedGrid, weekStart: number): boolean {
  const { length, firstWeekday } = monthAt(month);
  // A banner about the year's end often hides December's last numbers.
  const hasLength = grid.length === length || month % 12 === 11;
  return hasLength && firstWeekday === (grid.firstColumn + (grid.firstWeekday ?? weekStart)) % 7;
}

const monthsOf = (dating: DatedGrid[]): number[] => dating.map(({ month }) => month);

/** Every way to give the grids months, from one of `starts` on, that fits their shapes and headings. */
function possibleDatings(grids: Grid[], phrases: Text[], starts: number[]): DatedGrid[][] {
  const headings = new Map(grids.map((grid) => [grid, headingOf(grid, grids, phrases)]));
  const inSequence = ordersOf(grids).flatMap((order) =>
    starts.map((start) => grids.map((grid) => ({ grid, month: start + order.indexOf(grid) }))),
  );
  const byHeading = starts.map((start) =>
    grids.flatMap((grid) => {
      const month = range(start, start + 11).find((own) => (own % 12) + 1 === headings.get(grid));
      return month ? { grid, month } : [];
    }),
  );
  const possible = [...inSequence, ...byHeading].filter((dating) => {
    const misheaded = dating.filter(
      ({ grid, month }) => headings.get(grid) && headings.get(grid) !== (month % 12) + 1,
    );
    return (
      unique(monthsOf(dating)).length === grids.length &&
      misheaded.length <= grids.length / 6 &&
      [0, 1].some((weekStart) => dating.every((dated) => fits(dated, weekStart)))
    );
  });
  return [...new Map(possible.map((dating) => [monthsOf(dating).join(), dating])).values()];
}

/** `title` holds the phrases of the file's first page, and `previous` the last month of the page before. */
export type DatingClues = { title: Text[]; previous?: number; today: IsoDate };

/** In the order of their months. Undefined unless one dating is better founded than every other. */
export function dateGrids(
  grids: Grid[],
  phrases: Text[],
  { title, previous, today }: DatingClues,
): DatedGrid[] | undefined {
  const now = monthIndexOf(today);
  const named = [
    ...yearsNamedIn(phrases),
    ...yearsNamedIn(title).filter(({ isFiscal }) => isFiscal),
  ];
  // Without its weekdays, a grid that starts on Monday looks like last year's that starts on Sunday.
  const mayBeAssumed =
    grids.some(({ firstWeekday }) => firstWeekday !== undefined) &&
    !named.some(({ isFiscal }) => isFiscal);

  function supportOf(months: number[]): number {
    const first = Math.min(...months);
    const isCurrent = first <= now + 12 && Math.max(...months) > now - 12;
    const evidence =
      named.filter((year) => agreesWith(year, months)).length + Number(first - 1 === previous);
    // The current year counts for more than a year named once in passing, as in "since 2020".
    return evidence + (mayBeAssumed && isCurrent ? 1.5 : 0);
  }

  const [best, second] = possibleDatings(grids, phrases, range(now - 10 * 12, now + 3 * 12))
    .map((dating) => ({ dating, support: supportOf(monthsOf(dating)) }))
    .sort((a, b) => b.support - a.support);
  if (!best || best.support <= (second?.support ?? 0)) return undefined;
  return best.dating.sort((a, b) => a.month - b.month);
}
