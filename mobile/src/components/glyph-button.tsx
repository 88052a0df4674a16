import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Glyph, type GlyphName } from "./glyph";
import { Tappable } from "./tappable";
import { TARGET } from "./theme";
import type { Tone } from "./words";

type Props = {
  glyph: GlyphName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
};

export function GlyphButton({ glyph, label, onPress, tone, disabled }: Props): ReactNode {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Glyph name={glyph} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center" },
});
