import { type IsoDate, daysFrom, needsYearEndCheck } from "@garbage/recurrence";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RowPanel } from "@/components/ui/panel";
import { SPACE, TARGET } from "@/components/ui/theme";
import { wholeWords } from "@/components/ui/whole-words";
import { useMessages } from "@/lib/messages";

import { type NextDate, changeText } from "./outlook";
import { Region } from "./region";

/** With less room, as under large text, a date beside a name would leave it a letter or two a line. */
const SIDE_BY_SIDE_WIDTH = 240;

type RowProps = NextDate & { today: IsoDate; isStacked: boolean };

function NextDateRow({ type, date, today, isStacked }: RowProps): ReactNode {
  const t = useMessages();
  const days = daysFrom(today, date);
  // Beside "in 4 days", a year would only take room from the name.
  const day = (days < 365 ? t.date.short : t.date.shortWithYear)(date);
  const distance = t.today.inDays(days);
  const remark = needsYearEndCheck(type, date) ? t.checkYearEnd : changeText(type, date, today, t);
  return (
    <AppPressable
      aria-label={[day, distance, type.name, remark].filter(Boolean).join(t.common.listSeparator)}
      onPress={() => router.navigate(`/day/${date}?from=today`)}
      style={styles.row}
    >
      <TypeMark mark={type.mark} />
      <View style={[styles.text, !isStacked && styles.sideBySide]}>
        <View style={!isStacked && styles.name}>
          <AppText {...wholeWords(type.name)} />
          {remark && <AppText size="tiny" tone="muted" {...wholeWords(remark)} />}
        </View>
        <View style={!isStacked && styles.when}>
          <AppText size="label">{distance}</AppText>
          <AppText size="tiny" tone="muted">
            {day}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
}

type Props = { dates: NextDate[]; today: IsoDate; width: number };

export function ComingUp({ dates, today, width }: Props): ReactNode {
  const t = useMessages();
  if (dates.length === 0) return null;
  return (
    <Region title={t.today.comingUp}>
      <RowPanel>
        {dates.map(({ type, date }) => (
          <NextDateRow
            key={type.id}
            type={type}
            date={date}
            today={today}
            isStacked={width < SIDE_BY_SIDE_WIDTH}
          />
        ))}
      </RowPanel>
    </Region>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET + SPACE.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  name: { flex: 1 },
  when: { maxWidth: "50%", alignItems: "flex-end" },
});
