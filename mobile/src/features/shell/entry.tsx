// The index route: waits until the account is known, then opens the right first screen.
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";

import { AccountActions } from "@/components/account-actions";
import { NotLoaded } from "@/components/not-loaded";
import { openFirstScreen } from "@/components/open-first-screen";
import { Page } from "@/components/ui/page";
import { stageOf } from "@/lib/store/stage";
import { useDevice } from "@/lib/store/store";

export function Entry(): ReactNode {
  const stage = useDevice(stageOf);
  const failed = useDevice((state) => state.offline || state.stale);
  useFocusEffect(
    useCallback(() => {
      if (stage !== "unknown") openFirstScreen();
    }, [stage]),
  );
  if (stage !== "unknown") return null;
  return (
    <Page>
      <NotLoaded />
      {failed && <AccountActions />}
    </Page>
  );
}
