import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "./app-pressable";
import { type Tone, AppText } from "./app-text";
import { Icon } from "./icon";
import { SPACE, TARGET } from "./theme";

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
        <AppText tone={tone}>{label}</AppText>
        {detail !== undefined && (
          <AppText size="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
      {leadsOn && <Icon name="next" size={20} tone="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable onPress={onPress} style={styles.row}>
      {content}
    </AppPressable>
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
