// Changes to one collection of a type.
import type { IsoDate } from "../iso-date";
import { isListedOn } from "../known";
import { NO_HOLIDAYS, isNamed, occursOn } from "../occurrences";
import type { Holidays, Schedule } from "../rule";
import { cleared, listed, moved, originsOf } from "./day";
import { type EditResult, checked, refuse } from "./result";

function isDueByRules(schedule: Schedule, date: IsoDate, holidays: Holidays): boolean {
  const { rules, slips, skipHolidays, breaks } = schedule;
  return occursOn({ rules, slips, skipHolidays, breaks }, date, holidays);
}

/** The original days of the collections on a date: the date itself, and the days moved to it. */
function originalsOf(fields: Schedule, date: IsoDate): IsoDate[] {
  return [...originsOf(fields, date), ...(fields.movedDates?.[date] ? [] : [date])];
}

function off<T extends Schedule>(
  fields: T,
  date: IsoDate,
  needsSkip: (day: IsoDate) => boolean,
): T {
  return originalsOf(fields, date).reduce(
    (rest, day) =>
      rest.skippedDates?.includes(day) || needsSkip(day)
        ? listed(rest, "skippedDates", day)
        : cleared(rest, day),
    fields,
  );
}

/** Makes a date due. If it had been moved, the day that it moved to stays due too. */
function on<T extends Schedule>(fields: T, date: IsoDate, needsAdd: (day: IsoDate) => boolean): T {
  const movedTo = fields.movedDates?.[date];
  const due = needsAdd(date) ? listed(fields, "addedDates", date) : cleared(fields, date);
  return movedTo ? on(due, movedTo, needsAdd) : due;
}

/** Makes a date not due. An added date that no rule makes due is removed, with no skip stored. */
export function skipDate<T extends Schedule>(
  fields: T,
  date: IsoDate,
  holidays: Holidays = NO_HOLIDAYS,
): EditResult<T> {
  return checked(off(fields, date, (day) => isDueByRules(fields, day, holidays)));
}

/** Like `skipDate`, but a listed date stays as a skip, so that there is something to undo. */
export function cancelDate<T extends Schedule>(
  fields: T,
  date: IsoDate,
  holidays: Holidays,
): EditResult<T> {
  const isListedDate = (day: IsoDate): boolean =>
    isListedOn(fields, day) &&
    Boolean(fields.addedDates?.includes(day) || fields.movedDates?.[day]);
  return checked(
    off(fields, date, (day) => isListedDate(day) || isDueByRules(fields, day, holidays)),
  );
}

/** Makes a date due, also in a break or on a holiday. */
export function addDate<T extends Schedule>(fields: T, date: IsoDate): EditResult<T> {
  return checked(on(fields, date, () => true));
}

/**
 * Switches one day on or off and changes no other. Nothing is stored if the rules already agree.
 */
export function setDue<T extends Schedule>(
  fields: T,
  date: IsoDate,
  isDue: boolean,
  holidays: Holidays,
): EditResult<T> {
  if (occursOn(fields, date, holidays) === isDue) return checked(fields);
  return isDue
    ? checked(on(fields, date, (day) => !isDueByRules(fields, day, holidays)))
    : skipDate(fields, date, holidays);
}

/** Takes back a day's skip or move. If no rule names the day, it becomes a listed date again. */
export function backHome<T extends Schedule>(fields: T, original: IsoDate): T {
  return isNamed(fields, original)
    ? cleared(fields, original)
    : listed(fields, "addedDates", original);
}

/**
 * Moves one collection. `from` is either end of an earlier move, a listed date, or a day that a
 * rule names, due or not. A move is stored under its original day, so moving it again changes that
 * entry, and moving it back removes the entry.
 */
export function moveDate<T extends Schedule>(
  fields: T,
  from: IsoDate,
  to: IsoDate,
  holidays: Holidays = NO_HOLIDAYS,
): EditResult<T> {
  const origins = originsOf(fields, from);
  const others = origins.reduce(cleared, fields);
  const hasOwn =
    origins.length > 0
      ? occursOn(others, from, holidays)
      : occursOn(fields, from, holidays) || isNamed(fields, from) || fields.movedDates?.[from];
  const originals = hasOwn ? [...origins, from] : origins;
  if (from === to) return checked(fields);
  if (originals.length === 0) return refuse("nothing_to_move");
  if (originals.every((day) => fields.movedDates?.[day] === to)) return checked(fields);
  if (occursOn(fields, to, holidays)) return refuse("already_due");
  return checked(
    originals.reduce(
      (rest, day) => (day === to ? backHome(rest, day) : moved(rest, { from: day, to })),
      fields,
    ),
  );
}

/** Leaves a date to the rules again. At either end of a move, it takes the whole move back. */
export function restoreDate<T extends Schedule>(fields: T, date: IsoDate): EditResult<T> {
  const own = fields.movedDates?.[date] ? backHome(fields, date) : cleared(fields, date);
  return checked(originsOf(fields, date).reduce(backHome, own));
}
