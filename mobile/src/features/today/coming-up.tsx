import { nameWithKind } from "@garbage/protocol";
import { type IsoDate, daysFrom } from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { TypeName } from "@/components/type-name";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RowPanel } from "@/components/ui/panel";
import { SPACE, TARGET } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import type { Day } from "./outlook";
import { Region } from "./region";
import { useIsNarrow } from "./use-narrow";

/** Lines the names up from row to row. A longer date takes what it needs. */
const DATE_COLUMN = 92;

function DayRow({ day, today }: { day: Day; today: IsoDate }): ReactNode {
  const { date, due, yearEndCheck } = day;
  const t = useMessages();
  const { fontScale } = useWindowDimensions();
  const isSideBySide = !useIsNarrow();
  const days = daysFrom(today, date);
  // Beside "in 4 days", a year would only take room from the names.
  const when = (days < 365 ? t.date.short : t.date.shortWithYear)(date);
  const distance = t.today.inDays(days);
  const names = due.map(({ name }) => nameWithKind(name, t.language));
  const remarks = yearEndCheck ? [yearEndCheck, ...day.remarks] : day.remarks;
  return (
    <AppPressable
      aria-label={[when, distance, ...names, ...remarks].join(t.common.listSeparator)}
      onPress={() => router.navigate(`/day/${date}?from=today`)}
      style={[styles.row, isSideBySide && styles.sideBySide]}
    >
      <View style={isSideBySide ? { minWidth: DATE_COLUMN * fontScale } : styles.dateLine}>
        <AppText size="label">{when}</AppText>
        <AppText size="tiny" tone="muted">
          {distance}
        </AppText>
      </View>
      <View style={[styles.contents, isSideBySide && styles.rest]}>
        <View style={styles.types}>
          {due.map((type) => (
            <View key={type.id} style={styles.type}>
              <TypeMark mark={type.mark} size={22} />
              <TypeName name={type.name} kindSize="tiny" />
            </View>
          ))}
        </View>
        {remarks.map((remark) => (
          <AppText key={remark} size="tiny" tone="muted">
            {remark}
          </AppText>
        ))}
      </View>
    </AppPressable>
  );
}

type Props = { near: Day[]; far: Day[]; today: IsoDate };

/** The coming collection days. `far` has its own heading, since days between those are left out. */
export function ComingUp({ near, far, today }: Props): ReactNode {
  const t = useMessages();
  const rowsOf = (days: Day[]): ReactNode => (
    <RowPanel>
      {days.map((day) => (
        <DayRow key={day.date} day={day} today={today} />
      ))}
    </RowPanel>
  );
  if (near.length === 0) return null;
  return (
    <Region title={t.today.comingUp}>
      {rowsOf(near)}
      {far.length > 0 && (
        <>
          <AppText role="heading" aria-level={3} size="label" tone="muted" style={styles.further}>
            {t.today.furtherAhead}
          </AppText>
          {rowsOf(far)}
        </>
      )}
    </Region>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
  },
  sideBySide: { flexDirection: "row", paddingRight: SPACE.sm },
  dateLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
  contents: { justifyContent: "center", gap: SPACE.xs },
  rest: { flex: 1 },
  types: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, rowGap: SPACE.xs + 2 },
  type: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  further: { paddingTop: SPACE.xs },
});
