import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type LastImport, useLastImport } from "@/lib/leaflet/last-import";
import { undoOf } from "@/lib/leaflet/undo-import";
import { useMessages } from "@/lib/messages";
import { subjectOf } from "@/lib/messages/describe-change";
import type { Messages } from "@/lib/messages/en";
import { device, useDevice } from "@/lib/store/store";
import { refreshBriefly } from "@/lib/sync/refresh";

import { saveChanges } from "./save-changes";
import { ActionButton } from "./ui/action-button";
import { AppText } from "./ui/app-text";
import { Icon } from "./ui/icon";
import { IconOnlyButton } from "./ui/icon-only-button";
import { showDialog } from "./ui/overlays/dialog";
import { showToast } from "./ui/overlays/toast";
import { SPACE, usePalette } from "./ui/theme";
import { useAnnouncement } from "./ui/use-announcement";
import { useAction } from "./use-action";

const dismiss = (): void => useLastImport.setState({ last: undefined });

async function undoImport(last: LastImport, t: Messages): Promise<void> {
  const say = t.leaflet.undo;
  await refreshBriefly();
  const { changes, kept } = undoOf(last.changes, device.state);
  const names = kept.map((change) => subjectOf(change, t)).join(t.common.listSeparator);
  if (names && changes.length > 0) {
    const question = { title: say.partTitle, body: say.part(names), action: say.action };
    if (!(await showDialog({ ...question, cancel: t.common.cancel }))) return;
  }
  if (!(await saveChanges(changes, t))) return;
  dismiss();
  showToast(names ? (changes.length > 0 ? say.partDone : say.nothing)(names) : say.done);
}

/** It has no timer: the user checks the calendar first, and that takes as long as it takes. */
export function ImportUndoBar(): ReactNode {
  const [t, { accentWash }, { last }] = [useMessages(), usePalette(), useLastImport()];
  const isOwn = useDevice(
    ({ account }) =>
      account?.user.id === last?.userId && account?.household?.id === last?.householdId,
  );
  const [undo, isUndoing] = useAction((one: LastImport) => undoImport(one, t));
  useAnnouncement(useIsFocused() && last && isOwn ? t.leaflet.undo.saved : undefined);
  if (!last || !isOwn) return null;
  return (
    <View role="status" style={[styles.bar, { backgroundColor: accentWash }]}>
      <Icon name="check" size={20} tone="accent" />
      <AppText size="label" style={styles.text}>
        {t.leaflet.undo.saved}
      </AppText>
      <ActionButton
        kind="quiet"
        label={t.leaflet.undo.action}
        busy={isUndoing}
        onPress={() => undo(last)}
      />
      <IconOnlyButton icon="close" tone="muted" label={t.common.close} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.lg },
  text: { flex: 1, paddingLeft: SPACE.sm },
});
