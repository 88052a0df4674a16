// Reads a table with a row per type, by turning each row into a line for the text reader.
import { type Sheet, deferredSheet } from "../entry";
import { isGarbageName, speaksOfDays } from "../evidence";
import { has } from "../grammar/shape";
import { fold, isCore, isKind } from "../grammar/tokenize";
import { groupBy } from "../lists";
import { bareName, placesIn, tidy } from "../names";
import type { Line } from "../text/line";
import { readLines } from "../text/read-text";
import { isDoubtfulName } from "../text/split-line";
import {
  BY_REQUEST,
  EVERYWHERE,
  NAME_WRAP,
  NO_COLLECTION,
  OPENING_HOURS,
  QUALIFIER,
} from "../vocabulary";
import {
  MONTHS_HEADING,
  NOTE_HEADING,
  OTHER_HEADING,
  isBareRuleHeading,
  isOtherDaysHeading,
  isRuleHeading,
} from "./headings";
import {
  type Row,
  asLine,
  asMonths,
  asWeeks,
  filledCells,
  isRuleCell,
  isWeekdayCell,
  openingOf,
} from "./rows";
import { type Table, districtNameOf, holidayWordsOf } from "./table";

/** A heading such as 4月~11月 is part of what its cells say. */
const isRulePart = (heading: string): boolean =>
  has(openingOf(heading), "month", "parity", "season");

/** 第1・3 of the heading 収集日（第1・3週）, and nothing of 第1自治会. */
function weeksIn(heading: string): string {
  const tokens = openingOf(heading);
  if (has(tokens, "word") || !has(tokens, "ordinal", "cycle")) return "";
  return tokens.map(({ text }) => text).join("");
}

/** What one cell adds to its row's rule, or to its note. */
function partOf(row: Row, column: number, table: Table): { rule?: string; note?: string } {
  const { header, headings, nameColumn = 0, ruleColumns, districtColumns } = table;
  const cell = row.cells[column];
  const heading = headings[column] ?? "";
  const holidayWords = holidayWordsOf(row, column, table);
  if (holidayWords) return { rule: `(${holidayWords})` };
  if (
    !cell ||
    column === nameColumn ||
    districtColumns.includes(column) ||
    OTHER_HEADING.test(heading)
  )
    return {};
  if (isRulePart(heading)) return { rule: `; ${header?.cells[column]} ${cell};` };
  if (MONTHS_HEADING.test(heading)) return { rule: `(${asMonths(cell)})` };
  const namesDays = speaksOfDays(cell) || (isRuleCell(cell) && !has(openingOf(cell), "word"));
  if (isOtherDaysHeading(heading))
    return NO_COLLECTION.test(heading) ? { rule: `(${header?.cells[column]}: ${cell})` } : {};
  const isRule = ruleColumns.includes(column) || isRuleHeading(heading);
  const weeks = isRule && !has(openingOf(cell), "ordinal", "th", "every") && weeksIn(heading);
  if (weeks) return { rule: `; ${weeks} ${cell};` };
  if (isRule) return { rule: /週|week/.test(heading) ? asWeeks(cell) : cell };
  if (NOTE_HEADING.test(heading)) return namesDays ? { rule: `(${cell})` } : { note: cell };
  if (column < nameColumn) return namesDays ? { rule: cell } : {};
  if (heading && !namesDays) return { note: cell };
  const opening = openingOf(cell);
  if (!isKind(opening[0], "word")) return { rule: cell };
  const mayQualify = !heading && (opening.some(isCore) || QUALIFIER.test(fold(cell)));
  return mayQualify || has(opening, "ordinal", "cycle", "parity")
    ? { rule: `(${cell})` }
    : { note: cell };
}

/** With no heading of their own, 第1水 beside 第2水 may be the days of two districts. */
function hasRivalRules({ cells }: Row, { headings, ruleColumns }: Table): boolean {
  const last = headings.length - 1;
  // Under one heading for days, they are a rule that a comma has cut in two.
  if (ruleColumns.every((column) => column <= last) || isBareRuleHeading(headings[last] ?? ""))
    return false;
  const rules = cells.filter(
    (cell) => isRuleCell(cell) && has(openingOf(cell), "weekday", "letter", "short"),
  );
  return rules.length > 1 && (last >= 0 || !rules.every(isWeekdayCell));
}

const isLimit = (words: string): boolean =>
  (speaksOfDays(words) || has(openingOf(words), "th")) && !BY_REQUEST.test(words);

/** The brackets of 缶（第1・3） or 剪定枝（4月～11月） are part of the rule. */
function nameAndLimits(cell: string): { name: string; limits: string[] } {
  const limits = (
    cell.slice(0, 200).match(/[(（][^(（)）]*[)）]|(?<= )[週月年][\d０-９]回$|※.*/g) ?? []
  ).filter(isLimit);
  return { name: bareName(limits.reduce((rest, limit) => rest.replace(limit, ""), cell)), limits };
}

function lineOf(row: Row, name: string, table: Table, ignored: Set<number>): Line {
  const { header, headings, nameColumn = 0, ruleColumns } = table;
  const { line, text, cells } = row;
  if (row.isUneven) return { line, text, role: "uneven_row" };
  const isText =
    !header &&
    (!isGarbageName(name) ||
      openingOf(name).some(isCore) ||
      isDoubtfulName(name) ||
      cells
        .slice(0, nameColumn)
        .some((cell, column) => /\D/.test(cell) && !table.districtColumns.includes(column)));
  if (isText || cells.length === 1) return asLine(row);
  if (hasRivalRules(row, table) || OPENING_HOURS.test(fold(text)))
    return { line, text, role: "ambiguous" };
  const isNameLast = ruleColumns.every((column) => column < nameColumn);
  if (NO_COLLECTION.test(fold(name)) && !isGarbageName(name))
    return { line, text: filledCells(row).join(" ") };

  const isMerged = (column: number): boolean =>
    Boolean(cells[column]) &&
    cells[column] === cells[column - 1] &&
    !ignored.has(column - 1) &&
    !isRulePart(headings[column] ?? "");
  const parts = [...row.written.keys()]
    .filter((column) => !ignored.has(column) && !isMerged(column))
    .map((column) => partOf(row, column, table));
  const type = nameAndLimits(name);
  if (has(openingOf(type.name), "ordinal", "cycle", "parity", "month", "frequency"))
    return { line, text, role: "ambiguous" };
  const rule = [...parts.flatMap((part) => part.rule ?? []), ...type.limits].join(" ");
  const notes = parts.flatMap((part) => part.note ?? []);
  return { line, text, cells: { name: type.name, rule, isNameLast, notes } };
}

/**
 * The row as a name and a rule, without the columns in `ignored`. Beside a day, each line of the
 * name's cell may be a type of its own.
 */
export function linesOfRow(row: Row, table: Table, ignored = new Set<number>()): Line[] {
  const { header, nameColumn = 0, ruleColumns } = table;
  const stacked = (row.written[nameColumn] ?? "")
    .slice(0, 500)
    .split(NAME_WRAP)
    .join("")
    .split("\n")
    .map(tidy);
  const areTypes =
    header &&
    stacked.length > 1 &&
    ruleColumns.every((column) => column < nameColumn) &&
    stacked.every((name) => isGarbageName(name) && !/^[(（※]/.test(name));
  const names = areTypes ? stacked : [row.cells[nameColumn] ?? ""];
  return names.map((name) => lineOf(row, name, table, ignored));
}

function hasColumnEach({ headings, ruleColumns }: Table): boolean {
  const namesDistrict = (column: number): boolean => {
    const heading = headings[column] ?? "";
    return heading !== "" && !isBareRuleHeading(heading) && !isRulePart(heading);
  };
  return ruleColumns.filter(namesDistrict).length > 1;
}

/** If not, its rows are read as lines among the page's text. */
export const hasDistricts = (table: Table): boolean =>
  table.districtColumns.length > 0 || hasColumnEach(table);

/** A row may be for several places, or for all. Places that have the same rows are one district. */
function districtsIn(table: Table): { name: string; own: () => Row[] }[] {
  // A merged cell names its district in the first of its rows only, and a short row may have lost it.
  let district = "";
  const byDistrict = groupBy(
    table.body,
    (row) => (district = (!row.isUneven && districtNameOf(row, table)) || district),
  );
  const groups = Array.from(byDistrict, ([name, rows], id) => ({ name, rows, id }));
  const forAll = groups.length > 1 ? groups.filter(({ name }) => EVERYWHERE.test(fold(name))) : [];
  const mentions = groups
    .filter((group) => !forAll.includes(group))
    .flatMap((group) => placesIn(group.name).map((place) => ({ ...group, place })));
  const places = groupBy(mentions, ({ place }) => place).values();
  return Array.from(groupBy(places, (own) => own.map(({ id }) => id).join()).values(), (alike) => ({
    name: alike.map(([first]) => first?.place).join("、"),
    own: () =>
      [...(alike[0] ?? []), ...forAll].flatMap(({ rows }) => rows).sort((a, b) => a.line - b.line),
  }));
}

/** A row per type. The districts have a column that names them, or a column each. */
export function readByType(table: Table): Sheet[] {
  const { body, header, headings, ruleColumns, districtColumns, nameColumn = 0, context } = table;
  const sheetOf = (name: string, lines: () => Line[]): Sheet =>
    deferredSheet(name, () => readLines(lines(), () => context).shared);

  if (districtColumns.length === 0) {
    const columns = ruleColumns.filter((column) => !isBareRuleHeading(headings[column] ?? ""));
    return Array.from(
      groupBy(columns, (column) => header?.cells[column] ?? ""),
      ([name, own]) =>
        sheetOf(name, () => {
          const others = new Set(columns.filter((column) => !own.includes(column)));
          return body
            .filter(({ cells, isUneven }) => isUneven || own.some((column) => cells[column]))
            .flatMap((row) => linesOfRow(row, table, others));
        }),
    );
  }
  const rows = body.filter(({ cells }) =>
    cells.some((cell, column) => cell && !districtColumns.includes(column)),
  );
  const nameOf = ({ cells }: Row): string => cells[nameColumn] ?? "";
  const firstOfEach = Array.from(
    groupBy(
      rows.filter(({ isUneven }) => !isUneven),
      nameOf,
    ).values(),
    ([first]) => first as Row,
  );
  const withTypes = new Set(rows);
  return districtsIn(table).map(({ name, own }) =>
    sheetOf(name, () => {
      const listed = own().filter((row) => withTypes.has(row));
      const names = new Set(listed.map(nameOf));
      const missing = firstOfEach.filter((row) => !names.has(nameOf(row)));
      return [
        ...listed.flatMap((row) => linesOfRow(row, table)),
        ...missing.map((row): Line => ({
          line: row.line,
          text: nameOf(row),
          role: "district_unsure",
        })),
      ];
    }),
  );
}
