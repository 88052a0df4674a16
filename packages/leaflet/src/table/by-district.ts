import { type Sheet, addReading, emptySheet } from "../entry";
import type { DateContext } from "../grammar/date-context";
import { type Reading, readRule } from "../grammar/read-rule";
import { has } from "../grammar/shape";
import { tokenize } from "../grammar/tokenize";
import { LEAFLET_LIMITS } from "../leaflet";
import { bareName } from "../names";
import { problemAt } from "../problem";
import { splitLine } from "../text/split-line";
import { NOTE_HEADING } from "./headings";
import { asWeeks, isRuleCell } from "./rows";
import { type Table, districtNameOf, sharedBy, sharedSheet } from "./table";

/** The part of a heading that limits its cells: 資源(第2・4), 枝葉(4月~11月). */
function ruleIn(heading: string): string {
  const rule = splitLine(heading.slice(0, 200))[0]?.rule ?? "";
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

function readCell(cell: string, headingRule: string, context: DateContext): Reading {
  const alone = readRule(cell, context);
  if (!headingRule || alone.problem) return alone;
  const joined = readRule(`${headingRule} ${cell}`, context);
  // A cell that gives its own weeks or dates may only repeat its heading.
  return joined.problem && alone.rules.every(({ kind }) => kind !== "weekly") ? alone : joined;
}

/** The end of a heading that says what its cells hold, and is no part of the type's name. */
const LABEL = /(?<=.)[ _の]?[(（]?(収集日|(?:収集)?(?<![\d日月火水木金土毎隔])(?:週|曜日))[)）]?$/;
const HOW_OFTEN = /(?<=.) ?[(（](?:毎週|[週月][\d１-４]回)[)）]$/;
const nameIn = (heading: string): string =>
  bareName(heading).replace(HOW_OFTEN, "").replace(LABEL, "");

/** 資源(週) and 資源(曜日) side by side become one column, whose cells are whole rules. */
function withJoinedHalves(table: Table): Table {
  const headings = table.header?.cells ?? [];
  const names = headings.map(nameIn);
  const pairs = headings.flatMap((heading, weeks) => {
    const days = [weeks + 1, weeks - 1].find((at) => names[at] === names[weeks]);
    return LABEL.exec(heading)?.[1]?.endsWith("週") && days !== undefined ? [{ weeks, days }] : [];
  });
  const body = table.body.map((row) => {
    const cells = [...row.cells];
    for (const { weeks, days } of pairs) {
      cells[days] = [cells[weeks] && asWeeks(cells[weeks]), cells[days]].filter(Boolean).join(" ");
      cells[weeks] = "";
    }
    return { ...row, cells };
  });
  const ruleColumns = [...table.ruleColumns, ...pairs.map(({ days }) => days)];
  return { ...table, body, ruleColumns };
}

/** A row per district, and a column per type. */
export function readByDistrict(written: Table): Sheet[] {
  const table = withJoinedHalves(written);
  const { body, header, headings, context } = table;
  const types = new Map(
    table.ruleColumns
      .filter((column) => column < headings.length)
      .map((column) => {
        const heading = header?.cells[column] ?? "";
        return [column, { name: nameIn(heading), rule: ruleIn(heading) }];
      }),
  );
  // Most districts share their days with others, and most types with the type beside them.
  const readings = new Map<string, Reading>();
  const readingOf = (cell: string, headingRule: string): Reading => {
    const key = `${headingRule}\n${cell}`;
    const reading = readings.get(key) ?? readCell(cell, headingRule, context);
    readings.set(key, reading);
    return reading;
  };
  const unnamed = { name: "", rule: "" };
  const sheets = body.flatMap((row) => {
    const sheet = emptySheet(districtNameOf(row, table), "list", context.period);
    if (row.isUneven) return [{ ...sheet, problems: [problemAt(row, "uneven_row")] }];
    for (const [column, cell] of row.cells.entries()) {
      if (!cell) continue;
      const type =
        types.get(column) ?? (column >= headings.length && isRuleCell(cell) ? unnamed : undefined);
      const source = { line: row.line, text: type?.name ? `${type.name}: ${cell}` : cell };
      if (type && cell.length > LEAFLET_LIMITS.lineLength)
        sheet.problems.push(problemAt(source, "unreadable"));
      else if (type) addReading(sheet, type.name, source, readingOf(cell, type.rule));
      else if ((header && column >= headings.length) || NOTE_HEADING.test(headings[column] ?? ""))
        sheet.problems.push(problemAt(source, "other_text"));
    }
    return sheet.entries.length + sheet.problems.length > 0 ? [sheet] : [];
  });
  return sharedBy(sheets, sharedSheet(table));
}
