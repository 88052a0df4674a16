// Copying the account key: from Settings, and wherever the key is about to matter.
import { skipToken, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { useMessages } from "@/lib/messages";
import { copyText } from "@/lib/platform/copy-text";
import { useDevice } from "@/lib/store/store";

import { ActionButton } from "./ui/action-button";
import { CodePanel } from "./ui/code-panel";
import { Notice } from "./ui/notice";
import { showToast } from "./ui/overlays/toast";
import { useAction } from "./use-action";

const inGroups = (key: string): string => key.toUpperCase().replace(/.{4}(?!$)/g, "$& ");

export const ACCOUNT_KEY_QUERY = "account-key";

/** Reads the key in advance, since a browser allows copying only during a tap. */
export function useAccountKey(): string | null | undefined {
  const { accountKey, connection } = useDevice((state) => state.server);
  const userId = useDevice((state) => state.session?.userId);
  const isDeleted = useDevice((state) => state.lastSession?.endedBy === "deletion");
  return useQuery({
    queryKey: [ACCOUNT_KEY_QUERY, connection.serverUrl, userId, isDeleted],
    queryFn: isDeleted ? skipToken : accountKey.read,
    gcTime: 0,
  }).data;
}

function useCopyKey(key: string, onDone?: (isCopied: boolean) => void): () => void {
  const t = useMessages();
  return useAction(async () => {
    const isCopied = await copyText(inGroups(key));
    showToast(isCopied ? t.settings.keyCopied : t.common.copyByHand);
    onDone?.(isCopied);
  })[0];
}

export function KeyPanel({ accountKey }: { accountKey: string }): ReactNode {
  const t = useMessages();
  const copy = useCopyKey(accountKey);
  return (
    <CodePanel code={inGroups(accountKey)} help={t.settings.keyHelp}>
      <ActionButton kind="secondary" label={t.settings.copyKey} onPress={() => copy()} />
    </CodePanel>
  );
}

type OfferProps = {
  accountKey: string;
  text: string;
  /** Called when the user copies the key or declines. Without it, the offer has no Close button. */
  onAnswered?: () => void;
};

/** Offers to copy the account key. If copying fails, it shows the key instead. */
export function KeyOffer({ accountKey, text, onAnswered }: OfferProps): ReactNode {
  const t = useMessages();
  const [isShown, setShown] = useState(false);
  const copy = useCopyKey(accountKey, (isCopied) => (isCopied ? onAnswered?.() : setShown(true)));
  const actions = [
    ...(onAnswered ? [{ label: t.common.close, onPress: onAnswered }] : []),
    ...(isShown ? [] : [{ label: t.settings.copyKey, onPress: () => copy() }]),
  ];
  return (
    <>
      <Notice text={text} actions={actions} />
      {isShown && <KeyPanel accountKey={accountKey} />}
    </>
  );
}
