import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { NotLoaded } from "@/components/not-loaded";
import { Page } from "@/components/page";
import { useDevice } from "@/lib/this-device";

import { stageOf } from "./stage";

const FIRST_SCREEN = {
  signedOut: "/onboarding/sign-in",
  noHousehold: "/onboarding/household",
  home: "/today",
} as const;

export function Entry(): ReactNode {
  const stage = useDevice(stageOf);
  if (stage !== "unknown") return <Redirect href={FIRST_SCREEN[stage]} />;
  return (
    <Page>
      <NotLoaded />
    </Page>
  );
}
