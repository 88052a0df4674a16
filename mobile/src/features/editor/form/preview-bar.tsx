import {
  type Cancellation,
  type IsoDate,
  type Schedule,
  needsYearEndCheck,
  weekdayOf,
  yearOf,
} from "@garbage/recurrence";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText, toneOfDay } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { HAIRLINE, SPACE, usePalette } from "@/components/ui/theme";
import { useHolidayBook, useHolidayYears } from "@/lib/dates/holidays";
import { SIGNS } from "@/lib/dates/signs";
import { useMessages } from "@/lib/messages";
import { endText, holidayName, nearDay, shortDate } from "@/lib/messages/wording";

import { type Draft, hasDates } from "../draft/draft";
import { previewOf } from "./preview";

function DateTile({
  date,
  today,
  isHoliday,
  needsCheck,
}: {
  date: IsoDate;
  today: IsoDate;
  isHoliday: boolean;
  needsCheck: boolean;
}): ReactNode {
  const t = useMessages();
  const { well, accentWash, cautionWash } = usePalette();
  const weekday = weekdayOf(date);
  const near = nearDay(date, today, t);
  const year = yearOf(date) === yearOf(today) ? undefined : t.date.year(date);
  return (
    <View
      accessible
      role="listitem"
      aria-label={[shortDate(date, today, t), near, needsCheck && t.checkYearEnd]
        .filter(Boolean)
        .join(t.common.listSeparator)}
      style={[
        styles.tile,
        { backgroundColor: near ? accentWash : well },
        needsCheck && { backgroundColor: cautionWash },
      ]}
    >
      <AppText size="tiny" tone={toneOfDay(weekday, isHoliday, "muted")}>
        {t.date.weekdayShort(weekday)}
      </AppText>
      <AppText size="label">
        {t.date.tile(date)}
        {needsCheck && SIGNS.check}
      </AppText>
      {year !== undefined && (
        <AppText size="tiny" tone="muted" style={styles.caption}>
          {year}
        </AppText>
      )}
      {near !== undefined && (
        <AppText size="tiny" tone="accent" style={styles.caption}>
          {near}
        </AppText>
      )}
    </View>
  );
}

function CancelledLine({ date, reason, today }: Cancellation & { today: IsoDate }): ReactNode {
  const t = useMessages();
  const holidays = useHolidayBook();
  const holiday = reason === "holiday" ? holidays.byDate.get(date) : undefined;
  const day = shortDate(date, today, t);
  const why = holiday ? holidayName(holiday, t) : t.cancelled[reason];
  return (
    <View
      accessible
      role="note"
      aria-label={(holiday ? t.editor.previewSkipped : t.editor.previewCancelled)(day, why)}
      style={styles.skipped}
    >
      <AppText size="tiny" tone="muted" style={styles.struck}>
        {day}
      </AppText>
      <AppText size="tiny" tone={holiday ? "holiday" : "muted"}>
        {why}
      </AppText>
    </View>
  );
}

/** A long break takes away many dates, and the bar has room for few. */
const MOST_CANCELLED = 3;

type Props = { draft: Draft; schedule: Schedule; today: IsoDate; onOpenYear: () => void };

/** Stays in view below the form, so that each tap can be checked against the town's leaflet. */
export function PreviewBar({ draft, schedule, today, onOpenYear }: Props): ReactNode {
  const t = useMessages();
  const { surface, line } = usePalette();
  const holidays = useHolidayBook();
  const { dates, cancelled, end, holidayYears, isPartial, hasWrongStart } = previewOf(
    draft,
    schedule,
    today,
    holidays,
  );
  useHolidayYears(holidayYears);
  const missingYears = holidayYears.filter((year) => !holidays.years.has(year));
  const needsCheck = (date: IsoDate): boolean => needsYearEndCheck(schedule, date);
  const notes = [
    // On a small phone, the error at the date field can be out of view.
    hasWrongStart && t.editor.previewWrongStart,
    dates.some(needsCheck) && `${SIGNS.check} ${t.checkYearEnd}`,
    end
      ? endText(end, today, t)
      : dates.length === 0 && !hasWrongStart && !isPartial && t.editor.previewEmpty,
    isPartial && t.editor.previewPartial,
    missingYears.length > 0 &&
      t.editor.previewNoHolidays(missingYears.join(t.common.listSeparator)),
  ].filter((note) => typeof note === "string");

  return (
    <ScrollView
      role="region"
      aria-label={t.editor.preview}
      tabIndex={0}
      style={[styles.bar, { backgroundColor: surface, borderTopColor: line }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} size="label">
          {t.editor.preview}
        </AppText>
        <AppPressable onPress={onOpenYear} style={styles.year}>
          <AppText size="label" tone="accent" style={styles.yearLabel}>
            {schedule.rules.length > 0 || hasDates(schedule) ? t.year.open : t.year.openEmpty}
          </AppText>
          <Icon name="next" size={18} tone="accent" />
        </AppPressable>
      </View>
      {dates.length > 0 && (
        <View role="list" style={styles.tiles}>
          {dates.map((date, index) => (
            <DateTile
              key={index}
              needsCheck={needsCheck(date)}
              date={date}
              today={today}
              isHoliday={holidays.dates.has(date)}
            />
          ))}
        </View>
      )}
      {cancelled.slice(0, MOST_CANCELLED).map((one) => (
        <CancelledLine key={one.date} {...one} today={today} />
      ))}
      {cancelled.length > MOST_CANCELLED && (
        <AppText size="tiny" tone="muted">
          {t.editor.previewMoreCancelled(cancelled.length - MOST_CANCELLED)}
        </AppText>
      )}
      {notes.map((note) => (
        <AppText key={note} size="small" tone="muted">
          {note}
        </AppText>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, maxHeight: "38%", borderTopWidth: HAIRLINE },
  content: {
    minHeight: 108,
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md - 2,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -SPACE.md + 2,
    marginBottom: -SPACE.sm - 2,
  },
  year: {
    maxWidth: "100%",
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    marginRight: -SPACE.xs,
  },
  yearLabel: { flexShrink: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  tile: {
    flexGrow: 1,
    minWidth: 50,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: 8,
  },
  caption: { fontSize: 11, lineHeight: 14 },
  skipped: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
  struck: { textDecorationLine: "line-through" },
});
