// A table of months by types or districts, whose cells are days of the month: 5・19.
import { type IsoDate, monthNumberOf } from "@garbage/recurrence";

import type { DateContext } from "../grammar/date-context";
import { YEAR } from "../grammar/numbers";
import { fold, isKind } from "../grammar/tokenize";
import { unique } from "../lists";
import { DISTRICT_HEADING } from "./headings";
import { turned } from "./reshape";
import { type Row, isMonthCell, openingOf, withCells } from "./rows";

const FEWEST_MONTHS = 2;
const YEAR_CELL = new RegExp(`^${YEAR} ?年$`);

function hasMonthsDown(rows: Row[]): boolean {
  const grid = rows.slice(0, 30).filter(({ written }) => written.length > 1);
  return [0, 1].some((column) => {
    const months = grid.map(({ cells }) => cells[column] ?? "").filter(isMonthCell);
    return (
      months.length >= Math.max(FEWEST_MONTHS, grid.length - 4) &&
      unique(months).length === months.length
    );
  });
}

/** 1・3水 counts weeks, where 1・3(水) counts days. */
function isDayList(cell: string): boolean {
  const tokens = openingOf(cell);
  return (
    isKind(tokens[0], "number", "day") &&
    tokens.every((token) => isKind(token, "number", "day", "and", "comma", "weekday", "letter")) &&
    !/\d ?(?:[月火水木金土]|日曜)/.test(fold(cell))
  );
}

/** With no year, each date is the next one from today. That tears a table whose year is under way. */
function isUnderWay(months: string[], today: IsoDate): boolean {
  const numbers = months.map((month) => openingOf(month)[0]?.values[1]);
  const startsToday = today.endsWith("-01") && numbers[0] === monthNumberOf(today);
  return !startsToday && numbers.includes(monthNumberOf(today));
}

/** The table with one column of whole dates in place of the months. Null if their year is unknown. */
export function withMonthsJoined(written: Row[], { period, today }: DateContext): Row[] | null {
  const rows = hasMonthsDown(written) ? turned(written) : written;
  const at = rows
    .slice(0, 5)
    .findIndex(({ cells }) => cells.filter(isMonthCell).length >= FEWEST_MONTHS);
  const header = rows[at];
  if (!header) return written;
  const months = header.cells.map((cell, column) => {
    const above = rows[at - 1]?.cells[column] ?? "";
    if (!isMonthCell(cell)) return "";
    return YEAR_CELL.test(fold(above)) ? above + cell : cell;
  });
  const hasYears = months.some((month, column) => month && month !== header.cells[column]);
  const titles = rows.slice(0, hasYears ? at - 1 : at);
  const first = months.findIndex(Boolean);
  // The corner says 月, which is no Monday.
  const headings = header.cells.map((cell, column) =>
    column >= first || DISTRICT_HEADING.test(fold(cell)) ? cell : "",
  );
  const body = rows.slice(at + 1);
  const hasDayLists = body
    .slice(0, 30)
    .some(({ cells }) => cells.some((cell, column) => months[column] && isDayList(cell)));
  if (!hasDayLists) return [...titles, withCells(header, headings), ...body];
  const namesYear = period ?? openingOf(months[first] ?? "")[0]?.values[0];
  if (!namesYear && isUnderWay(months.filter(Boolean), today)) return null;

  const others = (cells: string[]): string[] =>
    months.flatMap((month, column) => (month ? [] : (cells[column] ?? "")));
  const joined = body.map((row) => {
    if (row.written.length === 1) return row;
    const dates = row.cells.flatMap((cell, column) => {
      if (!months[column] || !cell || /^(?:お?休み?|休止)$/.test(cell)) return [];
      if (isKind(openingOf(cell)[0], "date")) return cell;
      return `${months[column]} ${isDayList(cell) ? fold(cell).replace(/(\d+)日?/g, "$1日") : cell}`;
    });
    const isUneven =
      row.isUneven || row.written.length < months.length || row.cells.length > months.length;
    return { ...withCells(row, [...others(row.cells), dates.join("、")]), isUneven };
  });
  return [...titles, withCells(header, [...others(headings), "収集日"]), ...joined];
}
