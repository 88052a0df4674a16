// Reads text and tables into sheets, whether they come from a paste, a web page or a PDF.
import type { IsoDate } from "@garbage/recurrence";

import { type Sheet, deferredSheet, leftOut, withShared } from "../entry";
import { mentionsGarbage, speaksOfDays } from "../evidence";
import { fold } from "../grammar/tokenize";
import { LEAFLET_LIMITS, type Problem, type RefusalCode } from "../leaflet";
import { groupBy, unique } from "../lists";
import { withPlacesNoted } from "../notes/apply-notes";
import { type Source, isLittleUnderstood, problemAt } from "../problem";
import { isShared, readShared } from "../sharing/read-shared";
import { asLine, isTooLarge, lineCountOf, rowsOf } from "../table/rows";
import { splitTables } from "../table/split";
import { type Line, isTooLong, linesOf } from "../text/line";
import { readLines } from "../text/read-text";
import { NO_COLLECTION, PAGE_DATE } from "../vocabulary";
import { type Arrangement, type Block, type PlacedTable, arrange } from "./arrange";
import { type Listing, mergeListings } from "./merge";
import { arrangeText } from "./plain-text";
import { type Years, yearsOf } from "./years";

/**
 * Text, or a table in which a merged cell's text stands in each cell that it covers. The text of a
 * menu or a link is "other_text", and is never read as a schedule. With a `line`, such as a PDF's page
 * number, the part's problems are reported there.
 */
export type PagePart = { line?: number } & (
  | { text: string; role?: "heading" | "other_text" }
  | { rows: string[][] }
);

const heightOf = (part: PagePart): number =>
  "text" in part
    ? lineCountOf(part.text)
    : part.rows.reduce((sum, cells) => sum + lineCountOf(cells.join()), 0);

/** Lines are counted through the page's text and rows. */
function blocksOf(parts: PagePart[]): Block[] {
  let next = 1;
  return parts.flatMap((part): Block[] => {
    const firstLine = next;
    next += heightOf(part);
    if ("text" in part) {
      return linesOf(part.text).map(({ line, text }) => ({
        line: firstLine + line - 1,
        text,
        role: part.role,
      }));
    }
    // One cell across the whole table is a title or a notice.
    const records = part.rows.map((cells) =>
      unique(cells).length === 1 ? cells.slice(0, 1) : cells,
    );
    const rows = rowsOf(records, { firstLine, delimiter: "\t" });
    return splitTables(rows).map((block) => (Array.isArray(block) ? block : asLine(block)));
  });
}

const renamed = (sheet: Sheet, name: string): Sheet =>
  name === sheet.name ? sheet : deferredSheet(name, () => sheet);

/** Tables of districts with the same header continue one list, as under ア行 and カ行. */
function listingsOf(tables: PlacedTable[]): Listing[] {
  const alike = groupBy(
    tables.filter(({ sheets }) => sheets),
    ({ table }) => (table?.rowIs === "district" ? `${table.captionType} ${table.headings}` : table),
  );
  return Array.from(alike.values(), (same) => {
    const read = same.map((table) => ({ ...table, own: table.sheets?.() ?? [] }));
    const names = read.flatMap(({ own }) => unique(own.map(({ name }) => name)));
    const needsCaptions = unique(names).length < names.length;
    const sheets = read.flatMap(({ own, place, table }) =>
      own.map((sheet) =>
        renamed(
          sheet,
          needsCaptions ? `${table?.caption} ${sheet.name}`.trim() : sheet.name || place,
        ),
      ),
    );
    return { line: same[0]?.line ?? 1, sheets };
  });
}

const MOST_LONE_KANJI = 15;

/** Copied from upright writing, text comes a character to a line, and its order cannot be trusted. */
const isTornApart = (lines: Line[]): boolean =>
  lines.filter(({ text }) => /^\s*(?![日月火水木金土缶紙布])[一-龠]\s*$/.test(text)).length >
  MOST_LONE_KANJI;

function sheetsOf({ lines, tables }: Arrangement, years: Years): Sheet[] {
  const text = readLines(lines, years.contextAt);
  const listings = listingsOf(tables).filter(({ sheets }) => sheets.length > 0);
  const firstTable = tables.find(({ table }) => table)?.table?.firstBody.line ?? 0;
  const isTitle = ({ line, code, text: words }: Problem): boolean =>
    line < firstTable &&
    code === "other_text" &&
    (PAGE_DATE.test(fold(words)) || !(mentionsGarbage(words) || speaksOfDays(words)));
  let shared: Sheet = {
    ...text.shared,
    problems: [
      ...text.shared.problems.filter((problem) => !isTitle(problem)),
      ...years.rivals.map((line) => problemAt(line, "other_year")),
    ],
  };

  if (listings.length === 0) {
    const all = [shared, ...text.districts];
    const problems = all
      .flatMap((sheet) => sheet.problems)
      .filter(({ code }) => code !== "no_rule");
    shared.isDoubtful =
      isTornApart(lines) ||
      isLittleUnderstood(problems, all.flatMap(({ entries }) => entries).length);
    const forAll = withPlacesNoted(shared, text.districts);
    const districts = text.districts.map((sheet) => withShared(sheet, forAll));
    // Types above the first district's heading may be every district's or nobody's, so they stand alone.
    return districts.length === 0 || shared.entries.length > 0 ? [shared, ...districts] : districts;
  }

  // Beside tables, a place with no types under it is an item of a menu.
  const menus = text.districts.filter(({ entries }) => entries.length === 0);
  const own = text.districts.filter(({ entries }) => entries.length > 0);
  const isForOneDistrict = listings.every(({ sheets }) => sheets.every(({ name }) => !name));
  if (isForOneDistrict && shared.entries.length > 0)
    own.push({ ...shared, problems: [], breaks: [], closed: [] });
  const ownerless = isForOneDistrict
    ? []
    : shared.entries.map((entry) => leftOut(entry, "district_unsure"));
  shared = {
    ...shared,
    skipHolidays: [shared, ...menus]
      .map((sheet) => sheet.skipHolidays)
      .find((skips) => skips !== undefined),
    breaks: [shared, ...menus].flatMap((sheet) => sheet.breaks),
    problems: [
      ...[shared, ...menus].flatMap((sheet) => sheet.problems).map(aboutTheTables),
      ...ownerless,
    ],
  };
  const all =
    own.length > 0
      ? [...listings, { line: own[0]?.entries[0]?.source.line ?? 1, sheets: own }]
      : listings;
  const districts = mergeListings(all);
  const forAll = withPlacesNoted(shared, districts);
  return districts.map((sheet) => withShared(sheet, forAll));
}

/** Beside a table, "Cans are not collected on holidays" is a note, and not a type that lacks days. */
const aboutTheTables = (problem: Problem): Problem =>
  problem.code === "no_rule" && NO_COLLECTION.test(fold(problem.text))
    ? problemAt(problem, "unreadable")
    : problem;

/** The sheets with the parts' own `line` in place of the lines that were counted. */
function atGivenLines(sheets: Sheet[], parts: PagePart[]): Sheet[] {
  if (parts.every(({ line }) => line === undefined)) return sheets;
  const given = parts.flatMap((part) => Array<number | undefined>(heightOf(part)).fill(part.line));
  const moved = <T extends Source>(source: T): T => ({
    ...source,
    line: given[source.line - 1] ?? source.line,
  });
  const withSource = <T extends { source: Source }>(own: T): T => ({
    ...own,
    source: moved(own.source),
  });
  return sheets.map((sheet) =>
    deferredSheet(sheet.name, () => ({
      ...sheet,
      entries: sheet.entries.map(withSource),
      breaks: sheet.breaks.map(withSource),
      closed: sheet.closed.map(withSource),
      problems: sheet.problems.map(moved),
    })),
  );
}

/** Reads a page's text and tables, given in reading order. */
export function readPage(parts: PagePart[], today: IsoDate): Sheet[] | RefusalCode {
  const records = parts.flatMap((part) => ("rows" in part ? part.rows : []));
  if (isTooLarge(records)) return "too_long";
  const blocks = blocksOf(parts);
  const lines = blocks.flatMap((block): Line[] =>
    Array.isArray(block) ? block.map(({ line, text }) => ({ line, text })) : [block],
  );
  if (lines.length > LEAFLET_LIMITS.lines) return "too_long";
  if (isShared(lines)) return [readShared(lines, today)];

  const years = yearsOf(lines, today);
  const text = parts.map((part) => ("text" in part ? part.text : "")).join("\n");
  const arrangement =
    records.length > 0
      ? arrange(blocks, years.contextAt)
      : arrangeText(text, lines, years.contextAt);
  if (arrangement === "too_long" || isTooLong(arrangement.lines)) return "too_long";
  return atGivenLines(sheetsOf(arrangement, years), parts);
}
