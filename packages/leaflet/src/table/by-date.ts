import { type Entry, type Sheet, emptyEntry, emptySheet } from "../entry";
import { readRule } from "../grammar/read-rule";
import { fold } from "../grammar/tokenize";
import { namesIn } from "../names";
import { problemAt } from "../problem";
import { GARBAGE, NO_COLLECTION } from "../vocabulary";
import { NOTE_HEADING, OTHER_HEADING, TYPE_HEADING } from "./headings";
import { type Table, sharedBy, sharedSheet } from "./table";

/** In a column that is headed by a type. */
const TICK = /^[○◯〇●◎✓✔]$/;

/** A row per date, and a column per district with type names in its cells. */
export function readByDate(table: Table): Sheet[] {
  const { body, header, headings, ruleColumns, context } = table;
  const [dateColumn = 0] = ruleColumns;
  const shared = sharedSheet(table);
  const districts = new Map<number, { sheet: Sheet; entries: Map<string, Entry> }>();

  for (const row of body) {
    const written = ruleColumns.map((column) => row.cells[column] ?? "").join(" ");
    const { dates, rules, problem } = readRule(written.slice(0, 200), context);
    const [date] = dates;
    if (row.isUneven) {
      shared.problems.push(problemAt(row, "uneven_row"));
    } else if (problem || !date || dates.length > 1 || rules.length > 0) {
      shared.problems.push(problemAt(row, problem ?? "unreadable"));
    } else {
      for (const [column, cell] of row.cells.entries()) {
        const heading = headings[column] ?? "";
        const isIndex = column < dateColumn && !GARBAGE.test(fold(cell));
        if (!cell || isIndex || ruleColumns.includes(column) || OTHER_HEADING.test(heading))
          continue;
        const source = { line: row.line, text: `${written} ${cell}` };
        if (NOTE_HEADING.test(heading)) {
          shared.problems.push(problemAt(source, "notice"));
          continue;
        }
        const title = header?.cells[column] ?? "";
        const isTick = TICK.test(cell);
        const key = isTick || !header ? 0 : column;
        const name = isTick || TYPE_HEADING.test(heading) ? "" : title;
        const district = districts.get(key) ?? {
          sheet: emptySheet(name, "calendar"),
          entries: new Map<string, Entry>(),
        };
        districts.set(key, district);
        const names = isTick
          ? [title]
          : (row.written[column] ?? "").split("\n").flatMap((line) => namesIn(line, "、,"));
        if (NO_COLLECTION.test(fold(cell)) || names.length === 0) {
          district.sheet.problems.push(problemAt(source, "notice"));
          continue;
        }
        for (const type of names) {
          const entry = district.entries.get(type) ?? emptyEntry(type, source);
          district.entries.set(type, entry);
          entry.dates.push(date);
        }
      }
    }
  }
  const sheets = [...districts]
    .sort(([a], [b]) => a - b)
    .map(([, { sheet, entries }]) => ({ ...sheet, entries: [...entries.values()] }));
  return sharedBy(sheets, shared);
}
