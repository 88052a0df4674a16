// Tables that are laid out to save space. Each function gives the plain table, or the rows unchanged.
import { isGarbageName } from "../evidence";
import { fold } from "../grammar/tokenize";
import { range } from "../lists";
import { saysHowOften } from "../text/block";
import { widthOf } from "./columns";
import { isBareRuleHeading } from "./headings";
import { knownHeadings } from "./layout";
import { type Row, filledCells, isRuleCell, isWeekdayCell, withCells } from "./rows";

/** The same columns twice across the page become one long table. */
export function withBlocksStacked(rows: Row[]): Row[] {
  const at = rows.slice(0, 10).findIndex((row) => knownHeadings(row) > 1);
  const header = rows[at];
  // Under a row of weekdays, a name comes twice because it is collected twice a week.
  if (!header || rows.slice(0, at).some((row) => row.cells.some(isWeekdayCell))) return rows;
  const { cells } = header;
  // Each block may give its first column a heading of its own.
  const width = cells.indexOf(cells[1] ?? "", 2) - 1;
  const isRepeated =
    width > 1 &&
    cells.length >= Math.max(4, width * 2 - 1) &&
    cells.every((cell, column) => column % width === 0 || cell === cells[column % width]);
  if (!isRepeated) return rows;

  const body = rows.slice(at + 1);
  const blocks = range(0, Math.ceil(cells.length / width) - 1).flatMap((block) =>
    body.flatMap((row) => {
      if (row.cells.length <= block * width) return [];
      if (row.written.length === 1) return [row];
      const { length } = row.written;
      const isUneven = row.isUneven || (length < cells.length && length % width !== 0);
      const own = range(0, width - 1).map((column) => row.cells[block * width + column] ?? "");
      const written = own.map((_, column) => row.written[block * width + column] ?? "");
      return own.some(Boolean) ? [{ ...withCells(row, own), written, isUneven }] : [];
    }),
  );
  return [...rows.slice(0, at), withCells(header, cells.slice(0, width)), ...blocks];
}

const MARK = /^[○〇◯●]$/;

/** A row per type, with ○ or 第1・3 under its weekdays, becomes the type and its rule. */
export function withMarksAsRules(rows: Row[]): Row[] {
  const [header, ...body] = rows;
  const weekdays = header?.cells.slice(1) ?? [];
  if (!header || weekdays.length < 5 || !weekdays.every(isWeekdayCell)) return rows;
  const marks = body
    .flatMap(({ cells }) => cells.slice(1))
    .filter((cell) => cell && !saysHowOften(cell.slice(0, 48)));
  // Two different marks have a key, which may give each its own weeks.
  const isPlain =
    marks.every((mark) => MARK.test(mark) && mark === marks[0]) &&
    body.every(
      ({ cells, written }) =>
        isGarbageName(cells[0] ?? "") && written.length === header.cells.length,
    );
  if (!isPlain) return rows;
  const types = body.map((row) => {
    const [name = "", ...cells] = row.cells;
    const rules = cells.flatMap((cell, at) =>
      cell ? `${cell.replace(MARK, "毎週")} ${weekdays[at]}` : [],
    );
    return withCells(row, [name, rules.join("; ")]);
  });
  return [withCells(header, ["種類", "収集日"]), ...types];
}

/** No table that is read on its side has more rows or columns. */
const LONGEST_SIDE = 300;

/** Rows become columns. Lines of text among them go to the end. */
export function turned(rows: Row[]): Row[] {
  const grid = rows.filter(({ written }) => written.length > 1);
  const [first] = grid;
  if (!first || Math.max(grid.length, widthOf(grid)) > LONGEST_SIDE) return rows;
  const isUneven = grid.some((row) => row.isUneven || row.written.length < first.cells.length);
  const columns = range(0, widthOf(grid) - 1).map((column) =>
    withCells(
      { ...first, isUneven },
      grid.map(({ cells }) => cells[column] ?? ""),
    ),
  );
  return [
    ...columns.filter(({ cells }) => cells.length > 0),
    ...rows.filter(({ written }) => written.length === 1),
  ];
}

/** One type's table may have its districts across the top, or below the days that they have. */
export function withDistrictsDown(rows: Row[]): Row[] {
  const [header, ...body] = rows.filter(({ written }) => written.length > 1);
  if (!header || body.length === 0) return rows;
  const lines = rows.filter(({ written }) => written.length === 1);
  const plainHeader = withCells(header, ["地区", "収集日"]);
  const isLabelled = ({ cells }: Row): boolean => isBareRuleHeading(fold(cells[0] ?? ""));
  const isOfDays = (row: Row): boolean =>
    filledCells(row)
      .slice(isLabelled(row) ? 1 : 0)
      .every(isRuleCell);
  const isOfPlaces = (row: Row): boolean =>
    !isLabelled(row) &&
    !filledCells(row).some(
      (cell) => isRuleCell(cell) || isGarbageName(cell) || !/[\p{L}\p{N}]/u.test(cell),
    );

  const [days, ...places] =
    body.length === 1 && !isOfDays(header) ? [...body, header] : [header, ...body];
  if (!days || !isOfDays(days) || !places.every(isOfPlaces)) return rows;
  const columns = range(isLabelled(days) ? 1 : 0, days.cells.length - 1).filter(
    (at) => days.cells[at],
  );
  if (columns.length < 2) return rows;
  const pairs = places.flatMap((row) =>
    columns.flatMap((column) => {
      const place = row.cells[column];
      const isUneven = row.isUneven || row.written.length !== days.written.length;
      return place ? [{ ...withCells(row, [place, days.cells[column] ?? ""]), isUneven }] : [];
    }),
  );
  return [plainHeader, ...pairs, ...lines];
}

/** Columns for the year, month and day become one. A month may stand beside its first day alone. */
export function withWholeDates(rows: Row[]): Row[] {
  const [header] = rows;
  const headings = header?.cells.map(fold) ?? [];
  const day = headings.findIndex(
    (heading, at) =>
      /^(?:日|日にち|day)$/.test(heading) && /^(?:月|month)$/.test(headings[at - 1] ?? ""),
  );
  if (day < 0) return rows;
  const first = /^(?:年|year)$/.test(headings[day - 2] ?? "") ? day - 2 : day - 1;
  const parts: string[] = [];
  return rows.map((row) => {
    if (row.written.length < headings.length || !row.cells[day])
      return { ...row, isUneven: row.cells.length > 1 };
    for (const column of range(first, day)) {
      const cell = row.cells[column];
      if (cell)
        parts[column] = /^\d+$/.test(fold(cell)) ? cell + "日月年".charAt(day - column) : cell;
    }
    const date = row === header ? "日付" : parts.join("");
    const cells = row.written.map((_, column) => row.cells[column] ?? "");
    return withCells(row, [...cells.slice(0, first), date, ...cells.slice(day + 1)]);
  });
}
