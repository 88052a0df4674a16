import type { ReactNode } from "react";
import { View } from "react-native";

/** A browser's gestures need no root, so their libraries need not start with the app. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ flex: 1 }}>{children}</View>;
}
