import {
  type IsoDate,
  type Rule,
  type Schedule,
  isIsoDate,
  nextOccurrences,
  oneOffsOf,
  summarize,
} from "@garbage/recurrence";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { FieldNote } from "@/components/ui/fields/field-note";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";
import { shortDate } from "@/lib/messages/wording";

import { type Patterns, finishedRuleOf } from "../draft/rule-draft";
import type { Places } from "../form/use-field-scroll";
import { CARD, CardHeading } from "./card-heading";
import { hintFor } from "./guidance";
import { PatternFields } from "./pattern-fields";
import { PatternSwitch } from "./pattern-switch";
import { type CardProps, RuleOptions } from "./rule-options";

type Props = CardProps & {
  position: number;
  places: Places;
  /** The whole form's schedule, whose skips and breaks may cancel this rule's first date. */
  schedule: Schedule;
  /** Absent if this card is the type's only source of dates. */
  onRemove: (() => void) | undefined;
};

/** The field of each pattern that holds its days. */
const DAYS_FIELD: { [Kind in Rule["kind"]]: keyof Patterns[Kind] } = {
  weekly: "weekdays",
  monthlyDate: "monthDays",
  nthWeekday: "nthPairs",
  biweekly: "weekdays",
};

type NoteProps = { rule: Rule; schedule: Schedule; today: IsoDate };

/** Shows the first date of a rule that starts later, since the preview may not reach that far. */
function FirstDate({ rule, schedule, today }: NoteProps): ReactNode {
  const t = useMessages();
  const holidays = useHolidayBook();
  if (!rule.from || rule.from <= today) return null;
  const alone = { ...schedule, rules: [rule], addedDates: [], movedDates: {} };
  const [first] = nextOccurrences(alone, rule.from, 1, holidays.dates);
  return (
    first && <FieldNote kind="hint">{t.editor.firstDate(shortDate(first, today, t))}</FieldNote>
  );
}

/** The card shows a cycle's first weeks and weekday, which no longer hold after a slip. */
function LatestSlip({ rule, schedule, today }: NoteProps): ReactNode {
  const t = useMessages();
  const alone = { rules: [rule], slips: schedule.slips, skipHolidays: false };
  const latest = [...oneOffsOf(alone).values()].at(-1);
  if (latest?.kind !== "cycle") return null;
  const { from, to } = latest.move;
  return (
    <FieldNote kind="hint">
      {t.editor.slipped(shortDate(from, today, t), shortDate(to, today, t))}
    </FieldNote>
  );
}

export function RuleCard({ position, places, schedule, onRemove, ...props }: Props): ReactNode {
  const { card, today, errorAt, onChange, onSplit } = props;
  const t = useMessages();
  const [wantsMore, setWantsMore] = useState(false);
  const hasHiddenError = Object.keys(card.limits).some(errorAt);
  // Once an error has opened More, it stays open, so that fixing the error does not hide the field.
  if (hasHiddenError && !wantsMore) setWantsMore(true);
  const finished = finishedRuleOf(card);
  const hint = hintFor(card, t);
  const summary = finished ? summarize([finished], t.language) : undefined;

  const footName = `${card.key} more`;
  function toggleMore(): void {
    setWantsMore(!wantsMore);
    if (!wantsMore) places.scrollNear(footName);
  }

  function split(date: IsoDate): void {
    setWantsMore(false);
    onSplit?.(date);
  }

  // The summary and the hint come below the grid, so that the grid does not move as they change.
  return (
    <Panel role="group" aria-label={t.editor.rule(position)} style={CARD}>
      {onRemove && (
        <CardHeading
          title={t.editor.rule(position)}
          detail={
            card.limits.from && isIsoDate(card.limits.from)
              ? t.editor.fromDay(shortDate(card.limits.from, today, t))
              : undefined
          }
          closeLabel={t.editor.removeRule(position)}
          onClose={onRemove}
        />
      )}
      <PatternSwitch value={card.kind} onChange={(kind) => onChange({ ...card, kind })} />
      <PatternFields {...props} isUnfolded={wantsMore} />
      {errorAt(DAYS_FIELD[card.kind]) && (
        <FieldNote kind="error">{t.editor.prompts[card.kind]}</FieldNote>
      )}
      <View ref={places.place(footName)} collapsable={false} style={styles.foot}>
        <AppText size="strong" style={styles.summary}>
          {summary}
        </AppText>
        <AppPressable aria-expanded={wantsMore} onPress={toggleMore} style={styles.more}>
          <AppText size="label" tone="accent">
            {t.editor.more}
          </AppText>
          <Icon name={wantsMore ? "collapse" : "expand"} size={18} tone="accent" />
        </AppPressable>
      </View>
      {finished && <FirstDate rule={finished} schedule={schedule} today={today} />}
      {finished && <LatestSlip rule={finished} schedule={schedule} today={today} />}
      {hint !== undefined && <FieldNote kind="hint">{hint}</FieldNote>}
      {wantsMore && <RuleOptions {...props} onSplit={onSplit && split} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: "row", alignItems: "center", marginVertical: -SPACE.sm - 2 },
  summary: { flex: 1, paddingVertical: SPACE.sm + 2 },
  more: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingLeft: SPACE.md,
  },
});
