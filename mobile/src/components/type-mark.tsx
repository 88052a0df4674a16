import { TYPE_COLORS } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { Mark } from "@/lib/store/marks";

import type { Palette } from "./ui/palettes";
import { usePalette } from "./ui/theme";

/** Each colour has a shape of its own, so that no one has to tell two dots apart by hue alone. */
const SHAPES: ((size: number) => ViewStyle)[] = [
  // Circle, square, leaf, diamond, dome, drop, lying pill, standing pill.
  (size) => ({ borderRadius: size / 2 }),
  (size) => ({ borderRadius: size / 6, transform: [{ scale: 0.92 }] }),
  (size) => ({ borderTopLeftRadius: size * 0.65, borderBottomRightRadius: size * 0.65 }),
  (size) => ({ borderRadius: size / 8, transform: [{ rotate: "45deg" }, { scale: 0.82 }] }),
  (size) => ({
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
    transform: [{ scale: 0.95 }],
  }),
  (size) => ({
    borderRadius: size / 2,
    borderTopLeftRadius: 0,
    transform: [{ translateY: size * 0.08 }, { rotate: "45deg" }, { scale: 0.88 }],
  }),
  (size) => ({ borderRadius: size / 2, height: size * 0.64, marginVertical: size * 0.18 }),
  (size) => ({ borderRadius: size / 2, width: size * 0.64, marginHorizontal: size * 0.18 }),
];

const presetOf = (color: string): number => TYPE_COLORS.findIndex((preset) => preset === color);

/** A stored colour as the current theme draws it. */
export function paintOf(color: string, palette: Palette): string {
  return palette.types[presetOf(color)] ?? color;
}

const looks = new Map<string, ViewStyle>();

/** Registered once per colour, size and theme, since a month draws hundreds of dots in a few looks. */
function lookOf(color: string, size: number, palette: Palette): ViewStyle {
  const key = `${color} ${size} ${palette.scheme}`;
  const look =
    looks.get(key) ??
    StyleSheet.create({
      dot: {
        width: size,
        height: size,
        backgroundColor: paintOf(color, palette),
        // The edge keeps the pale colours visible on a light ground.
        borderWidth: palette.scheme === "light" ? 0.75 : 0,
        borderColor: "#00000052",
        ...SHAPES[presetOf(color)]?.(size),
      },
    }).dot;
  looks.set(key, look);
  return look;
}

type Props = { mark: Mark; size?: number; faded?: boolean };

/** A garbage type's dot. */
export function TypeMark({ mark: { color }, size = 16, faded }: Props): ReactNode {
  return <View testID="dot" style={[lookOf(color, size, usePalette()), faded && styles.faded]} />;
}

const styles = StyleSheet.create({ faded: { opacity: 0.2 } });
