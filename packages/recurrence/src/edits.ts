// One-off changes to a type. Each gives new fields that are valid, or the reason why there are none.
// A list that becomes empty stays as [], since a save keeps the stored list when one is left out.
import { type IsoDate, assertIsoDate, daysFrom, plusDays, weekdayOf } from "./iso-date";
import { NO_HOLIDAYS, firstDateOf, occursOn } from "./occurrences";
import {
  type BiweeklyRule,
  type Handled,
  type Holidays,
  type Rule,
  type Schedule,
  cycleWeeksOf,
} from "./rule";
import { isInRange } from "./validation/date";
import { hasRuleOrDate } from "./validation/garbage-type";
import { LIMITS } from "./validation/limits";

export type EditErrorCode =
  /** The type would have neither a rule nor an added date. */
  | "last_date"
  | "too_many_dates"
  | "too_many_rules"
  | "out_of_range"
  /** No biweekly rule names the date. */
  | "not_in_cycle"
  /** The moved cycle would start on or before the old one's previous turn. */
  | "too_early";

export type EditResult<T> = { ok: true; fields: T } | { ok: false; reason: EditErrorCode };

type DateList = "addedDates" | "skippedDates";

const refuse = (reason: EditErrorCode): EditResult<never> => ({ ok: false, reason });

function checked<T extends Schedule>(fields: T): EditResult<T> {
  const lists = [fields.addedDates ?? [], fields.skippedDates ?? []];
  if (!hasRuleOrDate(fields)) return refuse("last_date");
  if (fields.rules.length > LIMITS.rulesPerType) return refuse("too_many_rules");
  if (lists.some((dates) => dates.length > LIMITS.datesPerList)) return refuse("too_many_dates");
  if (!lists.flat().every(isInRange)) return refuse("out_of_range");
  return { ok: true, fields };
}

function keeping<T extends Schedule>(fields: T, keep: (date: IsoDate) => boolean): T {
  return {
    ...fields,
    ...(fields.addedDates && { addedDates: fields.addedDates.filter(keep) }),
    ...(fields.skippedDates && { skippedDates: fields.skippedDates.filter(keep) }),
  };
}

const unlisted = <T extends Schedule>(fields: T, date: IsoDate): T =>
  keeping(fields, (other) => other !== date);

function listed<T extends Schedule>(fields: T, list: DateList, date: IsoDate): T {
  assertIsoDate(date);
  const rest = unlisted(fields, date);
  return { ...rest, [list]: [...(rest[list] ?? []), date].sort() };
}

function skipped<T extends Schedule>(fields: T, date: IsoDate, holidays: Holidays): T {
  const rest = unlisted(fields, date);
  const needsSkip = fields.skippedDates?.includes(date) || occursOn(rest, date, holidays);
  return needsSkip ? listed(rest, "skippedDates", date) : rest;
}

/** Makes a date not due. An added date that no rule makes due is only taken out again. */
export function skipDate<T extends Schedule>(
  fields: T,
  date: IsoDate,
  holidays: Holidays = NO_HOLIDAYS,
): EditResult<T> {
  return checked(skipped(fields, date, holidays));
}

/** Makes a date due, also in a break or on a holiday. */
export function addDate<T extends Schedule>(fields: T, date: IsoDate): EditResult<T> {
  return checked(listed(fields, "addedDates", date));
}

export function moveDate<T extends Schedule>(
  fields: T,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays = NO_HOLIDAYS,
): EditResult<T> {
  return from === to ? checked(fields) : addDate(skipped(fields, from, holidays), to);
}

/** Leaves a date to the rules again. */
export function restoreDate<T extends Schedule>(fields: T, date: IsoDate): EditResult<T> {
  return checked(unlisted(fields, date));
}

/** The biweekly rule that names a date, whether or not the date is due. */
export function cycleOn({ rules }: Schedule, date: IsoDate): BiweeklyRule | undefined {
  return rules
    .filter((rule) => rule.kind === "biweekly")
    .find((rule) => firstDateOf(rule, date) === date);
}

const hasDates = (rule: Rule): boolean => firstDateOf(rule, LIMITS.earliestAnchor) !== undefined;

const endedBefore = (rule: Rule, date: IsoDate): Rule => ({ ...rule, until: plusDays(date, -1) });

function restartedOn(
  rule: BiweeklyRule & Handled<Rule, "kind" | "months" | "from" | "until" | "takesOver">,
  date: IsoDate,
): Rule {
  const restarted: Rule = { ...rule, weekdays: [weekdayOf(date)], anchorDate: date };
  if (rule.from && rule.from > date) restarted.from = date;
  return restarted;
}

/**
 * Moves a biweekly date and the later ones of its rule, which ends the day before. A copy starts on
 * `to`, and keeps the rule's own end: a rule that takes over then has dates of its own.
 * Give the type with its breaks, and the holidays, so that `to` is added where they would drop it.
 */
export function moveCycle<T extends Schedule>(
  fields: T,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays = NO_HOLIDAYS,
): EditResult<T> {
  const cycle = cycleOn(fields, from);
  if (!cycle) return refuse("not_in_cycle");
  if (from === to) return checked(fields);
  if (!isInRange(to)) return refuse("out_of_range");
  if (daysFrom(to, from) >= 7 * cycleWeeksOf(cycle)) return refuse("too_early");

  const parts = [endedBefore(cycle, to < from ? to : from), restartedOn(cycle, to)].filter(
    hasDates,
  );
  const rules = fields.rules.flatMap((rule) => (rule === cycle ? parts : [rule]));
  const moved = unlisted(skipped({ ...fields, rules }, from, holidays), to);
  const isDue = occursOn(moved, to, holidays) && !fields.addedDates?.includes(to);
  return checked(isDue ? moved : listed(moved, "addedDates", to));
}

/** Drops the dates and rules that ended before a date. A type that has ended keeps what ended last. */
export function withoutPast<T extends Schedule>(fields: T, before: IsoDate): T {
  const ends = [...fields.rules.map(({ until = before }) => until), ...(fields.addedDates ?? [])];
  const lastEnd = ends.sort().at(-1) ?? before;
  const start = lastEnd < before ? lastEnd : before;
  return {
    ...keeping(fields, (date) => date >= start),
    rules: fields.rules.filter(({ until = start }) => until >= start),
  };
}
