import type { ReactNode } from "react";
import { Text, View } from "react-native";

import { paintOf } from "@/components/type-mark";
import { sharedStyle } from "@/components/ui/shared-style";
import { NO_LAYER, usePalette } from "@/components/ui/theme";

/** How much of a type's colour lies behind its name, as a hex alpha. */
const WASH = "40";

const boxStyle = sharedStyle((backgroundColor: string) => ({
  ...NO_LAYER,
  width: "100%",
  paddingVertical: 2,
  borderRadius: 4,
  backgroundColor,
}));

const textStyle = sharedStyle((fontSize: number, color: string) => ({
  ...NO_LAYER,
  color,
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
  textAlign: "center",
  textWrap: "balance",
}));

/** Like `textWrap` in a browser, these keep ペットボトル from leaving its ル alone on a line. */
const TEXT_PROPS = {
  textBreakStrategy: "balanced",
  lineBreakStrategyIOS: "push-out",
  allowFontScaling: false,
} as const;

/**
 * Where to start a new line: before a long word in a list, and before a final ごみ after one. Left
 * alone, Japanese text may break anywhere.
 */
const NEW_LINE = /(?<=[・、])(?=[^・、]{4})|(?<=[^・、\s]{4})(?=(?:ごみ|ゴミ)$)/;

type Props = { name: string; color: string; fontSize: number; faded: boolean };

/** A type's whole name in a day, on as many lines as it takes. */
export function DayName({ name, color, fontSize, faded }: Props): ReactNode {
  const palette = usePalette();
  const box = boxStyle(faded ? "transparent" : paintOf(color, palette) + WASH);
  const text = textStyle(fontSize, faded ? palette.muted : palette.ink);
  const parts = name.split(NEW_LINE);
  if (parts.length === 1) {
    return (
      <Text {...TEXT_PROPS} testID="name" style={[box, text]}>
        {name}
      </Text>
    );
  }
  return (
    <View testID="name" style={box}>
      {parts.map((part, index) => (
        <Text key={index} {...TEXT_PROPS} style={text}>
          {part}
        </Text>
      ))}
    </View>
  );
}
