import { type Cancellation, isIsoDate, yearOf } from "@garbage/recurrence";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MissingHolidaysNote } from "@/components/missing-holidays-note";
import { NotLoaded } from "@/components/not-loaded";
import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/overlays/sheet";
import { RowPanel } from "@/components/ui/panel";
import { SPACE, TARGET } from "@/components/ui/theme";
import { useToday } from "@/lib/dates/clock";
import { agendaOn } from "@/lib/dates/day-agenda";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { holidayName } from "@/lib/messages/wording";
import type { GarbageType } from "@/lib/store/garbage-type";
import { useTypes } from "@/lib/store/store";

function TypeEntry({
  type,
  reason,
}: {
  type: GarbageType;
  reason?: Cancellation["reason"];
}): ReactNode {
  const t = useMessages();
  const isSkipped = reason !== undefined;
  const detail = reason ? t.cancelled[reason] : type.note;
  return (
    <AppPressable
      onPress={() => router.replace(`/schedule/${type.id}?from=calendar`)}
      style={styles.entry}
    >
      <TypeMark mark={type.mark} size={20} faded={isSkipped} />
      <View style={styles.text}>
        <AppText
          size="strong"
          tone={isSkipped ? "muted" : "ink"}
          style={isSkipped && styles.struck}
        >
          {type.name}
        </AppText>
        {detail !== undefined && (
          <AppText size="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      <Icon name="next" size={20} tone="muted" />
    </AppPressable>
  );
}

export function DaySheet(): ReactNode {
  const [t, types, today, holidays] = [useMessages(), useTypes(), useToday(), useHolidayBook()];
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!isIsoDate(date)) return <Redirect href="/calendar" />;

  const { holiday, due, cancelled } = agendaOn(date, types ?? [], holidays);
  const title = yearOf(date) === yearOf(today) ? t.date.long(date) : t.date.longWithYear(date);
  return (
    <Sheet title={title} onClose={() => router.dismissTo("/calendar")}>
      {holiday && (
        <AppText size="strong" tone="holiday">
          {holidayName(holiday, t)}
        </AppText>
      )}
      {types === null && <NotLoaded />}
      {types !== null && due.length === 0 && <AppText tone="muted">{t.calendar.nothing}</AppText>}
      {due.length + cancelled.length > 0 && (
        <RowPanel>
          {[...due.map((type) => ({ type })), ...cancelled].map((entry) => (
            <TypeEntry key={entry.type.id} {...entry} />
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
