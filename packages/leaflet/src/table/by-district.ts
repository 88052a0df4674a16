import { kindOf } from "@garbage/recurrence";

import { remembering } from "../deferred";
import { type Sheet, addReading, deferredSheet, emptySheet } from "../entry";
import { isGarbageName, mayBeType, mentionsGarbage, speaksOfDays } from "../evidence";
import type { DateContext } from "../grammar/date-context";
import { type Reading, readRule } from "../grammar/read-rule";
import { has } from "../grammar/shape";
import { fold, tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS } from "../leaflet";
import { ascending, groupBy, unique } from "../lists";
import { bareName, placesIn } from "../names";
import { problemAt } from "../problem";
import { splitLine } from "../text/split-line";
import {
  MONTHS_HEADING,
  NOTE_HEADING,
  OTHER_HEADING,
  isBareRuleHeading,
  isOtherDaysHeading,
} from "./headings";
import { type Row, asMonths, asWeeks, isRuleCell } from "./rows";
import { type Table, districtNameOf, holidayWordsOf } from "./table";

/** The part of a heading that limits its cells: 資源(第2・4), 枝葉(4月~11月). */
function ruleIn(heading: string): string {
  // The two limits of 缶（第1・3）びん（第2・4） fit no one rule, so its cells are reported.
  const rule = unique(splitLine(heading.slice(0, 200)).map((piece) => piece.rule))
    .filter(Boolean)
    .join(" or ");
  const kinds = [
    "ordinal",
    "th",
    "last",
    "cycle",
    "month",
    "parity",
    "holiday",
    "season",
    "vague",
    "frequency",
  ] as const;
  return has(tokenize(rule), ...kinds) ? rule : "";
}

function readCell(
  cell: string,
  heading: string,
  headingRule: string,
  context: DateContext,
): Reading {
  const alone = readRule(cell, context);
  // 第1・3 under 缶（水曜日）
  const [weekday, ...more] = tokenize(heading.slice(0, 200)).filter(
    ({ kind }) => kind === "weekday" || kind === "letter",
  );
  if (alone.problem === "needs_weekday" && weekday && more.length === 0 && !headingRule)
    return readRule(`${cell} ${weekday.text}`, context);
  if (!headingRule || alone.problem) return alone;
  const joined = readRule(`${headingRule} ${cell}`, context);
  if (joined.problem === "contradiction") return joined;
  // A cell that gives its own weeks or dates may only repeat its heading.
  return joined.problem && alone.rules.every(({ kind }) => kind !== "weekly") ? alone : joined;
}

/** The end of a heading that says what its cells hold, and is no part of the type's name. */
const LABEL =
  /(?<=.)[ _の]?[(（]?(収集[日月]|(?:収集)?(?<![\d日月火水木金土毎隔])(?:週|曜日))[)）]?$/;
const HOW_OFTEN = /(?<=.) ?[(（](?:毎週|[週月][\d１-４]回)[)）]$/;
const nameIn = (heading: string): string =>
  bareName(heading).replace(HOW_OFTEN, "").replace(LABEL, "");

/** A type's rule may take several columns: 資源(週) and 資源(曜日), or two under one merged heading. */
type TypeColumns = { name: string; columns: number[]; read: (cell: string) => Reading };

/** Beside other types, 家庭 is short for 家庭ごみ. */
function fullNameOf(name: string, { fullNames }: Table): string {
  const lacksGarbage = !kindOf(name) && kindOf(`${name}ごみ`);
  return fullNames.get(name) ?? (lacksGarbage ? `${name}ごみ` : name);
}

function typesOf(table: Table): TypeColumns[] {
  const { header, headings, ruleColumns, caption, captionType, context } = table;
  // Only a range of months is a season. One month, or a year, is the date of issue.
  const isSeason = /^[^年]*\d ?月? ?(?:~|から) ?\d+ ?月[^年]*$/.test(fold(caption));
  const saysWeeks = captionType && has(tokenize(caption), "ordinal", "frequency");
  const captionRule =
    isSeason || saysWeeks || has(tokenize(caption), "cycle", "parity") ? ruleIn(caption) : "";
  const isWeeks = (column: number): boolean => /週\)?$/.test(headings[column] ?? "");
  const weekColumns = [...headings.keys()].filter(isWeeks);
  const types: TypeColumns[] = [];
  for (const column of ascending([...ruleColumns, ...weekColumns])) {
    const heading = header?.cells[column] ?? "";
    const isUnnamed = !heading || isBareRuleHeading(fold(heading));
    if (header && column >= headings.length) continue;
    const name = isUnnamed ? captionType : fullNameOf(nameIn(heading), table);
    const last = types.at(-1);
    if (name && last?.name === name && last.columns.at(-1) === column - 1 && header) {
      last.columns[isWeeks(column) ? "unshift" : "push"](column);
      continue;
    }
    const rule = ruleIn(heading) || captionRule;
    types.push({
      name,
      columns: [column],
      read: remembering((cell) => readCell(cell, heading, rule, context)),
    });
  }
  return types;
}

/** An unknown name counts as a type if at least half of the columns name garbage. */
function knownNames(types: TypeColumns[]): Set<string> {
  const names = types.map(({ name }) => name).filter(Boolean);
  const garbage = names.filter(isGarbageName);
  return new Set([
    ...garbage,
    ...(garbage.length * 2 >= names.length ? names.filter(mayBeType) : []),
  ]);
}

/** What a row says outside its types' columns. */
function addRemarks(sheet: Sheet, row: Row, table: Table, typeColumns: Set<number>): void {
  const { header, headings, districtColumns, context } = table;
  for (const column of row.written.keys()) {
    if (typeColumns.has(column) || districtColumns.includes(column)) continue;
    const cell = row.cells[column] ?? "";
    const heading = headings[column] ?? "";
    const source = { line: row.line, text: `${header?.cells[column] ?? ""} ${cell}` };
    const words = holidayWordsOf(row, column, table) ?? cell;
    if (!words || OTHER_HEADING.test(heading)) continue;
    if (!speaksOfDays(words) && !isRuleCell(words)) {
      if (column >= headings.length || NOTE_HEADING.test(heading) || mentionsGarbage(cell))
        sheet.problems.push(problemAt(source, "other_text"));
      continue;
    }
    const { problem, rules, dates, daysOff, skipHolidays } = readRule(words.slice(0, 200), context);
    const saysOnlyHolidays =
      !problem &&
      rules.length + dates.length + daysOff.length === 0 &&
      !isOtherDaysHeading(heading) &&
      !mentionsGarbage(words);
    if (saysOnlyHolidays && skipHolidays !== undefined) sheet.skipHolidays = skipHolidays;
    else sheet.problems.push(problemAt(source, "unreadable"));
  }
}

/** One type's table may list a place once for each of its days. */
function rowsByPlace(rows: Row[], table: Table): [string, Row[]][] {
  const named = rows.map((row): [string, Row[]] => [districtNameOf(row, table), [row]]);
  if (!table.captionType) return named;
  const mentions = named.flatMap(([name, own]) => placesIn(name).map((place) => ({ place, own })));
  const byPlace = groupBy(mentions, ({ place }) => place);
  return byPlace.size === mentions.length
    ? named
    : Array.from(byPlace, ([place, all]) => [place, all.flatMap(({ own }) => own)]);
}

/** Alone, 1・3月 may be two months, and 1・3日 two days. In a table that has 1・3水 they count weeks. */
const countsWeeks = (cell: string, letters: string): boolean =>
  cell.length < 12 &&
  /^[1-5](?:[・,、.][1-5])* ?.$/.test(fold(cell)) &&
  letters.includes(cell.slice(-1));

/** A row per district, and a column per type. */
export function readByDistrict(table: Table): Sheet[] {
  const { body, headings, context } = table;
  const types = typesOf(table);
  const known = knownNames(types);
  const typeColumns = new Set(types.flatMap(({ columns }) => columns));
  let hasWeekCounts: boolean | undefined;
  const isWeekCount = (cell: string): boolean =>
    countsWeeks(cell, "月日") &&
    (hasWeekCounts ??= body.some(({ cells }) =>
      cells.some((own) => countsWeeks(own, "火水木金土")),
    ));

  function cellOf({ cells }: Row, { columns }: TypeColumns): string {
    const parts = columns.map((column) => {
      const cell = cells[column] ?? "";
      if (cell && MONTHS_HEADING.test(headings[column] ?? "")) return asMonths(cell);
      if (isWeekCount(cell)) return `第${cell}曜`;
      return cell && /週\)?$/.test(headings[column] ?? "") ? asWeeks(cell) : cell;
    });
    return unique(parts).join(" ").trim();
  }

  function read(rows: Row[]): Sheet {
    const sheet = emptySheet("", "list", context.period);
    const uneven = rows.filter(({ isUneven }) => isUneven);
    if (uneven.length > 0)
      return { ...sheet, problems: uneven.map((row) => problemAt(row, "uneven_row")) };
    for (const type of types) {
      const { name } = type;
      const cell = unique(rows.map((row) => cellOf(row, type)))
        .filter(Boolean)
        .join("、");
      if (!cell) continue;
      const source = { line: (rows[0] as Row).line, text: name ? `${name}: ${cell}` : cell };
      if (cell.length > LEAFLET_LIMITS.lineLength)
        sheet.problems.push(problemAt(source, "unreadable"));
      else if (known.has(name) || (!name && isRuleCell(cell)))
        addReading(sheet, name, source, type.read(cell));
      else if (isRuleCell(cell))
        addReading(sheet, name, source, { ...type.read(cell), problem: "unknown_name" });
      else sheet.problems.push(problemAt(source, "other_text"));
    }
    for (const row of rows) addRemarks(sheet, row, table, typeColumns);
    return sheet;
  }

  const rows = body.filter(
    (row) => row.isUneven || row.cells.some((cell, column) => cell && typeColumns.has(column)),
  );
  return rowsByPlace(rows, table).map(([name, own]) =>
    deferredSheet(name.length < 20 && isBareRuleHeading(fold(name)) ? "" : name, () => read(own)),
  );
}
