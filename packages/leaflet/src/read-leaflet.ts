import { isCalendar, readCalendar } from "./calendar/read-calendar";
import { decode } from "./decode";
import { leafletOf } from "./district";
import type { Sheet } from "./entry";
import { isHtml, partsOfHtml } from "./html/read-html";
import type { Leaflet, LeafletContext, RefusalCode } from "./leaflet";
import { readPage } from "./page/read-page";

/** Excel may start a CSV with "sep=,", which the grammar would read as September. */
const EXCEL_HINT = /^"?sep=.*/i;
/** These end a line of text, but not a line of a calendar. */
const LINE_SEPARATORS = /[\u2028\u2029]/g;

function sheetsOf(input: string | Uint8Array, today: string): Sheet[] | RefusalCode {
  const decoded = decode(input);
  if ("refusal" in decoded) return decoded.refusal;
  const { text } = decoded;
  if (isHtml(text)) {
    const parts = partsOfHtml(text);
    return typeof parts === "string" ? parts : readPage(parts, today);
  }
  if (isCalendar(text)) {
    const sheet = readCalendar(text, today);
    return typeof sheet === "string" ? sheet : [sheet];
  }
  return readPage([{ text: text.replace(EXCEL_HINT, "").replace(LINE_SEPARATORS, "\n") }], today);
}

/**
 * Reads a town's text, table, web page or calendar file. It never throws for its input, and returns
 * at least one district.
 */
export function readLeaflet(input: string | Uint8Array, context: LeafletContext): Leaflet {
  return leafletOf(sheetsOf(input, context.today), context);
}
