// Finds month grids by their numbers alone: 1 to 28 in rows of seven.
import { groupBy, range } from "../../lists";
import { areOnOneLine, boxAround, least, median, middleX, middleY, runsOf, widthOf } from "../box";
import { type Text, type Word, areOfOneSize, spaceBetween, wordOf, wordsOf } from "../text";

export type Lattice = {
  /** The column of the 1st, from 0. */
  firstColumn: number;
  /** By day: the numbers that stand in line with the rest of their week. */
  numbers: Map<number, Word>;
  /** From one week to the next. */
  pitch: number;
};

export type NumbersByValue = Map<number, Word[]>;

/** Of the first 28 days. A banner may hide those of the New Year. */
const FEWEST_DAYS = 23;

export const rowOf = (day: number, firstColumn: number): number =>
  Math.floor((firstColumn + day - 1) / 7);
export const columnOf = (day: number, firstColumn: number): number => (firstColumn + day - 1) % 7;

/** 24/31 may all but touch the 25 in the next cell. A year's digits are evenly spaced. */
function parted(digits: Text[]): Text[][] {
  const spaces = digits.slice(1).map((digit, at) => spaceBetween(digits[at] as Text, digit));
  const narrowest = least(spaces, (space) => space) ?? 0;
  return runsOf(digits, (a, b) => areOfOneSize(a, b) && spaceBetween(a, b) < narrowest + 0.08);
}

export function numbersOf(characters: Text[]): NumbersByValue {
  const digits = characters.filter(({ text }) => /\d/.test(text));
  const numbers = wordsOf(digits, 0.3).flatMap((word) => parted(word.characters).map(wordOf));
  return groupBy(numbers, ({ text }) => Number(text));
}

const areAlike = (a: Text, b: Text): boolean =>
  Math.max(a.size, b.size) < 1.6 * Math.min(a.size, b.size);

/** Seven numbers in a row that count up from `first`. */
function weekFrom(first: Word, all: NumbersByValue): Word[] | undefined {
  const week = [first];
  while (week.length < 7) {
    const last = week.at(-1) as Word;
    const beside = (all.get(Number(last.text) + 1) ?? []).filter(
      (next) => next.left > last.left && areOnOneLine(last, next) && areAlike(last, next),
    );
    const next = least(beside, ({ left }) => left);
    if (!next) return undefined;
    week.push(next);
  }
  return week;
}

function latticeAround(week: Word[], all: NumbersByValue): Lattice | undefined {
  const steps = week.slice(1).map((number, at) => middleX(number) - middleX(week[at] as Word));
  const narrowest = Math.min(...steps);
  // Sundays and Saturdays may have narrow columns.
  if (Math.max(...steps) > 5 * narrowest) return undefined;

  /** The nearest number in the column of `from` that is so many weeks later, and its distance for each week. */
  function inColumn(from: Word, weeks: number) {
    const found = (all.get(Number(from.text) + 7 * weeks) ?? [])
      .filter(
        (number) =>
          Math.abs(middleX(number) - middleX(from)) < narrowest / 2 && areAlike(from, number),
      )
      .map((number) => ({ number, pitch: (middleY(number) - middleY(from)) / weeks }))
      .filter(({ pitch }) => pitch > 0.8 * from.size);
    return least(found, ({ pitch }) => pitch);
  }

  const pitch = median(week.flatMap((number) => inColumn(number, -1)?.pitch ?? []));
  const others = week
    .flatMap((number) => [-3, -2, -1, 1, 2, 3].flatMap((weeks) => inColumn(number, weeks) ?? []))
    .filter((found) => found.pitch < 1.8 * pitch)
    .map(({ number }) => number)
    .filter(({ text }) => Number(text) >= 1 && Number(text) <= 31);

  const firstColumn = (29 - Number(week[0]?.text)) % 7;
  const rows = groupBy([...week, ...others], ({ text }) => rowOf(Number(text), firstColumn));
  const numbers = new Map<number, Word>();
  // A sixth week is often squeezed in elsewhere, so it is looked for once the cells are known.
  for (const row of range(0, 4).map((at) => rows.get(at) ?? [])) {
    const y = median(row.map(middleY));
    for (const number of row) {
      if (Math.abs(middleY(number) - y) < number.size / 2) numbers.set(Number(number.text), number);
    }
  }
  const found = range(1, 28).filter((day) => numbers.has(day));
  return found.length >= FEWEST_DAYS ? { firstColumn, numbers, pitch } : undefined;
}

export function latticesOf(all: NumbersByValue): Lattice[] {
  // A week that starts on the 9th to the 22nd holds no day of a neighbouring month.
  const weeks = range(9, 22)
    .flatMap((day) => all.get(day) ?? [])
    .map((first) => weekFrom(first, all))
    .filter((week) => week !== undefined);
  const taken = new Set<Word>();
  const lattices: Lattice[] = [];
  // A week that strays into the month beside it is wider than a true one.
  for (const week of weeks.sort((a, b) => widthOf(boxAround(a)) - widthOf(boxAround(b)))) {
    const lattice = week.some((number) => taken.has(number)) ? undefined : latticeAround(week, all);
    if (!lattice) continue;
    for (const number of lattice.numbers.values()) taken.add(number);
    lattices.push(lattice);
  }
  return lattices;
}
