import { type DayTitle, readDayTitle } from "../day-title";
import { remembering } from "../deferred";
import {
  type Entry,
  type Sheet,
  byName,
  deferredSheet,
  emptyEntry,
  emptySheet,
  joinEntries,
  leftOut,
} from "../entry";
import { isGarbageName } from "../evidence";
import { readRule } from "../grammar/read-rule";
import { groupBy, range } from "../lists";
import { nameKey } from "../names";
import { problemAt } from "../problem";
import { NAME_WRAP } from "../vocabulary";
import { widthOf } from "./columns";
import { NOTE_HEADING, OTHER_HEADING, TYPE_HEADING, namesType } from "./headings";
import type { Row } from "./rows";
import { type Table, districtNameOf } from "./table";

/** In a type's column, marks a day on which it is collected. */
const TICK = /^[○◯〇●◎✓✔1]$/;
/** A name that comes this often among garbage is a type, whatever it is. */
const REGULAR = 4;

/** A row per date. Type names are in a column per district, or a column of their own names districts. */
export function readByDate(table: Table): Sheet[] {
  const { body, header, headings, ruleColumns, districtColumns, context } = table;
  const readDate = remembering((text) => readRule(text.slice(0, 200), context));
  const readTitles = remembering((cell): DayTitle[] =>
    cell
      .split(NAME_WRAP)
      .join("")
      .split("\n")
      .filter((line) => line.trim())
      .map((line) => readDayTitle(line, "、,")),
  );
  const isGarbage = remembering(isGarbageName);

  const columns = range(0, widthOf(body) - 1).filter(
    (column) =>
      !ruleColumns.includes(column) &&
      !districtColumns.includes(column) &&
      !OTHER_HEADING.test(headings[column] ?? ""),
  );
  const withGarbage = new Set(
    body.flatMap(({ cells }) =>
      cells.flatMap((cell, column) =>
        !ruleColumns.includes(column) && isGarbage(cell) ? column : [],
      ),
    ),
  );
  const isOfOneDistrict = (column: number): boolean =>
    TYPE_HEADING.test(headings[column] ?? "") || namesType(headings[column] ?? "");
  const holdsTypes = (column: number): boolean =>
    !NOTE_HEADING.test(headings[column] ?? "") &&
    (withGarbage.has(column) || isOfOneDistrict(column));
  const noteColumns = columns.filter(
    (column) => !holdsTypes(column) && column > (ruleColumns[0] ?? 0),
  );

  function read(rows: Row[], typeColumns: number[]): Sheet {
    const sheet = emptySheet("", "calendar", context.period);
    const entries: Entry[] = [];
    const known = new Set<string>();
    for (const row of rows) {
      const written = ruleColumns.map((column) => row.cells[column] ?? "").join(" ");
      const { dates, rules, problem } = readDate(written);
      const [date] = dates;
      if (row.isUneven || problem || !date || dates.length > 1 || rules.length > 0) {
        sheet.problems.push(
          problemAt(row, row.isUneven ? "uneven_row" : (problem ?? "unreadable")),
        );
        continue;
      }
      for (const column of [...typeColumns, ...noteColumns]) {
        const cell = row.cells[column];
        if (!cell || cell === "0") continue;
        const source = { line: row.line, text: `${written} ${cell}` };
        const text = TICK.test(cell) ? header?.cells[column] : row.written[column];
        for (const { names, isNotice, namesGarbage, fits } of readTitles(text ?? "")) {
          const isCollection = !isNotice && fits(date) && typeColumns.includes(column);
          if (!isCollection) sheet.problems.push(problemAt(source, "notice"));
          for (const name of isCollection ? names : []) {
            entries.push({ ...emptyEntry(name, source), dates });
            if (namesGarbage) known.add(nameKey(name));
          }
        }
      }
    }
    for (const entry of byName(entries).map(joinEntries)) {
      const isRegular = header !== undefined && entry.dates.length >= REGULAR;
      if (isRegular || known.has(nameKey(entry.name))) sheet.entries.push(entry);
      else sheet.problems.push(leftOut(entry, "unknown_name"));
    }
    return sheet;
  }

  const typeColumns = columns.filter(holdsTypes);
  if (districtColumns.length > 0) {
    // A merged cell names its district in the first of its rows only.
    let district = "";
    const byDistrict = groupBy(body, (row) => (district = districtNameOf(row, table) || district));
    return Array.from(byDistrict, ([name, rows]) =>
      deferredSheet(name, () => read(rows, typeColumns)),
    );
  }
  const nameOf = (column: number): string =>
    isOfOneDistrict(column) ? "" : (header?.cells[column] ?? "");
  return Array.from(groupBy(typeColumns, nameOf), ([name, own]) =>
    deferredSheet(name, () => read(body, own)),
  );
}
