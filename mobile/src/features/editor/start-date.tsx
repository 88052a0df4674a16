import type { FieldErrorCode, IsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { DateField } from "@/components/ui/fields/date-field";
import { FieldNote } from "@/components/ui/fields/field-note";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { shortDate } from "@/lib/messages/wording";

import type { RuleDraft } from "./draft";
import { anchorErrorText, anchorOffers } from "./guidance";

type Props = {
  rule: RuleDraft;
  error: FieldErrorCode | undefined;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
};

export function StartDate({ rule, error, today, onChange }: Props): ReactNode {
  const t = useMessages();
  const offers = anchorOffers(rule, error, today);
  return (
    <View style={styles.field}>
      <AppText size="label" tone="muted">
        {t.editor.startDate}
      </AppText>
      <DateField
        label={t.editor.startDate}
        value={rule.anchorDate}
        suggested={offers[0] ?? today}
        invalid={error !== undefined}
        onChange={onChange}
      />
      {error && <FieldNote kind="error">{anchorErrorText(rule, error, today, t)}</FieldNote>}
      {offers.length > 0 && (
        <View style={styles.offers}>
          {offers.map((date) => (
            <ActionButton
              key={date}
              kind="secondary"
              label={shortDate(date, today, t)}
              spoken={t.editor.startOn(shortDate(date, today, t))}
              onPress={() => onChange(date)}
              style={styles.offer}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  offers: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  offer: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
