// What stands under a day's number: its types as dots, or by name.
import { type ReactNode, memo } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark, paintOf } from "@/components/type-mark";
import { AppText } from "@/components/ui/app-text";
import { usePalette } from "@/components/ui/theme";
import type { GarbageType } from "@/lib/store/garbage-type";

import { DOT_GAP, DOT_MARGIN, NAME_GAP, type NameLayout, layOutDots } from "./grid-layout";

type Props = { due: readonly GarbageType[]; highlightId: string | undefined };

/** A month can hold hundreds. Most keep their place and colour from one month to the next. */
const Dot = memo(TypeMark);

const isFaded = (id: string, highlightId: string | undefined): boolean =>
  highlightId !== undefined && id !== highlightId;

export function DayDots(props: Props & { width: number; height: number }): ReactNode {
  const { due, highlightId, width, height } = props;
  const { size, shown } = layOutDots(due.length, width, height);
  return (
    <View style={styles.dots}>
      {due.slice(0, shown).map(({ id, mark }, index) => (
        <Dot key={index} mark={mark} size={size} faded={isFaded(id, highlightId)} />
      ))}
      {shown < due.length && (
        <AppText allowFontScaling={false} style={styles.more}>{`+${due.length - shown}`}</AppText>
      )}
    </View>
  );
}

/** How much of a type's colour lies behind its name, as a hex alpha. */
const WASH = "40";

type NameProps = Omit<NameLayout, "lines"> & { text: string; color: string; faded: boolean };

/** Like a dot, it is drawn only when it changes. It takes plain values, since an edit makes a new layout. */
const Name = memo(function Name(props: NameProps): ReactNode {
  const { text, color, faded, fontSize, lineHeight } = props;
  const palette = usePalette();
  return (
    <View
      testID="name"
      style={[styles.name, !faded && { backgroundColor: paintOf(color, palette) + WASH }]}
    >
      {text.split("\n").map((line, index) => (
        <AppText
          key={index}
          tone={faded ? "muted" : "ink"}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.line, { fontSize, lineHeight }]}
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
