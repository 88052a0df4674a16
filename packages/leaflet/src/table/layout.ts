// Finds a table's header, and decides what its rows and columns stand for.
import { mentionsGarbage } from "../evidence";
import { has } from "../grammar/shape";
import { fold } from "../grammar/tokenize";
import { range, unique } from "../lists";
import { OFFICE, PAGE_DATE, PLACE, SIDE_OF_TOWN, TITLE } from "../vocabulary";
import {
  type Column,
  columnsOf,
  districtColumnsOf,
  hasRepeats,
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
  TYPE_HEADING,
  HOLIDAY_HEADING,
  isBareRuleHeading,
  isOtherDaysHeading,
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
export type Layout = Roles & { header?: Row; headings: string[]; firstBody: Row };

/** More columns than a town has districts. */
const WIDEST = 2000;

/** A row of weekdays in their order, with names below it. */
function weekLayout(rows: Row[]): Layout | undefined {
  const at = rows.findIndex(({ cells }) => cells.some(isRuleCell));
  const header = rows[at];
  const below = rows[at + 1];
  const isOnlyRule = (cell: string): boolean => isRuleCell(cell) && !mentionsGarbage(cell);
  if (!header || !below || below.cells.slice(1).some(isOnlyRule)) return undefined;
  const columns = columnsOf(header, rows.slice(at + 1)).filter(({ heading }) =>
    isWeekdayCell(heading),
  );
  const weekdays = columns.map(({ heading }) => openingOf(heading)[0]?.values[0] ?? 0);
  const isInOrder = weekdays.every(
    (weekday, place) => weekday === ((weekdays[0] ?? 0) + place) % 7,
  );
  const hasNames = columns.some((column) => mostly(column, isGarbageCell));
  if (columns.length < 3 || !isInOrder || !hasNames || isGarbageCell(header.cells[0] ?? ""))
    return undefined;
  const ruleColumns = placesOf(columns);
  const districtColumns = range(0, (ruleColumns[0] ?? 0) - 1);
  return {
    rowIs: "week",
    header,
    headings: [],
    firstBody: below,
    ruleColumns,
    districtColumns,
  };
}

export const knownHeadings = ({ cells }: Row): number =>
  cells
    .map(fold)
    .filter(
      (cell) =>
        namesType(cell) ||
        (isRuleHeading(cell) && !isRuleCell(cell)) ||
        DISTRICT_HEADING.test(cell) ||
        TYPE_HEADING.test(cell),
    ).length;

/** Of the rows above the first with a rule, the one that is most like a header. */
function headerOf(rows: Row[]): Row | undefined {
  const isTitle = (row: Row): boolean =>
    filledCells(row).length < Math.min(3, widthOf(rows)) &&
    [TITLE, OFFICE, PAGE_DATE].some((words) => words.test(fold(filledCells(row)[0] ?? "")));
  const firstBody = rows.findIndex(
    (row) =>
      row.cells.some(isRuleCell) &&
      !isTitle(row) &&
      ![TYPE_HEADING, DISTRICT_HEADING].some((words) => words.test(fold(row.cells[0] ?? ""))),
  );
  const scoreOf = (row: Row): number => filledCells(row).length + knownHeadings(row);
  return rows
    .slice(0, Math.max(0, firstBody))
    .reduce<Row | undefined>(
      (best, row) => (best && scoreOf(best) > scoreOf(row) ? best : row),
      undefined,
    );
}

/** Types start at the first column of rules. Later columns that are no types are told by their headings. */
function districtRoles(columns: Column[], firstRule: Column): Roles {
  const isNamed = (column: Column): boolean =>
    column.at > 0 && !isAside(column) && namesType(column.heading);
  const first = Math.min(firstRule.at, columns.find(isNamed)?.at ?? Infinity);
  // 電池・コード類 is a type, whatever else コード may head.
  const holdsRules = (column: Column): boolean =>
    !NOTE_HEADING.test(column.heading) &&
    !HOLIDAY_HEADING.test(column.heading) &&
    !DISTRICT_HEADING.test(column.heading) &&
    !isOtherDaysHeading(column.heading) &&
    mostly(column, (cell) => isRuleCell(cell) && !isDateCell(cell));
  const types = columns.slice(first).filter((column) => !isAside(column) || holdsRules(column));
  const leading = columns.slice(0, first);
  const named = districtColumnsOf(columns.filter((column) => !types.includes(column)));
  const unnamed = leading.filter((column) => !isAside(column));
  const [likely = leading[0]] = [...named, ...unnamed.filter(holdsWords)];
  // Rows of one name are told apart by the columns beside it.
  const details = likely && hasRepeats(likely) ? unnamed.filter(({ at }) => at > likely.at) : [];
  return {
    rowIs: "district",
    ruleColumns: placesOf(types),
    districtColumns: placesOf(likely ? unique([likely, ...named, ...details]) : []),
  };
}

const isPlaceCell = (cell: string): boolean =>
  [PLACE, SIDE_OF_TOWN].some((words) => words.test(fold(cell.slice(0, 60))));

/** A table with so many rows of one date each is a calendar, wherever its names stand. */
const LONG_DIARY = 20;

function rolesOf(columns: Column[], hasHeader: boolean, isOfOneType: boolean): Roles | undefined {
  const rules = columns.filter((column) => !isAside(column) && mostly(column, isRuleCell));
  const [firstRule] = rules;
  if (!firstRule) return undefined;
  const date = rules.find((column) => mostly(column, isDateCell) && !namesType(column.heading));
  const isDiary = date && rules.every((column) => column === date || mostly(column, isWeekdayCell));
  if (!isDiary && rules.some(({ heading }) => namesType(heading)))
    return districtRoles(columns, firstRule);

  const texts = columns.filter(
    (column) => !rules.includes(column) && !isAside(column) && holdsWords(column),
  );
  const headed = texts.find(
    ({ heading, cells }) =>
      TYPE_HEADING.test(heading) && (mentionsGarbage(heading) || cells.some(isGarbageCell)),
  );
  const garbage = texts.filter((column) => mostly(column, isGarbageCell));
  const names = headed ?? garbage[0];
  const districts = districtColumnsOf(columns);
  // A type that comes again and again is listed for each district, with or without a heading.
  const unheaded = texts.filter(
    (column) =>
      (column.at < (names?.at ?? 0) || mostly(column, isPlaceCell)) && !garbage.includes(column),
  );
  const districtColumns = placesOf(
    districts.length === 0 && names && hasRepeats(names) ? unheaded : districts,
  );

  if (isDiary && (names || columns.some(({ heading }) => mentionsGarbage(heading)))) {
    const isLong = date.cells.length >= LONG_DIARY && date.cells.every(isDateCell);
    const hasColumnEach = hasHeader && !headed && garbage.length > 1;
    const isDateFirst = (names?.at ?? Infinity) > date.at;
    if (isLong || !names || (districtColumns.length === 0 && (hasColumnEach || isDateFirst))) {
      const ruleColumns = placesOf(unique([date, ...rules]));
      return { rowIs: "date", ruleColumns, districtColumns };
    }
  }
  if (names)
    return { rowIs: "type", ruleColumns: placesOf(rules), districtColumns, nameColumn: names.at };

  // The types have no names here, so only a caption or a heading shows that the rows are districts.
  const [first] = columns;
  const isLabelled = first?.cells.some((cell) => isBareRuleHeading(fold(cell)));
  const places = districts.length > 0 || !isOfOneType ? districts : texts.slice(0, 1);
  return places.length === 0 || isLabelled
    ? undefined
    : { rowIs: "district", ruleColumns: placesOf(rules), districtColumns: placesOf(places) };
}

/** Works from the first rows alone. Undefined if nothing shows that they are a table of garbage. */
export function layoutOf(sample: Row[], isOfOneType: boolean): Layout | undefined {
  const rows = sample.filter(({ cells }) => cells.length > 1 && cells.length <= WIDEST);
  const week = weekLayout(rows);
  if (week) return week;
  const header = headerOf(rows);
  const body = rows.slice(header ? rows.indexOf(header) + 1 : 0);
  const columns = columnsOf(header, body);
  // "Cans: Mon, Thu" is text with a comma in it.
  const isText = (cell: string): boolean =>
    (!header || isGarbageCell(cell) || /[:：]/.test(cell)) &&
    !isRuleCell(cell) &&
    has(openingOf(cell), "weekday", "letter", "ordinal", "th", "date", "day");
  if (!body[0] || !columns[0] || mostly(columns[0], isText)) return undefined;
  const roles = rolesOf(columns, header !== undefined, isOfOneType);
  return (
    roles && {
      ...roles,
      header,
      headings: header?.cells.map(fold) ?? [],
      firstBody: body[0],
    }
  );
}
