import {
  type Cancellation,
  type IsoDate,
  type OneOff,
  needsYearEndCheck,
  oneOffOn,
} from "@garbage/recurrence";

import type { DayAgenda } from "@/lib/dates/day-agenda";
import type { GarbageType } from "@/lib/store/garbage-type";

export type DayEntry = {
  type: GarbageType;
  isDue: boolean;
  reason: Cancellation["reason"] | undefined;
  oneOff: OneOff | undefined;
  needsCheck: boolean;
};

/**
 * The day sheet's rows. Types that a holiday or a break cancels come last. A one-off change does
 * not reorder them, so the next tap finds its row where it was.
 */
export function dayEntries(
  date: IsoDate,
  types: GarbageType[],
  agenda: DayAgenda,
  today: IsoDate,
): DayEntry[] {
  const entries = types.flatMap((type): DayEntry[] => {
    const isDue = agenda.due.includes(type);
    const reason = agenda.cancelled.find((entry) => entry.type === type)?.reason;
    const oneOff = oneOffOn(type, date);
    const needsCheck = isDue && date >= today && needsYearEndCheck(type, date);
    return isDue || reason || oneOff ? [{ type, isDue, reason, oneOff, needsCheck }] : [];
  });
  const rank = ({ isDue, oneOff }: DayEntry): number => (isDue || oneOff ? 0 : 1);
  return entries.sort((a, b) => rank(a) - rank(b));
}

/** The types that each action on a whole day is about. */
export type WholeDay = Record<"due" | "movable" | "changed", GarbageType[]>;

export function wholeDayOf(entries: DayEntry[]): WholeDay {
  const typesWhere = (test: (entry: DayEntry) => boolean): GarbageType[] =>
    entries.filter(test).map(({ type }) => type);
  const due = typesWhere(({ isDue }) => isDue);
  return {
    due,
    // A town can make up for a holiday or a break on another day.
    movable:
      due.length > 0 ? due : typesWhere(({ reason }) => reason === "holiday" || reason === "break"),
    changed: typesWhere(({ oneOff }) => oneOff !== undefined),
  };
}
