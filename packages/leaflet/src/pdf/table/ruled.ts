// Turns the cells of a ruled table into the rows and lines that the page reader takes.
import { fold } from "../../grammar/tokenize";
import { ascending, groupBy, unique } from "../../lists";
import type { PagePart } from "../../page/read-page";
import { type Box, boxAround, holdsMiddleOf, runsOf } from "../box";
import { OTHER_EVENT, PROSE, isTypeName } from "../wording";
import { namesHeading, textOf } from "./cell-text";
import type { Cell } from "./cells";

export type PlacedPart = Box & { part: PagePart };

type TextCell = Cell & { text: string };

/** A merged cell stands in each place that it covers. */
type Row = (TextCell | undefined)[];

const MONTH = /^(?:\S{2,6}年)?\d\d?月$/;
const isMonth = (cell: TextCell | undefined): boolean =>
  MONTH.test(fold(cell?.text ?? "").replace(/\s/g, ""));

const ABOUT_DAYS = /収集|回収|曜|^日|区分|種[類別]|品目|申し?込|予約/;

const filled = (row: Row): TextCell[] => unique(row).filter((cell) => cell !== undefined);
const transposed = (rows: Row[]): Row[] =>
  rows[0]?.map((_, column) => rows.map((row) => row[column])) ?? [];

function rowsOf(cells: TextCell[], slack: number): Row[] {
  /** Just inside each edge at which a cell starts. */
  const startsOf = (side: "left" | "top"): number[] =>
    runsOf(ascending(cells.map((cell) => cell[side])), (a, b) => b - a <= 2 * slack).map(
      (edges) => Math.max(...edges) + slack,
    );
  const xs = startsOf("left");
  return startsOf("top").map((y) => {
    const own = cells.filter(({ top, bottom }) => top < y && y < bottom);
    return xs.map((x) => own.find(({ left, right }) => left < x && x < right));
  });
}

/** A long table is often printed in halves side by side, each under the same header. */
function sideBySide(cells: TextCell[], slack: number): TextCell[][] {
  for (const header of rowsOf(cells, slack).map(filled)) {
    const [first] = header;
    const starts = header.filter(({ text }) => text === first?.text);
    const width = header.length / starts.length;
    const repeats =
      starts.length > 1 && header.every(({ text }, at) => text === header[at % width]?.text);
    if (!repeats || isTypeName(first?.text ?? "") || !header.some(({ text }) => isTypeName(text)))
      continue;
    return [
      ...groupBy(
        cells,
        (cell) => starts.slice(1).filter(({ left }) => left <= cell.left + slack).length,
      ).values(),
    ];
  }
  return [cells];
}

/**
 * The types that a stack of header cells names, or "" over a column of deadlines. Undefined if it says
 * more, which may be a district.
 */
function headingOf(stack: TextCell[]): string | undefined {
  if (OTHER_EVENT.test(stack.at(-1)?.text ?? "")) return "";
  const names = stack.flatMap(namesHeading);
  const others = stack
    .filter((cell) => namesHeading(cell).length === 0)
    .map(({ text }) => text)
    .filter((text) => ![ABOUT_DAYS, PROSE, OTHER_EVENT].some((words) => words.test(text)));
  return names.length > 0 && others.length > 0 ? undefined : [...names, ...others].join("・");
}

/**
 * A table of months by types, made plain: its header may be a stack of cells with advice, and each
 * day may have a cell of its own. Undefined for any other table.
 */
function monthRows(rows: Row[]): string[][] | undefined {
  const monthColumn = transposed(rows).findIndex(
    (column) => filled(column).filter(isMonth).length >= 3,
  );
  if (monthColumn < 0) return undefined;
  const header = rows.slice(
    0,
    rows.findIndex((row) => isMonth(row[monthColumn])),
  );
  const headings = transposed(header).map((stack, at) => ({
    at,
    name: at > monthColumn ? headingOf(filled(stack)) : "",
  }));
  const types = runsOf(headings, (a, b) => a.name === b.name).filter(([{ name }]) => name);
  const months = groupBy(rows.slice(header.length), (row) => row[monthColumn]);
  if (
    types.length === 0 ||
    headings.some(({ name }) => name === undefined) ||
    ![...months.keys()].every(isMonth)
  )
    return undefined;
  const body = Array.from(months, ([month, own]) => [
    month?.text.replace(/\s/g, "") ?? "",
    ...types.map((columns) =>
      filled(columns.flatMap(({ at }) => own.map((row) => row[at])))
        .map(({ text }) => text)
        .join("・"),
    ),
  ]);
  return [["月", ...types.map(([{ name = "" }]) => name)], ...body];
}

/** A title or a notice that is drawn within the table's frame. */
function isCaption(row: Row): boolean {
  const widest = Math.max(...filled(row).map((cell) => row.filter((own) => own === cell).length));
  return filled(row).length <= 2 && widest >= 0.8 * row.length;
}

const linesIn = (rows: Row[]): PlacedPart[] =>
  filled(rows.flat()).flatMap((cell) =>
    cell.text.split("\n").map((text) => ({ ...boxAround([cell]), part: { text } })),
  );

/** The table between its captions, as `partsOf` gives it. */
function betweenCaptions(rows: Row[], partsOf: (body: TextCell[]) => PlacedPart[]): PlacedPart[] {
  const first = rows.findIndex((row) => !isCaption(row));
  if (first < 0) return linesIn(rows);
  const end = rows.findLastIndex((row) => !isCaption(row)) + 1;
  return [
    ...linesIn(rows.slice(0, first)),
    ...partsOf(filled(rows.slice(first, end).flat())),
    ...linesIn(rows.slice(end)),
  ];
}

/** Cells overlap where a line was missed or imagined, and then some text has no place in the rows. */
export const isMisruled = (cells: Cell[]): boolean =>
  cells.some((cell) =>
    cells.some(
      (other) =>
        other !== cell && cell.characters.some((character) => holdsMiddleOf(other, character)),
    ),
  );

export function partsOfTable(cells: Cell[], slack: number): PlacedPart[] {
  const all = rowsOf(
    cells.map((cell) => ({ ...cell, text: textOf(cell) })),
    slack,
  );
  return betweenCaptions(all, (body) =>
    sideBySide(body, slack).map((own) => {
      const rows = rowsOf(own, slack);
      const texts =
        monthRows(rows) ??
        monthRows(transposed(rows)) ??
        rows.map((row) => row.map((cell) => cell?.text ?? ""));
      return { ...boxAround(own), part: { rows: texts } };
    }),
  );
}
