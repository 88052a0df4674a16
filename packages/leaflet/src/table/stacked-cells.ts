// Two names stacked in one cell, beside two stacked rules, may have one rule each or share both.
import { remembering } from "../deferred";
import { isGarbageName } from "../evidence";
import { has } from "../grammar/shape";
import { fold, isKind } from "../grammar/tokenize";
import { range, unique } from "../lists";
import { tidy } from "../names";
import { NAME_WRAP } from "../vocabulary";
import { isBareRuleHeading } from "./headings";
import type { Layout } from "./layout";
import { type Row, openingOf } from "./rows";

const LONGEST_CELL = 500;

/** A cell's lines. One in brackets, or after a comma, goes on from the line above. */
const linesIn = (cell = ""): string[] =>
  cell.length > LONGEST_CELL || !cell.includes("\n")
    ? [cell]
    : cell
        .split(NAME_WRAP)
        .join("")
        .split(/(?<![、・,，~～〜])\n(?![(（※、・,，~～〜])/)
        .map(tidy)
        .filter(Boolean);

const weekdayCount = (line: string): number =>
  openingOf(line).filter((token) => isKind(token, "weekday", "letter", "short")).length;

/** The lines of a cell if each is a whole rule, for all the year. The 日 of a wrapped 曜日 is none. */
function stackedRules(cell: string): string[] {
  const lines = linesIn(cell);
  const isWhole = (line: string): boolean =>
    line !== "日" &&
    (weekdayCount(line) > 0 || has(openingOf(line), "day")) &&
    !has(openingOf(line), "month", "parity", "season", "date");
  return lines.length > 1 && lines.every(isWhole) ? lines : [];
}

/** No type is collected on 月・木 and also on 火・金. */
const areRivals = (rules: string[]): boolean =>
  rules.length > 1 &&
  rules.every((rule) => weekdayCount(rule) > 1 && !has(openingOf(rule), "ordinal", "th"));

/** How many types or districts a column's heading stacks. */
function countIn(heading: string | undefined, { rowIs }: Layout): number {
  const isName = (line: string): boolean =>
    rowIs === "district" ? isGarbageName(line) : !isBareRuleHeading(fold(line));
  const lines = linesIn(heading);
  return lines.length > 1 && lines.every(isName) ? lines.length : 1;
}

/**
 * Gives a function that parts a row of `body` into a row for each stacked name, where its rules can
 * only be one each. Rules that may as well be shared are joined by "or", which the grammar reports.
 */
export function unstacking(body: Row[], layout: Layout): (row: Row) => Row[] {
  const { rowIs, header, ruleColumns, districtColumns, nameColumn } = layout;
  if (rowIs !== "district" && rowIs !== "type") return (row) => [row];
  const labelColumns =
    nameColumn === undefined ? districtColumns : [...districtColumns, nameColumn];
  const rulesIn = remembering(stackedRules);
  const rulesAt = (row: Row, column: number): string[] => rulesIn(row.written[column] ?? "");
  const namesAt = (row: Row, column: number): string[] => {
    const lines = linesIn(row.written[column]);
    return lines.length > 1 && (column !== nameColumn || lines.every(isGarbageName)) ? lines : [];
  };
  const countOf = (row: Row): number =>
    Math.max(1, ...labelColumns.map((column) => namesAt(row, column).length));
  const singles = body.filter((row) => countOf(row) === 1);
  const alwaysStacked = new Set(
    ruleColumns.filter((column) => singles.some((row) => rulesAt(row, column).length > 0)),
  );

  return (row) => {
    const stacked = ruleColumns.filter((column) => rulesAt(row, column).length > 0);
    if (stacked.length === 0 || row.isUneven) return [row];
    const count = countOf(row);
    const isOneEach = (column: number): boolean =>
      rulesAt(row, column).length === count && !alwaysStacked.has(column);
    const isParted = stacked.filter(isOneEach).some((column) => {
      const rules = rulesAt(row, column);
      return areRivals(rules) || unique(rules).length < rules.length;
    });
    return range(0, isParted ? count - 1 : 0).map((at) => {
      const cells = [...row.cells];
      const written = [...row.written];
      for (const column of stacked) {
        const rules = rulesAt(row, column);
        const isUnderStack = countIn(header?.written[column], layout) === rules.length;
        if (isParted && isOneEach(column)) cells[column] = rules[at] ?? "";
        else if (isParted || isOneEach(column) || isUnderStack || areRivals(rules))
          cells[column] = rules.join(/[ぁ-龠]/.test(rules.join()) ? " または " : " or ");
      }
      for (const column of isParted ? labelColumns : []) {
        const names = namesAt(row, column);
        if (names.length === count) written[column] = cells[column] = names[at] ?? "";
      }
      return { ...row, cells, written };
    });
  };
}
