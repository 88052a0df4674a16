import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark, paintOf } from "@/components/type-mark";
import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACE, usePalette } from "@/components/ui/theme";
import type { GarbageType } from "@/lib/store/garbage-type";

/** A large chip can be read from across the kitchen, and carries the type's note. */
export function TypeChip({ type, large }: { type: GarbageType; large: boolean }): ReactNode {
  const paint = paintOf(type.color, usePalette());
  return (
    <View
      role="listitem"
      style={[
        styles.chip,
        large && styles.large,
        { backgroundColor: `${paint}24`, borderColor: `${paint}59` },
      ]}
    >
      <TypeMark mark={type.mark} size={large ? 32 : 14} />
      <View style={styles.text}>
        <AppText size={large ? "display" : "strong"}>{type.name}</AppText>
        {large && type.note !== undefined && <AppText size="small">{type.note}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  large: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl - SPACE.xs },
  text: { flexShrink: 1, gap: 2 },
});
