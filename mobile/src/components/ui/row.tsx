import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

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
  /** For a row with its own control, such as a switch: lets a tap on the text work it too. */
  onLabelPress?: () => void;
  /** The row leads to another screen. */
  leadsOn?: boolean;
  /** A control at the row's end. */
  children?: ReactNode;
};

export function Row({
  label,
  detail,
  tone,
  onPress,
  onLabelPress,
  leadsOn,
  children,
}: Props): ReactNode {
  const text = (
    <View style={styles.text}>
      <AppText tone={tone}>{label}</AppText>
      {detail !== undefined && (
        <AppText size="small" tone="muted">
          {detail}
        </AppText>
      )}
    </View>
  );
  const content = (
    <>
      {onLabelPress ? (
        <Pressable accessible={false} tabIndex={-1} onPress={onLabelPress} style={styles.label}>
          {text}
        </Pressable>
      ) : (
        text
      )}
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
  // Reaches over the row's padding and gap.
  label: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    marginLeft: -SPACE.lg,
    paddingLeft: SPACE.lg,
    marginRight: -SPACE.md,
    paddingRight: SPACE.md,
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
});
