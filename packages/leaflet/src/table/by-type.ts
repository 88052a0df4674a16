import type { Sheet } from "../entry";
import { has } from "../grammar/shape";
import { fold, isCore, isKind } from "../grammar/tokenize";
import { groupBy } from "../lists";
import { bareName } from "../names";
import type { Line } from "../text/items";
import { readLines } from "../text/read-text";
import { isDoubtfulName } from "../text/split-line";
import { NO_COLLECTION, QUALIFIER } from "../vocabulary";
import { NOTE_HEADING, OTHER_HEADING, isRuleHeading } from "./headings";
import { type Row, asLine, asWeeks, filledCells, openingOf } from "./rows";
import { type Table, districtNameOf, sharedBy, sharedSheet } from "./table";

/** A heading such as 4月~11月 or 祝日 is part of what its cells say. */
const isRulePart = (heading: string): boolean =>
  has(openingOf(heading), "month", "parity", "season", "holiday");

/** The row as a name and a rule, without the columns in `ignored`. */
function lineOf(row: Row, table: Table, ignored: (column: number) => boolean): Line {
  const { header, headings, nameColumn = 0, ruleColumns, districtColumns } = table;
  const name = row.cells[nameColumn] ?? "";
  const isText =
    !header &&
    (openingOf(name).some(isCore) ||
      isDoubtfulName(name) ||
      row.cells.slice(0, nameColumn).some((cell) => /\D/.test(cell)));
  if (isText || row.isUneven || row.cells.length === 1) return asLine(row);
  const isNameLast = ruleColumns.every((column) => column < nameColumn);
  if (isNameLast && NO_COLLECTION.test(fold(name)))
    return { line: row.line, text: filledCells(row).join(" ") };
  const [parts, notes]: [string[], string[]] = [[], []];
  for (const [column, cell] of row.cells.entries()) {
    const heading = headings[column] ?? "";
    const isRule = ruleColumns.includes(column);
    const isElsewhere =
      column === nameColumn || districtColumns.includes(column) || OTHER_HEADING.test(heading);
    if (
      !cell ||
      isElsewhere ||
      ignored(column) ||
      (column < nameColumn && !isRule && !isRuleHeading(heading) && !NOTE_HEADING.test(heading))
    )
      continue;
    const opening = openingOf(cell);
    const mayQualify = !heading || NOTE_HEADING.test(heading);
    if (isRulePart(heading)) parts.push(`; ${header?.cells[column]} ${cell};`);
    else if (/週|week/.test(heading)) parts.push(asWeeks(cell));
    else if (isRule || isRuleHeading(heading) || !isKind(opening[0], "word")) parts.push(cell);
    else if (mayQualify && (opening.some(isCore) || QUALIFIER.test(fold(cell))))
      parts.push(`(${cell})`);
    else notes.push(cell);
  }
  return {
    line: row.line,
    text: row.text,
    cells: { name: bareName(name), rule: parts.join(" "), isNameLast, notes },
  };
}

/** A row per type. Districts, if there are any, have a column that names them or a column each. */
export function readByType(table: Table): Sheet[] {
  const { body, strays, header, headings, ruleColumns, districtColumns, context } = table;
  const read = (name: string, lines: Line[]): Sheet[] =>
    readLines(lines, context).map((sheet) => ({
      ...sheet,
      name: sheet.name || name,
    }));

  const namesDistrict = (column: number): boolean => {
    const heading = headings[column];
    return Boolean(heading) && !isRuleHeading(heading ?? "") && !isRulePart(heading ?? "");
  };
  if (ruleColumns.length > 1 && ruleColumns.every(namesDistrict)) {
    const sheets = ruleColumns.flatMap((own) => {
      const isOthers = (column: number): boolean => column !== own && ruleColumns.includes(column);
      const lines = body
        .filter(({ cells }) => cells[own])
        .map((row) => lineOf(row, table, isOthers));
      return read(header?.cells[own] ?? "", lines);
    });
    return sharedBy(sheets, sharedSheet(table));
  }

  const linesOf = (rows: Row[]): Line[] => rows.map((row) => lineOf(row, table, () => false));
  if (districtColumns.length === 0) {
    // A line between two rows may speak of the row above it.
    const isTitle = ({ line }: Row): boolean => line < (header?.line ?? 0);
    const lines = [...strays.filter((row) => !isTitle(row)).map(asLine), ...linesOf(body)];
    return sharedBy(
      read(
        "",
        lines.sort((a, b) => a.line - b.line),
      ),
      sharedSheet({ ...table, strays: strays.filter(isTitle) }),
    );
  }
  // A merged cell names its district in the first of its rows only.
  let district = "";
  const byDistrict = groupBy(body, (row) => (district = districtNameOf(row, table) || district));
  return sharedBy(
    [...byDistrict].flatMap(([name, rows]) => read(name, linesOf(rows))),
    sharedSheet(table),
  );
}
