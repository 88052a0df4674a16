import type { Break, IsoDate, Rule } from "@garbage/recurrence";

import type { DaysOff } from "./grammar/clause";
import type { Reading } from "./grammar/read-rule";
import type { Problem, Span } from "./leaflet";
import { shortName } from "./names";
import { type Source, problemAt } from "./problem";

/** What the input says of one type, before it is made to fit the engine. */
export type Entry = {
  name: string;
  source: Source;
  rules: Rule[];
  dates: IsoDate[];
  daysOff: Span[];
  skipHolidays?: boolean;
  notes: string[];
};

/** What the input says of one district. */
export type Sheet = {
  name: string;
  entries: Entry[];
  breaks: (Break & { source: Source })[];
  problems: Problem[];
  /** For the types that do not say. */
  skipHolidays?: boolean;
  /** Weekdays that are said to have no collection at all. */
  closed: { weekdays: number[]; source: Source }[];
  /** The year that the input names. */
  period?: Span;
  /**
   * How its dates are given. A "calendar" tells every day from its first to its last. A "list" in a
   * cell or a line tells whole months. "exact" dates are to be kept as they are.
   */
  dating: "calendar" | "list" | "exact";
};

export function emptySheet(name: string, dating: Sheet["dating"], period?: Span): Sheet {
  return { name, entries: [], breaks: [], problems: [], closed: [], dating, period };
}

export function emptyEntry(name: string, source: Source): Entry {
  return { name, source, rules: [], dates: [], daysOff: [], notes: [] };
}

/** A district whose types are given day by day. `period` is what the calendar covers, if it says. */
export function calendarSheet(name: string, days: Map<string, IsoDate[]>, period?: Span): Sheet {
  const entries = Array.from(days, ([type, dates]) => ({
    ...emptyEntry(type, { line: 1, text: type }),
    dates,
  }));
  return { ...emptySheet(name, "calendar", period), entries };
}

export function addBreaks(sheet: Sheet, daysOff: DaysOff[], source: Source): void {
  for (const { from, to, yearly } of daysOff) {
    sheet.breaks.push(
      yearly ? { from: from.slice(5), to: to.slice(5), source } : { from, to, source },
    );
  }
}

/** A town words all its lines alike, so each caution is given once. */
export function addCautions({ problems }: Sheet, { cautions }: Reading, source: Source): void {
  for (const caution of cautions) {
    if (!problems.some(({ code }) => code === caution)) problems.push(problemAt(source, caution));
  }
}

function footnoteNote(mark: string, name: string): string {
  if (mark.startsWith("※")) return mark;
  return /[ぁ-ヺ一-龠]/.test(name)
    ? `注記 ${mark} があります。内容は別のファイルにあるため、自治体の案内をご確認ください。`
    : `Footnote ${mark} applies. Its text is in another file, so check your town's guide.`;
}

/** Adds a type to the sheet if its rule was read in full, and otherwise the problem with its draft. */
export function addReading(
  sheet: Sheet,
  name: string,
  source: Source,
  reading: Reading,
): Entry | undefined {
  const { rules, dates, daysOff, skipHolidays, unfinishedRule } = reading;
  const hasDays = rules.length > 0 || dates.length > 0;
  const code = reading.problem ?? (hasDays ? undefined : "no_rule");
  if (code || !name) {
    const draft = {
      name: shortName(name),
      rules,
      unfinishedRule,
      skipHolidays: skipHolidays ?? false,
    };
    sheet.problems.push({ ...problemAt(source, code ?? "no_name"), draft });
    return undefined;
  }
  addCautions(sheet, reading, source);
  const notes = [...reading.remarks, ...reading.footnotes.map((mark) => footnoteNote(mark, name))];
  const entry = { name, source, rules, dates, daysOff, skipHolidays, notes };
  sheet.entries.push(entry);
  return entry;
}

const SHARED_PROBLEMS = 100;

/** Gives a district what the input says for all of them. */
export function withShared(sheet: Sheet, shared: Sheet): Sheet {
  const unlisted = shared.problems[SHARED_PROBLEMS];
  return {
    ...sheet,
    skipHolidays: sheet.skipHolidays ?? shared.skipHolidays,
    closed: [...shared.closed.slice(0, SHARED_PROBLEMS), ...sheet.closed],
    // A year in the title does not show that a calendar has all of its days.
    period: sheet.period ?? (sheet.dating === "calendar" ? undefined : shared.period),
    breaks: [...shared.breaks.slice(0, SHARED_PROBLEMS), ...sheet.breaks],
    problems: [
      ...shared.problems.slice(0, SHARED_PROBLEMS),
      ...(unlisted ? [problemAt(unlisted, "more_problems")] : []),
      ...sheet.problems,
    ],
  };
}

/** Entries of one name become one, in the place of the first. */
export function joinEntries(same: Entry[]): Entry {
  return {
    ...(same[0] as Entry),
    rules: same.flatMap((entry) => entry.rules),
    dates: same.flatMap((entry) => entry.dates),
    daysOff: same.flatMap((entry) => entry.daysOff),
    notes: same.flatMap((entry) => entry.notes),
  };
}
