// Cuts a page's month grids into cells, and gives each day its text. Which month it is comes later.
import { groupBy, range } from "../../lists";
import { type Box, boxAround, holdsMiddleOf, least, median, runsOf } from "../box";
import type { DrawnPage } from "../file/pages";
import type { Ruling } from "../ruling";
import { type Text, type Word, linesInCell, spaceBetween, wordOf, wordsOf } from "../text";
import { isTypeName } from "../wording";
import { bordersOf } from "./borders";
import {
  type Lattice,
  type NumbersByValue,
  columnOf,
  latticesOf,
  numbersOf,
  rowOf,
} from "./lattice";
import { type Look, lookOf } from "./looks";
import { type WeekdayHeads, headsOver, weekdayHeadsOf } from "./weekday-heads";

export type GridCell = {
  /** Two where a sixth week is squeezed into the fifth: 24/31. */
  days: number[];
  /** Its words, in reading order. */
  texts: string[];
  /** Lines that run through this cell and others. */
  banners: string[];
  look: Look;
};

export type Grid = Box & {
  firstColumn: number;
  /** Of the first column, if the weekdays are there as text. */
  firstWeekday?: number;
  /** The last day that has a number. */
  length: number;
  numberSize: number;
  cells: GridCell[];
  /** Words where no day is: in blank cells, and just above the first week. */
  strays: string[];
  /** The characters of its days and its weekdays. */
  characters: Text[];
};

type Page = DrawnPage & { ink: Uint8Array; ruling: Ruling };
type Cell = Box & { days: number[] };

/** Gives the cells their days, and returns the numbers that it found in them. */
function placeDays(rows: Cell[][], lattice: Lattice, all: NumbersByValue, size: number): Word[] {
  const placed: Word[] = [];
  for (const day of range(1, 31)) {
    const row = rowOf(day, lattice.firstColumn);
    const numberIn = (cell: Cell): Word | undefined =>
      least(
        (all.get(day) ?? []).filter(
          (number) => number.size > 0.4 * size && holdsMiddleOf(cell, number),
        ),
        (number) => -number.size,
      );
    // A day of a sixth week shares the cell above, has its own, or fills a blank of the first week.
    const places = (row === 5 ? [4, 5, 0] : [row]).flatMap(
      (at) => rows[at]?.[columnOf(day, lattice.firstColumn)] ?? [],
    );
    const cell = day <= 28 ? places[0] : places.find(numberIn);
    if (!cell) break;
    cell.days.push(day);
    const number = numberIn(cell);
    if (number) placed.push(number);
  }
  return placed;
}

/** Lines that cross a border with no wider space there than elsewhere. Two names that touch are no such line. */
function bannersOf(characters: Text[], cellOf: Map<Text, Cell>): Word[] {
  return wordsOf(characters, 0.6).flatMap(({ characters: line }) => {
    const spaces = line.flatMap((character, at) => {
      const previous = line[at - 1];
      return previous && cellOf.get(previous) === cellOf.get(character)
        ? spaceBetween(previous, character)
        : [];
    });
    const widest = Math.max(0, median(spaces) || 0) + 0.08;
    return runsOf(line, (a, b) => cellOf.get(a) === cellOf.get(b) || spaceBetween(a, b) <= widest)
      .filter((run) => {
        const parts = runsOf(run, (a, b) => cellOf.get(a) === cellOf.get(b));
        return parts.length > 1 && !parts.every((part) => isTypeName(wordOf(part).text));
      })
      .map(wordOf);
  });
}

/** English keeps its spaces. In Japanese, a space parts two names. */
const textsOf = (characters: Text[]): string[] =>
  linesInCell(characters).flatMap(({ text }) => text.split(/(?<![a-z]) | (?![a-z])/i));

function gridOf(
  lattice: Lattice,
  heads: WeekdayHeads | undefined,
  all: NumbersByValue,
  words: Word[],
  page: Page,
): Grid {
  const borders = bordersOf(lattice, heads?.heads ?? [], words, page.ruling);
  const rowAt = (top: number, bottom: number): Cell[] =>
    range(0, 6).map((column) => ({
      left: borders.columns[column] ?? 0,
      right: borders.columns[column + 1] ?? 0,
      top,
      bottom,
      days: [],
    }));
  const rows = range(0, 5).map((row) => rowAt(borders.rows[row] ?? 0, borders.rows[row + 1] ?? 0));
  const [top = 0] = borders.rows;
  const cells = [...rowAt(heads?.bottom ?? top - lattice.pitch / 2, top), ...rows.flat()];

  const numberSize = median([...lattice.numbers.values()].map(({ size }) => size));
  const digits = new Set(
    placeDays(rows, lattice, all, numberSize).flatMap(({ characters }) => characters),
  );
  const area = boxAround(cells);
  const cellOf = new Map<Text, Cell>();
  for (const character of page.characters) {
    const cell =
      holdsMiddleOf(area, character) && cells.find((own) => holdsMiddleOf(own, character));
    if (cell && !digits.has(character) && !heads?.heads.includes(character))
      cellOf.set(character, cell);
  }

  const banners = bannersOf([...cellOf.keys()], cellOf);
  const inBanner = new Set(banners.flatMap(({ characters }) => characters));
  const contents = groupBy(cellOf.keys(), (character) => cellOf.get(character));
  const textsIn = (cell: Cell): string[] =>
    textsOf((contents.get(cell) ?? []).filter((character) => !inBanner.has(character)));
  const days = cells.filter((cell) => cell.days.length > 0);
  return {
    ...boxAround(days),
    firstColumn: lattice.firstColumn,
    firstWeekday: heads?.firstWeekday,
    length: Math.max(...days.flatMap((cell) => cell.days)),
    numberSize,
    cells: days.map((cell) => ({
      days: cell.days,
      texts: textsIn(cell),
      banners: banners
        .filter(({ characters }) => characters.some((own) => cellOf.get(own) === cell))
        .map(({ text }) => text),
      look: lookOf(page.picture, page.ink, cell),
    })),
    // A blank cell with a number shows a day of the month before or after.
    strays: cells
      .filter((cell) => cell.days.length === 0 && cell.top < boxAround(days).bottom - 1)
      .map(textsIn)
      .filter((texts) => !/\d/.test(texts.join()))
      .flat(),
    characters: [
      ...digits,
      ...(heads?.heads ?? []),
      ...days.flatMap((cell) => contents.get(cell) ?? []),
    ].filter((character) => !inBanner.has(character)),
  };
}

/** `weekdayRows` also counts those over grids whose numbers could not be read. */
export function gridsOf(page: Page): { grids: Grid[]; weekdayRows: number } {
  const all = numbersOf(page.characters);
  const words = wordsOf(
    page.characters.filter(({ text }) => !/\d/.test(text)),
    0.2,
  );
  const heads = weekdayHeadsOf(page.characters, words);
  const grids = latticesOf(all).map((lattice) =>
    gridOf(lattice, headsOver(lattice, heads), all, words, page),
  );
  return { grids, weekdayRows: heads.length };
}
