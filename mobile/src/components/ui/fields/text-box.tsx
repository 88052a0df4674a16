import { textLength } from "@garbage/recurrence";
import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "../app-text";
import { RADIUS, SPACE, TARGET, usePalette } from "../theme";
import { FieldNote } from "./field-note";

type Props = Omit<TextInputProps, "maxLength" | "style"> & {
  label: string;
  value: string;
  error?: string;
  help?: string;
  /** Shown as a counter, and never enforced while typing: that would cut off Japanese input mid-word. */
  limit?: number;
  ref?: Ref<TextInput>;
};

const COUNTER_FROM = 0.75;

export function TextBox({ label, value, error, help, limit, ...props }: Props): ReactNode {
  const palette = usePalette();
  const length = textLength(value);
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText size="label" tone="muted">
          {label}
        </AppText>
        {limit !== undefined && length >= limit * COUNTER_FROM && (
          <AppText
            size="small"
            tone={length > limit ? "error" : "muted"}
          >{`${length}/${limit}`}</AppText>
        )}
      </View>
      <TextInput
        {...props}
        value={value}
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={palette.muted}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {
            color: palette.ink,
            backgroundColor: palette.surface,
            borderColor: error ? palette.error : palette.outline,
          },
        ]}
      />
      {error !== undefined && <FieldNote kind="error">{error}</FieldNote>}
      {error === undefined && help !== undefined && (
        <AppText size="small" tone="muted">
          {help}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs + 2 },
  heading: { flexDirection: "row", justifyContent: "space-between" },
  input: {
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    fontSize: 16,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  multiline: { minHeight: TARGET * 2, paddingVertical: SPACE.md, textAlignVertical: "top" },
});
