// Finds where one table ends and the next begins, among rows that a page or a file runs together.
import { isGarbageName } from "../evidence";
import { fold } from "../grammar/tokenize";
import { COUNTS_HEADING, DISTRICT_HEADING, TYPE_HEADING, isBareRuleHeading } from "./headings";
import { knownHeadings } from "./layout";
import {
  type Row,
  filledCells,
  isDateCell,
  isMonthCell,
  isRuleCell,
  isWeekdayCell,
  lineCountOf,
} from "./rows";

const isLabel = (cell: string): boolean => {
  const heading = cell.length < 20 ? fold(cell) : "";
  return DISTRICT_HEADING.test(heading) || TYPE_HEADING.test(heading) || isBareRuleHeading(heading);
};

/** `isApart` is for a row below an empty line or a line of text. */
function isHeader(row: Row, isApart: boolean): boolean {
  const { cells } = row;
  if (cells.slice(0, 2).some(isLabel) && knownHeadings(row) > 1) return !cells.some(isRuleCell);
  const rest = cells.slice(1);
  const isOfMonths =
    rest.length > 2 && rest.every((cell) => cell.endsWith("月") && isMonthCell(cell));
  if (isOfMonths || !isApart) return isOfMonths;
  if (cells.length >= 5 && cells.every(isWeekdayCell)) return true;
  return (!cells[0] || isLabel(cells[0])) && !cells.some(isRuleCell);
}

function startsTable(row: Row, table: Row[], between: Row[]): boolean {
  const first = table[0] as Row;
  const last = table.at(-1) as Row;
  if (between.length === 0) {
    const isApart = row.line > last.line + lineCountOf(last.text);
    if (row.text === first.text || !isHeader(row, isApart)) return false;
    const [label = ""] = row.cells;
    const sharesCorner = table.length === 1 && label === first.cells[0];
    if (!isApart && (sharesCorner || COUNTS_HEADING.test(label))) return false;
    // A header may have several rows, so only one below the body starts a new table.
    const hasBody =
      table.length > 3 || last.cells.some(isRuleCell) || first.cells.some(isMonthCell);
    return hasBody || (isApart && row.written.length !== first.written.length);
  }
  const isShort = row.written.length < first.cells.length && isHeader(first, true);
  // Under a heading for types, a name by itself is a row whose days were merged with those above.
  const isUnderNewType =
    between.some(({ cells }) => isGarbageName(cells[0] ?? "")) &&
    !first.cells.some((cell) => TYPE_HEADING.test(fold(cell)));
  return (
    isHeader(row, true) ||
    (row.written.length !== first.written.length && !(isShort && between.length === 1)) ||
    isUnderNewType
  );
}

/** Each table is its rows, with the lines of text that interrupt it. Any other line stands alone. */
export function splitTables(rows: Row[]): (Row | Row[])[] {
  const found: (Row | Row[])[] = [];
  let table: Row[] | undefined;
  let between: Row[] = [];
  for (const row of rows) {
    const isOfTable =
      row.cells.length > 1 ||
      // A date with nothing beside it.
      (table && between.length === 0 && row.written.length > 1 && isDateCell(row.cells[0] ?? ""));
    if (
      !isOfTable ||
      (filledCells(row).length === 1 && !table && !isLabel(row.cells.at(-1) ?? ""))
    ) {
      between.push(row);
      continue;
    }
    if (table && !startsTable(row, table, between)) table.push(...between, row);
    else found.push(...between, (table = [row]));
    between = [];
  }
  return [...found, ...between];
}
