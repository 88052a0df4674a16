import type { NthPair } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, toneOfDay } from "@/components/ui/app-text";
import { useMessages } from "@/lib/messages";

import { CHOICE_GAP, Choice, ChoiceRow } from "./choice";
import { toggled } from "./draft";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const WEEKS = [1, 2, 3, 4, 5];

type GridProps<T> = { values: T[]; onChange: (values: T[]) => void };

type WeekdayProps = { chosen: number[]; single?: boolean; onPress: (weekday: number) => void };

export function WeekdayChoices({ chosen, single, onPress }: WeekdayProps): ReactNode {
  const t = useMessages();
  return (
    <ChoiceRow role={single ? "radiogroup" : "group"} aria-label={t.editor.weekday}>
      {WEEKDAYS.map((weekday) => (
        <Choice
          key={weekday}
          role={single ? "radio" : "checkbox"}
          text={t.date.weekdayShort(weekday)}
          spoken={t.date.weekday(weekday)}
          tone={toneOfDay(weekday)}
          isOn={chosen.includes(weekday)}
          onPress={() => onPress(weekday)}
        />
      ))}
    </ChoiceRow>
  );
}

export function MonthDayGrid({ values, onChange }: GridProps<number>): ReactNode {
  const t = useMessages();
  return (
    <View style={styles.grid}>
      {WEEKS.map((week) => (
        <ChoiceRow key={week}>
          {WEEKDAYS.map((column) => week * 7 - 6 + column).map((day) =>
            day > 31 ? (
              <View key={day} style={styles.blank} />
            ) : (
              <Choice
                key={day}
                text={String(day)}
                spoken={t.editor.monthDay(day)}
                isOn={values.includes(day)}
                onPress={() => onChange(toggled(values, day, Number))}
              />
            ),
          )}
        </ChoiceRow>
      ))}
    </View>
  );
}

export function NthWeekdayGrid({ values, onChange }: GridProps<NthPair>): ReactNode {
  const t = useMessages();
  return (
    <View style={styles.grid}>
      {WEEKS.map((n) => (
        <ChoiceRow key={n}>
          <AppText
            aria-hidden
            size="tiny"
            tone="muted"
            maxFontSizeMultiplier={1.1}
            style={styles.week}
          >
            {t.editor.nth(n)}
          </AppText>
          {WEEKDAYS.map((weekday) => (
            <Choice
              key={weekday}
              text={t.date.weekdayShort(weekday)}
              spoken={t.editor.nthPair(n, weekday)}
              tone={toneOfDay(weekday)}
              isOn={values.some((pair) => pair.n === n && pair.weekday === weekday)}
              onPress={() =>
                onChange(toggled(values, { n, weekday }, (pair) => pair.n * 7 + pair.weekday))
              }
            />
          ))}
        </ChoiceRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CHOICE_GAP },
  blank: { flex: 1 },
  week: { width: 26, alignSelf: "center", fontWeight: "700" },
});
