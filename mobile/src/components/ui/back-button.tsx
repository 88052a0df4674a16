import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";

import { IconOnlyButton } from "./icon-only-button";

/** It names its destination, since a screen that was opened by a link has only Today behind it. */
export function BackButton({ to }: { to: Href }): ReactNode {
  const t = useMessages();
  return (
    <IconOnlyButton icon="previous" label={t.common.back} onPress={() => router.dismissTo(to)} />
  );
}
