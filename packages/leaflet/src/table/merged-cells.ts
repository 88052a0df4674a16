// A merged cell is saved as its text and then empty cells. These give each cell its text back.
import { has } from "../grammar/shape";
import { fold } from "../grammar/tokenize";
import { range } from "../lists";
import { saysHowOften } from "../text/block";
import {
  COUNTS_HEADING,
  DISTRICT_HEADING,
  TYPE_HEADING,
  isBareRuleHeading,
  namesType,
} from "./headings";
import { type Layout, knownHeadings } from "./layout";
import { type Row, isWeekdayCell, openingOf, withCells } from "./rows";

const namesDays = (cell: string): boolean =>
  has(openingOf(cell), "weekday", "letter", "short", "day", "date", "yearLast", "stamp");

/** 資源 above 第2・4 is 資源（第2・4）, and 収集曜日 above 可燃 is 可燃. */
function joinedHeading(top: string, bottom: string): string {
  if (saysHowOften(top) && namesType(fold(bottom))) return `${bottom}（${top}）`;
  const words = fold(top);
  const saysLittle = isBareRuleHeading(words) || (TYPE_HEADING.test(words) && !namesType(words));
  if (!top || top === bottom || saysLittle) return bottom;
  return `${top}（${bottom.replace(/^[(（](.*)[)）]$/, "$1")}）`;
}

const MOST_HEADER_ROWS = 4;

/** A header of several rows becomes one. Its first heading reaches down through all of them. */
export function withOneHeader(rows: Row[], joined = 1): Row[] {
  const districtIn = ({ cells }: Row): number =>
    cells.findIndex((cell) => cell.length < 20 && DISTRICT_HEADING.test(fold(cell)));
  const first = rows.slice(0, 10).filter(({ cells }) => cells.length > 1);
  const upper =
    first.find((row) => districtIn(row) >= 0) ?? first.find((row) => knownHeadings(row) > 0);
  const at = upper ? rows.indexOf(upper) : -1;
  const lower = rows[at + 1];
  if (!upper || !lower || joined === MOST_HEADER_ROWS) return rows;
  const corner = Math.max(0, districtIn(upper));
  const goesOn = !lower.cells[corner] || lower.cells[corner] === upper.cells[corner];
  const hasDays = ({ cells }: Row): boolean =>
    cells.some((cell) => namesDays(cell) && !namesType(fold(cell)));
  if (!goesOn || hasDays(upper) || hasDays(lower) || rows[at - 1]?.cells.some(isWeekdayCell))
    return rows;
  let group = "";
  const cells = range(0, Math.max(upper.cells.length, lower.cells.length) - 1).map((column) => {
    const top = upper.cells[column] ?? "";
    const bottom = lower.cells[column];
    group = top || group;
    return bottom ? joinedHeading(group, bottom) : top;
  });
  const whole = [...rows.slice(0, at), withCells(upper, cells), ...rows.slice(at + 2)];
  return withOneHeader(whole, joined + 1);
}

/** A row such as 収集回数, with 週2回 and 隔週 in the types' columns, becomes part of the header. */
export function withCountsInHeader(rows: Row[]): Row[] {
  const counts = rows.find(({ cells }) => COUNTS_HEADING.test(cells[0] ?? ""));
  const header =
    counts &&
    rows
      .slice(0, 10)
      .find(({ cells }) => cells.length > 1 && cells.slice(1).map(fold).some(namesType));
  if (!header || !counts.cells.slice(1).some(saysHowOften)) return rows;
  const cells = header.cells.map((cell, column) => {
    const count = counts.cells[column];
    return count && saysHowOften(count) ? `${cell}（${count}）` : cell;
  });
  return rows
    .filter((row) => row !== counts)
    .map((row) => (row === header ? withCells(row, cells) : row));
}

/** A town is named beside the first of its blocks only. */
export function withTownsCarriedDown(
  body: Row[],
  { districtColumns: [town = 0, block] }: Layout,
): Row[] {
  if (block === undefined) return body;
  let name = "";
  return body.map((row) => {
    name = row.cells[town] || name;
    if (!row.cells[block]) return row;
    return { ...row, cells: row.cells.map((cell, column) => (column === town ? name : cell)) };
  });
}
