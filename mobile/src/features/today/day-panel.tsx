import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { RADIUS, SPACE, usePalette } from "@/components/ui/theme";
import { wholeWords } from "@/components/ui/whole-words";
import { fittedSize } from "@/components/ui/word-breaks";
import { useMessages } from "@/lib/messages";
import { holidayName } from "@/lib/messages/wording";
import { hasUnreadableTypes } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

import { type ChipSize, lineHeightOf } from "./chip-layout";
import type { Day } from "./outlook";
import { Region } from "./region";
import { TypeChips } from "./type-chips";

type Props = { day: Day; isToday?: boolean; size: ChipSize; width: number };

function NothingDue({ day, isToday, size, width }: Props): ReactNode {
  const { today: t } = useMessages();
  const isKnown = !useDevice(hasUnreadableTypes) && day.unknown.length === 0;
  const nothing = isToday ? t.nothingToday : t.nothingTomorrow;
  const text = isKnown ? nothing : t.unknown;
  const font = fittedSize(text, width - SPACE.lg * 2, Math.min(22, size.font[0]), 14);
  return (
    <Panel style={[styles.nothing, { paddingVertical: size.padding[0] + SPACE.xs }]}>
      <AppText
        size={isToday ? "title" : "body"}
        style={{ fontSize: font, lineHeight: lineHeightOf(font) }}
        {...wholeWords(text)}
      />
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
  const { day, isToday, size, width } = props;
  const t = useMessages();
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
    </>
  );
  return (
    <Region
      title={isToday ? t.date.today : t.date.tomorrow}
      tone={isToday ? "accent" : "ink"}
      detail={detail}
    >
      {day.due.length === 0 ? (
        <NothingDue {...props} />
      ) : (
        <TypeChips types={day.due} size={size} width={width} />
      )}
      {day.yearEndCheck !== undefined && <YearEndLink text={day.yearEndCheck} />}
      {day.remarks.map((remark) => (
        <AppText key={remark} size="small" tone="muted" {...wholeWords(remark)} />
      ))}
    </Region>
  );
}

const styles = StyleSheet.create({
  nothing: { gap: 2 },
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
