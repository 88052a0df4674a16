import { has } from "../grammar/shape";
import { fold } from "../grammar/tokenize";
import { range } from "../lists";
import { GARBAGE, OFFICE, TITLE } from "../vocabulary";
import {
  DISTRICT_HEADING,
  NOTE_HEADING,
  OTHER_HEADING,
  SUBDISTRICT_HEADING,
  TYPE_HEADING,
  isRuleHeading,
  namesType,
} from "./headings";
import { type Row, filledCells, isDateCell, isRuleCell, isWeekdayCell, openingOf } from "./rows";

/** What a row stands for, and which columns hold what. */
export type Layout = {
  rowIs: "district" | "date" | "type" | "week";
  header?: Row;
  /** The header's cells, folded. */
  headings: string[];
  firstBodyLine: number;
  ruleColumns: number[];
  districtColumns: number[];
  /** Of a row per type. */
  nameColumn: number;
};

const WIDEST = 2000;

const widthOf = (rows: Row[]): number =>
  Math.min(WIDEST, Math.max(0, ...rows.map(({ cells }) => cells.length)));
const cellsIn = (rows: Row[], column: number): string[] =>
  rows.map(({ cells }) => cells[column] ?? "").filter(Boolean);
const shareOf = (cells: string[], test: (cell: string) => boolean): number =>
  cells.filter(test).length / Math.max(1, cells.length);
const isGarbage = (cell: string): boolean => GARBAGE.test(fold(cell.slice(0, 60)));

/** A row of weekdays in their order, with names below it. */
function weekLayout(rows: Row[]): Layout | undefined {
  const at = rows.findIndex(({ cells }) => cells.some(isRuleCell));
  const [header, below] = [rows[at], rows[at + 1]];
  if (!header || !below || below.cells.slice(1).some(isRuleCell)) return undefined;
  const ruleColumns = range(0, widthOf([header]) - 1).filter((column) =>
    isWeekdayCell(header.cells[column] ?? ""),
  );
  const hasNames = ruleColumns.some((column) => isGarbage(below.cells[column] ?? ""));
  if (
    ruleColumns.length < 3 ||
    isGarbage(header.cells[0] ?? "") ||
    (!hasNames && ruleColumns.length < 7)
  )
    return undefined;
  const districtColumns = range(0, (ruleColumns[0] as number) - 1);
  return {
    rowIs: "week",
    header,
    headings: [],
    firstBodyLine: below.line,
    ruleColumns,
    districtColumns,
    nameColumn: 0,
  };
}

/** Of the rows above the first with a rule, the one that is most like a header. */
function headerAmong(rows: Row[]): Row | undefined {
  const isHeading = (cell: string): boolean =>
    namesType(cell) ||
    isRuleHeading(cell) ||
    DISTRICT_HEADING.test(cell) ||
    TYPE_HEADING.test(cell);
  const scoreOf = (row: Row): number =>
    filledCells(row).length + row.cells.map(fold).filter(isHeading).length;
  return rows.reduce<Row | undefined>(
    (best, row) => (best && scoreOf(best) > scoreOf(row) ? best : row),
    undefined,
  );
}

function districtColumnsOf(headings: string[], candidates: number[]): number[] {
  const first = candidates.find((column) => DISTRICT_HEADING.test(headings[column] ?? ""));
  const parts = candidates.filter((column) => SUBDISTRICT_HEADING.test(headings[column] ?? ""));
  return first === undefined ? [] : [first, ...parts];
}

/** Works from the first rows alone. Undefined if they are no table. */
export function layoutOf(sample: Row[]): Layout | undefined {
  const rows = sample.filter(({ cells }) => cells.length > 1);
  const week = weekLayout(rows);
  if (week) return week;

  const isTitle = (row: Row): boolean =>
    [TITLE, OFFICE].some((words) => words.test(fold(filledCells(row)[0] ?? "")));
  const isBody = (row: Row): boolean =>
    row.cells.some(isRuleCell) &&
    !(isTitle(row) && filledCells(row).length < Math.min(3, widthOf(rows))) &&
    !TYPE_HEADING.test(fold(row.cells[0] ?? ""));
  const firstBody = rows.findIndex(isBody);
  if (firstBody < 0) return undefined;
  const header = headerAmong(rows.slice(0, firstBody));
  const headings = header?.cells.map(fold) ?? [];
  const body = rows.filter(({ line }) => line > (header?.line ?? 0));
  const columns = range(0, widthOf(rows) - 1);
  const heading = (column: number): string => headings[column] ?? "";
  const isOther = (column: number): boolean =>
    [OTHER_HEADING, NOTE_HEADING, DISTRICT_HEADING, SUBDISTRICT_HEADING].some((words) =>
      words.test(heading(column)),
    );
  const ruleColumns = columns.filter(
    (column) => !isOther(column) && shareOf(cellsIn(body, column), isRuleCell) >= 0.5,
  );
  const [firstRule] = ruleColumns;
  // "可燃 月,木" is text with a comma in it.
  const isText = (cell: string): boolean =>
    isGarbage(cell) && has(openingOf(cell), "weekday", "letter", "ordinal", "th", "date", "day");
  if (firstRule === undefined || shareOf(cellsIn(body, 0), isText) >= 0.5) return undefined;

  const others = columns.filter((column) => !ruleColumns.includes(column));
  const layout = {
    header,
    headings,
    ruleColumns,
    firstBodyLine: (body[0] as Row).line,
    nameColumn: 0,
  };
  const byDistrict = (): Layout => {
    const firstType =
      columns.find(
        (column) =>
          column === firstRule || (column > 0 && !isOther(column) && namesType(heading(column))),
      ) ?? firstRule;
    const leading = others.filter((column) => column < firstType);
    const named = districtColumnsOf(headings, others);
    const unnamed = leading.filter(
      (column) =>
        !OTHER_HEADING.test(heading(column)) &&
        shareOf(cellsIn(body, column), (cell) => /\D/.test(fold(cell))) > 0,
    );
    const typeColumns = columns.filter(
      (column) => column >= firstType && column < headings.length && !isOther(column),
    );
    return {
      ...layout,
      rowIs: "district",
      ruleColumns: typeColumns,
      districtColumns:
        named.length > 0 ? named : (unnamed.length > 0 ? unnamed : leading).slice(0, 1),
    };
  };
  const districtColumns = districtColumnsOf(headings, others);
  const dateColumn = ruleColumns.find(
    (column) => shareOf(cellsIn(body, column), isDateCell) >= 0.5,
  );
  const isDiary =
    dateColumn !== undefined &&
    !namesType(heading(dateColumn)) &&
    ruleColumns.every(
      (column) => column === dateColumn || shareOf(cellsIn(body, column), isWeekdayCell) >= 0.5,
    );
  if (!isDiary && ruleColumns.some((column) => namesType(heading(column)))) return byDistrict();

  const textColumns = others.filter(
    (column) =>
      !isOther(column) && cellsIn(body, column).some((cell) => has(openingOf(cell), "word")),
  );
  const nameColumn =
    textColumns.find((column) => TYPE_HEADING.test(heading(column))) ??
    textColumns.find((column) => shareOf(cellsIn(body, column), isGarbage) >= 0.5);
  const hasColumnEach =
    header &&
    textColumns.length > 1 &&
    textColumns.every(
      (column) =>
        !TYPE_HEADING.test(heading(column)) && shareOf(cellsIn(body, column), isGarbage) >= 0.5,
    );
  if (
    isDiary &&
    districtColumns.length === 0 &&
    (hasColumnEach || (nameColumn ?? textColumns[0] ?? Infinity) > dateColumn)
  ) {
    return {
      ...layout,
      rowIs: "date",
      ruleColumns: [dateColumn, ...ruleColumns.filter((column) => column !== dateColumn)],
      districtColumns,
    };
  }
  const areRules = ruleColumns.every((column) => isRuleHeading(heading(column)));
  if (
    nameColumn === undefined &&
    !areRules &&
    (districtColumns.length > 0 || ruleColumns.length > 1)
  )
    return byDistrict();
  const name = nameColumn ?? textColumns[0];
  return name === undefined
    ? undefined
    : { ...layout, rowIs: "type", districtColumns, nameColumn: name };
}
