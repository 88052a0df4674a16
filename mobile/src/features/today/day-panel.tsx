import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FieldNote } from "@/components/ui/fields/field-note";
import { Panel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import type { DayAgenda } from "@/lib/dates/day-agenda";
import { useMessages } from "@/lib/messages";

import { TypeChip } from "./type-chip";

type Props = {
  title: string;
  detail?: string;
  agenda: DayAgenda;
  nothing: string;
  prominent?: boolean;
};

/** Past this many, large chips would push tomorrow off a small screen. */
const MOST_LARGE_CHIPS = 4;

export function DayPanel({
  title,
  detail,
  agenda: { due, cancelled },
  nothing,
  prominent,
}: Props): ReactNode {
  const t = useMessages();
  const large = prominent === true && due.length <= MOST_LARGE_CHIPS;
  return (
    <Panel role="region" aria-label={title}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} size="strong" tone={prominent ? "accent" : "ink"}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText size="small" tone="muted" style={styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
      {due.length === 0 ? (
        <AppText
          size={prominent ? "title" : "body"}
          tone="muted"
          style={prominent && styles.nothing}
        >
          {nothing}
        </AppText>
      ) : (
        <View role="list" style={[styles.chips, !large && styles.wrapped]}>
          {due.map((type) => (
            <TypeChip key={type.id} type={type} large={large} />
          ))}
        </View>
      )}
      {cancelled.map(({ type, reason }) => (
        <FieldNote key={type.id} kind="hint">
          {t.conflicts.line(t.cancelled[reason], type.name)}
        </FieldNote>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
  detail: { flexShrink: 1 },
  nothing: { fontSize: 18, paddingVertical: SPACE.lg },
  chips: { gap: SPACE.sm },
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
});
