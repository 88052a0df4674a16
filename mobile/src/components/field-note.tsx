import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "./glyph";
import { SPACE } from "./theme";
import { useAnnouncement } from "./use-announcement";
import { Words } from "./words";

type Props = { kind: "error" | "hint"; children: string };

/** One line that stands at a field: what is wrong, or what is easy to get wrong. */
export function FieldNote({ kind, children }: Props): ReactNode {
  const isError = kind === "error";
  const tone = isError ? "alarm" : "muted";
  useAnnouncement(isError ? children : undefined);
  return (
    <View role={isError ? "alert" : undefined} style={styles.note}>
      <View style={styles.glyph}>
        <Glyph name={kind} size={16} tone={tone} />
      </View>
      <Words size="small" tone={tone} style={styles.text}>
        {children}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: SPACE.xs + 2 },
  glyph: { paddingTop: 2 },
  text: { flex: 1 },
});
