import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";

import { AccountActions } from "@/components/account-actions";
import { NotLoaded } from "@/components/not-loaded";
import { Page } from "@/components/ui/page";
import { useDevice } from "@/lib/store/store";

import { stageOf } from "./stage";

const FIRST_SCREEN = {
  signedOut: "/onboarding/sign-in",
  noHousehold: "/onboarding/household",
  home: "/today",
} as const;

export function Entry(): ReactNode {
  const stage = useDevice(stageOf);
  const failed = useDevice((state) => state.offline || state.stale);
  // On a cold start the tabs are already behind this route. A plain redirect would add a second copy.
  useFocusEffect(
    useCallback(() => {
      if (stage !== "unknown") router.dismissTo(FIRST_SCREEN[stage]);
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
