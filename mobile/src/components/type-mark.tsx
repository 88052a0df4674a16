import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { type Mark, shapeOf } from "@/lib/store/marks";

import { PALETTES, type Palette, lineOf, presetOf } from "./ui/palettes";
import { sharedStyle } from "./ui/shared-style";
import { usePalette } from "./ui/theme";

/** A stored colour as the current theme draws it. */
export function paintOf(color: string, palette: Palette): string {
  return palette.types[presetOf(color)] ?? color;
}

const outlineStyle = sharedStyle(
  (color: string, shape: number, fill: Mark["fill"], size: number, scheme: Palette["scheme"]) => {
    const { width, height, corners, turn } = shapeOf({ color, shape, fill });
    const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((part) => part * size);
    const palette = PALETTES[scheme];
    const line = lineOf(color, palette);
    const fills = {
      filled: {
        backgroundColor: paintOf(color, palette),
        // The edge keeps the pale colours visible on a light ground.
        borderWidth: scheme === "light" ? 0.75 : 0,
        borderColor: palette.markEdge,
      },
      hollow: { borderWidth: Math.max(1.5, size * 0.16), borderColor: line },
      ringed: { borderWidth: Math.max(1, size * 0.1), borderColor: line },
    };
    return {
      width: width * size,
      height: height * size,
      marginHorizontal: ((1 - width) * size) / 2,
      marginVertical: ((1 - height) * size) / 2,
      alignItems: "center",
      justifyContent: "center",
      borderTopLeftRadius: topLeft,
      borderTopRightRadius: topRight,
      borderBottomRightRadius: bottomRight,
      borderBottomLeftRadius: bottomLeft,
      ...(turn !== 0 && { transform: [{ rotate: `${turn}deg` }] }),
      ...fills[fill],
    } satisfies ViewStyle;
  },
);

const coreStyle = sharedStyle((across: number, backgroundColor: string) => {
  const core = across * 0.42;
  return { width: core, height: core, borderRadius: core / 2, backgroundColor };
});

type Props = { mark: Mark; size?: number; faded?: boolean };

/** A garbage type's dot. Shape and fill tell it from the others, so no one has to go by hue. */
export function TypeMark({ mark, size = 16, faded }: Props): ReactNode {
  const { color, shape, fill } = mark;
  const { width, height } = shapeOf(mark);
  const palette = usePalette();
  return (
    <View
      testID="dot"
      style={[outlineStyle(color, shape, fill, size, palette.scheme), faded && styles.faded]}
    >
      {fill === "ringed" && (
        <View style={coreStyle(Math.min(width, height) * size, lineOf(color, palette))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.2 } });
