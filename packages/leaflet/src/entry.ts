// What every reader produces: a sheet for each district, with an entry for each type.
import { type Break, type IsoDate, LIMITS, type Rule } from "@garbage/recurrence";

import { deferring } from "./deferred";
import type { DaysOff } from "./grammar/clause";
import type { Reading } from "./grammar/read-rule";
import type { Problem, ProblemCode, Span, UnfinishedRule } from "./leaflet";
import { groupBy, sorted } from "./lists";
import { nameAndNote, nameKey } from "./names";
import { type Source, problemAt } from "./problem";
import { datesOfRules } from "./rules";

/** What the input says of one type, before it is made to fit the engine. */
export type Entry = {
  name: string;
  source: Source;
  rules: Rule[];
  dates: IsoDate[];
  daysOff: Span[];
  /** Pairs of a day off and the date that replaces it. */
  moves?: [from: IsoDate, to: IsoDate][];
  skipHolidays?: boolean;
  /** Where the input says it of this type alone. */
  knownUntil?: IsoDate;
  /** Only the app's own text gives it apart from the notes. */
  putOutBy?: string;
  notes: string[];
};

/** A line that was not read. It has `places` if several districts share it: those that it names. */
export type Unread = Problem & { places?: string[] };

/** What the input says of one district. */
export type Sheet = {
  name: string;
  entries: Entry[];
  breaks: (Break & { source: Source })[];
  problems: Unread[];
  /** For the types that do not say. */
  skipHolidays?: boolean;
  /** Weekdays that are said to have no collection at all. */
  closed: { weekdays: number[]; source: Source }[];
  /** The year that the input names. */
  period?: Span;
  /** The days that its month grids show, with or without a collection. */
  covers?: Span;
  /** Little of the whole text was understood, whatever this district's own lines look like. */
  isDoubtful?: boolean;
  /**
   * How its dates are given. A "calendar" tells every day from its first to its last. A "list" in a
   * cell or a line tells whole months. "exact" dates are to be kept as they are.
   */
  dating: "calendar" | "list" | "exact";
};

const withContents = deferring<Omit<Sheet, "name">>({
  entries: true,
  breaks: true,
  problems: true,
  skipHolidays: true,
  closed: true,
  period: true,
  covers: true,
  isDoubtful: true,
  dating: true,
});

export function emptySheet(name: string, dating: Sheet["dating"], period?: Span): Sheet {
  return { name, entries: [], breaks: [], problems: [], closed: [], dating, period };
}

export const isList = ({ rules }: Entry): boolean => rules.length === 0;

export function emptyEntry(name: string, source: Source): Entry {
  return { name, source, rules: [], dates: [], daysOff: [], notes: [] };
}

/** A sheet that is read only when something other than its name is asked for. */
export function deferredSheet(name: string, read: () => Omit<Sheet, "name">): Sheet {
  return withContents({ name }, read);
}

/** A district whose types are given day by day, for all the days that it `covers`. */
export function calendarSheet(name: string, days: Map<string, IsoDate[]>, covers?: Span): Sheet {
  const entries = Array.from(days, ([type, dates]) => ({
    ...emptyEntry(type, { line: 1, text: type }),
    dates,
  }));
  return { ...emptySheet(name, "calendar"), entries, covers };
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

/** A type that is left out, with all that was read of it for the editor to start from. */
export function leftOut(entry: Entry, code: ProblemCode, unfinishedRule?: UnfinishedRule): Problem {
  const { name, notes, rules, dates, daysOff, skipHolidays, source } = entry;
  // A rule that lacks its weeks may fall on any day of its weekdays.
  const weekdays = unfinishedRule?.weekdays ?? [];
  const possible: Rule[] = [...rules.slice(0, LIMITS.rulesInAll), { kind: "weekly", weekdays }];
  const skipped = new Set(
    daysOff.flatMap((days) => (days.from === days.to ? days.from : datesOfRules(possible, days))),
  );
  const listed = (all: Iterable<IsoDate>): IsoDate[] => sorted(all).slice(0, LIMITS.datesPerList);
  const draft = {
    ...nameAndNote(name, notes),
    rules,
    unfinishedRule,
    skipHolidays,
    addedDates: listed(dates.filter((date) => !skipped.has(date))),
    skippedDates: listed(skipped),
  };
  return { ...problemAt(source, code), draft };
}

/** Adds a type to the sheet if its rule was read in full, and otherwise the problem with its draft. */
export function addReading(
  sheet: Sheet,
  name: string,
  source: Source,
  reading: Reading,
): Entry | undefined {
  const { rules, dates, daysOff, skipHolidays, unfinishedRule } = reading;
  const notes = [...reading.remarks, ...reading.footnotes.map((mark) => footnoteNote(mark, name))];
  const entry = { name, source, rules, dates, daysOff, skipHolidays, notes };
  const code = reading.problem ?? (rules.length + dates.length > 0 ? undefined : "no_rule");
  if (code || !name) {
    sheet.problems.push(leftOut(entry, code ?? "no_name", unfinishedRule));
    return undefined;
  }
  addCautions(sheet, reading, source);
  sheet.entries.push(entry);
  return entry;
}

/** Gives a district what the input says for all of them. */
export const withShared = (sheet: Sheet, shared: Sheet): Sheet =>
  deferredSheet(sheet.name, () => ({
    ...sheet,
    skipHolidays: sheet.skipHolidays ?? shared.skipHolidays,
    isDoubtful: shared.isDoubtful,
    closed: [...shared.closed, ...sheet.closed],
    breaks: [...shared.breaks, ...sheet.breaks],
    problems: [...shared.problems, ...sheet.problems],
  }));

/** Entries of one name become one, in the place of the first. */
export function joinEntries(same: Entry[]): Entry {
  return {
    ...(same[0] as Entry),
    rules: same.flatMap((entry) => entry.rules),
    dates: same.flatMap((entry) => entry.dates),
    daysOff: same.flatMap((entry) => entry.daysOff),
    moves: same.flatMap((entry) => entry.moves ?? []),
    notes: same.flatMap((entry) => entry.notes),
  };
}

/** The entries of each name, however it is spelt. */
export const byName = (entries: Entry[]): Entry[][] => [
  ...groupBy(entries, ({ name }) => nameKey(name)).values(),
];
