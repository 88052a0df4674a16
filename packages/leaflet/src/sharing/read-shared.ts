import { type Break, type IsoDate, timeSchema } from "@garbage/recurrence";

import { type Sheet, addReading, emptySheet } from "../entry";
import { readRule } from "../grammar/read-rule";
import { LEAFLET_LIMITS } from "../leaflet";
import { tidy } from "../names";
import { type Source, problemAt } from "../problem";
import { BULLET, WORDING, unquoted } from "./wording";

const WORDINGS = Object.values(WORDING);

/** A chat app may put the sender's name before the title. */
const isTitle = (text: string): boolean => WORDINGS.some(({ title }) => text.endsWith(title));

export const isShared = (lines: Source[]): boolean =>
  lines.some(({ text }) => isTitle(text.trim()));

/** What follows one of the labels, in either language. */
function after(
  label: "note" | "breaks" | "added" | "skipped" | "knownUntil" | "putOutBy",
  text: string,
): string | undefined {
  const start = WORDINGS.map((words) => words[label] + words.colon.trim()).find((own) =>
    text.startsWith(own),
  );
  return start === undefined ? undefined : text.slice(start.length).trim();
}

/** Each end is read by itself, and in a leap year, because either may be 29 February. */
function breakIn(text: string): Break | undefined {
  const ends = text.split(/[〜–]/).map((end) => {
    const { daysOff, problem } = readRule(tidy(`except ${end}`), { today: "2024-01-01" });
    return problem || daysOff.length !== 1
      ? undefined
      : daysOff[0]?.from.slice(daysOff[0].dated ? 0 : 5);
  });
  const from = ends[0];
  const to = ends.at(-1);
  return from && to && ends.length <= 2 ? { from, to } : undefined;
}

type Block = {
  source: Source;
  name: string;
  rule: string[];
  notes: string[];
  knownUntil?: IsoDate;
  putOutBy?: string;
};

/** Reads what `writeLeaflet` wrote. A rule has no colon, so a name may hold any. */
export function readShared(lines: Source[], today: string): Sheet {
  const sheet = emptySheet("", "exact");
  const blocks: Block[] = [];
  for (const source of lines) {
    const text = source.text.trim();
    const block = blocks.at(-1);
    const note = after("note", text);
    const days = after("breaks", text);
    const end = after("knownUntil", text);
    const time = after("putOutBy", text);
    const colon = Math.max(text.lastIndexOf(":"), text.lastIndexOf("："));
    const isDetail =
      WORDINGS.some((words) => text === words.skipsHolidays) ||
      (after("added", text) ?? after("skipped", text));
    if (text.length > LEAFLET_LIMITS.lineLength)
      sheet.problems.push(problemAt(source, "unreadable"));
    else if (text.startsWith(BULLET) && colon > 0) {
      const name = unquoted(text.slice(BULLET.length, colon).trim());
      blocks.push({ source, name, rule: [text.slice(colon + 1)], notes: [] });
    } else if (block && note !== undefined) block.notes.push(unquoted(note));
    else if (block && isDetail) block.rule.push(text);
    else if (block && end !== undefined) {
      [block.knownUntil] = readRule(tidy(end), { today }).dates;
      if (!block.knownUntil) sheet.problems.push(problemAt(source, "unreadable"));
    } else if (block && time !== undefined) {
      block.putOutBy = timeSchema.safeParse(time).data;
      if (!block.putOutBy) sheet.problems.push(problemAt(source, "unreadable"));
    } else if (days !== undefined) {
      const period = breakIn(days);
      if (period) sheet.breaks.push({ ...period, source });
      else sheet.problems.push(problemAt(source, "unreadable"));
    } else if (text && !isTitle(text)) sheet.problems.push(problemAt(source, "other_text"));
  }
  for (const { source, name, rule, notes, ...details } of blocks) {
    const reading = readRule(tidy(rule.join("; ")), { today });
    const entry = addReading(sheet, name, source, {
      ...reading,
      remarks: notes.length > 0 ? [notes.join("\n")] : [],
    });
    if (entry) Object.assign(entry, details);
  }
  return sheet;
}
