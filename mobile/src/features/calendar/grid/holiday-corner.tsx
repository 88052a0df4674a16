import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/components/ui/theme";

/** A folded corner: the holiday cue that needs no colour. Its parent clips it to a triangle. */
export function HolidayCorner(): ReactNode {
  return <View style={[styles.corner, { backgroundColor: usePalette().holiday }]} />;
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: -7,
    right: -7,
    width: 14,
    height: 14,
    transform: [{ rotate: "45deg" }],
  },
});
