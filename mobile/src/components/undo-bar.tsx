import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useMessages } from "@/lib/messages";
import { subjectOf } from "@/lib/messages/describe-change";
import type { Messages } from "@/lib/messages/en";
import { type Undoable, useLastAction } from "@/lib/store/last-action";
import { device, useDevice } from "@/lib/store/store";
import { refreshBriefly } from "@/lib/sync/refresh";
import { undoOf } from "@/lib/sync/undo";

import { saveChanges } from "./save-changes";
import { ActionButton } from "./ui/action-button";
import { AppText } from "./ui/app-text";
import { IconOnlyButton } from "./ui/icon-only-button";
import { showDialog } from "./ui/overlays/dialog";
import { showToast } from "./ui/overlays/toast";
import { SPACE, usePalette } from "./ui/theme";
import { useAnnouncement } from "./ui/use-announcement";
import { useAction } from "./use-action";

/**
 * Undoes the action, except parts that someone has changed since. Resolves to false if the user
 * cancels.
 */
async function takeBack(action: Undoable, t: Messages): Promise<boolean> {
  const say = t.sync.undo;
  const { changes, kept } = undoOf(action.changes, device.state);
  const names = kept.map((change) => subjectOf(change, t)).join(t.common.listSeparator);
  if (names && changes.length > 0) {
    const question = { title: say.partTitle, body: say.part(names), action: say.action };
    if (!(await showDialog({ ...question, cancel: t.common.cancel }))) return false;
  }
  if (!(await saveChanges(changes, t))) return false;
  if (names) showToast((changes.length > 0 ? say.partDone : say.nothing)(names));
  else if (action.undoneText) showToast(action.undoneText);
  return true;
}

type Props = {
  action: Undoable;
  /** Called once it is undone or closed. Without it, the bar has no Close. */
  onDone?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Offers Undo. It has no timer, so the user can check the calendar first. */
export function UndoBar({ action, onDone, style }: Props): ReactNode {
  const t = useMessages();
  const { accentWash } = usePalette();
  const [undo, isUndoing] = useAction(async () => {
    // A bar that stays until it is closed can be hours old, so it first hears what others have done.
    if (onDone) await refreshBriefly();
    if (await takeBack(action, t)) onDone?.();
  });
  useAnnouncement(useIsFocused() ? action.text : undefined);
  return (
    <View role="status" style={[styles.bar, { backgroundColor: accentWash }, style]}>
      <AppText size="label" style={styles.text}>
        {action.text}
      </AppText>
      <View style={styles.buttons}>
        <ActionButton
          kind="quiet"
          label={action.undoLabel ?? t.sync.undo.action}
          busy={isUndoing}
          onPress={undo}
        />
        {onDone && (
          <IconOnlyButton icon="close" tone="muted" label={t.sync.undo.dismiss} onPress={onDone} />
        )}
      </View>
    </View>
  );
}

export function LastActionBar(): ReactNode {
  const { last } = useLastAction();
  const isOwn = useDevice(
    ({ account }) =>
      account?.user.id === last?.userId && account?.household?.id === last?.householdId,
  );
  return (
    last &&
    isOwn && <UndoBar action={last} onDone={() => useLastAction.setState({ last: undefined })} />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: SPACE.lg,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.md,
  },
  buttons: { flexDirection: "row", alignItems: "center" },
});
