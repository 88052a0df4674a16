import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark, paintOf } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RADIUS, usePalette } from "@/components/ui/theme";
import { wholeWords } from "@/components/ui/whole-words";
import type { GarbageType } from "@/lib/store/garbage-type";

import { type ChipSize, NOTE, fitChip, lineHeightOf } from "./chip-layout";

type Props = { types: GarbageType[]; size: ChipSize; width: number };

/** Where it has room for a note, it shows the start, and the whole on a tap. */
function TypeChip({ type, size, width }: Omit<Props, "types"> & { type: GarbageType }): ReactNode {
  const palette = usePalette();
  const paint = paintOf(type.color, palette);
  const [isOpen, setOpen] = useState(false);
  const { font, isNoteCut } = fitChip(type, size, width);
  const note = size.noteLines > 0 ? type.note : undefined;
  const [paddingVertical, paddingHorizontal] = size.padding;
  const isFolded = isNoteCut && !isOpen;
  const style = [
    styles.chip,
    { paddingVertical, paddingHorizontal, gap: paddingHorizontal * 0.75 },
    { backgroundColor: `${paint}21`, borderColor: `${paint}4D` },
  ];
  const content = (
    <>
      <TypeMark mark={type.mark} size={size.mark} />
      <View style={styles.text}>
        <AppText
          size="title"
          style={{ fontSize: font, lineHeight: lineHeightOf(font) }}
          {...wholeWords(type.name)}
        />
        {note !== undefined && (
          <View style={styles.note}>
            <AppText
              size="small"
              numberOfLines={isFolded ? size.noteLines : undefined}
              style={styles.noteText}
            >
              {isFolded ? note.replace(/\s*\n\s*/g, " ") : note}
            </AppText>
            {isNoteCut && (
              <Icon name={isOpen ? "collapse" : "expand"} size={NOTE.icon} tone="muted" />
            )}
          </View>
        )}
      </View>
    </>
  );
  return (
    <View role="listitem" style={[styles.item, { backgroundColor: palette.surface }]}>
      {note !== undefined && isNoteCut ? (
        <AppPressable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={style}>
          {content}
        </AppPressable>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

export function TypeChips({ types, size, width }: Props): ReactNode {
  return (
    <View role="list" style={[{ gap: size.gap }, size.noteLines === 0 && styles.wrapped]}>
      {types.map((type) => (
        <TypeChip key={type.id} type={type} size={size} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
  item: { maxWidth: "100%", borderRadius: RADIUS },
  chip: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS },
  text: { flexGrow: 1, flexShrink: 1 },
  note: { flexDirection: "row", alignItems: "flex-end" },
  noteText: { flex: 1 },
});
