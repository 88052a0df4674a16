import { type IsoDate, weekdayOf } from "@garbage/recurrence";

import type { HolidayBook } from "@/lib/dates/holiday-book";
import type { Messages } from "@/lib/messages/en";
import { holidayName } from "@/lib/messages/wording";

import { toneOfDay } from "./ui/app-text";
import type { DayLook } from "./ui/month-picker";

/** For a month picker: a holiday is red, and says its name. */
export function holidayLook(date: IsoDate, holidays: HolidayBook, t: Messages): DayLook {
  const holiday = holidays.byDate.get(date);
  return {
    tone: toneOfDay(weekdayOf(date), holiday !== undefined),
    note: holiday && holidayName(holiday, t),
  };
}
