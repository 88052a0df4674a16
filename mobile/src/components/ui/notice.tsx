import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "./action-button";
import { AppText } from "./app-text";
import { RADIUS, SPACE, usePalette } from "./theme";
import { useAnnouncement } from "./use-announcement";

type Props = {
  text: string;
  /** Lines that the text introduces. */
  details?: string[];
  kind?: "caution" | "error";
  actions?: { label: string; onPress: () => void }[];
};

/** A message that stays for as long as it is true, or until it is acted on. */
export function Notice({ text, details = [], kind = "caution", actions = [] }: Props): ReactNode {
  const palette = usePalette();
  useAnnouncement(text);
  return (
    <View
      role={kind === "error" ? "alert" : "status"}
      style={[
        styles.notice,
        { backgroundColor: kind === "error" ? palette.errorWash : palette.cautionWash },
      ]}
    >
      <AppText size="small" style={styles.text}>
        {text}
        {details.length > 0 && <AppText size="label">{`\n${details.join("\n")}`}</AppText>}
      </AppText>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <ActionButton key={label} kind="quiet" label={label} onPress={onPress} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS },
  text: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + 2 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginTop: -SPACE.sm,
  },
});
