import type { Holidays } from "@garbage/recurrence";
import holidayJp from "@holiday-jp/holiday_jp";
import * as z from "zod";

import { ServiceError } from "./service-error";

export const holidaySchema = z
  .object({ date: z.iso.date(), name: z.string(), nameEn: z.string() })
  .meta({ id: "Holiday" });

type Holiday = z.output<typeof holidaySchema>;

/** By Japanese name, where the package's English is out of date or not the usual one. */
const ENGLISH_NAMES: Record<string, string> = {
  スポーツの日: "Sports Day",
  文化の日: "Culture Day",
};

function englishName(name: string, bundled: string): string {
  if (name.endsWith("振替休日")) return "Substitute Holiday";
  return ENGLISH_NAMES[name] ?? bundled.replace("Citizen's", "Citizens'");
}

// Only the package's date strings are used: its functions read a Date in the machine's zone.
const BUNDLED: Holiday[] = Object.values(holidayJp.holidays)
  .map(({ date, name, name_en }) => ({ date, name, nameEn: englishName(name, name_en) }))
  .sort((a, b) => (a.date < b.date ? -1 : 1));

export const HOLIDAY_DATES: Holidays = new Set(BUNDLED.map(({ date }) => date));

export function holidaysOfYear(year: number): Holiday[] {
  const holidays = BUNDLED.filter(({ date }) => date.startsWith(`${year}-`));
  if (holidays.length > 0) return holidays;
  throw new ServiceError("not_found", { message: `No holidays are bundled for the year ${year}` });
}
