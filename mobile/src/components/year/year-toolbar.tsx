import { type IsoDate, type MonthIndex, dateIn, monthAt } from "@garbage/recurrence";
import { type ReactNode, memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { calendarRange } from "@/lib/dates/calendar-range";
import { useMessages } from "@/lib/messages";
import { monthName } from "@/lib/messages/wording";

import { AppPressable } from "../ui/app-pressable";
import { AppText } from "../ui/app-text";
import { CHOICE_GAP, Choice, ChoiceRow } from "../ui/choice";
import { Icon } from "../ui/icon";
import { IconOnlyButton } from "../ui/icon-only-button";
import { Segments } from "../ui/segments";
import { SPACE } from "../ui/theme";
import { monthsFrom, spanFrom } from "./year-span";

export type Zoom = "year" | "month";

type StartProps = { first: MonthIndex; today: IsoDate; onStart: (first: MonthIndex) => void };

function StartPicker({
  first,
  today,
  onStart,
  onDone,
}: StartProps & { onDone: () => void }): ReactNode {
  const t = useMessages();
  const range = calendarRange(today);
  const months = monthsFrom(first - (first % 12));
  function choose(month: MonthIndex): void {
    onStart(month);
    onDone();
  }
  return (
    <View style={styles.picker}>
      <View style={styles.years}>
        <AppText size="label" tone="muted" maxFontSizeMultiplier={1.3} style={styles.fill}>
          {t.year.firstMonth}
        </AppText>
        <IconOnlyButton
          icon="previous"
          tone="accent"
          label={t.year.previous}
          disabled={first <= range.first}
          onPress={() => onStart(first - 12)}
        />
        <AppText size="strong" maxFontSizeMultiplier={1.3}>
          {t.date.year(dateIn(monthAt(first), 1))}
        </AppText>
        <IconOnlyButton
          icon="next"
          tone="accent"
          label={t.year.next}
          disabled={first + 12 > range.last}
          onPress={() => onStart(first + 12)}
        />
      </View>
      <View role="radiogroup" aria-label={t.year.firstMonth} style={styles.months}>
        {[months.slice(0, 6), months.slice(6)].map((half) => (
          <ChoiceRow key={half[0]}>
            {half.map((month) => (
              <Choice
                key={month}
                role="radio"
                text={t.editor.monthShort((month % 12) + 1)}
                spoken={monthName(month, t)}
                isOn={month === first}
                onPress={() => choose(month)}
              />
            ))}
          </ChoiceRow>
        ))}
      </View>
    </View>
  );
}

type Props = StartProps & { zoom: Zoom; onZoom: (zoom: Zoom) => void };

/** Which twelve months are shown, and how large. */
export const YearToolbar = memo(function YearToolbar({ zoom, onZoom, ...start }: Props): ReactNode {
  const t = useMessages();
  const [isPicking, setPicking] = useState(false);
  const { from, to } = spanFrom(start.first);
  const say = (date: IsoDate): string => t.date.monthTitle(date, true).join("");
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <AppPressable
          aria-expanded={isPicking}
          onPress={() => setPicking(!isPicking)}
          style={styles.range}
        >
          <AppText size="label" tone="accent" maxFontSizeMultiplier={1.3} style={styles.shrink}>
            {t.date.range(say(from), say(to))}
          </AppText>
          <Icon name={isPicking ? "collapse" : "expand"} size={18} tone="accent" />
        </AppPressable>
        <Segments
          label={t.year.zoom}
          options={(["year", "month"] as const).map((value) => ({
            value,
            text: t.year.zooms[value],
            style: styles.segment,
          }))}
          value={zoom}
          onChange={onZoom}
        />
      </View>
      {isPicking && <StartPicker {...start} onDone={() => setPicking(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    paddingTop: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.xs,
  },
  range: {
    flexShrink: 1,
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 2,
  },
  segment: { minWidth: 48, alignItems: "center", paddingHorizontal: SPACE.sm },
  picker: { paddingBottom: SPACE.xs },
  years: { flexDirection: "row", alignItems: "center", paddingLeft: 2 },
  months: { gap: CHOICE_GAP },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
