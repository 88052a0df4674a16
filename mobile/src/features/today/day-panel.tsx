import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldNote } from "@/components/field-note";
import { Panel } from "@/components/panel";
import { SPACE } from "@/components/theme";
import { Words } from "@/components/words";
import type { DayAgenda } from "@/lib/day-agenda";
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
  agenda: { due, skipped },
  nothing,
  prominent,
}: Props): ReactNode {
  const t = useMessages();
  const large = prominent === true && due.length <= MOST_LARGE_CHIPS;
  const skippedNames = skipped.map(({ name }) => name).join(t.common.listSeparator);
  return (
    <Panel role="region" aria-label={title}>
      <View style={styles.heading}>
        <Words role="heading" aria-level={2} size="strong" tone={prominent ? "accent" : "ink"}>
          {title}
        </Words>
        {detail !== undefined && (
          <Words size="small" tone="muted" style={styles.detail}>
            {detail}
          </Words>
        )}
      </View>
      {due.length === 0 ? (
        <Words size={prominent ? "title" : "body"} tone="muted" style={prominent && styles.nothing}>
          {nothing}
        </Words>
      ) : (
        <View role="list" style={[styles.chips, !large && styles.wrapped]}>
          {due.map((type) => (
            <TypeChip key={type.id} type={type} large={large} />
          ))}
        </View>
      )}
      {skippedNames !== "" && (
        <FieldNote kind="hint">{t.today.skippedNames(skippedNames)}</FieldNote>
      )}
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
