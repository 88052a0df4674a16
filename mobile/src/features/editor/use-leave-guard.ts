import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { ask } from "@/components/dialog";
import { useMessages } from "@/lib/messages";
import { useBrowserGuard } from "@/lib/page-document";

import { closeEditor } from "./close-button";

/** Asks before any way out of a changed form. Returns the way out that does not ask: to the list. */
export function useLeaveGuard(isChanged: boolean): () => void {
  const t = useMessages();
  const navigation = useNavigation();
  const [isDone, setDone] = useState(false);
  const isGuarded = isChanged && !isDone;

  useBrowserGuard(isGuarded, closeEditor);
  usePreventRemove(isGuarded, async ({ data }) => {
    const { leaveTitle: title, leaveBody: body, keepEditing: cancel } = t.editor;
    if (await ask({ title, body, cancel, action: t.common.discard }))
      navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isDone) router.dismissTo("/schedules");
  }, [isDone]);

  return () => setDone(true);
}
