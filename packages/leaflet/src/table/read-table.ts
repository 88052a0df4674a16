// Brings a table into a plain shape, and hands it to the reader for its layout.
import { type Sheet, deferredSheet } from "../entry";
import { mentionsGarbage, speaksOfDays } from "../evidence";
import { fold } from "../grammar/tokenize";
import type { ProblemCode } from "../leaflet";
import { unique } from "../lists";
import type { Line } from "../text/line";
import {
  BY_REQUEST,
  COLLECTION,
  DROP_OFF,
  NO_COLLECTION,
  OPENING_HOURS,
  PAGE_DATE,
  SENTENCE,
} from "../vocabulary";
import { readByDate } from "./by-date";
import { readByDistrict } from "./by-district";
import { hasDistricts, linesOfRow, readByType } from "./by-type";
import { readByWeek } from "./by-week";
import { NOTE_HEADING, isOtherDaysHeading, namesType } from "./headings";
import { type Layout, layoutOf } from "./layout";
import { withCountsInHeader, withOneHeader, withTownsCarriedDown } from "./merged-cells";
import { isMonthGrid, listedDays } from "./month-grid";
import { withMonthsJoined } from "./months";
import { withBlocksStacked, withDistrictsDown, withMarksAsRules, withWholeDates } from "./reshape";
import { type Row, asLine, filledCells, isDateCell, isRuleCell } from "./rows";
import { unstacking } from "./stacked-cells";
import type { Setting, Table } from "./table";

export type TableReading = {
  /** What is read, or reported, with the page's text. */
  lines: Line[];
  /** Undefined if the rows are no table of collection days. */
  table?: Table;
  /** Undefined if its types are among `lines`. */
  sheets?: () => Sheet[];
};

const SAMPLE_ROWS = 80;

const READERS: Record<Layout["rowIs"], (table: Table) => Sheet[]> = {
  district: readByDistrict,
  date: readByDate,
  type: readByType,
  week: readByWeek,
};

/** Only a label counts here, since 役場前 and 市民センター are addresses. */
const OFFICE_LABEL =
  /問い?合わ?せ|受付|窓口|時間$|休[館業]日|電話|^(?:tel|fax|phone|contact)\b|hours$/;

/** A row with one cell is a line of text, unless it is a district or a date with nothing in it. */
function isStray(row: Row, { rowIs }: Layout): boolean {
  const [cell = "", ...more] = filledCells(row);
  const label = fold(cell.slice(0, 30)).replace(/\(.*/, "");
  if (OFFICE_LABEL.test(label) || (PAGE_DATE.test(label) && more.length < 2)) return true;
  if (more.length > 0 || row.isUneven) return false;
  if (rowIs === "date") return !isDateCell(cell);
  const isNotice =
    /[休※]|除く|収集|collection/i.test(cell) || mentionsGarbage(cell) || speaksOfDays(cell);
  return row.written.length === 1 || (isNotice && (rowIs === "type" || row.cells.length === 1));
}

/** A stray delimiter pushes a row's last cell past the header. A remark out there has moved nothing. */
function isShifted({ cells }: Row, { rowIs, header }: Layout): boolean {
  // Beside a type's name, more cells are more of its rule.
  const extra = header && rowIs !== "type" ? cells.slice(header.written.length) : [];
  return extra.some((cell) => rowIs !== "district" || isRuleCell(cell) || BY_REQUEST.test(cell));
}

/** Copied text leaves a merged cell out of the rows below its first, and the rest slide left. */
function isShort({ written, cells }: Row, layout: Layout): boolean {
  const { header, rowIs, ruleColumns, districtColumns, nameColumn = 0 } = layout;
  if (!header || written.length >= header.cells.length) return false;
  const isNote = (heading: string): boolean => NOTE_HEADING.test(heading);
  const lacksOnlyNotes =
    rowIs !== "week" &&
    layout.headings.slice(written.length).every(isNote) &&
    ruleColumns.every((column) => isRuleCell(cells[column] ?? "")) &&
    (rowIs === "date" ||
      ![nameColumn, ...districtColumns].some((column) => isRuleCell(cells[column] ?? "")));
  return !lacksOnlyNotes;
}

const reported = (row: Row, role: ProblemCode): Line => ({ ...asLine(row), role });

/** A whole table as one problem. */
function notRead(rows: Row[], role: ProblemCode): TableReading {
  const grid = rows.filter(({ written }) => written.length > 1);
  const text = grid.slice(0, SAMPLE_ROWS).flatMap(filledCells).join(" ");
  const others = rows.filter(({ written }) => written.length === 1);
  return {
    lines: [
      { line: rows[0]?.line ?? 1, text, role },
      ...others.map((row) => reported(row, "other_text")),
    ],
  };
}

/** Rows that may only arrange text. Several rules in a row of a larger table are not one rule. */
function asText(rows: Row[]): TableReading {
  const grid = rows.filter(({ cells }) => cells.length > 1);
  const headings = grid.length > 1 ? (grid[0]?.cells.map(fold) ?? []) : [];
  const isOfOtherDays =
    headings.slice(1).some((heading) => heading.length < 20 && isOtherDaysHeading(heading)) &&
    !headings.some((heading) => isRuleCell(heading) && !/^休|休[止業]/.test(heading));
  if (isOfOtherDays && grid.some(({ cells }) => cells.some(isRuleCell))) {
    const isOfBreaks = headings.some((heading) => NO_COLLECTION.test(heading));
    return {
      lines: rows.map((row, at) =>
        reported(row, isOfBreaks && at > 0 ? "ambiguous" : "other_text"),
      ),
    };
  }
  const lines = rows.map((row): Line => {
    if (grid.length === 1 || row.cells.length === 1) return asLine(row);
    const rules = unique(row.cells).filter(isRuleCell);
    if (rules.length > 1 && !OPENING_HOURS.test(fold(row.text))) return reported(row, "ambiguous");
    const isAdvice =
      SENTENCE.test(fold(row.text)) && rules.length === 0 && !row.cells.some(speaksOfDays);
    return isAdvice ? reported(row, "other_text") : asLine(row);
  });
  return { lines };
}

function readMonthGrid(rows: Row[], setting: Setting): TableReading {
  const listed = listedDays(rows, setting);
  const [firstBody] = listed?.rows ?? [];
  const hasGarbage = rows.some(({ cells }) => cells.some(mentionsGarbage));
  const isInterrupted = rows.some(({ written }) => written.length === 1);
  if (!listed || !firstBody || !hasGarbage || isInterrupted)
    return notRead(rows, "calendar_not_read");
  const table: Table = {
    ...setting,
    captionType: "",
    rowIs: "date",
    ruleColumns: [0],
    districtColumns: [],
    headings: [],
    firstBody,
    body: listed.rows,
  };
  const covering = (sheet: Sheet): Sheet =>
    deferredSheet(sheet.name, () => ({ ...sheet, covers: listed.covers }));
  return { lines: [], table, sheets: () => readByDate(table).map(covering) };
}

/** An office's name above a table of districts only says who issued it. */
function isUnderOtherDays(caption: string, { districtColumns }: Layout): boolean {
  if (!isOtherDaysHeading(caption)) return false;
  if (NO_COLLECTION.test(caption)) return true;
  return !COLLECTION.test(caption) && (DROP_OFF.test(caption) || districtColumns.length === 0);
}

/** Takes one table's rows, with any lines of text that interrupt it. */
export function readTable(written: Row[], setting: Setting): TableReading {
  if (isMonthGrid(written)) return readMonthGrid(written, setting);
  const plain = withWholeDates(withBlocksStacked(withMarksAsRules(written)));
  const dated = withMonthsJoined(plain, setting.context);
  if (!dated) return notRead(written, "calendar_not_read");
  const rows = withCountsInHeader(
    withOneHeader(setting.captionType ? withDistrictsDown(dated) : dated),
  );
  const sample = rows.filter(({ cells }) => cells.length > 1).slice(0, SAMPLE_ROWS);
  const layout = layoutOf(sample, setting.captionType !== "");
  if (!layout) return asText(written);

  if (isUnderOtherDays(fold(setting.caption), layout)) return notRead(rows, "ambiguous");

  const { header, headings, rowIs, firstBody } = layout;
  const start = rows.indexOf(firstBody);
  const isBody = (row: Row, at: number): boolean => at >= start && !isStray(row, layout);
  const placed = rows
    .map((row, at) => ({ row, isBody: isBody(row, at) }))
    .filter(
      ({ row }) =>
        !header || row.cells[0] !== header.cells[0] || row.cells.join() !== header.cells.join(),
    );
  const checked = (row: Row): Row => ({
    ...row,
    isUneven: row.isUneven || isShifted(row, layout) || isShort(row, layout),
  });
  const stacked = placed.flatMap((own) => (own.isBody ? checked(own.row) : []));
  const unstacked = unstacking(stacked, layout);
  const body = stacked.flatMap(unstacked);
  const isOfOneType = rowIs === "district" && !headings.some(namesType);
  const table = {
    ...layout,
    ...setting,
    captionType: isOfOneType ? setting.captionType : "",
    body: withTownsCarriedDown(body, layout),
  };
  if (rowIs === "type" && !hasDistricts(table)) {
    // A line between two rows may speak of the row above it.
    const lines = placed.flatMap((own) =>
      own.isBody
        ? unstacked(checked(own.row)).flatMap((row) => linesOfRow(row, table))
        : asLine(own.row),
    );
    return { lines, table };
  }
  const lines = placed.flatMap((own) => (own.isBody ? [] : asLine(own.row)));
  return { lines, table, sheets: () => READERS[rowIs](table) };
}
