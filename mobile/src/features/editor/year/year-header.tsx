import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { AppText } from "@/components/ui/app-text";
import { FieldNote } from "@/components/ui/fields/field-note";
import { RADIUS, SPACE, TARGET, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { markOf } from "@/lib/store/marks";

import { CommonNames } from "../common-names";
import type { Draft } from "../draft/draft";
import { isTaken } from "../names";

type Props = {
  draft: Draft;
  taken: string[];
  nameError: string | undefined;
  nameRef: Ref<TextInput>;
  onName: (name: string) => void;
  leading: ReactNode;
  trailing: ReactNode;
};

/** The year view's title bar. A type that has no name yet gets it here. */
export function YearHeader({
  draft,
  taken,
  nameError,
  nameRef,
  onName,
  leading,
  trailing,
}: Props): ReactNode {
  const t = useMessages();
  const palette = usePalette();
  const [isNaming, setNaming] = useState(draft.name === "");
  if (nameError !== undefined && !isNaming) setNaming(true);
  return (
    <View>
      <View style={styles.bar}>
        {leading}
        <View style={styles.title}>
          <TypeMark mark={markOf(draft)} size={24} />
          {isNaming ? (
            <TextInput
              ref={nameRef}
              aria-label={t.editor.name}
              aria-invalid={nameError !== undefined}
              placeholder={t.editor.name}
              placeholderTextColor={palette.muted}
              returnKeyType="done"
              maxFontSizeMultiplier={1.4}
              value={draft.name}
              onChangeText={onName}
              style={[
                styles.input,
                {
                  color: palette.ink,
                  backgroundColor: palette.surface,
                  borderColor: nameError ? palette.error : palette.outline,
                },
              ]}
            />
          ) : (
            <AppText
              role="heading"
              numberOfLines={3}
              size="strong"
              maxFontSizeMultiplier={1.4}
              style={styles.name}
            >
              {draft.name}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      <View style={styles.below}>
        {nameError !== undefined && <FieldNote kind="error">{nameError}</FieldNote>}
        {isNaming && isTaken(draft.name, taken) && (
          <FieldNote kind="hint">{t.editor.nameTaken}</FieldNote>
        )}
        {draft.name === "" && (
          <View style={styles.names}>
            <CommonNames taken={taken} onChoose={onName} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET + SPACE.md,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.xs,
  },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingRight: SPACE.sm,
  },
  name: { flex: 1, fontSize: 18, fontWeight: "700" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: SPACE.sm + 2,
    fontSize: 16,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  below: { paddingHorizontal: SPACE.lg },
  names: { paddingBottom: SPACE.md, marginTop: -SPACE.xs },
});
