// Today's or tomorrow's section. The day that `leads` is the emphasised one: see outlook.ts.
import { clockText, putOutByText } from "@garbage/protocol";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { RADIUS, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { holidayName } from "@/lib/messages/wording";
import { hasUnreadableTypes } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

import type { ChipSize } from "./chip-sizes";
import type { Day } from "./outlook";
import { Region } from "./region";
import { TypeChips } from "./type-chips";

type Props = { day: Day; isToday?: boolean; leads: boolean; size: ChipSize };

function NothingDue({ day, isToday, leads, size }: Props): ReactNode {
  const { today: t } = useMessages();
  const isKnown = !useDevice(hasUnreadableTypes) && day.unknown.length === 0;
  const nothing = isToday ? t.nothingToday : t.nothingTomorrow;
  if (isKnown && !leads) return <AppText tone="muted">{nothing}</AppText>;
  return (
    <Panel style={[styles.nothing, { paddingVertical: size.padding[0] + SPACE.xs }]}>
      <AppText size={leads ? "title" : "body"} style={leads && styles.answer}>
        {isKnown ? nothing : t.unknown}
      </AppText>
      {isKnown && day.nextCollection !== undefined && (
        <AppText size="small" tone="muted">
          {day.nextCollection}
        </AppText>
      )}
    </Panel>
  );
}

function YearEndLink({ text }: { text: string }): ReactNode {
  const { cautionWash } = usePalette();
  return (
    <AppPressable
      onPress={() => router.navigate("/breaks")}
      style={[styles.link, { backgroundColor: cautionWash }]}
    >
      <AppText size="label" style={styles.shrinks}>
        {text}
      </AppText>
      <Icon name="next" size={20} tone="muted" />
    </AppPressable>
  );
}

export function DayPanel(props: Props): ReactNode {
  const { day, isToday, leads, size } = props;
  const t = useMessages();
  const time = day.sharedTime;
  const isOver = isToday && !leads;
  const restingTone = isOver ? "muted" : "ink";
  const detail = (
    <>
      {!isToday && (
        <AppText size="small" tone="muted">
          {t.date.short(day.date)}
        </AppText>
      )}
      {day.holiday && (
        <AppText size="label" tone="holiday" style={styles.shrinks}>
          {holidayName(day.holiday, t)}
        </AppText>
      )}
      {time !== undefined && (
        <AppText
          size={leads ? "label" : "small"}
          tone={leads ? "ink" : "muted"}
          style={styles.time}
        >
          {isOver ? t.today.putOutBy.passed(clockText(time)) : putOutByText(time, t.language)}
        </AppText>
      )}
    </>
  );
  return (
    <Region
      title={isToday ? t.date.today : t.date.tomorrow}
      tone={leads ? "accent" : restingTone}
      detail={detail}
    >
      {day.due.length === 0 ? (
        <NothingDue {...props} />
      ) : (
        <TypeChips types={day.due} quiet={day.over} size={size} showsTime={time === undefined} />
      )}
      {day.yearEndCheck !== undefined && <YearEndLink text={day.yearEndCheck} />}
      {day.remarks.map((remark) => (
        <AppText key={remark} size="small" tone="muted">
          {remark}
        </AppText>
      ))}
    </Region>
  );
}

const styles = StyleSheet.create({
  nothing: { gap: 2 },
  answer: { fontSize: 19 },
  time: { marginLeft: "auto" },
  shrinks: { flexShrink: 1 },
  link: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
  },
});
