import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconOnlyButton } from "@/components/ui/icon-only-button";
import { useMessages } from "@/lib/messages";

/** Back to the screen that opened it. The tabs are always behind the editor. */
export const closeEditor = (): void => router.back();

export function CloseButton(): ReactNode {
  const t = useMessages();
  return <IconOnlyButton icon="close" label={t.common.close} onPress={closeEditor} />;
}
