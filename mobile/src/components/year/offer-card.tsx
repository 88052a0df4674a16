import type { CopyContext, Offer, Suggestion } from "@garbage/patterns";
import type { IsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMessages } from "@/lib/messages";

import { ActionButton } from "../ui/action-button";
import { AppPressable } from "../ui/app-pressable";
import { AppText } from "../ui/app-text";
import { IconOnlyButton } from "../ui/icon-only-button";
import { RADIUS, SPACE, TARGET, usePalette } from "../ui/theme";
import { useAnnouncement } from "../ui/use-announcement";
import { offerEffect, offerTitle } from "./offer-text";

type AnswerProps = { answer: string; offer: Offer; onTake: (offer: Offer) => void };

function Answer({ answer, offer, onTake }: AnswerProps): ReactNode {
  const t = useMessages();
  const { accentWash } = usePalette();
  const title = offerTitle(offer, t);
  return (
    <AppPressable
      aria-label={t.common.labelled(answer, title)}
      onPress={() => onTake(offer)}
      style={[styles.answer, { backgroundColor: accentWash }]}
    >
      <AppText size="strong" tone="accent">
        {answer}
      </AppText>
      <AppText size="tiny" style={styles.centered}>
        {title}
      </AppText>
    </AppPressable>
  );
}

type Props = {
  suggestion: Suggestion;
  dueDates: IsoDate[];
  context: CopyContext;
  onTake: (offer: Offer) => void;
  onDecline: () => void;
};

/** One offer to take, or the question that decides between two. */
export function OfferCard({ suggestion, dueDates, context, onTake, onDecline }: Props): ReactNode {
  const t = useMessages();
  const { offer, rival } = suggestion;
  const title = rival ? t.year.question(t.date.short(rival.date)) : offerTitle(offer, t);
  useAnnouncement(rival ? title : t.common.labelled(t.year.offered, title));
  const close = (
    <IconOnlyButton
      icon="close"
      tone="muted"
      label={rival ? t.year.neither : t.year.decline}
      onPress={onDecline}
    />
  );

  if (!rival) {
    return (
      <View style={styles.row}>
        <View style={styles.offer}>
          <View style={styles.words}>
            <AppText size="strong">{title}</AppText>
            <AppText size="small" tone="muted">
              {offerEffect(offer, dueDates, context, t)}
            </AppText>
          </View>
          <ActionButton
            kind="secondary"
            label={t.year.take}
            spoken={t.common.labelled(t.year.take, title)}
            onPress={() => onTake(offer)}
          />
        </View>
        {close}
      </View>
    );
  }

  const saysYes = offer.dates.includes(rival.date);
  return (
    <View style={styles.question}>
      <View style={styles.row}>
        <AppText size="strong" style={styles.fill}>
          {title}
        </AppText>
        {close}
      </View>
      <View style={styles.answers}>
        <Answer answer={t.year.yes} offer={saysYes ? offer : rival.offer} onTake={onTake} />
        <Answer answer={t.year.no} offer={saysYes ? rival.offer : offer} onTake={onTake} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACE.md },
  offer: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  question: { marginTop: -SPACE.sm },
  answers: { flexDirection: "row", gap: SPACE.sm },
  answer: {
    flex: 1,
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs + 2,
    borderRadius: RADIUS,
  },
  centered: { textAlign: "center" },
  fill: { flex: 1 },
});
