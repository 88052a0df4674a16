import type { IsoDate } from "@garbage/recurrence";
import Papa from "papaparse";

import type { Sheet } from "../entry";
import { dateContextOf } from "../grammar/date-context";
import type { RefusalCode } from "../leaflet";
import { readTable } from "../table/read-table";
import { isTooLong, linesOf, readLines } from "../text/read-text";

/** A line of text, or a table in which a merged cell's text stands in each cell that it covers. */
export type PagePart = { text: string } | { rows: string[][] };

/** Reads a page's lines and tables, given in reading order. */
export function readPage(parts: PagePart[], today: IsoDate): Sheet[] | RefusalCode {
  const text = parts
    .map((part) =>
      "text" in part ? part.text : Papa.unparse(part.rows, { delimiter: "\t", newline: "\n" }),
    )
    .join("\n");
  const lines = linesOf(text);
  const dates = dateContextOf(text, today);
  return readTable(text, dates) ?? (isTooLong(lines) ? "too_long" : readLines(lines, dates));
}
