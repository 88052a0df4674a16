import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Panel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";

type Props = { title: string; lines: string[]; children: ReactNode };

/** A card on Today that asks something. Its children are the answers. */
export function Question({ title, lines, children }: Props): ReactNode {
  return (
    <Panel role="region" aria-label={title} style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} size="strong">
          {title}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} size="small" tone="muted">
            {line}
          </AppText>
        ))}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.xs },
  text: { gap: 2, paddingBottom: SPACE.md },
});
