import { LAST_WEEK, type NthPair, weekRank } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, toneOfDay } from "@/components/ui/app-text";
import { CHOICE_GAP, Choice, ChoiceRow } from "@/components/ui/choice";
import { useMessages } from "@/lib/messages";

import { toggled } from "../draft/rule-draft";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const WEEKS = [1, 2, 3, 4, 5];
const HALF_YEARS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12],
];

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

/** The order that the schema stores: the last week comes after the 5th. */
const rankOfPair = ({ n, weekday }: NthPair): number => weekRank(n) * 7 + weekday;

type NthProps = GridProps<NthPair> & { offersLast: boolean };

export function NthWeekdayGrid({ values, offersLast, onChange }: NthProps): ReactNode {
  const t = useMessages();
  const hasLast = offersLast || values.some(({ n }) => n === LAST_WEEK);
  return (
    <View style={styles.grid}>
      {(hasLast ? [...WEEKS, LAST_WEEK] : WEEKS).map((n) => (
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
              onPress={() => onChange(toggled(values, { n, weekday }, rankOfPair))}
            />
          ))}
        </ChoiceRow>
      ))}
    </View>
  );
}

export function MonthChoices({ values, onChange }: GridProps<number>): ReactNode {
  const t = useMessages();
  return (
    <View style={styles.grid}>
      {HALF_YEARS.map((months) => (
        <ChoiceRow key={months[0]}>
          {months.map((month) => (
            <Choice
              key={month}
              text={t.editor.monthShort(month)}
              spoken={t.editor.month(month)}
              isOn={values.includes(month)}
              onPress={() => onChange(toggled(values, month, Number))}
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
  week: { width: 28, alignSelf: "center", fontWeight: "700" },
});
