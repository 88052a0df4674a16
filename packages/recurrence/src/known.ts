// Days past the end of a leaflet. Not known is not the same as not due.
import { type IsoDate, plusDays } from "./iso-date";
import { isInForce } from "./patterns";
import { chosenDates } from "./reach";
import type { Schedule } from "./rule";

/** No rule speaks for the date, so the type's dates there are the schedule, not changes to one. */
export const isListedOn = ({ rules }: Schedule, date: IsoDate): boolean =>
  !rules.some((rule) => isInForce(rule, date));

/** The date lies past `knownUntil`, no rule is in force, and nobody has entered anything for it. */
export function isUnknownOn(schedule: Schedule, date: IsoDate): boolean {
  const { knownUntil = date, skippedDates, movedDates } = schedule;
  return (
    date > knownUntil &&
    isListedOn(schedule, date) &&
    !skippedDates?.includes(date) &&
    !movedDates?.[date] &&
    !chosenDates(schedule).includes(date)
  );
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
  while (!isUnknownOn(schedule, date)) {
    const rule = rules.find((other) => isInForce(other, date));
    if (rule && !rule.until) return undefined;
    date = plusDays(rule?.until ?? date, 1);
  }
  return date;
}
