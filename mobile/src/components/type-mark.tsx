import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { Mark } from "@/lib/store/marks";

import { PICTOGRAMS } from "./pictograms";
import { IconImage } from "./ui/icon-image";
import { type Palette, inkOn, presetOf } from "./ui/palettes";
import { sharedStyle } from "./ui/shared-style";
import { NO_LAYER, usePalette } from "./ui/theme";

/** A stored colour as the current theme draws it. */
export function paintOf(color: string, palette: Palette): string {
  return palette.types[presetOf(color)] ?? color;
}

const dotStyle = sharedStyle((size: number, backgroundColor: string) => ({
  ...NO_LAYER,
  width: size,
  height: size,
  alignItems: "center",
  justifyContent: "center",
  borderRadius: size / 2,
  backgroundColor,
}));

const letterStyle = sharedStyle((size: number, color: string) => ({
  color,
  fontSize: size * 0.6,
  lineHeight: size,
  fontWeight: "700",
}));

type Props = { mark: Mark; size?: number; faded?: boolean };

/** A garbage type's dot. Its picture says what goes out, so no one has to go by colour. */
export function TypeMark({ mark, size = 22, faded }: Props): ReactNode {
  const { color, kind, letter } = mark;
  const paint = paintOf(color, usePalette());
  const ink = inkOn(paint, kind ? "picture" : "text");
  return (
    <View aria-hidden testID="dot" style={[dotStyle(size, paint), faded && styles.faded]}>
      {kind && <IconImage icon={PICTOGRAMS[kind]} margin={5.5} color={ink} strokeWidth={2.25} />}
      {letter !== undefined && (
        <Text allowFontScaling={false} style={letterStyle(size, ink)}>
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.2 } });
