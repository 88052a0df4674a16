// Judges what a column holds, from its heading and its first cells.
import { isGarbageName } from "../evidence";
import { has } from "../grammar/shape";
import { fold } from "../grammar/tokenize";
import { range, unique } from "../lists";
import {
  DISTRICT_HEADING,
  NOTE_HEADING,
  OTHER_HEADING,
  SUBDISTRICT_HEADING,
  HOLIDAY_HEADING,
  isOtherDaysHeading,
} from "./headings";
import { type Row, openingOf } from "./rows";

/** `heading` is folded, and `cells` are the filled ones of the first rows. */
export type Column = { at: number; heading: string; cells: string[] };

export const widthOf = (rows: Row[]): number =>
  Math.max(0, ...rows.map(({ cells }) => cells.length));

export function columnsOf(header: Row | undefined, body: Row[]): Column[] {
  return range(0, widthOf(header ? [header, ...body] : body) - 1).map((at) => ({
    at,
    heading: fold(header?.cells[at] ?? ""),
    cells: body.map(({ cells }) => cells[at] ?? "").filter(Boolean),
  }));
}

export const placesOf = (columns: Column[]): number[] => columns.map(({ at }) => at);

export function mostly({ cells }: Column, test: (cell: string) => boolean): boolean {
  const passing = new Set(unique(cells).filter(test));
  return cells.length > 0 && cells.filter((cell) => passing.has(cell)).length * 2 >= cells.length;
}

export const isGarbageCell = (cell: string): boolean => isGarbageName(cell.slice(0, 60));

export const holdsWords = ({ cells }: Column): boolean =>
  cells.some((cell) => has(openingOf(cell), "word"));

/** Its heading says that it holds neither types nor rules. */
export const isAside = ({ heading }: Column): boolean =>
  isOtherDaysHeading(heading) ||
  [OTHER_HEADING, NOTE_HEADING, HOLIDAY_HEADING, DISTRICT_HEADING, SUBDISTRICT_HEADING].some(
    (words) => words.test(heading),
  );

export const hasRepeats = ({ cells }: Column): boolean => unique(cells).length < cells.length;

/** The columns that make up a district's name. If the first is an address, a route is left out. */
export function districtColumnsOf(columns: Column[]): Column[] {
  const [first, ...later] = columns.filter(({ heading }) => DISTRICT_HEADING.test(heading));
  if (!first) return [];
  const isAddress = /地名|町名|住所/.test(first.heading);
  return [
    first,
    ...later.filter(({ heading }) => !isAddress || heading === first.heading),
    ...columns.filter(({ heading }) => SUBDISTRICT_HEADING.test(heading)),
  ];
}
