import { isCalendar, readCalendar } from "./calendar/read-calendar";
import { decode } from "./decode";
import { leafletOf } from "./district";
import type { Sheet } from "./entry";
import { LEAFLET_LIMITS, type Leaflet, type LeafletContext, type RefusalCode } from "./leaflet";
import { readPage } from "./page/read-page";
import { isShared, readShared } from "./sharing/read-shared";
import { linesOf } from "./text/read-text";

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
  return readPage([{ text }], today);
}

/** Reads a town's text, table or calendar file. It never throws for its input, and returns at least one district. */
export function readLeaflet(input: string | Uint8Array, context: LeafletContext): Leaflet {
  return leafletOf(sheetsOf(input, context.today), context);
}
