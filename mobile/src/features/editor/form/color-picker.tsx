import { TYPE_COLORS } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { TypeMark } from "@/components/type-mark";
import { AppPressable } from "@/components/ui/app-pressable";
import { FieldNote } from "@/components/ui/fields/field-note";
import { Section } from "@/components/ui/panel";
import { RADIUS, usePalette } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";
import { markOfColor } from "@/lib/store/marks";

/** Below this, eight targets in one row would be narrower than a thumb. */
const ONE_ROW_FROM = 375;

export function ColorPicker({
  value,
  isInvalid,
  onChange,
}: {
  value: string;
  isInvalid: boolean;
  onChange: (color: string) => void;
}): ReactNode {
  const t = useMessages();
  const { accent, surface } = usePalette();
  const width = useWindowDimensions().width < ONE_ROW_FROM ? "25%" : "12.5%";
  return (
    <Section title={t.editor.color}>
      <View role="radiogroup" aria-label={t.editor.color} style={styles.swatches}>
        {TYPE_COLORS.map((color, index) => (
          <AppPressable
            key={color}
            role="radio"
            aria-label={t.editor.colors[index]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[
              styles.swatch,
              { width },
              color === value && { borderColor: accent, backgroundColor: surface },
            ]}
          >
            <TypeMark mark={markOfColor(color)} size={24} />
          </AppPressable>
        ))}
      </View>
      {isInvalid && <FieldNote kind="error">{t.editor.colorUnknown}</FieldNote>}
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap" },
  swatch: {
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS,
  },
});
