import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";

import { confirmDiscard } from "@/components/confirm-discard";
import { useMessages } from "@/lib/messages";
import { useBrowserGuard } from "@/lib/platform/browser-guard";

import { closeEditor } from "./close-button";

type FormState = { isChanged: boolean; isSaving: boolean; isDone: boolean };

/** Asks before any way out of a changed form, and leaves once the form is done. */
export function useLeaveGuard({ isChanged, isSaving, isDone }: FormState, leave: () => void): void {
  const t = useMessages();
  const navigation = useNavigation();
  const isGuarded = isChanged && !isDone;

  useBrowserGuard(isGuarded, closeEditor);
  usePreventRemove(isGuarded, async ({ data }) => {
    // The save decides within a second whether the form closes.
    if (isSaving) return;
    if (await confirmDiscard(t)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isDone) leave();
  }, [isDone, leave]);
}
