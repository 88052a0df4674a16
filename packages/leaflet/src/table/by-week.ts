import { type Sheet, addReading, emptySheet, joinEntries } from "../entry";
import { readRule } from "../grammar/read-rule";
import { fold, isCore } from "../grammar/tokenize";
import { groupBy } from "../lists";
import { namesIn } from "../names";
import { problemAt } from "../problem";
import { isDoubtfulName, splitLine } from "../text/split-line";
import { NO_COLLECTION } from "../vocabulary";
import { openingOf } from "./rows";
import { type Table, districtNameOf, sharedBy, sharedSheet } from "./table";

/** A column per weekday with type names in its cells, in one row or a row per district. */
export function readByWeek(table: Table): Sheet[] {
  const { body, header, ruleColumns, context } = table;
  const shared = sharedSheet(table);
  const sheets = body.flatMap((row) => {
    const sheet = emptySheet(districtNameOf(row, table), "list", context.period);
    // Rows with no district are the weeks of a wall calendar, which has dates and no rules.
    if ((!sheet.name && body.length > 1) || openingOf(sheet.name).some(isCore)) {
      shared.problems.push(problemAt(row, "ambiguous"));
      return [];
    }
    for (const column of ruleColumns) {
      const [weekday = "", cell = ""] = [header?.cells[column], row.cells[column]];
      const source = { line: row.line, text: `${weekday} ${cell}` };
      if (NO_COLLECTION.test(fold(cell))) continue;
      for (const { name, rule } of namesIn(cell.slice(0, 500)).flatMap(splitLine)) {
        if (isDoubtfulName(name)) sheet.problems.push(problemAt(source, "unreadable"));
        else addReading(sheet, name, source, readRule(`${weekday} ${rule}`, context));
      }
    }
    return [
      {
        ...sheet,
        entries: [...groupBy(sheet.entries, ({ name }) => name).values()].map(joinEntries),
      },
    ];
  });
  return sharedBy(sheets, shared);
}
