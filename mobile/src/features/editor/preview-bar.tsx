import { type IsoDate, weekdayOf, yearOf } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText, toneOfDay } from "@/components/ui/app-text";
import { HAIRLINE, SPACE, usePalette } from "@/components/ui/theme";
import { useHolidayBook, useHolidayYears } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { holidayName, nearDay, shortDate } from "@/lib/messages/wording";

import type { RuleDraft } from "./draft";
import { previewOf } from "./preview";

function DateTile({
  date,
  today,
  isHoliday,
}: {
  date: IsoDate;
  today: IsoDate;
  isHoliday: boolean;
}): ReactNode {
  const [t, { well, accentWash }] = [useMessages(), usePalette()];
  const weekday = weekdayOf(date);
  const near = nearDay(date, today, t);
  const year = yearOf(date) === yearOf(today) ? undefined : t.date.year(date);
  return (
    <View
      accessible
      role="listitem"
      aria-label={[shortDate(date, today, t), near].filter(Boolean).join(t.common.listSeparator)}
      style={[styles.tile, { backgroundColor: near ? accentWash : well }]}
    >
      <AppText size="tiny" tone={toneOfDay(weekday, isHoliday, "muted")}>
        {t.date.weekdayShort(weekday)}
      </AppText>
      <AppText size="label">{t.date.tile(date)}</AppText>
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

type Props = { rules: RuleDraft[]; skipHolidays: boolean; today: IsoDate };

/** Stays in view below the form, so that each tap can be checked against the town's leaflet. */
export function PreviewBar({ rules, skipHolidays, today }: Props): ReactNode {
  const [t, { surface, line }, holidays] = [useMessages(), usePalette(), useHolidayBook()];
  const { dates, skipped, holidayYears, isPartial, hasWrongStart } = previewOf(
    rules,
    skipHolidays,
    today,
    holidays,
  );
  useHolidayYears(holidayYears);
  const missingYears = holidayYears.filter((year) => !holidays.years.has(year));
  const notes = [
    // On a small phone, the error at the date field can be out of view.
    hasWrongStart && t.editor.previewWrongStart,
    dates.length === 0 && !hasWrongStart && t.editor.previewEmpty,
    isPartial && t.editor.previewPartial,
    missingYears.length > 0 &&
      t.editor.previewNoHolidays(missingYears.join(t.common.listSeparator)),
  ].filter((note) => note !== false);

  return (
    <ScrollView
      role="region"
      aria-label={t.editor.preview}
      tabIndex={0}
      style={[styles.bar, { backgroundColor: surface, borderTopColor: line }]}
      contentContainerStyle={styles.content}
    >
      <AppText role="heading" aria-level={2} size="label">
        {t.editor.preview}
      </AppText>
      {dates.length > 0 && (
        <View role="list" style={styles.tiles}>
          {dates.map((date, index) => (
            <DateTile key={index} date={date} today={today} isHoliday={holidays.dates.has(date)} />
          ))}
        </View>
      )}
      {skipped.map((holiday) => (
        <View
          key={holiday.date}
          accessible
          role="note"
          aria-label={t.editor.previewSkipped(
            shortDate(holiday.date, today, t),
            holidayName(holiday, t),
          )}
          style={styles.skipped}
        >
          <AppText size="tiny" tone="muted" style={styles.struck}>
            {shortDate(holiday.date, today, t)}
          </AppText>
          <AppText size="tiny" tone="holiday">
            {holidayName(holiday, t)}
          </AppText>
        </View>
      ))}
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
