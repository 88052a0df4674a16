// Makes tidy rows of a table's records, and tells what a cell holds.
import Papa from "papaparse";

import { remembering } from "../deferred";
import { has } from "../grammar/shape";
import { type Token, fold, isKind, tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS } from "../leaflet";
import { closedUp, tidy } from "../names";
import type { Source } from "../problem";
import { BLANK, FILE_LABEL, NAME_WRAP } from "../vocabulary";

/** Cells are tidy, and none is empty at the end. The columns of an uneven row cannot be trusted. */
export type Row = Source & { cells: string[]; written: string[]; isUneven: boolean };

const DITTO = /^\s*(?:〃|同上)\s*$/;
/** Headings are spaced out to fill their column, as names are: 地 区. */
const SPACED_HEADING = /^[地町区住種品収回曜備](?: [一-龠]){1,4}$/;

function cellOf(written: string): string {
  const cell = closedUp(tidy(written.split(NAME_WRAP).join("").replace(FILE_LABEL, "")));
  if (SPACED_HEADING.test(cell)) return cell.replaceAll(" ", "");
  return cell.length < 20 && BLANK.test(fold(cell)) ? "" : cell;
}

export const lineCountOf = (text: string): number => text.split("\n").length;

type Origin = { firstLine: number; delimiter: string; damaged?: Set<number | undefined> };

/** Leaves out rows with nothing in them. */
export function rowsOf(records: string[][], { firstLine, delimiter, damaged }: Origin): Row[] {
  const tidied = remembering(cellOf);
  let next = firstLine;
  let above: string[] = [];
  return records.flatMap((raw, at) => {
    const whole = raw.join(delimiter);
    const line = next;
    next += lineCountOf(whole);
    const written = raw.map((cell, column) => (DITTO.test(cell) && above[column]) || cell);
    const cells = written.map(tidied);
    while (cells.at(-1) === "") cells.pop();
    if (cells.length === 0) return [];
    above = written;
    return [{ line, text: whole, cells, written, isUneven: damaged?.has(at) ?? false }];
  });
}

export function rowsIn(text: string, delimiter: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  return rowsOf(data, { firstLine: 1, delimiter, damaged: new Set(errors.map(({ row }) => row)) });
}

/** The row with other cells, as when a table is turned into a shape that can be read. */
export function withCells(row: Row, written: string[]): Row {
  const cells = [...written];
  while (cells.at(-1) === "") cells.pop();
  return { ...row, text: cells.join(" "), cells, written };
}

export function isTooLarge(records: string[][]): boolean {
  const filled = records.flatMap((cells) => cells.filter(Boolean));
  const length = filled.reduce((sum, cell) => sum + cell.length, 0);
  return filled.length > LEAFLET_LIMITS.cells || length > LEAFLET_LIMITS.tableLength;
}

export const filledCells = ({ cells }: Row): string[] => cells.filter(Boolean);

/** A row that is no part of the grid, such as a title or a notice, as a line of text. */
export const asLine = (row: Row): Source => ({
  line: row.line,
  text: filledCells(row).length === 1 ? (filledCells(row)[0] as string) : row.text,
});

/** The start of a cell is enough to tell what it holds. */
export const openingOf = (cell: string): Token[] =>
  tokenize(cell.slice(0, 48)).filter(
    (token) => !isKind(token, "filler", "open", "close", "label", "stop"),
  );

export function isRuleCell(cell: string): boolean {
  // The heading of a date's column, and not Monday and Sunday.
  if (!cell || cell.startsWith("月日")) return false;
  const tokens = openingOf(cell);
  const firstWord = tokens.findIndex((token) => token.kind === "word");
  const head = firstWord < 0 ? tokens : tokens.slice(0, firstWord);
  return has(
    head,
    "weekday",
    "letter",
    "short",
    "daily",
    "ordinal",
    "th",
    "cycle",
    "day",
    "date",
    "yearLast",
    "stamp",
  );
}

const isOnlyNumbers = (cell: string): boolean =>
  openingOf(cell).every((token) => isKind(token, "number", "and", "comma"));

/** Under the heading 収集月, "6・12" is 6・12月. */
export const asMonths = (cell: string): string => (isOnlyNumbers(cell) ? `${cell}月` : cell);

/** Under the heading 週, "1・3" is 第1・3. */
export const asWeeks = (cell: string): string => (isOnlyNumbers(cell) ? `第${cell}` : cell);

export function isWeekdayCell(cell: string): boolean {
  const tokens = openingOf(cell);
  return tokens.length === 1 && has(tokens, "weekday", "letter");
}

export function isMonthCell(cell: string): boolean {
  if (cell.length > 20) return false;
  const tokens = openingOf(cell);
  return tokens.length === 1 && has(tokens, "month");
}

export function isDateCell(cell: string): boolean {
  const tokens = openingOf(cell).filter(
    (token) => !isKind(token, "weekday", "letter", "time", "comma"),
  );
  return tokens.length === 1 && has(tokens, "date", "yearLast", "stamp");
}
