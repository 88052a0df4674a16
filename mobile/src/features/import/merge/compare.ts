// Schedules are compared by their dates, since the same dates can be written in many ways.
import {
  type Break,
  type Holidays,
  type IsoDate,
  type Schedule,
  occurrencesBetween,
  plainDaysOf,
  yearOf,
} from "@garbage/recurrence";

/** What dates depend on besides a type's own fields. */
export type Setting = { today: IsoDate; holidays: Holidays; breaks: Break[] };

export type Difference = { gained: IsoDate[]; lost: IsoDate[] };

/** Long enough for any two patterns that differ to show it. */
const YEARS_PAST_LAST_CHANGE = 3;

export function datesOf(
  schedule: Schedule,
  from: IsoDate,
  to: IsoDate,
  { breaks, holidays }: Setting,
): IsoDate[] {
  return occurrencesBetween({ ...schedule, breaks }, from, to, holidays);
}

function namedDates(schedule: Schedule): IsoDate[] {
  const { rules, addedDates, skippedDates } = plainDaysOf(schedule);
  const limits = rules.flatMap((rule) => [
    rule.from,
    rule.until,
    rule.kind === "biweekly" ? rule.anchorDate : undefined,
  ]);
  return [...limits.filter((date) => date !== undefined), ...addedDates, ...skippedDates];
}

export function differenceOf(before: IsoDate[], after: IsoDate[]): Difference {
  const oldDates = new Set(before);
  const newDates = new Set(after);
  return {
    gained: after.filter((date) => !oldDates.has(date)),
    lost: before.filter((date) => !newDates.has(date)),
  };
}

export function differenceFrom(
  from: IsoDate,
  before: Schedule,
  after: Schedule,
  setting: Setting,
): Difference {
  const last = [...namedDates(before), ...namedDates(after), setting.today].reduce(
    (latest, date) => (date > latest ? date : latest),
    from,
  );
  const to = `${yearOf(last) + YEARS_PAST_LAST_CHANGE}-12-31`;
  return differenceOf(datesOf(before, from, to, setting), datesOf(after, from, to, setting));
}

/**
 * Whether two schedules agree from a day on. `skipHolidays` must match too, since the holidays that
 * would show a difference may not be loaded.
 */
export function isSameFrom(from: IsoDate, a: Schedule, b: Schedule, setting: Setting): boolean {
  if (a.skipHolidays !== b.skipHolidays && a.rules.length > 0 && b.rules.length > 0) return false;
  const { gained, lost } = differenceFrom(from, a, b, setting);
  return gained.length + lost.length === 0;
}
