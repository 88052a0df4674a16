import type { Rule } from "@garbage/recurrence";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Segments } from "@/components/ui/segments";
import { useMessages } from "@/lib/messages";

/** Keyed by kind, so that a new kind has to be given its place. */
const KINDS = Object.values({
  weekly: "weekly",
  monthlyDate: "monthlyDate",
  nthWeekday: "nthWeekday",
  biweekly: "biweekly",
} satisfies { [Kind in Rule["kind"]]: Kind });

type Props = { value: Rule["kind"]; onChange: (kind: Rule["kind"]) => void };

export function PatternSwitch({ value, onChange }: Props): ReactNode {
  const { editor } = useMessages();
  const { width, fontScale } = useWindowDimensions();
  // Large text gets two rows of two.
  const isStacked = width / fontScale < 320;
  const options = KINDS.map((kind) => ({
    value: kind,
    text: editor.patterns[kind],
    style: [
      styles.segment,
      // Only a label of two words can give way without breaking a word.
      { flexShrink: editor.patterns[kind].includes(" ") ? 1 : 0 },
      isStacked && styles.stacked,
    ],
  }));
  return (
    <Segments
      label={editor.pattern}
      options={options}
      value={value}
      onChange={onChange}
      style={isStacked && styles.wrapped}
      textStyle={styles.text}
    />
  );
}

const styles = StyleSheet.create({
  wrapped: { flexWrap: "wrap" },
  segment: { flexGrow: 1, minWidth: 52, paddingHorizontal: 4 },
  stacked: { flexBasis: "40%" },
  text: { fontSize: 13, lineHeight: 16, textAlign: "center" },
});
