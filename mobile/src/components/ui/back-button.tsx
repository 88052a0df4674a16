import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { useMessages } from "@/lib/messages";

import { IconOnlyButton } from "./icon-only-button";

/** Takes its destination as `to`, since a screen opened by a link has only Today behind it. */
export function BackButton({ to }: { to: Href }): ReactNode {
  const t = useMessages();
  return (
    <IconOnlyButton icon="previous" label={t.common.back} onPress={() => router.dismissTo(to)} />
  );
}
