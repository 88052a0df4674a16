import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { type Mark, shapeOf } from "@/lib/store/marks";

import { type Palette, lineOf, presetOf } from "./ui/palettes";
import { usePalette } from "./ui/theme";

/** A stored colour as the current theme draws it. */
export function paintOf(color: string, palette: Palette): string {
  return palette.types[presetOf(color)] ?? color;
}

type Look = { outline: ViewStyle; core: ViewStyle };

function drawMark(mark: Mark, size: number, palette: Palette): Look {
  const { width, height, corners, turn } = shapeOf(mark);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((part) => part * size);
  const line = lineOf(mark.color, palette);
  const fills = {
    filled: {
      backgroundColor: paintOf(mark.color, palette),
      // The edge keeps the pale colours visible on a light ground.
      borderWidth: palette.scheme === "light" ? 0.75 : 0,
      borderColor: palette.markEdge,
    },
    hollow: { borderWidth: Math.max(1.5, size * 0.16), borderColor: line },
    ringed: { borderWidth: Math.max(1, size * 0.1), borderColor: line },
  };
  const core = Math.min(width, height) * size * 0.42;
  return StyleSheet.create({
    outline: {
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
      ...fills[mark.fill],
    },
    core: { width: core, height: core, borderRadius: core / 2, backgroundColor: line },
  });
}

const looks = new Map<string, Look>();

/** Registered once per mark, size and theme, since a month draws hundreds of dots in a few looks. */
function lookOf(mark: Mark, size: number, palette: Palette): Look {
  const key = `${mark.color} ${mark.shape} ${mark.fill} ${size} ${palette.scheme}`;
  const look = looks.get(key) ?? drawMark(mark, size, palette);
  looks.set(key, look);
  return look;
}

type Props = { mark: Mark; size?: number; faded?: boolean };

/** A garbage type's dot. Shape and fill tell it from the others, so no one has to go by hue. */
export function TypeMark({ mark, size = 16, faded }: Props): ReactNode {
  const { outline, core } = lookOf(mark, size, usePalette());
  return (
    <View testID="dot" style={[outline, faded && styles.faded]}>
      {mark.fill === "ringed" && <View style={core} />}
    </View>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.2 } });
