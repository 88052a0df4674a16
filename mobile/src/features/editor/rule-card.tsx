import { type FieldErrorCode, type IsoDate, ruleSchema, summarize } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FieldNote } from "@/components/ui/fields/field-note";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { Panel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { type RuleDraft, biweeklyWeekdays, ruleInputOf, toggled } from "./draft";
import { hintFor } from "./guidance";
import { MonthDayGrid, NthWeekdayGrid, WeekdayChoices } from "./pattern-grids";
import { PatternSwitch } from "./pattern-switch";
import { StartDate } from "./start-date";

type Props = {
  rule: RuleDraft;
  position: number;
  today: IsoDate;
  /** Save was tried while no day was chosen. */
  lacksDays: boolean;
  anchorError: FieldErrorCode | undefined;
  onChange: (rule: RuleDraft) => void;
  /** Absent on a type's only rule. */
  onRemove: (() => void) | undefined;
};

function PatternFields({ rule, today, anchorError, onChange }: Props): ReactNode {
  switch (rule.kind) {
    case "weekly":
      return (
        <WeekdayChoices
          chosen={rule.weekdays}
          onPress={(day) => onChange({ ...rule, weekdays: toggled(rule.weekdays, day, Number) })}
        />
      );
    case "monthlyDate":
      return (
        <MonthDayGrid
          values={rule.monthDays}
          onChange={(monthDays) => onChange({ ...rule, monthDays })}
        />
      );
    case "nthWeekday":
      return (
        <NthWeekdayGrid
          values={rule.nthPairs}
          onChange={(nthPairs) => onChange({ ...rule, nthPairs })}
        />
      );
    case "biweekly":
      return (
        <>
          <WeekdayChoices
            single
            chosen={biweeklyWeekdays(rule)}
            onPress={(biweeklyDay) => onChange({ ...rule, biweeklyDay })}
          />
          <StartDate
            rule={rule}
            error={anchorError}
            today={today}
            onChange={(anchorDate) => onChange({ ...rule, anchorDate })}
          />
        </>
      );
  }
}

export function RuleCard(props: Props): ReactNode {
  const { rule, position, lacksDays, onChange, onRemove } = props;
  const t = useMessages();
  const finished = ruleSchema.safeParse(ruleInputOf(rule)).data;
  const hint = hintFor(rule, t);
  // The summary and the hint stand below the grid, which therefore stays put from tap to tap.
  return (
    <Panel role="group" aria-label={t.editor.rule(position)} style={styles.card}>
      {onRemove && (
        <View style={styles.heading}>
          <AppText size="label" tone="muted">
            {t.editor.rule(position)}
          </AppText>
          <IconOnlyButton
            icon="close"
            tone="muted"
            label={t.editor.removeRule(position)}
            onPress={onRemove}
          />
        </View>
      )}
      <PatternSwitch value={rule.kind} onChange={(kind) => onChange({ ...rule, kind })} />
      <PatternFields {...props} />
      {lacksDays && <FieldNote kind="error">{t.editor.prompts[rule.kind]}</FieldNote>}
      {finished && <AppText size="strong">{summarize([finished], t.language)}</AppText>}
      {hint !== undefined && <FieldNote kind="hint">{hint}</FieldNote>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md - 2 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    margin: -SPACE.md + 2,
    marginLeft: 2,
  },
});
