// What the words of a note make of one type's days.
import { type Rule, daysFrom, plusDays } from "@garbage/recurrence";

import { type Entry, isList } from "../entry";
import { type Clause, clausesOf } from "../grammar/clause";
import { type DateContext, yearFrom } from "../grammar/date-context";
import { parse } from "../grammar/parse";
import { readRule, withoutOff } from "../grammar/read-rule";
import { range } from "../lists";
import { ALL_MONTHS, datesOfRules } from "../rules";
import { newDaysIn } from "./wording";

/** Gives undefined for a type whose days it cannot change with certainty. */
type Change = (entry: Entry) => Entry | undefined;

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

const isException = (clause: Clause): boolean =>
  clause.is === "dates" ? clause.added : EXCEPTIONS.includes(clause.is);

/** Undefined unless the words only take days away, or add single dates. */
function exceptionsIn(words: string, context: DateContext): Change | undefined {
  const parsed = parse(words, context);
  const stated = parsed.clauses.filter(({ is }) => is !== "frequency");
  // In 1月のみ第2週, the two clauses together move a day.
  const clauses = stated.map((own) => (stated.length === 1 ? asException(own, words) : own));
  if (parsed.remarks.length > 0 || clauses.length === 0 || !clauses.every(isException))
    return undefined;
  return (entry) => {
    const rules = withoutOff(entry.rules, clauses);
    if (!rules || isList(entry)) return undefined;
    return {
      ...entry,
      rules,
      dates: [...entry.dates, ...clausesOf(clauses, "dates").flatMap(({ dates }) => dates)],
      daysOff: [...entry.daysOff, ...clausesOf(clauses, "daysOff").flatMap(({ days }) => days)],
      skipHolidays: clausesOf(clauses, "holidays")[0]?.skip ?? entry.skipHolidays,
    };
  };
}

/** With no year, a month that is further ahead than this many days may be the one that has passed. */
const LONGEST_NOTICE = 200;

/** Undefined unless the words give new days, and the date from which they replace the old. */
function replacementIn(
  words: string,
  { today, period }: DateContext,
  areOwn: boolean,
): Change | undefined {
  const context = { today, period: period ?? yearFrom(`${today.slice(0, 7)}-01`) };
  const { problem, rules, dates, daysOff, remarks, cautions, skipHolidays } = readRule(
    newDaysIn(words) ?? "",
    context,
  );
  const from = rules[0]?.from;
  const saysMore =
    [dates, daysOff, remarks, cautions].flat().length > 0 || skipHolidays !== undefined;
  if (problem || !from || saysMore || rules.some((rule) => rule.from !== from || rule.until))
    return undefined;
  const isAhead = !words.includes("ました") && daysFrom(today, from) <= LONGEST_NOTICE;
  if (!period && !/\d年/.test(words) && !isAhead) return undefined;

  const until = plusDays(from, -1);
  const daysOf = (own: Rule[]): string => datesOfRules(own, yearFrom(from)).join();
  return (entry) => {
    // Of several rules, the note may replace only one.
    const [old, ...others] = entry.rules;
    if (!old || others.length > 0 || old.months || old.from || old.until) return undefined;
    // The leaflet may show the new days already, and then the old ones are unknown.
    if (daysOf([old]) === daysOf(rules)) return from <= today ? entry : { ...entry, rules };
    // Other days from a year's first month are more likely next year's.
    return !areOwn || from === period?.from
      ? undefined
      : { ...entry, rules: [{ ...old, until }, ...rules] };
  };
}

/** Days off hold for every district alike. New days are read only if they `areOwn` to this one. */
export const changeIn = (
  words: string,
  context: DateContext,
  areOwn: boolean,
): Change | undefined => exceptionsIn(words, context) ?? replacementIn(words, context, areOwn);
