import type { FieldErrorCode, IsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { DateField } from "@/components/ui/fields/date-field";
import { FieldNote } from "@/components/ui/fields/field-note";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { shortDate } from "@/lib/messages/wording";

import type { RuleDraft } from "../draft/rule-draft";
import { DateOffers } from "./date-offers";
import { anchorErrorText, anchorOffers } from "./guidance";

type Props = {
  card: RuleDraft;
  error: FieldErrorCode | undefined;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
};

export function StartDate({ card, error, today, onChange }: Props): ReactNode {
  const t = useMessages();
  const offers = anchorOffers(card, error, today);
  return (
    <View style={{ gap: SPACE.sm }}>
      <AppText size="label" tone="muted">
        {t.editor.startDate}
      </AppText>
      <DateField
        label={t.editor.startDate}
        value={card.patterns.biweekly.anchorDate}
        suggested={offers[0] ?? today}
        invalid={error !== undefined}
        onChange={onChange}
      />
      {error && <FieldNote kind="error">{anchorErrorText(card, error, today, t)}</FieldNote>}
      {offers.length > 0 && (
        <DateOffers
          dates={offers}
          labelOf={(date) => shortDate(date, today, t)}
          spokenOf={t.editor.startOn}
          onChoose={onChange}
        />
      )}
    </View>
  );
}
