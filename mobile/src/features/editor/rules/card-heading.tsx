import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { SPACE, TARGET } from "@/components/ui/theme";

/** Less padding than a panel's own, to leave a seven-column grid as much width as possible. */
export const CARD = { padding: SPACE.md - 2 } as const;

type Props = { title: string; detail?: string; closeLabel: string; onClose?: () => void };

export function CardHeading({ title, detail, closeLabel, onClose }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText size="label" tone="muted" style={styles.title}>
        {title}
        {detail !== undefined && <AppText size="label">{`  ${detail}`}</AppText>}
      </AppText>
      {onClose && <IconOnlyButton icon="close" tone="muted" label={closeLabel} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    margin: -CARD.padding,
    marginLeft: 2,
  },
  title: { flex: 1 },
});
