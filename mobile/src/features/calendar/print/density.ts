// Chooses the text sizes that keep a month on one page. Lengths are in points. The page cannot
// measure itself, since Android runs no script when printing. So this estimates the worst case, in
// which every character is full-width.
import { textLength } from "@garbage/recurrence";

/** A little less than A4 within margins of 10 mm. */
export const PAGE = { width: 538, height: 770 };
/** The title, the weekdays, the key and a little slack. */
const PAGE_FRAME = 92;
export const DAY_HEAD = 22;
/** Within a day's padding and border. */
const DAY_WIDTH = 72;
export const WARNING_SIZE = 10;
/** In em. */
export const LINE = 1.3;
export const MARK = { size: 1.25, gap: 0.15 };
/** The size of a mark above its name, and of a mark with no name. */
export const LARGE_MARK = 24;
export const BARE_MARK = 11;

export type Density = {
  nameSize: number;
  noteSize: number;
  /** Each name stands under a large mark, and not beside a small one. */
  isStacked?: boolean;
  /** The notes follow one another in one paragraph. */
  isRunOn?: boolean;
  /** A note ends in "…" after this many lines. */
  noteLines?: number;
  /** A day with more types than this has marks without names. */
  mostNames?: number;
};

const SMALLEST = { nameSize: 6, noteSize: 6 };
const DENSEST: Density = { ...SMALLEST, noteLines: 1, mostNames: 0 };

/** The roomiest first. Nothing is left out until the text is at its smallest. */
const DENSITIES: Density[] = [
  { nameSize: 11.5, noteSize: 11, isStacked: true },
  { nameSize: 9.5, noteSize: 10 },
  { nameSize: 8.5, noteSize: 8.5 },
  { nameSize: 7.5, noteSize: 7.5 },
  { nameSize: 7.5, noteSize: 6 },
  { nameSize: 6, noteSize: 7.5 },
  SMALLEST,
  { ...SMALLEST, isRunOn: true },
  { ...SMALLEST, noteLines: 2 },
  { ...SMALLEST, noteLines: 1 },
  { ...SMALLEST, mostNames: 3, isRunOn: true },
  { ...SMALLEST, mostNames: 3, noteLines: 1 },
  DENSEST,
];

export type PageText = {
  /** For each week, each day's names. */
  weeks: string[][][];
  /** The legend's entries that have a note, and so a paragraph each. */
  noted: string[];
  /** The other entries, which share lines. */
  plain: string[];
  warning: string;
};

const sum = (numbers: number[]): number => numbers.reduce((total, next) => total + next, 0);

function textHeight(length: number, size: number, width: number, mostLines = Infinity): number {
  return Math.min(mostLines, Math.ceil(length / Math.floor(width / size))) * size * LINE;
}

function dayHeight(lengths: number[], density: Density): number {
  const { nameSize, isStacked, mostNames = Infinity } = density;
  if (lengths.length > mostNames) {
    return Math.ceil(lengths.length / Math.floor(DAY_WIDTH / BARE_MARK)) * BARE_MARK;
  }
  const width = isStacked ? DAY_WIDTH : DAY_WIDTH - (MARK.size + MARK.gap) * nameSize;
  const above = isStacked ? LARGE_MARK + 4 : 1;
  return sum(lengths.map((length) => above + textHeight(length, nameSize, width)));
}

/** The mark and the spaces of a legend's entry, in characters. */
const ENTRY_EXTRA = 3;

export function densityOf(page: PageText): Density {
  const weeks = page.weeks.map((week) => week.map((names) => names.map(textLength)));
  const noted = page.noted.map((entry) => textLength(entry) + ENTRY_EXTRA);
  const plain = sum(page.plain.map((entry) => textLength(entry) + 2 * ENTRY_EXTRA));
  const warnings = page.warning.split("\n").map(textLength);

  const heightAt = (density: Density): number =>
    sum([
      ...warnings.map((length) => textHeight(length, WARNING_SIZE, PAGE.width)),
      ...weeks.map(
        (week) => DAY_HEAD + 1 + Math.max(...week.map((day) => dayHeight(day, density))),
      ),
      ...(density.isRunOn ? [sum(noted)] : noted).map(
        (length) => 1 + textHeight(length, density.noteSize, PAGE.width, density.noteLines),
      ),
      textHeight(plain, density.noteSize, PAGE.width),
    ]);
  return DENSITIES.find((density) => heightAt(density) <= PAGE.height - PAGE_FRAME) ?? DENSEST;
}
