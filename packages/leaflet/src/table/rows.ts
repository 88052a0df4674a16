import Papa from "papaparse";

import { has } from "../grammar/shape";
import { type Token, fold, isKind, tokenize } from "../grammar/tokenize";
import { closedUp, tidy } from "../names";
import type { Source } from "../problem";
import { BLANK, NAME_WRAP } from "../vocabulary";

/** Cells are tidy, and none is empty at the end. The columns of an uneven row cannot be trusted. */
export type Row = Source & { cells: string[]; written: string[]; isUneven: boolean };

const DITTO = /^\s*(?:〃|同上)\s*$/;

function cellOf(written: string): string {
  const cell = written && closedUp(tidy(written.split(NAME_WRAP).join("")));
  return cell && cell.length < 20 && BLANK.test(fold(cell)) ? "" : cell;
}

/** Leaves out rows with nothing in them. `limit` counts those too. */
export function rowsOf(text: string, delimiter: string, limit = 0): Row[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: limit });
  const damaged = new Set(errors.map(({ row }) => row));
  let next = 1;
  let above: string[] = [];
  return data.flatMap((raw, at) => {
    const whole = raw.join(delimiter);
    const line = next;
    next += whole.split("\n").length;
    const written = raw.map((cell, column) => (DITTO.test(cell) && above[column]) || cell);
    const cells = written.map(cellOf);
    while (cells.at(-1) === "") cells.pop();
    if (cells.length === 0) return [];
    above = written;
    return [{ line, text: whole, cells, written, isUneven: damaged.has(at) }];
  });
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
  if (cell.startsWith("月日")) return false;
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

/** Under the heading 週, "1・3" is 第1・3. */
export const asWeeks = (cell: string): string =>
  openingOf(cell).every((token) => isKind(token, "number", "and", "comma")) ? `第${cell}` : cell;

export function isWeekdayCell(cell: string): boolean {
  const tokens = openingOf(cell);
  return tokens.length === 1 && has(tokens, "weekday", "letter");
}

export function isDateCell(cell: string): boolean {
  const tokens = openingOf(cell).filter(
    (token) => !isKind(token, "weekday", "letter", "time", "comma"),
  );
  return tokens.length === 1 && has(tokens, "date", "yearLast", "stamp");
}
