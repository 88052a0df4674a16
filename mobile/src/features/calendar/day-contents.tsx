// What stands under a day's number: its types as marks, or by name.
import { type ReactNode, memo } from "react";
import { StyleSheet, Text, View } from "react-native";

import { TypeMark, paintOf } from "@/components/type-mark";
import { sharedStyle } from "@/components/ui/shared-style";
import { NO_LAYER, usePalette } from "@/components/ui/theme";
import type { GarbageType } from "@/lib/store/garbage-type";

import { type GridLayout, MARK_GAP, MARK_MARGIN, markSize } from "./grid-layout";
import { UnknownMark } from "./unknown-mark";
import type { CalendarView } from "./view-choice";

type Props = {
  due: readonly GarbageType[];
  isUnknown: boolean;
  highlightId: string | undefined;
  view: CalendarView;
  layout: GridLayout;
};

/** A month can hold hundreds. Most keep their place from one month to the next. */
const Mark = memo(TypeMark);

/** How much of a type's colour lies behind its name, as a hex alpha. */
const WASH = "40";

const nameStyle = sharedStyle((fontSize: number, color: string, backgroundColor: string) => ({
  ...NO_LAYER,
  alignSelf: "stretch",
  marginBottom: 2,
  paddingVertical: 2,
  borderRadius: 4,
  backgroundColor,
  color,
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
  textAlign: "center",
  // A browser's counterpart to the two strategies below.
  textWrap: "balance",
}));

/** Japanese may break anywhere. A long word of a list, and ごみ after one, read better on a new line. */
const BEFORE_LONG_WORD = /([・、](?=[^・、]{4})|[^・、\s]{4}(?=(?:ごみ|ゴミ)$))/g;

type NameProps = { name: string; color: string; fontSize: number; faded: boolean };

/** The whole name, on lines of even length, so that ペットボトル does not leave its ル alone. */
const Name = memo(function Name({ name, color, fontSize, faded }: NameProps): ReactNode {
  const palette = usePalette();
  const style = faded
    ? nameStyle(fontSize, palette.muted, "transparent")
    : nameStyle(fontSize, palette.ink, paintOf(color, palette) + WASH);
  return (
    <Text
      testID="name"
      allowFontScaling={false}
      textBreakStrategy="balanced"
      lineBreakStrategyIOS="push-out"
      style={style}
    >
      {name.replace(BEFORE_LONG_WORD, "$1\n")}
    </Text>
  );
});

/** A place in the grid often holds the same weekly types as in the month drawn there before. */
const isSame = (a: Props, b: Props): boolean =>
  a.isUnknown === b.isUnknown &&
  a.highlightId === b.highlightId &&
  a.view === b.view &&
  a.layout === b.layout &&
  a.due.length === b.due.length &&
  a.due.every((type, index) => type === b.due[index]);

export const DayContents = memo(function DayContents(props: Props): ReactNode {
  const { due, isUnknown, highlightId, view, layout } = props;
  const isFaded = (id: string): boolean => highlightId !== undefined && id !== highlightId;
  const count = due.length + (isUnknown ? 1 : 0);
  if (count === 0) return null;

  if (view === "names") {
    return (
      <>
        {due.map(({ id, name, color }) => (
          <Name key={id} name={name} color={color} fontSize={layout.nameFont} faded={isFaded(id)} />
        ))}
        {isUnknown && <UnknownMark size={markSize(1, layout.dayWidth)} />}
      </>
    );
  }
  const size = markSize(count, layout.dayWidth);
  return (
    <View style={styles.marks}>
      {due.map(({ id, mark }) => (
        <Mark key={id} mark={mark} size={size} faded={isFaded(id)} />
      ))}
      {isUnknown && <UnknownMark size={size} />}
    </View>
  );
}, isSame);

const styles = StyleSheet.create({
  marks: {
    ...NO_LAYER,
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: MARK_GAP,
    marginHorizontal: MARK_MARGIN,
  },
});
