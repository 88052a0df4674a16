// The swipes' libraries are a third of the app's code, so a browser fetches them after Today.
import {
  type ComponentProps,
  type FunctionComponent,
  type ReactNode,
  createElement,
  use,
} from "react";
import { View } from "react-native";
import { create } from "zustand";

import { waitAtMost } from "@/lib/platform/wait-at-most";

import type * as gestures from "./gestures";

type PropsOf<Name extends keyof typeof gestures> = ComponentProps<(typeof gestures)[Name]>;
type Swipes = { [Name in keyof typeof gestures]: FunctionComponent<PropsOf<Name>> };

/**
 * Stand-ins until the download arrives. Arrows still turn the month, and the editor still deletes.
 */
const WITHOUT_SWIPES: Swipes = {
  MonthPager: ({ shown, width, minHeight, renderMonth }) => (
    <View style={{ width, minHeight, alignSelf: "center" }}>{renderMonth(shown)}</View>
  ),
  Swipeable: ({ childrenContainerStyle, children }) => (
    <View style={childrenContainerStyle}>{children}</View>
  ),
  ZoomFrame: ({ children }) => (
    <View style={{ flex: 1, alignItems: "center", justifyContent: "center" }}>{children}</View>
  ),
};

/** Long enough to load a cached copy, so that the screen is seldom drawn twice. */
const WAIT_MS = 1000;

const useLoaded = create<{ swipes?: Swipes }>(() => ({}));
let waiting: Promise<unknown> | undefined;

export async function loadSwipes(): Promise<void> {
  useLoaded.setState({ swipes: await import("./gestures") });
}

function waitBriefly(): Promise<unknown> {
  waiting ??= waitAtMost(
    WAIT_MS,
    loadSwipes().catch(() => {}),
  );
  return waiting;
}

export function useSwipes(): Swipes {
  const { swipes } = useLoaded();
  // A render that has waited in `use` must call it again when it resumes.
  if (!swipes || waiting) use(waitBriefly());
  return swipes ?? WITHOUT_SWIPES;
}

export function MonthPager(props: PropsOf<"MonthPager">): ReactNode {
  return createElement(useSwipes().MonthPager, props);
}

export function ZoomFrame(props: PropsOf<"ZoomFrame">): ReactNode {
  return createElement(useSwipes().ZoomFrame, props);
}

export function Swipeable(props: PropsOf<"Swipeable">): ReactNode {
  return createElement(useSwipes().Swipeable, props);
}
