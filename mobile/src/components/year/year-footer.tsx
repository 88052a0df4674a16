import type { Offer } from "@garbage/patterns";
import { type Schedule, isListedOn } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useMessages } from "@/lib/messages";
import type { Messages } from "@/lib/messages/en";
import { scheduleText } from "@/lib/messages/wording";

import { ActionButton } from "../ui/action-button";
import { AppText } from "../ui/app-text";
import { FieldNote } from "../ui/fields/field-note";
import { HAIRLINE, SPACE, usePalette } from "../ui/theme";
import { OfferCard } from "./offer-card";
import type { Copying } from "./use-copying";
import type { YearDays } from "./year-days";

/** The pattern and the count of days, or with no days what to do. */
function statusOf(
  schedule: Schedule,
  { dueDates, departures }: YearDays,
  { context }: Copying,
  t: Messages,
): [string, string] {
  if (dueDates.length === 0) return [t.year.emptyTitle, t.year.emptyHelp];
  const { rules, skipHolidays, slips, knownUntil } = schedule;
  const count = t.year.dayCount(dueDates.length);
  const departing = departures.size > 0 && t.year.departureCount(departures.size);
  if (dueDates.every((date) => isListedOn(schedule, date))) {
    return [
      count,
      knownUntil ? t.year.knownUntil(t.date.monthDayYear(knownUntil)) : t.year.keepTapping,
    ];
  }
  const pattern = scheduleText({ rules, skipHolidays, slips }, context.year.from, t);
  return [pattern, `${count} · ${departing || t.year.compare}`];
}

/**
 * The offer that "next type" accepts first: the one that fills in the type just begun. Any other
 * changes days that are there already, and needs a tap of its own.
 */
function offerInView({ suggestion, undo }: Copying, { dueDates }: YearDays): Offer | undefined {
  if (!suggestion || suggestion.rival) return undefined;
  const { offer } = suggestion;
  return dueDates.length === 0 || (offer.fillsIn && undo) ? offer : undefined;
}

type Props = {
  schedule: Schedule;
  days: YearDays;
  copying: Copying;
  error: string | undefined;
  /** Saves, after taking the offer if one is given, and starts the next type. */
  onNext: ((offer?: Offer) => void) | undefined;
};

/** The footer below the months: the current offer, or else a summary of the days. */
export function YearFooter({ schedule, days, copying, error, onNext }: Props): ReactNode {
  const t = useMessages();
  const { surface, line } = usePalette();
  const { suggestion, undo } = copying;
  const inView = offerInView(copying, days);
  const [title, detail] = statusOf(schedule, days, copying, t);
  return (
    <ScrollView
      role="region"
      aria-label={t.year.summary}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, { backgroundColor: surface, borderTopColor: line }]}
    >
      <View role="status" style={styles.status}>
        {suggestion ? (
          <OfferCard
            // A new offer is a new button, so the second half of a double tap does not take it.
            key={JSON.stringify(suggestion.offer.account)}
            suggestion={suggestion}
            dueDates={days.dueDates}
            context={copying.context}
            onTake={copying.take}
            onDecline={copying.decline}
          />
        ) : (
          <>
            <AppText size="strong">{title}</AppText>
            <AppText size="small" tone="muted">
              {detail}
            </AppText>
          </>
        )}
        {error !== undefined && <FieldNote kind="error">{error}</FieldNote>}
      </View>
      {(undo || onNext) && (
        <View style={styles.actions}>
          {undo ? <ActionButton kind="quiet" label={t.year.undo} onPress={undo} /> : <View />}
          {onNext && (
            <ActionButton
              kind="quiet"
              label={inView ? t.year.takeAndNext : t.year.saveAndNext}
              onPress={() => onNext(inView)}
              style={styles.next}
            />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: "40%", borderTopWidth: HAIRLINE },
  status: {
    minHeight: 64,
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  next: { flexShrink: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: -SPACE.sm,
  },
});
