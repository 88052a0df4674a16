import { TYPE_COLORS } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { View } from "react-native";

import { markOfColor } from "@/lib/store/marks";

import { TypeMark } from "./type-mark";
import { SPACE } from "./ui/theme";

/** The app's one illustration: a row of its own dots. */
export function BrandMarks(): ReactNode {
  return (
    <View aria-hidden style={{ flexDirection: "row", gap: SPACE.md, marginBottom: SPACE.sm }}>
      {TYPE_COLORS.slice(0, 5).map((color) => (
        <TypeMark key={color} mark={markOfColor(color)} size={28} />
      ))}
    </View>
  );
}
