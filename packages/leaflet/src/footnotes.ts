// Applies a note that stands apart from the type it is about: ※缶は第5週を除く below a table.
import type { IsoDate } from "@garbage/recurrence";

import { type Entry, type Sheet, isList, leftOut } from "./entry";
import { type Clause, clausesOf } from "./grammar/clause";
import { parse } from "./grammar/parse";
import { withoutOff } from "./grammar/read-rule";
import { fold } from "./grammar/tokenize";
import type { Problem, ProblemCode } from "./leaflet";
import { range } from "./lists";
import { nameKey, tidy } from "./names";
import { ALL_MONTHS, weekdaysOfRule } from "./rules";

/** `about` has the names of the types, and `words` what the note says of them. */
type Note = { about: string[]; words: string };

/** What a line is reported as when it names a type and gives no whole rule. */
const HALF_RULES: ProblemCode[] = [
  "unreadable",
  "no_rule",
  "needs_weekday",
  "needs_start_date",
  "other_text",
];
/** Each note is compared with every type. Past these limits, notes are only reported. */
const MOST_NOTES = 50;
const MOST_TYPES = 100;

const FIFTH_WEEKDAY = /^[※*]? ?(第5([日月火水木金土])曜.*(?:収集|回収).*)/;
const LESS_THAN_WEEKLY = /隔週|交互|月に?[12]回/;

function noteIn({ text, code }: Problem, entries: Entry[]): Note | undefined {
  const line = fold(tidy(text));
  const namesOf = (test: (entry: Entry) => boolean): string[] =>
    entries.filter(test).map(({ name }) => name);

  const [, mark, marked] = /^(※\d+)[ :](.+)/.exec(line) ?? [];
  const withMark = namesOf(({ notes }) => notes.some((note) => fold(note) === mark));
  if (marked && withMark.length > 0) return { about: withMark, words: marked };

  const [, fifth, letter = ""] = FIFTH_WEEKDAY.exec(line) ?? [];
  if (fifth) {
    const weekday = "日月火水木金土".indexOf(letter);
    const about = namesOf(({ rules }) => rules.flatMap(weekdaysOfRule).includes(weekday));
    // Of several types on that weekday, it may mean any one.
    return about.length === 1 ? { about, words: fifth } : undefined;
  }

  const [, subject = "", words] = /^(?:[※*] ?|備考 )?(.{1,40}?)[は:]、?(.+)/.exec(line) ?? [];
  // Days off that were found ambiguous may be those of a plant, under whose heading they stand.
  const isUsable = code === "ambiguous" ? /のみ|だけ|交互/.test(line) : HALF_RULES.includes(code);
  if (!words || !isUsable) return undefined;
  const keys = [subject, ...subject.split(/[・、と]/)].map(nameKey);
  const about = namesOf(({ name }) => keys.includes(nameKey(name)));
  return about.length > 0 ? { about, words } : undefined;
}

/** 第1・3週のみ and 偶数月のみ take the other weeks and months off. */
function asException(clause: Clause, words: string): Clause {
  if (!/のみ|だけ|月に?\d回/.test(words)) return clause;
  if (clause.is === "pattern" && "weeks" in clause.rule && clause.rule.weekdays.length === 0) {
    const { weeks } = clause.rule;
    const others = range(1, 5).filter((week) => !weeks.includes(week));
    if (weeks.every((week) => week > 0)) return { is: "weekdaysOff", weeks: others, weekdays: [] };
  }
  const months = clause.is === "limits" ? clause.limits.months : undefined;
  return months
    ? { is: "monthsOff", months: ALL_MONTHS.filter((month) => !months.includes(month)) }
    : clause;
}

const EXCEPTIONS: Clause["is"][] = ["holidays", "daysOff", "monthsOff", "weekdaysOff"];

/** Undefined unless the clauses only take days away. */
function narrowed(entry: Entry, clauses: Clause[]): Entry | undefined {
  if (isList(entry) || clauses.length === 0 || !clauses.every(({ is }) => EXCEPTIONS.includes(is)))
    return undefined;
  const rules = withoutOff(entry.rules, clauses);
  if (!rules) return undefined;
  return {
    ...entry,
    rules,
    daysOff: [...entry.daysOff, ...clausesOf(clauses, "daysOff").flatMap(({ days }) => days)],
    skipHolidays: clausesOf(clauses, "holidays")[0]?.skip ?? entry.skipHolidays,
  };
}

/** A weekly type that a note says comes less often, without saying when, becomes a draft. */
export function withFootnotesApplied(sheet: Sheet, today: IsoDate): Sheet {
  if (sheet.dating !== "list" || sheet.entries.length > MOST_TYPES) return sheet;
  let { entries } = sheet;
  let applied = 0;
  const problems = sheet.problems.flatMap((problem): Problem[] => {
    const note = noteIn(problem, entries);
    if (!note || applied === MOST_NOTES) return [problem];
    applied += 1;
    const { about, words } = note;
    const { clauses, remarks } = parse(words, { today, period: sheet.period });
    const stated = remarks.length > 0 ? [] : clauses.filter(({ is }) => is !== "frequency");
    // In 1月のみ第2週, the two clauses together move a day.
    const exceptions = stated.map((own) => (stated.length === 1 ? asException(own, words) : own));
    const left: Problem[] = [];
    entries = entries.flatMap((entry) => {
      if (!about.includes(entry.name)) return entry;
      const changed = narrowed(entry, exceptions);
      if (changed) return changed;
      const isWrong =
        LESS_THAN_WEEKLY.test(words) && entry.rules.some(({ kind }) => kind === "weekly");
      const source = { line: entry.source.line, text: `${entry.source.text} ${problem.text}` };
      left.push(isWrong ? leftOut({ ...entry, source }, "ambiguous") : problem);
      return isWrong ? [] : entry;
    });
    return left;
  });
  return { ...sheet, entries, problems };
}
