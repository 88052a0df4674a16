import { LEAFLET_LIMITS, type ProblemCode } from "../leaflet";
import type { Source } from "../problem";
import type { Piece } from "./split-line";

export type Line = Source & {
  /** Set for a table's row, whose cells already part the name from the rule. */
  cells?: Piece & { notes: string[] };
  /**
   * What the page around the line shows it to be. A "table" stands in for one that is read by
   * itself, and a problem's code marks a line that is only to be reported.
   */
  role?: "heading" | "place" | "table" | ProblemCode;
  /** It stands between the tables of different types, so it may not be about all types. */
  isAmongTables?: boolean;
};

/** The lines that hold more than blanks and the delimiters of an empty row. */
export function linesOf(text: string): Line[] {
  const lines: Line[] = [];
  text.split("\n").forEach((own, at) => {
    if (/[^\s,;]/.test(own)) lines.push({ line: at + 1, text: own });
  });
  return lines;
}

/** Text costs far more to read than a table's cells, which repeat. */
export const isTooLong = (lines: Line[]): boolean =>
  lines.reduce(
    (sum, { text, cells }) =>
      sum + Math.max(text.length, cells ? cells.name.length + cells.rule.length : 0),
    0,
  ) > LEAFLET_LIMITS.textLength;
