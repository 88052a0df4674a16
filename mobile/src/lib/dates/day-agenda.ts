import { type IsoDate, dueOn, skippedBetween } from "@garbage/recurrence";

import type { Holiday } from "../storage/records";
import type { GarbageType } from "../storage/schedule-records";
import type { HolidayBook } from "./holiday-book";

export type DayAgenda = {
  holiday: Holiday | undefined;
  due: GarbageType[];
  /** Types whose rules name the day, but which skip its holiday. */
  skipped: GarbageType[];
};

export function agendaOn(date: IsoDate, types: GarbageType[], holidays: HolidayBook): DayAgenda {
  return {
    holiday: holidays.byDate.get(date),
    due: dueOn(types, date, holidays.dates),
    skipped: types.filter((type) => skippedBetween(type, date, date, holidays.dates).length > 0),
  };
}
