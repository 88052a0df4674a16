// Finds the days after a leaflet's end, on which the app cannot know whether a type is due.
import { type IsoDate, plusDays } from "./iso-date";
import { isInForce } from "./patterns";
import { chosenDates } from "./reach";
import type { Schedule } from "./rule";

/** Whether no rule is in force on the date. Added dates there are the schedule, not exceptions. */
export const isListedOn = ({ rules }: Schedule, date: IsoDate): boolean =>
  !rules.some((rule) => isInForce(rule, date));

/** `isUnknownOn` for many dates of one schedule. It reads the schedule's dates only once. */
function unknownTest(schedule: Schedule): (date: IsoDate) => boolean {
  const { knownUntil, skippedDates = [], movedDates } = schedule;
  let entered: Set<IsoDate> | undefined;
  return (date) => {
    if (!knownUntil || date <= knownUntil || !isListedOn(schedule, date)) return false;
    entered ??= new Set(
      [...skippedDates, ...chosenDates(schedule)].filter((day) => day > knownUntil),
    );
    return !entered.has(date) && !movedDates?.[date];
  };
}

/** The date lies past `knownUntil`, no rule is in force, and nobody has entered anything for it. */
export function isUnknownOn(schedule: Schedule, date: IsoDate): boolean {
  return unknownTest(schedule)(date);
}

/** Both ends are included. */
export function unknownDaysBetween(schedule: Schedule, from: IsoDate, to: IsoDate): IsoDate[] {
  const isUnknown = unknownTest(schedule);
  const days: IsoDate[] = [];
  for (let date = firstUnknownDay(schedule, from); date && date <= to; date = plusDays(date, 1)) {
    if (isUnknown(date)) days.push(date);
  }
  return days;
}

/** The types that may or may not go out on a date, in the order given. */
export function unknownOn<T extends Schedule>(types: readonly T[], date: IsoDate): T[] {
  return types.filter((type) => isUnknownOn(type, date));
}

/** The first unknown day, on or after `from` if that is given. Undefined if none will come. */
export function firstUnknownDay(schedule: Schedule, from?: IsoDate): IsoDate | undefined {
  const { knownUntil, rules } = schedule;
  if (!knownUntil) return undefined;
  let date = from && from > knownUntil ? from : plusDays(knownUntil, 1);
  const isUnknown = unknownTest(schedule);
  while (!isUnknown(date)) {
    const rule = rules.find((other) => isInForce(other, date));
    if (rule && !rule.until) return undefined;
    date = plusDays(rule?.until ?? date, 1);
  }
  return date;
}
