// What stands under a day's number: its types as dots, or by name.
import { type ReactNode, memo } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark, paintOf } from "@/components/type-mark";
import { AppText } from "@/components/ui/app-text";
import { sharedStyle } from "@/components/ui/shared-style";
import { usePalette } from "@/components/ui/theme";
import type { GarbageType } from "@/lib/store/garbage-type";

import { DOT_GAP, DOT_MARGIN, NAME_GAP, type NameLayout } from "./grid-layout";

type Props = { due: readonly GarbageType[]; highlightId: string | undefined };

/** A month can hold hundreds. Most keep their place and colour from one month to the next. */
const Dot = memo(TypeMark);

const isFaded = (id: string, highlightId: string | undefined): boolean =>
  highlightId !== undefined && id !== highlightId;

/** A place in the grid often holds the same weekly types as in the month drawn there before. */
const hasSameTypes = (a: Props, b: Props): boolean =>
  a.highlightId === b.highlightId &&
  a.due.length === b.due.length &&
  a.due.every((type, index) => type === b.due[index]);

export const DayDots = memo(
  function DayDots(props: Props & { size: number; shown: number }): ReactNode {
    const { due, highlightId, size, shown } = props;
    if (due.length === 0) return null;
    return (
      <View style={styles.dots}>
        {due.slice(0, shown).map(({ id, mark }) => (
          <Dot key={id} mark={mark} size={size} faded={isFaded(id, highlightId)} />
        ))}
        {shown < due.length && (
          <AppText allowFontScaling={false} style={styles.more}>{`+${due.length - shown}`}</AppText>
        )}
      </View>
    );
  },
  (a, b) => a.size === b.size && a.shown === b.shown && hasSameTypes(a, b),
);

/** How much of a type's colour lies behind its name, as a hex alpha. */
const WASH = "40";

const washStyle = sharedStyle((paint: string) => ({ backgroundColor: paint + WASH }));
const fontStyle = sharedStyle((fontSize: number, lineHeight: number) => ({ fontSize, lineHeight }));

type NameProps = Omit<NameLayout, "lines"> & { text: string; color: string; faded: boolean };

/** Like a dot, it is drawn only when it changes. It takes plain values, since an edit makes a new layout. */
const Name = memo(function Name(props: NameProps): ReactNode {
  const { text, color, faded, fontSize, lineHeight } = props;
  const palette = usePalette();
  return (
    <View testID="name" style={[styles.name, !faded && washStyle(paintOf(color, palette))]}>
      {text.split("\n").map((line, index) => (
        <AppText
          key={index}
          tone={faded ? "muted" : "ink"}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.line, fontStyle(fontSize, lineHeight)]}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
});

export function DayNames({ due, highlightId, names }: Props & { names: NameLayout }): ReactNode {
  const { lines, ...font } = names;
  return due.map(({ id, name, color }) => (
    <Name
      key={id}
      text={lines.get(name)?.join("\n") ?? name}
      color={color}
      faded={isFaded(id, highlightId)}
      {...font}
    />
  ));
}

const styles = StyleSheet.create({
  dots: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: DOT_GAP,
    marginTop: 1,
    marginHorizontal: DOT_MARGIN,
  },
  more: { fontSize: 10, lineHeight: 10, fontWeight: "700", marginTop: -1 },
  name: { alignSelf: "stretch", marginTop: NAME_GAP, paddingVertical: 1, borderRadius: 3 },
  line: { textAlign: "center" },
});
