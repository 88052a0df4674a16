// What a rule card holds under More.
import { type Handled, type IsoDate, type Limits, isIsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Choice, ChoiceRow } from "@/components/ui/choice";
import { DateField } from "@/components/ui/fields/date-field";
import { FieldNote } from "@/components/ui/fields/field-note";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { Row } from "@/components/ui/row";
import { HAIRLINE, SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { type RuleDraft, finishedRuleOf, withLimits, withPattern } from "../draft/rule-draft";
import type { ErrorAt } from "../use-editor";
import { CARD } from "./card-heading";
import { dateErrorText } from "./guidance";
import { LaterChange } from "./later-change";
import { MonthChoices } from "./pattern-grids";

export type CardProps = {
  card: RuleDraft;
  today: IsoDate;
  /** By the path within the rule. */
  errorAt: ErrorAt;
  onChange: (card: RuleDraft) => void;
  /** Ends the rule before a date, and starts another on it. Absent if there is no room for one. */
  onSplit: ((date: IsoDate) => void) | undefined;
  onPickDates: () => void;
};

const CYCLES = [2, 3, 4] as const;

function CycleChoices({ card, onChange }: CardProps): ReactNode {
  const t = useMessages();
  const { everyWeeks = 2 } = card.patterns.biweekly;
  return (
    <ChoiceRow role="radiogroup" aria-label={t.editor.cycle}>
      {CYCLES.map((weeks) => (
        <Choice
          key={weeks}
          role="radio"
          text={t.editor.everyWeeks(weeks)}
          spoken={t.editor.everyWeeks(weeks)}
          isOn={weeks === everyWeeks}
          onPress={() =>
            onChange(withPattern(card, "biweekly", { everyWeeks: weeks === 2 ? undefined : weeks }))
          }
        />
      ))}
    </ChoiceRow>
  );
}

function DateLimit({
  end,
  card,
  today,
  errorAt,
  onChange,
}: CardProps & { end: "from" | "until" }): ReactNode {
  const t = useMessages();
  const value = card.limits[end];
  const error = errorAt(end);
  const set = (date?: IsoDate): void => onChange(withLimits(card, { [end]: date }));
  const { from = "" } = card.limits;
  return (
    <>
      <SwitchRow
        label={t.editor.limits[end]}
        value={value !== undefined}
        onChange={(isOn) => set(isOn ? "" : undefined)}
      />
      {value !== undefined && (
        <View style={styles.field}>
          <DateField
            label={t.editor.limitDates[end]}
            value={value}
            suggested={isIsoDate(from) && from > today ? from : today}
            invalid={error !== undefined}
            onChange={set}
          />
          {error && (
            <FieldNote kind="error">{dateErrorText(error, t.editor.limitRequired, t)}</FieldNote>
          )}
        </View>
      )}
    </>
  );
}

export function RuleOptions(props: CardProps): ReactNode {
  const { card, today, errorAt, onChange, onSplit, onPickDates } = props;
  const t = useMessages();
  const { line } = usePalette();
  const { months }: Handled<Limits, "months" | "from" | "until"> = card.limits;
  const setMonths = (next?: number[]): void => onChange(withLimits(card, { months: next }));
  const monthsError = errorAt("months");
  const finished = finishedRuleOf(card);
  const group = [styles.group, { borderTopColor: line }];
  return (
    <>
      {card.kind === "biweekly" && <CycleChoices {...props} />}
      <View style={styles.groups}>
        <View style={group}>
          <SwitchRow
            label={t.editor.limits.months}
            value={months !== undefined}
            onChange={(isOn) => setMonths(isOn ? [] : undefined)}
          />
          {months && (
            <View style={styles.field}>
              <MonthChoices values={months} onChange={setMonths} />
              {monthsError && (
                <FieldNote kind="error">
                  {monthsError === "never_in_months"
                    ? t.editor.neverInMonths
                    : t.editor.monthsRequired}
                </FieldNote>
              )}
            </View>
          )}
          <DateLimit {...props} end="from" />
          <DateLimit {...props} end="until" />
        </View>
        {finished && <LaterChange rule={finished} today={today} onSplit={onSplit} style={group} />}
        <View style={group}>
          <Row label={t.editor.pickDates} tone="accent" onPress={onPickDates} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  groups: { margin: -CARD.padding, marginTop: 0 },
  group: { borderTopWidth: HAIRLINE },
  field: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
