import type { Sheet } from "../entry";
import { type DateContext, periodIn } from "../grammar/date-context";
import { LEAFLET_LIMITS } from "../leaflet";
import { isTooLong } from "../text/read-text";
import { BY_REQUEST } from "../vocabulary";
import { readByDate } from "./by-date";
import { readByDistrict } from "./by-district";
import { readByType } from "./by-type";
import { readByWeek } from "./by-week";
import { DISTRICT_HEADING } from "./headings";
import { type Layout, layoutOf } from "./layout";
import { withOneHeader, withTownsCarriedDown } from "./merged-cells";
import { type Row, filledCells, isDateCell, isRuleCell, rowsOf } from "./rows";
import type { Table } from "./table";

const DELIMITERS = ["\t", ",", ";", "|", "，"];
const SAMPLE_ROWS = 80;

const READERS: Record<Layout["rowIs"], (table: Table) => Sheet[]> = {
  district: readByDistrict,
  date: readByDate,
  type: readByType,
  week: readByWeek,
};

/** The delimiter whose layout has a header, and then the most cells that hold rules. */
function bestLayout(text: string): (Layout & { delimiter: string }) | undefined {
  const found = DELIMITERS.filter((delimiter) => text.includes(delimiter)).flatMap((delimiter) => {
    const sample = withOneHeader(rowsOf(text, delimiter, SAMPLE_ROWS));
    const layout = layoutOf(sample);
    const rows = sample.filter(({ cells }) => cells.length > 1).length;
    return layout
      ? [{ ...layout, delimiter, score: rows + (layout.header ? SAMPLE_ROWS : 0) }]
      : [];
  });
  return found.sort((a, b) => b.score - a.score)[0];
}

/** A table of districts that has lost its tabs. An empty cell would leave no trace, so no row may be short. */
function spacedTable(text: string): { layout: Layout; rows: Row[] } | undefined {
  if (text.length > LEAFLET_LIMITS.textLength) return undefined;
  const spaced = text.replace(/[ \u3000]+/g, " ").replace(/^ | $/gm, "");
  const layout = layoutOf(rowsOf(spaced, " ", SAMPLE_ROWS));
  if (layout?.rowIs !== "district" || !DISTRICT_HEADING.test(layout.headings[0] ?? ""))
    return undefined;
  const rows = rowsOf(spaced, " ").map((row) => ({
    ...row,
    isUneven: row.written.length > 1 && row.written.length !== layout.headings.length,
  }));
  return { layout, rows };
}

/** A row with one cell is a line of text, unless it is a district or a date with nothing in it. */
function isStray(row: Row, { rowIs, firstBodyLine }: Layout): boolean {
  const [cell = "", ...more] = filledCells(row);
  if (row.line < firstBodyLine) return true;
  if (more.length > 0 || row.isUneven) return false;
  if (rowIs === "date") return !isDateCell(cell);
  const isNotice =
    /[休※]|除く|収集|collection/i.test(cell) && (rowIs === "type" || row.cells.length === 1);
  return isNotice || row.written.length === 1;
}

/** A stray delimiter pushes a row's last cell past the header. A remark out there has moved nothing. */
function isShifted({ cells }: Row, { rowIs, header }: Layout): boolean {
  // Beside a type's name, more cells are more of its rule.
  const extra = header && rowIs !== "type" ? cells.slice(header.written.length) : [];
  return extra.some((cell) => rowIs !== "district" || isRuleCell(cell) || BY_REQUEST.test(cell));
}

/** Undefined if the text is no table. */
export function readTable(whole: string, dates: DateContext): Sheet[] | "too_long" | undefined {
  // Excel's hint, which the grammar would take for September.
  const text = whole.replace(/^"?sep=.*/i, "");
  const delimited = bestLayout(text);
  const found = delimited
    ? { layout: delimited, rows: withOneHeader(rowsOf(text, delimited.delimiter)) }
    : spacedTable(text);
  if (!found) return undefined;
  const { layout } = found;
  const size = found.rows.reduce((sum, row) => sum + filledCells(row).length, 0);
  if (size > LEAFLET_LIMITS.cells) return "too_long";
  const { header, rowIs, firstBodyLine } = layout;

  const rows = found.rows
    .filter(
      ({ cells }) =>
        cells.length !== header?.cells.length ||
        cells.some((cell, at) => cell !== header.cells[at]),
    )
    .map((row) => ({ ...row, isUneven: row.isUneven || isShifted(row, layout) }));
  const titles = rows.filter(({ line }) => line < firstBodyLine);
  const period =
    titles.map((title) => periodIn(title.text.slice(0, 200))).find(Boolean) ?? dates.period;
  const body = rows.filter((row) => !isStray(row, layout));
  const strays = rows.filter((row) => isStray(row, layout));
  // A type's row is read as a line of text.
  if (isTooLong(rowIs === "type" ? rows : strays)) return "too_long";
  return READERS[rowIs]({
    ...layout,
    body: withTownsCarriedDown(body, layout),
    strays,
    context: { ...dates, period },
  });
}
