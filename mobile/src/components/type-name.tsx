import { kindText } from "@garbage/protocol";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMessages } from "@/lib/messages";

import { AppText } from "./ui/app-text";
import { SPACE } from "./ui/theme";

type TextProps = ComponentProps<typeof AppText>;
type Props = Pick<TextProps, "size" | "tone" | "style"> & {
  name: string;
  kindSize?: TextProps["size"];
};

/** A garbage type's name. In English, a Japanese name is followed by its gloss. */
export function TypeName({ name, kindSize = "small", style, ...text }: Props): ReactNode {
  const kind = kindText(name, useMessages().language);
  return (
    <View style={styles.line}>
      <AppText {...text} style={[styles.name, style]}>
        {name}
      </AppText>
      {kind !== undefined && (
        <AppText size={kindSize} tone="muted">
          {kind}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would let one long word run past the edge.
  name: { maxWidth: "100%" },
  line: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.sm,
  },
});
