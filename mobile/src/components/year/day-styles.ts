// How a day looks, in a large month and in a small one. No cue needs colour: a collection is a disc,
// an offered one a dashed disc, and a departure from the pattern has a square frame.
import type { TextStyle, ViewStyle } from "react-native";

import { paintOf } from "../type-mark";
import { PALETTES, type Palette, inkOn, lineOf } from "../ui/palettes";
import { sharedStyle } from "../ui/shared-style";
import type { DayState } from "./year-days";

/** Two hex digits of opacity. */
const FAINT = "24";

type Disc = Pick<TextStyle, "backgroundColor" | "borderWidth" | "borderStyle" | "borderColor">;

export const discStyle = sharedStyle(
  (state: DayState, color: string, scheme: Palette["scheme"]): Disc => {
    const palette = PALETTES[scheme];
    const paint = paintOf(color, palette);
    if (state === "off") return {};
    if (state === "due") return { backgroundColor: paint };
    return {
      backgroundColor: state === "offered" ? paint + FAINT : "transparent",
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: lineOf(color, palette),
    };
  },
);

export const dueNumberStyle = sharedStyle(
  (color: string, scheme: Palette["scheme"]): TextStyle => ({
    color: inkOn(paintOf(color, PALETTES[scheme])),
    fontWeight: "700",
  }),
);

export type Ground = "holiday" | "break" | "departure" | "asked";

/** The background of a day with several cues: the one that most needs attention. */
export function groundOf(cues: Record<Ground, boolean>): Ground | undefined {
  return (["asked", "departure", "break", "holiday"] as const).find((ground) => cues[ground]);
}

export const groundStyle = sharedStyle((ground: Ground, scheme: Palette["scheme"]): ViewStyle => {
  const palette = PALETTES[scheme];
  const grounds: Record<Ground, ViewStyle> = {
    holiday: { backgroundColor: palette.holidayWash },
    break: {
      backgroundColor: palette.well,
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: palette.outline,
    },
    departure: { backgroundColor: palette.cautionWash, borderWidth: 1.5, borderColor: palette.ink },
    asked: { backgroundColor: palette.accentWash, borderWidth: 2, borderColor: palette.accent },
  };
  return grounds[ground];
});
