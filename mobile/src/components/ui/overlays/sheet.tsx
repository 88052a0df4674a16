import type { NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";

import { SheetContent, type SheetProps } from "./sheet-content";
import { ToastSlot } from "./toast";

/** For the route that renders a `Sheet`: the platform's own sheet. */
export const SHEET_ROUTE: NativeStackNavigationOptions = {
  presentation: "formSheet",
  sheetAllowedDetents: [0.5, 0.9],
  sheetGrabberVisible: true,
};

/** A toast shows at the title, because a half-open sheet has its lower end below the screen. */
export function Sheet(props: SheetProps): ReactNode {
  return <SheetContent {...props} overTitle={<ToastSlot atTop />} />;
}
