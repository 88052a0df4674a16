import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "./app-text";
import { HAIRLINE, RADIUS, SPACE, usePalette } from "./theme";

export function Panel({ style, ...props }: ViewProps): ReactNode {
  const { surface, line } = usePalette();
  return (
    <View
      {...props}
      style={[styles.panel, { backgroundColor: surface, borderColor: line }, style]}
    />
  );
}

/** A panel of full-width rows with a line between each two. */
export function RowPanel({ children }: { children: ReactNode }): ReactNode {
  const { line } = usePalette();
  return (
    <Panel style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key: string }).key}>
          {index > 0 && <View style={{ height: HAIRLINE, backgroundColor: line }} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} size="label" tone="muted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS, borderWidth: HAIRLINE },
  rows: { padding: 0, gap: 0, overflow: "hidden" },
  section: { gap: SPACE.sm },
});
