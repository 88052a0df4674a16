import { has } from "../grammar/shape";
import { fold } from "../grammar/tokenize";
import { range } from "../lists";
import { OFFICE, TITLE } from "../vocabulary";
import {
  type Column,
  columnsOf,
  districtColumnsOf,
  holdsWords,
  isAside,
  isGarbageCell,
  mostly,
  placesOf,
  widthOf,
} from "./columns";
import {
  DISTRICT_HEADING,
  NOTE_HEADING,
  OTHER_HEADING,
  TYPE_HEADING,
  isRuleHeading,
  namesType,
} from "./headings";
import { type Row, filledCells, isDateCell, isRuleCell, isWeekdayCell, openingOf } from "./rows";

/** What a row stands for, and which columns hold what. */
type Roles = {
  rowIs: "district" | "date" | "type" | "week";
  /** Of a row per date, the date's column comes first. */
  ruleColumns: number[];
  districtColumns: number[];
  /** Of a row per type. */
  nameColumn?: number;
};

/** `headings` are the header's cells, folded. */
export type Layout = Roles & { header?: Row; headings: string[]; firstBodyLine: number };

/** More columns than a town has districts. */
const WIDEST = 2000;

/** A row of weekdays in their order, with names below it. */
function weekLayout(rows: Row[]): Layout | undefined {
  const at = rows.findIndex(({ cells }) => cells.some(isRuleCell));
  const [header, below] = [rows[at], rows[at + 1]];
  if (!header || !below || below.cells.slice(1).some(isRuleCell)) return undefined;
  const columns = columnsOf(header, [below]).filter(({ heading }) => isWeekdayCell(heading));
  const weekdays = columns.map(({ heading }) => openingOf(heading)[0]?.values[0] ?? 0);
  const isInOrder = weekdays.every(
    (weekday, place) => weekday === ((weekdays[0] ?? 0) + place) % 7,
  );
  const hasNames = columns.length === 7 || columns.some((column) => mostly(column, isGarbageCell));
  if (columns.length < 3 || !isInOrder || !hasNames || isGarbageCell(header.cells[0] ?? ""))
    return undefined;
  const ruleColumns = placesOf(columns);
  const districtColumns = range(0, (ruleColumns[0] ?? 0) - 1);
  return {
    rowIs: "week",
    header,
    headings: [],
    firstBodyLine: below.line,
    ruleColumns,
    districtColumns,
  };
}

const knownHeadings = ({ cells }: Row): number =>
  cells
    .map(fold)
    .filter(
      (cell) =>
        namesType(cell) ||
        isRuleHeading(cell) ||
        DISTRICT_HEADING.test(cell) ||
        TYPE_HEADING.test(cell),
    ).length;

/** Of the rows above the first with a rule, the one that is most like a header. */
function headerOf(rows: Row[]): Row | undefined {
  const isTitle = (row: Row): boolean =>
    filledCells(row).length < Math.min(3, widthOf(rows)) &&
    [TITLE, OFFICE].some((words) => words.test(fold(filledCells(row)[0] ?? "")));
  const firstBody = rows.findIndex(
    (row) =>
      row.cells.some(isRuleCell) && !isTitle(row) && !TYPE_HEADING.test(fold(row.cells[0] ?? "")),
  );
  const scoreOf = (row: Row): number => filledCells(row).length + knownHeadings(row);
  return rows
    .slice(0, Math.max(0, firstBody))
    .reduce<Row | undefined>(
      (best, row) => (best && scoreOf(best) > scoreOf(row) ? best : row),
      undefined,
    );
}

/** The columns that are no types come first. Some that a town adds at the end are known by their headings. */
function districtRoles(columns: Column[], firstRule: Column): Roles {
  const isNamed = (column: Column): boolean =>
    column.at > 0 && !isAside(column) && namesType(column.heading);
  const first = Math.min(firstRule.at, columns.find(isNamed)?.at ?? Infinity);
  // 電池・コード類 is a type, whatever else コード may head.
  const holdsRules = (column: Column): boolean =>
    !NOTE_HEADING.test(column.heading) &&
    mostly(column, (cell) => isRuleCell(cell) && !isDateCell(cell));
  const types = columns.slice(first).filter((column) => !isAside(column) || holdsRules(column));
  const leading = columns.slice(0, first);
  const named = districtColumnsOf(columns.filter((column) => !types.includes(column)));
  const likely =
    leading.find((column) => !OTHER_HEADING.test(column.heading) && holdsWords(column)) ??
    leading[0];
  return {
    rowIs: "district",
    ruleColumns: placesOf(types),
    districtColumns: placesOf(named.length > 0 || !likely ? named : [likely]),
  };
}

function rolesOf(columns: Column[], hasHeader: boolean): Roles | undefined {
  const rules = columns.filter((column) => !isAside(column) && mostly(column, isRuleCell));
  const [firstRule] = rules;
  if (!firstRule) return undefined;
  const date = rules.find((column) => mostly(column, isDateCell) && !namesType(column.heading));
  const weekdays = rules.filter((column) => column !== date);
  const isDiary = date !== undefined && weekdays.every((column) => mostly(column, isWeekdayCell));
  if (!isDiary && rules.some(({ heading }) => namesType(heading)))
    return districtRoles(columns, firstRule);

  const districtColumns = placesOf(districtColumnsOf(columns));
  const texts = columns.filter(
    (column) => !rules.includes(column) && !isAside(column) && holdsWords(column),
  );
  const headed = texts.find(({ heading }) => TYPE_HEADING.test(heading));
  const garbage = texts.filter((column) => mostly(column, isGarbageCell));
  const names = headed ?? garbage[0];
  if (isDiary && districtColumns.length === 0) {
    const hasColumnEach = hasHeader && !headed && garbage.length > 1;
    if (hasColumnEach || ((names ?? texts[0])?.at ?? Infinity) > date.at) {
      return { rowIs: "date", ruleColumns: placesOf([date, ...weekdays]), districtColumns };
    }
  }
  const mayBeTypes =
    (hasHeader || firstRule.at > 0) && !rules.every(({ heading }) => isRuleHeading(heading));
  if (!names && mayBeTypes && (districtColumns.length > 0 || rules.length > 1))
    return districtRoles(columns, firstRule);
  const nameColumn = (names ?? texts[0])?.at;
  return nameColumn === undefined
    ? undefined
    : { rowIs: "type", ruleColumns: placesOf(rules), districtColumns, nameColumn };
}

/** Works from the first rows alone. Undefined if they are no table. */
export function layoutOf(sample: Row[]): Layout | undefined {
  const rows = sample.filter(({ cells }) => cells.length > 1 && cells.length <= WIDEST);
  const week = weekLayout(rows);
  if (week) return week;
  const header = headerOf(rows);
  const body = rows.filter(({ line }) => line > (header?.line ?? 0));
  const columns = columnsOf(header, body);
  // "Cans: Mon, Thu" is text with a comma in it.
  const isText = (cell: string): boolean =>
    (!header || isGarbageCell(cell) || /[:：]/.test(cell)) &&
    !isRuleCell(cell) &&
    has(openingOf(cell), "weekday", "letter", "ordinal", "th", "date", "day");
  const isGrid =
    (header && knownHeadings(header) > 0) ||
    body.length * 2 > sample.filter(({ line }) => line >= (body[0]?.line ?? 0)).length;
  if (!isGrid || !body[0] || !columns[0] || mostly(columns[0], isText)) return undefined;
  const roles = rolesOf(columns, header !== undefined);
  return (
    roles && {
      ...roles,
      header,
      headings: header?.cells.map(fold) ?? [],
      firstBodyLine: body[0].line,
    }
  );
}
