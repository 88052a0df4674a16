import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";

import { useMessages } from "@/lib/messages";
import { useBrowserGuard } from "@/lib/platform/browser-guard";

import { confirmDiscard } from "./confirm-discard";

type FormState = {
  isChanged: boolean;
  isSaving: boolean;
  isDone: boolean;
  /** Set while the form shows a second step. Back then calls this instead of leaving. */
  stepBack?: () => void;
};

/**
 * Asks before the user leaves a changed form, and calls `leave` once the form is done. `close` is
 * the handler of its Close button.
 */
export function useLeaveGuard(
  { isChanged, isSaving, isDone, stepBack }: FormState,
  leave: () => void,
  close: () => void,
): void {
  const t = useMessages();
  const navigation = useNavigation();
  const isGuarded = (isChanged || stepBack !== undefined) && !isDone;

  useBrowserGuard(isGuarded, close);
  usePreventRemove(isGuarded, async ({ data }) => {
    // Ignore Back during a save, which closes the form or shows an error within a second.
    if (isSaving) return;
    if (stepBack) stepBack();
    else if (await confirmDiscard(t)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isDone) leave();
  }, [isDone, leave]);
}
