import { router } from "expo-router";

import { stageOf } from "@/lib/store/stage";
import { device } from "@/lib/store/store";

const FIRST_SCREEN = {
  signedOut: "/onboarding/sign-in",
  unknown: "/",
  noHousehold: "/onboarding/household",
  home: "/today",
} as const;

/** The tabs may already be behind the open screen, and `replace` would add a second copy. */
export function openFirstScreen(): void {
  router.dismissTo(FIRST_SCREEN[stageOf(device.state)]);
}
