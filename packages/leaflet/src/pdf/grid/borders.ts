// Where a grid's cells begin and end. A number may stand anywhere in its cell, so ruled lines decide.
// Without them, a day's words are taken to stand under or after its number.
import { range } from "../../lists";
import { type Box, boxAround, least, median, middleX, overlapX, overlapY } from "../box";
import type { Ruling, Stroke } from "../ruling";
import type { Text } from "../text";
import { type Lattice, columnOf, rowOf } from "./lattice";

/** Eight positions from left to right, and seven from the top down. The last rows may hold no days. */
export type Borders = { columns: number[]; rows: number[] };

type Stretch = { from: number; to: number };

/** The lines that lie within `place` and run along most of `length`. */
function linesWithin(strokes: Stroke[], place: Stretch, length: Stretch): number[] {
  const isLong = ({ from, to }: Stroke): boolean =>
    Math.min(to, length.to) - Math.max(from, length.from) > 0.8 * (length.to - length.from);
  return strokes
    .filter((stroke) => place.from <= stroke.at && stroke.at <= place.to && isLong(stroke))
    .map(({ at }) => at);
}

/** The first of the positions that cuts the fewest words. */
function clearest(positions: number[], words: Stretch[]): number | undefined {
  return least(
    positions,
    (at) => words.filter(({ from, to }) => from + 1 < at && at < to - 1).length,
  );
}

/** The usual place of the numbers in each row or column. One that is squeezed aside does not count. */
function bandsOf({ numbers, firstColumn }: Lattice, placeOf: typeof rowOf): (Box | undefined)[] {
  return range(0, 6).map((place) => {
    const own = [...numbers].filter(([day]) => placeOf(day, firstColumn) === place);
    const usual = (side: keyof Box): number => median(own.map(([, number]) => number[side]));
    if (own.length === 0) return undefined;
    return {
      left: usual("left"),
      top: usual("top"),
      right: usual("right"),
      bottom: usual("bottom"),
    };
  });
}

function columnBorders(lattice: Lattice, heads: Text[], words: Text[], ruling: Ruling): number[] {
  const bands = bandsOf(lattice, columnOf) as Box[];
  // Blank cells of the first and last week are often merged, so only the full weeks are asked.
  const full = boxAround(range(8, 22).flatMap((day) => lattice.numbers.get(day) ?? []));
  const linesIn = (from: number, to: number): number[] =>
    linesWithin(ruling.vertical, { from, to }, { from: full.top, to: full.bottom });
  const spans = words.map(({ left, right }) => ({ from: left, to: right }));

  const inner = range(1, 6).map((column) => {
    const before = bands[column - 1] as Box;
    const after = bands[column] as Box;
    const halfway = (middleX(heads[column - 1] ?? before) + middleX(heads[column] ?? after)) / 2;
    const gap = range(Math.floor(before.right), Math.floor(after.left));
    const preferred = [
      ...gap.filter((x) => x >= halfway),
      ...gap.filter((x) => x < halfway).reverse(),
    ];
    return linesIn(middleX(before), middleX(after)).at(-1) ?? clearest(preferred, spans) ?? halfway;
  });

  const [second = 0] = inner;
  const seventh = inner.at(-1) ?? 0;
  const width = (seventh - second) / 5;
  const left = linesIn(second - 1.5 * width, middleX(bands[0] as Box)).at(-1);
  const isRuled = left !== undefined;
  const right = least(
    isRuled ? linesIn(middleX(bands[6] as Box), seventh + 1.5 * width) : [],
    (x) => Math.abs(x - seventh - 0.9 * width),
  );
  return [left ?? second - width, ...inner, right ?? seventh + width];
}

function rowBorders(lattice: Lattice, words: Text[], ruling: Ruling): number[] {
  const { numbers, pitch } = lattice;
  const all = boxAround([...numbers.values()]);
  const linesIn = (from: number, to: number): number[] =>
    linesWithin(ruling.horizontal, { from, to }, { from: all.left, to: all.right });
  const spans = words.map(({ top, bottom, size }) => ({
    from: top + size / 4,
    to: bottom - size / 4,
  }));

  const bands = bandsOf(lattice, rowOf);
  const tops = bands.map((band, row) => {
    if (!band) return undefined;
    const size = band.bottom - band.top;
    const from = bands[row - 1]?.bottom ?? band.bottom - pitch;
    const justAbove = range(Math.floor(band.top - size / 2), Math.floor(band.top)).reverse();
    const lowest = linesIn(from - size / 4, band.top + size / 2).at(-1);
    return lowest ?? clearest(justAbove, spans);
  });

  const borders: number[] = [];
  for (const top of tops) {
    const previous = borders.at(-1) ?? (tops[1] ?? 0) - 2 * pitch;
    const lines = linesIn(previous + 0.6 * pitch, previous + 1.8 * pitch);
    borders.push(top ?? least(lines, (y) => Math.abs(y - previous - pitch)) ?? previous + pitch);
  }
  return borders;
}

/** `heads` are the weekdays over the columns, if the grid has them as text. */
export function bordersOf(lattice: Lattice, heads: Text[], words: Text[], ruling: Ruling): Borders {
  const area = boxAround([...lattice.numbers.values()]);
  const inside = words.filter((word) => overlapX(word, area) > 0 && overlapY(word, area) > 0);
  return {
    columns: columnBorders(lattice, heads, inside, ruling),
    rows: rowBorders(lattice, inside, ruling),
  };
}
