import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { SPACE } from "@/components/ui/theme";
import { useMessages } from "@/lib/messages";

import type { Editor } from "./use-editor";

export function SaveButton({
  editor,
  onPress,
}: {
  editor: Editor;
  onPress: () => void;
}): ReactNode {
  const t = useMessages();
  const isStored = editor.subject.breaks === undefined;
  return (
    <ActionButton
      label={isStored ? t.common.save : t.editor.done}
      busy={editor.progress.isSaving}
      onPress={onPress}
      style={styles.save}
    />
  );
}

const styles = StyleSheet.create({ save: { marginRight: SPACE.md, minHeight: 44 } });
