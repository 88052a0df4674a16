import {
  type Cancellation,
  type IsoDate,
  cancellationsBetween,
  dueOn,
  unknownOn,
} from "@garbage/recurrence";

import type { Holiday } from "../storage/records";
import type { GarbageType } from "../store/garbage-type";
import type { HolidayBook } from "./holiday-book";

export type DayAgenda = {
  holiday: Holiday | undefined;
  due: GarbageType[];
  /** Types whose dates have run out, which may or may not go out. */
  unknown: GarbageType[];
  /** Types whose rules name the day, but which do not go out, and why. */
  cancelled: { type: GarbageType; reason: Cancellation["reason"] }[];
};

export function agendaOn(date: IsoDate, types: GarbageType[], holidays: HolidayBook): DayAgenda {
  return {
    holiday: holidays.byDate.get(date),
    due: dueOn(types, date, holidays.dates),
    unknown: unknownOn(types, date),
    cancelled: types.flatMap((type) =>
      cancellationsBetween(type, date, date, holidays.dates).map(({ reason }) => ({
        type,
        reason,
      })),
    ),
  };
}
