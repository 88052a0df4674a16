import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";
import { useDevice } from "@/lib/store/store";
import { refresh } from "@/lib/sync/refresh";

import { ActionButton } from "./ui/action-button";
import { Loading, Placeholder } from "./ui/placeholder";

/** Shown until the first sync, so that "not loaded yet" never looks like an empty schedule. */
export function NotLoaded(): ReactNode {
  const t = useMessages();
  const failed = useDevice((state) => state.offline || state.stale);
  if (!failed) return <Loading />;
  return (
    <Placeholder title={t.sync.notLoaded} help={t.sync.notLoadedHelp}>
      <ActionButton kind="secondary" label={t.common.retry} onPress={refresh} />
    </Placeholder>
  );
}
