// The part of the form that says when a type is due: its rule cards, and the way to its other dates.
import { type IsoDate, LIMITS, type Schedule } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { FieldNote } from "@/components/ui/fields/field-note";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import { hasDates } from "../draft/draft";
import type { RuleDraft } from "../draft/rule-draft";
import {
  cardWithRoom,
  dateOrNone,
  hasRoomToSplit,
  hasTooManyCards,
  splitOn,
  withCard,
  withoutCard,
} from "../draft/rule-list";
import { RuleCard } from "../rules/rule-card";
import type { ErrorAt } from "../use-editor";
import { DatesRow } from "./dates-row";
import type { Places } from "./use-field-scroll";

type Props = {
  cards: RuleDraft[];
  schedule: Schedule;
  today: IsoDate;
  errorAt: ErrorAt;
  onChange: (cards: RuleDraft[]) => void;
  /** Opens the year that holds the date, or else the one that was shown last. */
  onOpenYear: (date?: IsoDate) => void;
  places: Places;
};

const DATE_FIELDS = ["addedDates", "skippedDates", "movedDates", "slips", "knownUntil"];

export function DaysFields(props: Props): ReactNode {
  const { cards, schedule, today, errorAt, onChange, onOpenYear, places } = props;
  const { place, scrollTo } = places;
  const t = useMessages();
  const nextCard = cardWithRoom(cards);
  const datesError = DATE_FIELDS.map(errorAt).find(Boolean);

  function add(card: RuleDraft): void {
    onChange([...cards, card]);
    scrollTo(String(card.key));
  }

  function split(card: RuleDraft, date: IsoDate): void {
    const [before, after] = splitOn(card, date);
    onChange(cards.flatMap((other) => (other === card ? [before, after] : other)));
    scrollTo(String(after.key));
  }

  return (
    <>
      {hasTooManyCards(cards) && (
        <FieldNote kind="error">{t.editor.ruleLimit(LIMITS.rulesPerType)}</FieldNote>
      )}
      {cards.map((card, index) => (
        <View key={card.key} ref={place(String(card.key))} collapsable={false}>
          <RuleCard
            card={card}
            places={places}
            position={index + 1}
            schedule={schedule}
            today={today}
            errorAt={(field) => errorAt(`rules.${index}.${field}`)}
            onChange={(changed) => onChange(withCard(cards, changed))}
            onSplit={hasRoomToSplit(cards) ? (date) => split(card, date) : undefined}
            onPickDates={() => onOpenYear(dateOrNone(card.limits.from))}
            onRemove={
              cards.length > 1 || hasDates(schedule)
                ? () => onChange(withoutCard(cards, card))
                : undefined
            }
          />
        </View>
      ))}
      <DatesRow schedule={schedule} today={today} onOpenYear={onOpenYear} />
      {cards.length === 0 && errorAt("rules") && (
        <FieldNote kind="error">{t.editor.datesRequired}</FieldNote>
      )}
      {datesError && (
        <FieldNote kind="error">
          {datesError === "too_many"
            ? t.editor.dateLimit(LIMITS.datesPerList)
            : t.editor.dateOutOfRange}
        </FieldNote>
      )}
      {nextCard && (
        <ActionButton
          kind="quiet"
          icon="add"
          label={cards.length > 0 ? t.editor.addRule : t.editor.addFirstRule}
          onPress={() => add(nextCard)}
          style={styles.addRule}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ addRule: { marginVertical: -SPACE.md } });
