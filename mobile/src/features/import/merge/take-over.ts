// One schedule that has the old dates before a day, and the new ones from it on.
import {
  type GarbageTypeFields,
  type HouseholdBreaks,
  type IsoDate,
  LIMITS,
  type Rule,
  type Schedule,
  firstDateOf,
  garbageTypeSchema,
  plusDays,
  withoutPast,
} from "@garbage/recurrence";

import { calendarStart } from "@/lib/dates/calendar-range";

import { type Setting, datesOf, differenceOf, isSameFrom } from "./compare";

/** The type with another schedule in place of all of its own. */
export function withDaysOf(schedule: Schedule, type: GarbageTypeFields): GarbageTypeFields {
  const { rules, skipHolidays, addedDates, skippedDates, movedDates, slips, knownUntil } = schedule;
  const days = {
    rules,
    skipHolidays,
    addedDates,
    skippedDates,
    movedDates,
    slips,
    knownUntil,
  } satisfies Record<Exclude<keyof Schedule, keyof HouseholdBreaks>, unknown>;
  return { ...type, ...days };
}

const alone = (rule: Rule, { slips }: Schedule): Schedule => ({
  rules: [rule],
  slips,
  skipHolidays: false,
});

const startsBefore = (rule: Rule, date: IsoDate): boolean =>
  (firstDateOf(rule, LIMITS.earliestAnchor) ?? date) < date;

/** The schedule without the one-off changes that reach `start` or beyond. */
function changesBefore(old: Schedule, start: IsoDate): Schedule {
  const isEarlier = (...dates: IsoDate[]): boolean => dates.every((date) => date < start);
  const moves = Object.entries(old.movedDates ?? {});
  const slips = Object.entries(old.slips ?? {});
  return {
    ...old,
    addedDates: old.addedDates?.filter((date) => isEarlier(date)),
    skippedDates: old.skippedDates?.filter((date) => isEarlier(date)),
    movedDates: Object.fromEntries(moves.filter(([from, to]) => isEarlier(from, to))),
    slips: Object.fromEntries(slips.filter(([from, { to }]) => isEarlier(from, to))),
  };
}

/** A rule that the new schedule repeats stays in one piece. */
function rulesAcross(old: Schedule, next: Schedule, start: IsoDate, setting: Setting): Rule[] {
  const bare = { ...setting, breaks: [] };
  const going = next.rules
    .filter((rule) => firstDateOf(rule, start))
    .map(
      (rule) =>
        old.rules.find((other) => isSameFrom(start, alone(other, old), alone(rule, next), bare)) ??
        (startsBefore(rule, start) ? { ...rule, from: start } : rule),
    );
  const ended = old.rules
    .filter((rule) => !going.includes(rule) && startsBefore(rule, start))
    .map((rule) =>
      rule.until && rule.until < start ? rule : { ...rule, until: plusDays(start, -1) },
    );
  return [...ended, ...new Set(going)];
}

/**
 * `next` from `start` on, and before that `old` as far back as the calendar goes. Undefined if a
 * type cannot hold all that.
 */
export function takeOver(
  old: Schedule,
  next: GarbageTypeFields,
  start: IsoDate,
  setting: Setting,
): GarbageTypeFields | undefined {
  const earlier = changesBefore(old, start);
  const joined = {
    ...next,
    rules: rulesAcross(earlier, next, start, setting),
    addedDates: earlier.addedDates,
    skippedDates: earlier.skippedDates,
    movedDates: { ...earlier.movedDates, ...next.movedDates },
    slips: { ...earlier.slips, ...next.slips },
  };

  // A new holiday switch, or a move across `start`, would alter earlier days. Those are put right.
  const since = calendarStart(setting.today);
  const daysBefore = (schedule: Schedule): IsoDate[] =>
    datesOf(schedule, since, plusDays(start, -1), setting);
  const { gained, lost } = differenceOf(daysBefore(joined), daysBefore(old));
  const stated = new Set([...(next.addedDates ?? []), ...(next.skippedDates ?? [])]);
  const list = (name: "addedDates" | "skippedDates", needed: IsoDate[]): IsoDate[] => [
    ...[...(joined[name] ?? []), ...needed].filter((date) => !stated.has(date)),
    ...(next[name] ?? []),
  ];
  const exact = {
    ...joined,
    addedDates: list("addedDates", gained),
    skippedDates: list("skippedDates", lost),
  };
  return garbageTypeSchema.safeParse(withoutPast(exact, since < start ? since : start)).data;
}
