import { isIsoDate, yearOf } from "@garbage/recurrence";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/glyph";
import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { NotLoaded } from "@/components/not-loaded";
import { RowPanel } from "@/components/panel";
import { Sheet } from "@/components/sheet";
import { Tappable } from "@/components/tappable";
import { SPACE, TARGET } from "@/components/theme";
import { TypeMark } from "@/components/type-mark";
import { Words } from "@/components/words";
import { useToday } from "@/lib/clock";
import { agendaOn } from "@/lib/day-agenda";
import { useHolidayBook } from "@/lib/holidays";
import { useMessages } from "@/lib/messages";
import { holidayName } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/storage/records";
import { useTypes } from "@/lib/this-device";

function TypeEntry({ type, isSkipped }: { type: GarbageType; isSkipped: boolean }): ReactNode {
  const t = useMessages();
  const detail = isSkipped ? t.today.skipped : type.note;
  return (
    <Tappable onPress={() => router.replace(`/schedule/${type.id}`)} style={styles.entry}>
      <TypeMark color={type.color} size={20} faded={isSkipped} />
      <View style={styles.text}>
        <Words size="strong" tone={isSkipped ? "muted" : "ink"} style={isSkipped && styles.struck}>
          {type.name}
        </Words>
        {detail !== undefined && (
          <Words size="small" tone="muted">
            {detail}
          </Words>
        )}
      </View>
      <Glyph name="next" size={20} tone="muted" />
    </Tappable>
  );
}

export function DaySheet(): ReactNode {
  const [t, types, today, holidays] = [useMessages(), useTypes(), useToday(), useHolidayBook()];
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!isIsoDate(date)) return <Redirect href="/calendar" />;

  const { holiday, due, skipped } = agendaOn(date, types ?? [], holidays);
  const title = yearOf(date) === yearOf(today) ? t.date.long(date) : t.date.longWithYear(date);
  return (
    <Sheet title={title} onClose={() => router.dismissTo("/calendar")}>
      {holiday && (
        <Words size="strong" tone="alarm">
          {holidayName(holiday, t)}
        </Words>
      )}
      {types === null && <NotLoaded />}
      {types !== null && due.length === 0 && <Words tone="muted">{t.calendar.nothing}</Words>}
      {due.length + skipped.length > 0 && (
        <RowPanel>
          {[...due, ...skipped].map((type) => (
            <TypeEntry key={type.id} type={type} isSkipped={skipped.includes(type)} />
          ))}
        </RowPanel>
      )}
      <MissingHolidaysNote year={yearOf(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingRight: SPACE.md,
  },
  text: { flex: 1, gap: 2 },
  struck: { textDecorationLine: "line-through" },
});
