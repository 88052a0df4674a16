import { useMessages } from "@/lib/messages";
import { shareText } from "@/lib/platform/share-text";

import { showToast } from "./ui/overlays/toast";
import { useAction } from "./use-action";

/** Opens the share sheet. A browser that has none copies the text, and says `copied`. */
export function useShareText(copied: string): (text: string) => void {
  const { copyByHand } = useMessages().common;
  return useAction(async (text: string) => {
    const outcome = await shareText(text);
    if (outcome !== "shared") showToast(outcome === "copied" ? copied : copyByHand);
  })[0];
}
