import { type IsoDate, LIMITS, type Rule } from "@garbage/recurrence";
import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { AppText } from "@/components/ui/app-text";
import { MonthPicker } from "@/components/ui/month-picker";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { monthAndDay } from "@/lib/messages/wording";

import { DateOffers, OFFER } from "./date-offers";
import { changeOffers, changeSpan } from "./guidance";

type Props = {
  rule: Rule;
  today: IsoDate;
  /** Absent if the type has no room for another rule. */
  onSplit: ((date: IsoDate) => void) | undefined;
  style: StyleProp<ViewStyle>;
};

/** Asks from which date the town's new days apply. The days before it stay as they are. */
export function LaterChange({ rule, today, onSplit, style }: Props): ReactNode {
  const t = useMessages();
  const [isPicking, setPicking] = useState(false);
  const span = changeSpan(rule);
  if (!span) return null;
  return (
    <View style={[style, styles.change]}>
      <View>
        <AppText>{t.editor.laterChange}</AppText>
        <AppText size="small" tone="muted">
          {onSplit ? t.editor.laterChangeHelp : t.editor.ruleLimitInAll(LIMITS.rulesInAll)}
        </AppText>
      </View>
      {onSplit && (
        <DateOffers
          dates={changeOffers(today).filter((date) => date >= span.from && date <= span.to)}
          labelOf={(date) => monthAndDay(date, today, t)}
          spokenOf={t.editor.changeOn}
          onChoose={onSplit}
        >
          <ActionButton
            kind="secondary"
            label={t.editor.otherDate}
            onPress={() => setPicking(!isPicking)}
            style={OFFER}
          />
        </DateOffers>
      )}
      {onSplit && isPicking && (
        <MonthPicker
          label={t.editor.laterChange}
          today={today}
          min={span.from}
          max={span.to}
          chosen={[]}
          onDayPress={onSplit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  change: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
