// A merged cell is saved as its text and then empty cells. These give each cell its text back.
import { has } from "../grammar/shape";
import { fold } from "../grammar/tokenize";
import { range } from "../lists";
import { DISTRICT_HEADING } from "./headings";
import type { Layout } from "./layout";
import { type Row, openingOf } from "./rows";

const namesDays = (cell: string): boolean =>
  has(openingOf(cell), "weekday", "letter", "short", "day", "date", "yearLast", "stamp");

/** A header of two rows becomes one: 資源 above 第2・4 is 資源（第2・4）. */
export function withOneHeader(rows: Row[]): Row[] {
  const districtIn = ({ cells }: Row): number =>
    cells.length > 1
      ? cells.findIndex((cell) => cell.length < 20 && DISTRICT_HEADING.test(fold(cell)))
      : -1;
  const at = rows.slice(0, 10).findIndex((row) => districtIn(row) >= 0);
  const [upper, lower] = [rows[at], rows[at + 1]];
  if (!upper || !lower || lower.cells[districtIn(upper)] || lower.cells.some(namesDays))
    return rows;
  let group = "";
  const cells = range(0, Math.max(upper.cells.length, lower.cells.length) - 1).map((column) => {
    const [top = "", bottom = ""] = [upper.cells[column], lower.cells[column]];
    group = top || group;
    if (!bottom) return top;
    return group ? `${group}（${bottom.replace(/^[(（](.*)[)）]$/, "$1")}）` : bottom;
  });
  return [...rows.slice(0, at), { ...upper, cells, written: cells }, ...rows.slice(at + 2)];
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
