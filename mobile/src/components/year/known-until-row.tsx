import type { IsoDate } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMessages } from "@/lib/messages";

import { ActionButton } from "../ui/action-button";
import { AppText } from "../ui/app-text";
import { Panel } from "../ui/panel";
import { SPACE } from "../ui/theme";

type Props = {
  knownUntil: IsoDate | undefined;
  yearEnd: IsoDate;
  /** No rule is in force at the year's end. */
  isListed: boolean;
  onChange: (knownUntil: IsoDate | undefined) => void;
};

/**
 * Shows the last day that the leaflet covers, with buttons to set it to the year's end or clear it.
 */
export function KnownUntilRow({ knownUntil, yearEnd, isListed, onChange }: Props): ReactNode {
  const t = useMessages();
  const extend = (!knownUntil || knownUntil < yearEnd) && (
    <ActionButton
      kind="quiet"
      label={t.year.completeUntil(t.date.monthDayYear(yearEnd))}
      onPress={() => onChange(yearEnd)}
      style={styles.action}
    />
  );
  if (!knownUntil) return isListed && extend;
  return (
    <Panel style={styles.panel}>
      <AppText size="label">{t.year.knownUntil(t.date.monthDayYear(knownUntil))}</AppText>
      <AppText size="small" tone="muted">
        {isListed ? t.year.afterListed : t.year.afterPattern}
      </AppText>
      <View style={styles.actions}>
        {extend}
        <ActionButton
          kind="quiet"
          label={t.year.clearEnd}
          onPress={() => onChange(undefined)}
          style={styles.action}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: SPACE.md, paddingBottom: 0 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginRight: -SPACE.md,
  },
  action: { flexShrink: 1, paddingHorizontal: SPACE.md },
});
