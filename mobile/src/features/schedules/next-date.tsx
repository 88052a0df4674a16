import {
  type IsoDate,
  firstUnknownDay,
  lastOccurrence,
  needsYearEndCheck,
  nextOccurrences,
} from "@garbage/recurrence";
import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text";
import { FieldNote } from "@/components/ui/fields/field-note";
import { decidingHolidayYears } from "@/lib/dates/holiday-book";
import { useHolidayBook, useHolidayYears } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { endText, monthAndDay, nearDay, shortDate } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";

/** A type's next date with any warning about it, or that its dates have ended or are not known. */
export function NextDate({ type, today }: { type: GarbageType; today: IsoDate }): ReactNode {
  const t = useMessages();
  const holidays = useHolidayBook();
  const dates = nextOccurrences(type, today, 1, holidays.dates);
  const years = decidingHolidayYears(type, dates);
  useHolidayYears(years);
  const [next] = dates;
  const unknown = firstUnknownDay(type, today);
  if (unknown && (!next || unknown < next)) {
    const since = monthAndDay(firstUnknownDay(type) ?? unknown, today, t);
    return <AppText size="label">{t.calendar.unknownFrom(since)}</AppText>;
  }
  if (!next) {
    return (
      <AppText size="label" tone="muted">
        {endText(lastOccurrence(type, holidays.dates), today, t)}
      </AppText>
    );
  }

  const near = nearDay(next, today, t);
  const missingYear = years.find((year) => !holidays.years.has(year));
  return (
    <>
      <AppText size={near ? "label" : "small"} tone={near ? "accent" : "muted"}>
        {t.schedules.next(shortDate(next, today, t), near)}
      </AppText>
      {needsYearEndCheck(type, next) && <FieldNote kind="hint">{t.checkYearEnd}</FieldNote>}
      {missingYear !== undefined && (
        <FieldNote kind="hint">{t.schedules.mayBeHoliday(missingYear)}</FieldNote>
      )}
    </>
  );
}
