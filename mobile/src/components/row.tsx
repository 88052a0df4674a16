import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "./glyph";
import { Tappable } from "./tappable";
import { SPACE, TARGET } from "./theme";
import { type Tone, Words } from "./words";

type Props = {
  label: string;
  detail?: string;
  tone?: Tone;
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** The row leads to another screen. */
  leadsOn?: boolean;
  /** A control at the row's end. */
  children?: ReactNode;
};

export function Row({ label, detail, tone, onPress, leadsOn, children }: Props): ReactNode {
  const content = (
    <>
      <View style={styles.text}>
        <Words tone={tone}>{label}</Words>
        {detail !== undefined && (
          <Words size="small" tone="muted">
            {detail}
          </Words>
        )}
      </View>
      {children}
      {leadsOn && <Glyph name="next" size={20} tone="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET + SPACE.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
});
