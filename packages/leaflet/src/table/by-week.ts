import { type Sheet, addReading, byName, deferredSheet, emptySheet, joinEntries } from "../entry";
import { isGarbageName, mentionsGarbage } from "../evidence";
import { readRule } from "../grammar/read-rule";
import { fold, isCore } from "../grammar/tokenize";
import { groupBy } from "../lists";
import { namesIn } from "../names";
import { problemAt } from "../problem";
import { saysHowOften } from "../text/block";
import { isDoubtfulName, splitLine } from "../text/split-line";
import { NAME_WRAP, NO_COLLECTION } from "../vocabulary";
import { type Row, openingOf } from "./rows";
import { type Table, districtNameOf } from "./table";

/** Each line of a cell is a type of its own, if each names one. */
function namesOf(written: string): string[] {
  const lines = written.slice(0, 500).split(NAME_WRAP).join("").trim().split("\n");
  return (lines.every(mentionsGarbage) ? lines : [lines.join(" ")]).flatMap((line) =>
    namesIn(line),
  );
}

/** `weeks` is the row's own label, such as 第1・3週. */
function addRow(
  sheet: Sheet,
  row: Row,
  weeks: string,
  { header, ruleColumns, context }: Table,
): void {
  for (const column of ruleColumns) {
    const weekday = header?.cells[column] ?? "";
    const cell = row.cells[column] ?? "";
    const source = { line: row.line, text: `${weeks} ${weekday} ${cell}` };
    if (!cell || (NO_COLLECTION.test(fold(cell)) && !mentionsGarbage(cell))) continue;
    for (const { name, rule } of namesOf(row.written[column] ?? "").flatMap(splitLine)) {
      const reading = readRule(`${weeks} ${weekday} ${rule}`.trim(), context);
      if (isDoubtfulName(name)) sheet.problems.push(problemAt(source, "unreadable"));
      else if (!name || isGarbageName(name)) addReading(sheet, name, source, reading);
      else addReading(sheet, name, source, { ...reading, problem: "unknown_name" });
    }
  }
}

/** A column per weekday with type names in its cells, in one row, or a row per district or week. */
export function readByWeek(table: Table): Sheet[] {
  const { body, context } = table;
  const rows = body.map((row) => {
    const label = districtNameOf(row, table);
    const isWeeks = saysHowOften(label);
    // Rows with no district are the weeks of a wall calendar, which has dates and no rules.
    const isUnclear = label ? !isWeeks && openingOf(label).every(isCore) : body.length > 1;
    return { row, isUnclear, weeks: isWeeks ? label : "", name: isWeeks || isUnclear ? "" : label };
  });
  return Array.from(
    groupBy(rows, ({ name }) => name),
    ([name, own]) =>
      deferredSheet(name, () => {
        const sheet = emptySheet(name, "list", context.period);
        for (const { row, isUnclear, weeks } of own) {
          if (row.isUneven) sheet.problems.push(problemAt(row, "uneven_row"));
          else if (isUnclear || (name && own.length > 1))
            sheet.problems.push(problemAt(row, "ambiguous"));
          else addRow(sheet, row, weeks, table);
        }
        return { ...sheet, entries: byName(sheet.entries).map(joinEntries) };
      }),
  );
}
