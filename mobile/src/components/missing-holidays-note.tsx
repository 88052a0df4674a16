import type { ReactNode } from "react";

import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";

import { FieldNote } from "./ui/fields/field-note";

export function MissingHolidaysNote({ year }: { year: number }): ReactNode {
  const t = useMessages();
  const { years } = useHolidayBook();
  return !years.has(year) && <FieldNote kind="hint">{t.calendar.noHolidays(year)}</FieldNote>;
}
