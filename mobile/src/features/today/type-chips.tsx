import { putOutByText } from "@garbage/protocol";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TypeMark, paintOf } from "@/components/type-mark";
import { TypeName } from "@/components/type-name";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RADIUS, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import type { GarbageType } from "@/lib/store/garbage-type";

import type { ChipSize } from "./chip-sizes";

type Look = {
  size: ChipSize;
  /** False where the day's heading says the time for all. */
  showsTime: boolean;
};
type ChipProps = Look & { type: GarbageType; isQuiet: boolean };

/** A note of more characters than this shows its start, and the whole on a tap. */
const SHORT_NOTE = 40;

function TypeChip({ type, size, showsTime, isQuiet }: ChipProps): ReactNode {
  const t = useMessages();
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const note = size.hasNote && !isQuiet ? type.note : undefined;
  const time = showsTime && size.detail && !isQuiet ? type.putOutBy : undefined;
  const folds = note !== undefined && (note.length > SHORT_NOTE || note.includes("\n"));
  const isFolded = folds && !isOpen;

  const paint = paintOf(type.color, palette);
  const [paddingVertical, paddingHorizontal] = size.padding;
  const style = [
    styles.chip,
    { paddingVertical, paddingHorizontal, gap: paddingHorizontal - 2 },
    isQuiet
      ? { backgroundColor: `${paint}0D`, borderColor: palette.line }
      : { backgroundColor: `${paint}21`, borderColor: `${paint}4D` },
  ];
  const name = {
    size: isQuiet ? "body" : "title",
    tone: isQuiet ? "muted" : "ink",
    style: size.name,
  } as const;

  const content = (
    <>
      <TypeMark mark={type.mark} size={size.mark} />
      <View style={styles.text}>
        {size.detail ? (
          <TypeName name={type.name} kindSize={size.detail} {...name} />
        ) : (
          <AppText {...name}>{type.name}</AppText>
        )}
        {time !== undefined && (
          <AppText size={size.hasNote ? "label" : "tiny"}>{putOutByText(time, t.language)}</AppText>
        )}
        {note !== undefined && (
          <View style={styles.note}>
            <AppText size="small" numberOfLines={isFolded ? 1 : undefined} style={styles.noteText}>
              {isFolded ? note.replace(/\s*\n\s*/g, " ") : note}
            </AppText>
            {folds && <Icon name={isOpen ? "collapse" : "expand"} size={20} tone="muted" />}
          </View>
        )}
      </View>
    </>
  );
  return (
    <View role="listitem" style={[styles.item, !isQuiet && { backgroundColor: palette.surface }]}>
      {folds ? (
        <AppPressable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={style}>
          {content}
        </AppPressable>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

type Props = Look & { types: GarbageType[]; quiet?: GarbageType[] };

export function TypeChips({ types, quiet = [], ...look }: Props): ReactNode {
  const { gap, hasNote } = look.size;
  return (
    <View role="list" style={[{ gap }, !hasNote && styles.wrapped]}>
      {types.map((type) => (
        <TypeChip key={type.id} type={type} isQuiet={quiet.includes(type)} {...look} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
  item: { maxWidth: "100%", borderRadius: RADIUS },
  chip: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  note: { flexDirection: "row", alignItems: "flex-end" },
  noteText: { flex: 1 },
});
