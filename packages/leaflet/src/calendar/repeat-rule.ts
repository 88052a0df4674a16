// Translates an event's RRULE into the engine's rules, or expands it into dates.
import {
  type IsoDate,
  LAST_WEEK,
  LIMITS,
  type Rule,
  dayOf,
  monthNumberOf,
  plusDays,
  weekdayOf,
} from "@garbage/recurrence";
import ICAL from "ical.js";

import { range } from "../lists";
import { ALL_MONTHS } from "../rules";

export type Repeat = InstanceType<typeof ICAL.Recur>;

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];

/** ical.js can search for ever with other parts, as for every day that is 30 February. */
const EXPANDABLE_PARTS: Record<string, string[]> = {
  DAILY: [],
  WEEKLY: ["BYDAY"],
  MONTHLY: ["BYDAY", "BYMONTHDAY", "BYSETPOS"],
  YEARLY: ["BYMONTH", "BYDAY", "BYMONTHDAY"],
};
const LONGEST_INTERVAL = 400;
const MOST_CHOICES = 16;
const EARLIEST_START = "1970-01-01";

/** How many weekdays and days a repeat names. ical.js holds each day against each of them. */
export const choicesOf = ({ parts }: Repeat): number =>
  (parts.BYDAY?.length ?? 0) + (parts.BYMONTHDAY?.length ?? 0);

export const repeatsWithinADay = ({ freq }: Repeat): boolean =>
  /^(SECOND|MINUTE|HOUR)LY$/.test(freq);

/** The parts that choose days. Those that choose a time of day make no difference here. */
const dayPartsOf = ({ parts }: Repeat): string[] =>
  Object.keys(parts).filter((part) => !/^BY(HOUR|MINUTE|SECOND)$/.test(part));

const byDayOf = ({ parts }: Repeat): { n: number; weekday: number }[] =>
  (parts.BYDAY ?? []).map((day) => ({
    n: Number(day.slice(0, -2)),
    weekday: WEEKDAYS.indexOf(day.slice(-2)),
  }));

function weeklyRules(repeat: Repeat, start: IsoDate): Rule[] | undefined {
  const byDay = byDayOf(repeat);
  if (
    byDay.some(({ n }) => n !== 0) ||
    dayPartsOf(repeat).some((part) => !/^BY(DAY|MONTH)$/.test(part))
  )
    return undefined;
  const isDaily = repeat.freq === "DAILY";
  if (isDaily && repeat.interval > 1 && byDay.length > 0) return undefined;
  const usual = isDaily && repeat.interval === 1 ? range(0, 6) : [weekdayOf(start)];
  const weekdays = byDay.length > 0 ? byDay.map(({ weekday }) => weekday) : usual;
  const everyWeeks = isDaily && repeat.interval > 1 ? repeat.interval / 7 : repeat.interval;
  if (everyWeeks === 1) return [{ kind: "weekly", weekdays }];
  if (everyWeeks !== 2 && everyWeeks !== 3 && everyWeeks !== 4) return undefined;
  const placeInWeek = (weekday: number): number => (weekday - (repeat.wkst - 1) + 7) % 7;
  return weekdays.map((weekday) => {
    const ahead = placeInWeek(weekday) - placeInWeek(weekdayOf(start));
    const anchorDate = plusDays(start, ahead < 0 ? ahead + everyWeeks * 7 : ahead);
    return { kind: "biweekly", weekdays: [weekday], anchorDate, everyWeeks };
  });
}

function monthlyRules(repeat: Repeat, start: IsoDate): Rule[] | undefined {
  const { BYMONTHDAY: monthDays = [dayOf(start)], BYSETPOS: positions = [] } = repeat.parts;
  const byDay = byDayOf(repeat);
  const parts = dayPartsOf(repeat)
    .filter((part) => part !== "BYMONTH")
    .sort()
    .join();
  if (parts === "" || parts === "BYMONTHDAY") {
    return monthDays.every((day) => day > 0) ? [{ kind: "monthlyDate", monthDays }] : undefined;
  }
  if (parts === "BYDAY" && byDay.every(({ n }) => n === 0)) {
    return [{ kind: "weekly", weekdays: byDay.map(({ weekday }) => weekday) }];
  }
  const [only] = byDay;
  const isPositioned = parts === "BYDAY,BYSETPOS" && byDay.length === 1 && only?.n === 0;
  const nthPairs = isPositioned ? positions.map((n) => ({ n, weekday: only.weekday })) : byDay;
  const areWeeks = nthPairs.every(({ n }) => n === LAST_WEEK || (n >= 1 && n <= 5));
  return (isPositioned || parts === "BYDAY") && areWeeks
    ? [{ kind: "nthWeekday", nthPairs }]
    : undefined;
}

/** The engine's rules for a repeat that starts on `start`, with no start or end. Undefined if it has none. */
export function rulesOf(repeat: Repeat, start: IsoDate): Rule[] | undefined {
  const { freq, interval, parts } = repeat;
  let months = parts.BYMONTH ?? ALL_MONTHS;
  if (freq === "MONTHLY") {
    if (12 % interval !== 0) return undefined;
    months = months.filter((month) => (month - monthNumberOf(start)) % interval === 0);
  }
  if (freq === "YEARLY") {
    if (interval > 1 || parts.BYSETPOS || (!parts.BYMONTH && dayPartsOf(repeat).length > 0))
      return undefined;
    months = parts.BYMONTH ?? [monthNumberOf(start)];
  }
  const rules =
    freq === "DAILY" || freq === "WEEKLY"
      ? weeklyRules(repeat, start)
      : monthlyRules(repeat, start);
  return rules?.map((rule) => (months.length < 12 ? { ...rule, months } : rule));
}

/** The dates of any other repeat, in the event's own zone and with no end. Undefined if that is unsafe. */
export function expansionOf(
  repeat: Repeat,
  start: IsoDate,
): (() => IsoDate | undefined) | undefined {
  const parts = dayPartsOf(repeat);
  const isSafe = parts.every((part) => EXPANDABLE_PARTS[repeat.freq]?.includes(part));
  const isSmall =
    repeat.interval <= LONGEST_INTERVAL &&
    Object.values(repeat.parts).every(({ length }) => length <= MOST_CHOICES);
  // ical.js lets the 9th Monday of February run on into March.
  const overruns = repeat.parts.BYMONTH && byDayOf(repeat).some(({ n }) => Math.abs(n) > 4);
  if (!isSafe || !isSmall || overruns || start < EARLIEST_START) return undefined;
  const endless = repeat.clone();
  endless.count = null;
  // With no end at all, ical.js looks for a yearly repeat's first date up to the year 20000.
  endless.until = ICAL.Time.fromDateString(LIMITS.latestAnchor);
  for (const part of ["BYHOUR", "BYMINUTE", "BYSECOND"] as const) delete endless.parts[part];
  const iterator = endless.iterator(ICAL.Time.fromDateString(start));
  return () => iterator.next()?.toString();
}
