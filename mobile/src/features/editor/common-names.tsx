import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { SPACE, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { markOf } from "@/lib/store/marks";
import { useTypes } from "@/lib/store/store";
import { colorForNewType } from "@/lib/store/type-colors";

import { unusedNames } from "./names";

type Props = { taken: string[]; onChoose: (name: string, color: string) => void };

/** One line that scrolls sideways, so that the rule card stays in view on a small phone. */
export function CommonNames({ taken, onChoose }: Props): ReactNode {
  const t = useMessages();
  const { well } = usePalette();
  const types = useTypes() ?? [];
  const offers = unusedNames(t.editor.commonNames, taken).map((parts) => {
    const name = parts.join(" ");
    return { parts, name, color: colorForNewType(name, types) };
  });
  if (offers.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t.editor.commonTypes}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {offers.map(({ parts, name, color }) => (
        <AppPressable
          key={name}
          aria-label={t.editor.useName(name)}
          onPress={() => onChoose(name, color)}
          style={styles.target}
        >
          <View style={[styles.chip, { backgroundColor: well }]}>
            <TypeMark mark={markOf({ name, color })} size={20} />
            <AppText size="small">{parts[0]}</AppText>
            {parts[1] !== undefined && (
              <AppText size="tiny" tone="muted">
                {parts[1]}
              </AppText>
            )}
          </View>
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginBottom: -SPACE.md },
  chips: { gap: SPACE.xs + 2, paddingHorizontal: SPACE.lg },
  target: { minHeight: 44, justifyContent: "center" },
  chip: {
    minHeight: 32,
    minWidth: 44,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingLeft: 6,
    paddingRight: SPACE.md,
    borderRadius: 16,
  },
});
