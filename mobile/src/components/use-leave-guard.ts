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
  /** Given while the form shows a second step, which is all that Back then closes. */
  stepBack?: () => void;
};

/** Asks before any way out of a changed form, and leaves once it is done. `close` is its Close button. */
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
    // The save decides within a second whether the form closes.
    if (isSaving) return;
    if (stepBack) stepBack();
    else if (await confirmDiscard(t)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isDone) leave();
  }, [isDone, leave]);
}
