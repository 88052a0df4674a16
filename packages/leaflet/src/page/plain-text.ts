// Finds the tables in plain text, whose cells may be parted by any of several characters.
import type { DateContext } from "../grammar/date-context";
import { fold } from "../grammar/tokenize";
import { LEAFLET_LIMITS } from "../leaflet";
import { DISTRICT_HEADING } from "../table/headings";
import { knownHeadings } from "../table/layout";
import { type Row, asLine, isRuleCell, isTooLarge, rowsIn, withCells } from "../table/rows";
import { splitTables } from "../table/split";
import type { Line } from "../text/line";
import { type Arrangement, type PlacedTable, arrange } from "./arrange";

const DELIMITERS = ["\t", ",", ";", "|", "，"];

/** Counts the rows that are read as a table's. Prose has commas too, so they need a header, or to be most of the text. */
function scoreOf({ tables }: Arrangement, lines: Line[], delimiter: string): number {
  const read = tables.flatMap(({ table }) => table ?? []);
  const rows = read.flatMap(({ body }) => body).length;
  const hasHeader = read.some(
    ({ header, rowIs }) => rowIs === "week" || (header && knownHeadings(header) > 0),
  );
  if (hasHeader) return LEAFLET_LIMITS.lines + rows;
  const isDeclined = tables.some(({ lines: own }) => own.some(({ role }) => role));
  if (delimiter === "\t") return rows + (isDeclined ? 1 : 0);
  const below = lines.filter(({ line }) => line >= (tables[0]?.line ?? 0));
  const isMostOfText =
    below.filter(({ text }) => text.includes(delimiter)).length * 2 > below.length;
  const isCalendar = tables.some(({ lines: [first] }) => first?.role && first.role !== "ambiguous");
  return isMostOfText ? rows + (isCalendar ? 1 : 0) : 0;
}

const FIRST_WORDS = /^[ \u3000]*\S{1,20}[ \u3000]/gm;

/** A table of districts that has lost its tabs. An empty cell would leave no trace, so no row may differ. */
function spacedRows(text: string): Row[] {
  const isHeader = (word: string): boolean => DISTRICT_HEADING.test(fold(word.trim()));
  if (text.length > LEAFLET_LIMITS.textLength || !text.match(FIRST_WORDS)?.some(isHeader))
    return [];
  const rows = rowsIn(text.replace(/[ \u3000]+/g, " ").replace(/^ | $/gm, ""), " ");
  let width = 0;
  return rows.map((row) => {
    if (DISTRICT_HEADING.test(fold(row.cells[0] ?? "")) && knownHeadings(row) > 1)
      width = row.written.length;
    else if (width === 0 || !row.cells.some(isRuleCell)) return withCells(row, [row.text]);
    return { ...row, isUneven: row.written.length > 1 && row.written.length !== width };
  });
}

const isOfDistricts = ({ table }: PlacedTable): boolean => table?.rowIs === "district";

/** `text` is the lines, each at its own number. */
export function arrangeText(
  text: string,
  lines: Line[],
  contextAt: (line: number) => DateContext,
): Arrangement | "too_long" {
  const byNumber = new Map(lines.map((line) => [line.line, line]));
  const arranged = (rows: Row[]): Arrangement =>
    arrange(
      splitTables(rows).map((block) =>
        Array.isArray(block) ? block : { ...byNumber.get(block.line), ...asLine(block) },
      ),
      contextAt,
    );

  let best: Arrangement | undefined;
  let bestScore = 0;
  let isAnyTooLarge = false;
  for (const delimiter of DELIMITERS.filter((own) => text.includes(own))) {
    const rows = rowsIn(text, delimiter);
    if (isTooLarge(rows.map(({ cells }) => cells))) {
      isAnyTooLarge = true;
      continue;
    }
    const arrangement = arranged(rows);
    const score = scoreOf(arrangement, lines, delimiter);
    if (score > bestScore) {
      best = arrangement;
      bestScore = score;
    }
  }
  if (best || isAnyTooLarge) return best ?? "too_long";
  const spaced = arranged(spacedRows(text));
  return spaced.tables.some(isOfDistricts) ? spaced : { lines, tables: [] };
}
