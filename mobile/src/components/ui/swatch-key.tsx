// The key under a calendar: small swatches, each with a label that says what it means.
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { AppText } from "./app-text";
import { SPACE } from "./theme";

export function SwatchKey(props: ViewProps): ReactNode {
  return <View {...props} style={styles.key} />;
}

type EntryProps = {
  label: string;
  /** The swatch's size and look. */
  swatch: StyleProp<ViewStyle>;
  /** Drawn inside the swatch. */
  children?: ReactNode;
};

export function SwatchEntry({ label, swatch, children }: EntryProps): ReactNode {
  return (
    <View style={styles.entry}>
      <View aria-hidden style={swatch}>
        {children}
      </View>
      <AppText size="tiny" tone="muted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACE.xs + 2 },
  label: { flexShrink: 1 },
});
