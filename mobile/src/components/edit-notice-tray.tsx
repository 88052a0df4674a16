import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";

import { useMessages } from "@/lib/messages";
import { editKey } from "@/lib/storage/keys";
import type { Edit } from "@/lib/storage/records";
import { noticesOf } from "@/lib/store/selectors";
import { useDevice } from "@/lib/store/store";

import { EditNotice } from "./edit-notice";
import { AppPressable } from "./ui/app-pressable";
import { AppText } from "./ui/app-text";
import { Icon } from "./ui/icon";
import { HAIRLINE, SPACE, usePalette } from "./ui/theme";

export const FOLDED_TRAY_HEIGHT = 44;
const SHARE_OF_WINDOW = 0.35;

type Props = { startsFolded?: boolean };

function Tray({ edits, startsFolded }: Props & { edits: Edit[] }): ReactNode {
  const t = useMessages();
  const { surface, line } = usePalette();
  const { height } = useWindowDimensions();
  const [isOpen, setOpen] = useState(!startsFolded);
  return (
    <View style={{ backgroundColor: surface, borderColor: line, borderTopWidth: HAIRLINE }}>
      <AppPressable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.bar}>
        <Icon name="error" size={20} tone="error" />
        <AppText size="label" aria-live="polite" style={styles.title}>
          {t.sync.toReview(edits.length)}
        </AppText>
        <Icon name={isOpen ? "expand" : "collapse"} size={20} tone="muted" />
      </AppPressable>
      {isOpen && (
        <ScrollView
          style={{ maxHeight: height * SHARE_OF_WINDOW }}
          contentContainerStyle={styles.notices}
        >
          {edits.map((edit) => (
            <EditNotice key={editKey(edit)} edit={edit} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

/** Lists the user's edits that conflicted or were refused. It stays in view below the content. */
export function EditNoticeTray(props: Props): ReactNode {
  const edits = useDevice(noticesOf);
  return edits.length > 0 && <Tray {...props} edits={edits} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: FOLDED_TRAY_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  title: { flex: 1 },
  notices: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
