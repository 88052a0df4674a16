import { useQuery } from "@tanstack/react-query";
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

/** Undefined until storage has been read. */
function useKeySeen(): [isSeen: boolean | undefined, markSeen: () => void] {
  const userId = useDevice((state) => state.session?.userId ?? "");
  const { data, refetch } = useQuery({
    queryKey: ["key-seen", userId],
    queryFn: async () => (await device.storage.read(STORAGE_KEYS.keySeenBy)) === userId,
  });
  return [
    data,
    () => void device.storage.cache(STORAGE_KEYS.keySeenBy, userId).then(() => refetch()),
  ];
}

/** Once, since a household whose owner has lost the key can never invite or remove anyone. */
export function OwnerKeyOffer(): ReactNode {
  const [t, key, owner] = [useMessages(), useAccountKey(), useDevice(isOwner)];
  const [isSeen, markSeen] = useKeySeen();
  if (!owner || !key || isSeen !== false) return null;
  return <KeyOffer accountKey={key} text={t.settings.keyOffer} onAnswered={markSeen} />;
}

/** `children` are the rows above the key's own. */
export function AccountKey({ children }: { children: ReactNode }): ReactNode {
  const [t, key] = [useMessages(), useAccountKey()];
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
