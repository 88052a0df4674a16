import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { SPACE } from "@/components/ui/theme";

import { UnknownMark } from "../grid/unknown-mark";
import { LEGEND_GAP, LEGEND_MARK } from "./legend";

/** The legend's first entry in a month that has days marked "?": which types, and from when. */
export function UnknownNote({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <UnknownMark size={LEGEND_MARK} />
      <AppText size="small" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: LEGEND_GAP, paddingTop: SPACE.sm },
  text: { flex: 1 },
});
