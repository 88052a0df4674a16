// One schedule that has the old dates before a day, and the new ones from it on.
import {
  type GarbageTypeFields,
  type IsoDate,
  LIMITS,
  type Rule,
  type Schedule,
  firstDateOf,
  garbageTypeSchema,
  plusDays,
} from "@garbage/recurrence";

import { calendarStart } from "@/lib/dates/calendar-range";

import { type Setting, datesOf, differenceOf, isSameFrom } from "./compare";

const alone = (rule: Rule): Schedule => ({ rules: [rule], skipHolidays: false });

function hasDateIn(rule: Rule, from: IsoDate, before: IsoDate): boolean {
  return (firstDateOf(rule, from) ?? before) < before;
}

/** A rule that the new schedule repeats stays in one piece. Old rules without room are left out. */
function rulesAcross(
  old: Rule[],
  next: Rule[],
  since: IsoDate,
  start: IsoDate,
  setting: Setting,
): Rule[] {
  const bare = { ...setting, breaks: [] };
  const going = next
    .filter((rule) => firstDateOf(rule, start))
    .map(
      (rule) =>
        old.find((other) => isSameFrom(start, alone(other), alone(rule), bare)) ??
        (hasDateIn(rule, LIMITS.earliestAnchor, start) ? { ...rule, from: start } : rule),
    );
  const ended = old
    .filter((rule) => !going.includes(rule) && hasDateIn(rule, since, start))
    .map((rule) => ({
      ...rule,
      until: rule.until && rule.until < start ? rule.until : plusDays(start, -1),
    }))
    .sort((a, b) => a.until.localeCompare(b.until));
  const kept = [...new Set(going)];
  return [...ended.slice(Math.max(0, ended.length + kept.length - LIMITS.rulesPerType)), ...kept];
}

/** Whatever the rules get wrong from `since` to the eve of `start` is put right date by date. */
function joined(
  old: Schedule,
  next: GarbageTypeFields,
  since: IsoDate,
  start: IsoDate,
  setting: Setting,
): GarbageTypeFields {
  const rules = rulesAcross(old.rules, next.rules, since, start, setting);
  const earlier = (schedule: Schedule): IsoDate[] =>
    datesOf(schedule, since, plusDays(start, -1), setting);
  const { gained, lost } = differenceOf(
    earlier({ rules, skipHolidays: next.skipHolidays }),
    earlier(old),
  );
  const stated = new Set([...(next.addedDates ?? []), ...(next.skippedDates ?? [])]);
  const list = (name: "addedDates" | "skippedDates", needed: IsoDate[]): IsoDate[] => [
    ...[...(old[name] ?? []), ...needed].filter(
      (date) => since <= date && date < start && !stated.has(date),
    ),
    ...(next[name] ?? []),
  ];
  return {
    ...next,
    rules,
    addedDates: list("addedDates", gained),
    skippedDates: list("skippedDates", lost),
  };
}

/**
 * `next` from `start` on, and before that `old` as far back as the calendar goes. If a type cannot
 * hold all that, days that have passed give way. Undefined if the coming ones do not fit either.
 */
export function takeOver(
  old: Schedule,
  next: GarbageTypeFields,
  start: IsoDate,
  setting: Setting,
): GarbageTypeFields | undefined {
  const keptSince = (since: IsoDate): GarbageTypeFields | undefined =>
    garbageTypeSchema.safeParse(joined(old, next, since, start, setting)).data;
  return keptSince(calendarStart(setting.today)) ?? keptSince(setting.today);
}
