import type { DateContext } from "../grammar/date-context";
import { fold } from "../grammar/tokenize";
import { unique } from "../lists";
import { tidy } from "../names";
import { HOLIDAY_HEADING } from "./headings";
import type { Layout } from "./layout";
import type { Row } from "./rows";

/** What the page around a table says of it. */
export type Setting = {
  context: DateContext;
  /** The heading above it, or nothing. */
  caption: string;
  /** The type that the caption names, or nothing. */
  captionType: string;
  /** What the page's key says that a short name stands for. */
  fullNames: Map<string, string>;
};

/** `body` holds the grid's rows, without its titles and notices. */
export type Table = Layout & Setting & { body: Row[] };

export const districtNameOf = ({ cells }: Row, { districtColumns }: Layout): string =>
  unique(districtColumns.map((column) => cells[column]))
    .filter(Boolean)
    .join(" ");

const YES = /^(?:[○◯〇●◎✓✔]|あり|有り?|する|yes|true)$/;
const NO = /^(?:[×✕x]|なし|無し?|しない|no|false)$/;

/** A cell under a heading such as 祝日の収集, in words that the grammar reads. */
export function holidayWordsOf(row: Row, column: number, { headings }: Layout): string | undefined {
  const heading = headings[column] ?? "";
  if (!HOLIDAY_HEADING.test(heading)) return undefined;
  const cell = fold(tidy(row.written[column] ?? ""));
  if (!YES.test(cell) && !NO.test(cell))
    return row.cells[column] ? `祝日 ${row.cells[column]}` : "";
  const asksIfOff = /休[み止業]|除|closed|skip/.test(heading);
  return YES.test(cell) === asksIfOff ? "祝日を除く" : "祝日も収集";
}
