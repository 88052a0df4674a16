// The swipes' libraries are a third of the app's code, so a browser fetches them after Today.
import {
  type ComponentProps,
  type FunctionComponent,
  type ReactNode,
  createElement,
  use,
} from "react";
import { View } from "react-native";

import type * as gestures from "./gestures";

type PropsOf<Name extends keyof typeof gestures> = ComponentProps<(typeof gestures)[Name]>;
type Swipes = { [Name in keyof typeof gestures]: FunctionComponent<PropsOf<Name>> };

/** If the download fails, arrows still turn the month, and the editor still deletes a type. */
const WITHOUT_SWIPES: Swipes = {
  MonthPager: ({ shown, height, renderMonth }) => (
    <View style={{ height }}>{renderMonth(shown)}</View>
  ),
  Swipeable: ({ childrenContainerStyle, children }) => (
    <View style={childrenContainerStyle}>{children}</View>
  ),
};

let loaded: Swipes | undefined;
let awaited: Promise<Swipes> | undefined;

export async function loadSwipes(): Promise<Swipes> {
  return (loaded = await import("./gestures"));
}

const swipesOrNone = (): Promise<Swipes> => (awaited ??= loadSwipes().catch(() => WITHOUT_SWIPES));

export function useSwipes(): Swipes {
  // A render that has waited in `use` must call it again when it resumes.
  return loaded && !awaited ? loaded : use(swipesOrNone());
}

export function MonthPager(props: PropsOf<"MonthPager">): ReactNode {
  return createElement(useSwipes().MonthPager, props);
}

export function Swipeable(props: PropsOf<"Swipeable">): ReactNode {
  return createElement(useSwipes().Swipeable, props);
}
