import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";

import { KeyOffer, KeyPanel, useAccountKey } from "@/components/key-copy";
import { showToast } from "@/components/ui/overlays/toast";
import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { useMessages } from "@/lib/messages";
import { STORAGE_KEYS } from "@/lib/storage/keys";
import { isOwner } from "@/lib/store/selectors";
import { device, useDevice } from "@/lib/store/store";
import { useStored } from "@/lib/store/use-stored";

/** Whether the user has seen their account key. Undefined until storage has been read. */
function useKeySeen(): [isSeen: boolean | undefined, markSeen: () => void] {
  const userId = useDevice((state) => state.session?.userId ?? "");
  const [seenBy, keep] = useStored(device.storage, STORAGE_KEYS.keySeenBy);
  return [seenBy === undefined ? undefined : seenBy === userId, () => keep(userId)];
}

/**
 * Asks the owner, once, to save the account key. If it is lost, nobody can invite or remove
 * members.
 */
export function OwnerKeyOffer(): ReactNode {
  const t = useMessages();
  const key = useAccountKey();
  const owner = useDevice(isOwner);
  const [isSeen, markSeen] = useKeySeen();
  if (!owner || !key || isSeen !== false) return null;
  return <KeyOffer accountKey={key} text={t.settings.keyOffer} onAnswered={markSeen} />;
}

/** `children` are the rows above the key's own. */
export function AccountKey({ children }: { children: ReactNode }): ReactNode {
  const t = useMessages();
  const key = useAccountKey();
  const [, markSeen] = useKeySeen();
  const [isShown, setShown] = useState(false);
  function reveal(): void {
    if (!key) return showToast(t.settings.keyMissing);
    setShown(true);
    markSeen();
  }
  // Hidden again on leaving the screen.
  useFocusEffect(useCallback(() => () => setShown(false), []));
  return (
    <>
      <RowPanel>
        {children}
        <Row
          tone="accent"
          label={isShown ? t.settings.hideKey : t.settings.showKey}
          onPress={isShown ? () => setShown(false) : reveal}
        />
      </RowPanel>
      {isShown && key && <KeyPanel accountKey={key} />}
    </>
  );
}
