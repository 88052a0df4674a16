// A type's days while a resident copies them from a paper calendar.
import {
  type EditResult,
  type Holidays,
  type IsoDate,
  type Schedule,
  occursOn,
  setDue,
} from "@garbage/recurrence";

import type { Span } from "../days";

export type Copy = {
  /** With the household's breaks. It may have no days at all. */
  schedule: Schedule;
  /** The days that the resident has decided, the latest decision last. */
  checked: IsoDate[];
  /** Where copying began. Earlier days were filled in by an offer, and nobody has checked them. */
  startedOn?: IsoDate;
  /** The keys of the offers that were turned down. */
  declined: string[];
};

export type CopyContext = {
  /** The months on the paper calendar. */
  year: Span;
  today: IsoDate;
  holidays: Holidays;
  /** The household's other types, the newest last. */
  others: readonly (Schedule & { name: string })[];
  /** Whether a break that is accepted can be saved. */
  offersBreak: boolean;
};

export const startCopy = (schedule: Schedule): Copy => ({ schedule, checked: [], declined: [] });

/** Switches one day on or off. A second tap takes the first back. */
export function tapDay(copy: Copy, date: IsoDate, holidays: Holidays): EditResult<Copy> {
  const { schedule } = copy;
  const result = setDue(schedule, date, !occursOn(schedule, date, holidays), holidays);
  const checked = copy.checked.includes(date)
    ? copy.checked.filter((other) => other !== date)
    : [...copy.checked, date];
  if (result.ok) return { ok: true, fields: { ...copy, checked, schedule: result.fields } };
  if (result.reason !== "last_date") return result;
  const emptied = { ...schedule, addedDates: [], movedDates: undefined };
  return { ok: true, fields: { ...copy, checked, schedule: emptied } };
}
