// What the day sheet does to a type. No React and no I/O.
import {
  type EditResult,
  type Holidays,
  type IsoDate,
  type Schedule,
  addDate,
  daysFrom,
  isListed,
  moveDate,
  occursOn,
  oneOffsOf,
  restoreDate,
  skipDate,
  withoutPast,
} from "@garbage/recurrence";

export type ScheduleEdit = <T extends Schedule>(schedule: T) => EditResult<T>;

const andThen = <T>(result: EditResult<T>, next: (fields: T) => EditResult<T>): EditResult<T> =>
  result.ok ? next(result.fields) : result;

/** A listed date that is taken out stays as a skip. Otherwise there would be nothing to undo. */
function noteSkip<T extends Schedule>(schedule: T, date: IsoDate): EditResult<T> {
  if (!isListed(schedule)) return { ok: true, fields: schedule };
  return skipDate({ ...schedule, skippedDates: [...(schedule.skippedDates ?? []), date] }, date);
}

/** A date that the rules give anyway is no change. */
function leaveToRules<T extends Schedule>(
  schedule: T,
  date: IsoDate,
  holidays: Holidays,
): EditResult<T> {
  const plain = restoreDate(schedule, date);
  return plain.ok && occursOn(plain.fields, date, holidays)
    ? plain
    : { ok: true, fields: schedule };
}

export const skipping =
  (date: IsoDate, holidays: Holidays): ScheduleEdit =>
  (schedule) =>
    andThen(skipDate(schedule, date, holidays), (rest) => noteSkip(rest, date));

export const adding =
  (date: IsoDate, holidays: Holidays): ScheduleEdit =>
  (schedule) =>
    andThen(addDate(schedule, date), (added) => leaveToRules(added, date, holidays));

export const moving =
  (from: IsoDate, to: IsoDate, holidays: Holidays): ScheduleEdit =>
  (schedule) => {
    const isMoveBack = schedule.skippedDates?.includes(to);
    const moved = andThen(moveDate(schedule, from, to, holidays), (fields) =>
      leaveToRules(fields, to, holidays),
    );
    return isMoveBack ? moved : andThen(moved, (fields) => noteSkip(fields, from));
  };

export const undoing =
  (...dates: IsoDate[]): ScheduleEdit =>
  <T extends Schedule>(schedule: T) => {
    const isRelisted = (date: IsoDate): boolean =>
      isListed(schedule) && (schedule.skippedDates ?? []).includes(date);
    // Dates come back first, so that a listed type is never left without one in between.
    return [...dates.filter(isRelisted), ...dates.filter((date) => !isRelisted(date))].reduce(
      (result: EditResult<T>, date) =>
        andThen(result, (fields) => (isRelisted(date) ? addDate : restoreDate)(fields, date)),
      { ok: true, fields: schedule },
    );
  };

const NEAR_DAYS = 31;
const MOST_HALVES = 3;

/**
 * A move is stored as one skipped and one added date, with no link between them. These are the days
 * that may be the other half of the change on `date`, nearest first, for the user to choose from.
 */
export function otherHalvesOf(schedule: Schedule, date: IsoDate): IsoDate[] {
  const oneOffs = oneOffsOf(schedule);
  const skips = (schedule.skippedDates ?? []).filter(
    (other) => oneOffs.get(other)?.kind === "skipped",
  );
  const added = (schedule.addedDates ?? []).filter((other) => oneOffs.get(other)?.kind !== "cycle");
  const distance = (other: IsoDate): number => Math.abs(daysFrom(date, other));
  return (skips.includes(date) ? added : skips)
    .sort((a, b) => distance(a) - distance(b))
    .filter((other, rank) => rank === 0 || distance(other) <= NEAR_DAYS)
    .slice(0, MOST_HALVES);
}

/** At a limit, what ended before the calendar's first day makes room. */
export function withRoom<T extends Schedule>(
  edit: ScheduleEdit,
  schedule: T,
  firstDay: IsoDate,
): EditResult<T> {
  const result = edit(schedule);
  const isFull = !result.ok && ["too_many_dates", "too_many_rules"].includes(result.reason);
  return isFull ? edit(withoutPast(schedule, firstDay)) : result;
}
