import { isCalendar, readCalendar } from "./calendar/read-calendar";
import { decode } from "./decode";
import { districtsOf } from "./district";
import type { Sheet } from "./entry";
import { dateContextOf } from "./grammar/date-context";
import { LEAFLET_LIMITS, type Leaflet, type LeafletContext, type RefusalCode } from "./leaflet";
import { isShared, readShared } from "./sharing/read-shared";
import { readTable } from "./table/read-table";
import { isTooLong, linesOf, readLines } from "./text/read-text";

function sheetsOf(input: string | Uint8Array, today: string): Sheet[] | RefusalCode {
  const decoded = decode(input);
  if ("refusal" in decoded) return decoded.refusal;
  const { text } = decoded;
  if (isCalendar(text)) {
    const sheet = readCalendar(text, today);
    return typeof sheet === "string" ? sheet : [sheet];
  }
  const lines = linesOf(text);
  if (lines.length > LEAFLET_LIMITS.lines) return "too_long";
  if (isShared(lines)) return [readShared(lines, today)];
  const dates = dateContextOf(text, today);
  return readTable(text, dates) ?? (isTooLong(lines) ? "too_long" : readLines(lines, dates));
}

/** Reads a town's text, table or calendar file. It never throws for its input, and returns at least one district. */
export function readLeaflet(input: string | Uint8Array, context: LeafletContext): Leaflet {
  const sheets = sheetsOf(input, context.today);
  if (typeof sheets !== "string") return { districts: districtsOf(sheets, context) };
  const problems = [{ line: 1, text: "", code: sheets }];
  return {
    districts: [{ name: "", types: [], breaks: [], problems, isWholeYear: false, listed: [] }],
  };
}
