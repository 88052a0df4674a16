// Measures and shortens text by the bytes that it takes in an iCalendar file.

const ELLIPSIS = "…";

const escapesIn = (text: string): number => text.match(/[\\;,\n]/g)?.length ?? 0;

export const bytesOf = (text: string): number => Buffer.byteLength(text) + escapesIn(text);

function shorten(text: string, room: number): string {
  // Test the length first, to avoid measuring a text that is far too long.
  if (text.length <= room && bytesOf(text) <= room) return text;
  // Backslashes take at most half of the room.
  const backslashes = Math.min(escapesIn(text.slice(0, room)), Math.ceil(room / 2));
  const kept = Buffer.alloc(Math.max(0, room - backslashes - bytesOf(ELLIPSIS)));
  // `write` stops before a code point that does not fit whole.
  return kept.toString("utf8", 0, kept.write(text)) + ELLIPSIS;
}

/** Joins all the parts within `room` bytes. If they do not fit, the longest are cut short. */
export function joinWithin(parts: string[], separator: string, room: number): string {
  const fitted = [...parts];
  const shortestFirst = [...parts.entries()].sort(([, a], [, b]) => a.length - b.length);
  let left = room - bytesOf(separator) * (parts.length - 1);
  for (const [done, [index, part]] of shortestFirst.entries()) {
    fitted[index] = shorten(part, Math.floor(left / (parts.length - done)));
    left -= bytesOf(fitted[index]);
  }
  return fitted.join(separator);
}
