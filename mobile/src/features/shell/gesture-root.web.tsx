import type { ReactNode } from "react";
import { View } from "react-native";

/** A browser needs no gesture root, which keeps the gesture libraries out of the first load. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ flex: 1 }}>{children}</View>;
}
