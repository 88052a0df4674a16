import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";

import { useMessages } from "@/lib/messages";
import { useBrowserGuard } from "@/lib/platform/browser-guard";

import { confirmDiscard } from "./confirm-discard";

type FormState = { isChanged: boolean; isSaving: boolean; isDone: boolean };

/** Asks before any way out of a changed form, and leaves once it is done. `close` is its Close button. */
export function useLeaveGuard(
  { isChanged, isSaving, isDone }: FormState,
  leave: () => void,
  close: () => void,
): void {
  const t = useMessages();
  const navigation = useNavigation();
  const isGuarded = isChanged && !isDone;

  useBrowserGuard(isGuarded, close);
  usePreventRemove(isGuarded, async ({ data }) => {
    // The save decides within a second whether the form closes.
    if (isSaving) return;
    if (await confirmDiscard(t)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isDone) leave();
  }, [isDone, leave]);
}
