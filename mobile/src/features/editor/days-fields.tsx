// The part of the form that says when a type is due: rule cards, picked dates and one-off changes.
import { type IsoDate, LIMITS, type Schedule } from "@garbage/recurrence";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { FieldNote } from "@/components/ui/fields/field-note";
import { showToast } from "@/components/ui/overlays/toast";
import { SPACE } from "@/components/ui/theme";
import { calendarStart } from "@/lib/dates/calendar-range";
import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";

import { ChangeList } from "./change-list";
import { type DateList, changesOf, contradictions, withoutChange } from "./date-changes";
import { DatesCard } from "./dates-card";
import { type Draft, hasRoomForRule, touchedKeys, withRoomMade } from "./draft";
import { RuleCard } from "./rule-card";
import { type RuleDraft, blankCard, isBlank, splitOn, withoutCard } from "./rule-draft";
import type { ErrorAt } from "./use-editor";
import type { Places } from "./use-field-scroll";

type Props = {
  draft: Draft;
  schedule: Schedule;
  today: IsoDate;
  errorAt: ErrorAt;
  onChange: (changes: Partial<Draft>) => void;
  places: Places;
};

function listErrorText(list: DateList, { draft, errorAt }: Props, t: Messages): string | undefined {
  const code = errorAt(list);
  if (code === "too_many") return t.editor.dateLimit(LIMITS.datesPerList);
  if (code !== "added_and_skipped") return code && t.editor.dateOutOfRange;
  return t.editor.addedAndSkipped(t.date.monthDayYear(contradictions(draft)[0] ?? ""));
}

export function DaysFields(props: Props): ReactNode {
  const { draft, schedule, today, errorAt, onChange, places } = props;
  const { place, scrollTo } = places;
  const t = useMessages();
  const { rules, addedDates } = draft;
  const [isPicking, setPicking] = useState(false);
  // Adding a rule then leaves the grid where it is.
  if (rules.length === 0 && !isPicking) setPicking(true);
  const hasRoom = hasRoomForRule(draft, today);
  const changes = changesOf(
    draft,
    isPicking ? ["skippedDates"] : ["addedDates", "skippedDates"],
    today,
  );

  function grow(changed: Partial<Draft>): void {
    const grown = { ...draft, ...changed };
    const kept = withRoomMade(grown, today);
    if (touchedKeys(grown, kept).length > 0)
      showToast(t.editor.madeRoom(t.date.monthDayYear(calendarStart(today))));
    onChange(kept);
  }

  const replacing = (card: RuleDraft, ...cards: RuleDraft[]): Pick<Draft, "rules"> => ({
    rules: rules.flatMap((other) => (other === card ? cards : other)),
  });

  function addRule(): void {
    const card = blankCard();
    grow({ rules: [...rules, card] });
    scrollTo(String(card.key));
  }

  function split(card: RuleDraft, date: IsoDate): void {
    const [before, after] = splitOn(card, date);
    grow(replacing(card, before, after));
    scrollTo(String(after.key));
  }

  /** The grid takes the place of a card that holds nothing. A rule that ended for it stays ended. */
  function pickDates(card: RuleDraft): void {
    if (isBlank(card)) onChange(replacing(card));
    setPicking(true);
    scrollTo("dates");
  }

  const note = (text: string | undefined | false): ReactNode =>
    text ? <FieldNote kind="error">{text}</FieldNote> : null;
  const addedError = note(listErrorText("addedDates", props, t));
  const hasNothing = rules.length === 0 && errorAt("rules") !== undefined;

  return (
    <>
      {rules.length > LIMITS.rulesPerType && note(t.editor.ruleLimit(LIMITS.rulesPerType))}
      {rules.map((card, index) => (
        <View key={card.key} ref={place(String(card.key))} collapsable={false}>
          <RuleCard
            card={card}
            places={places}
            position={index + 1}
            schedule={schedule}
            today={today}
            errorAt={(field) => errorAt(`rules.${index}.${field}`)}
            onChange={(next) => onChange(replacing(card, next))}
            onSplit={hasRoom ? (date) => split(card, date) : undefined}
            onPickDates={() => pickDates(card)}
            onRemove={
              rules.length > 1 || isPicking || addedDates.length > 0
                ? () => onChange({ rules: withoutCard(rules, card) })
                : undefined
            }
          />
        </View>
      ))}
      {isPicking && (
        <View ref={place("dates")} collapsable={false}>
          <DatesCard
            dates={addedDates}
            today={today}
            onChange={(dates) => grow({ addedDates: dates })}
            onClose={rules.length > 0 ? () => setPicking(false) : undefined}
          >
            {addedError}
            {note(hasNothing && t.editor.datesRequired)}
          </DatesCard>
        </View>
      )}
      {hasRoom && (
        <ActionButton
          kind="quiet"
          icon="add"
          label={rules.length > 0 ? t.editor.addRule : t.editor.addFirstRule}
          onPress={addRule}
          style={styles.addRule}
        />
      )}
      {changes.length > 0 && (
        <ChangeList
          changes={changes}
          today={today}
          onUndo={(change) => onChange(withoutChange(draft, change))}
        >
          {!isPicking && addedError}
          {note(listErrorText("skippedDates", props, t))}
        </ChangeList>
      )}
    </>
  );
}

const styles = StyleSheet.create({ addRule: { marginVertical: -SPACE.md } });
