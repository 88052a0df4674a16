import type { NativeStackNavigationOptions } from "expo-router";

export { SheetContent as Sheet } from "./sheet-content";

/** For the route that renders a `Sheet`: the platform's own sheet. */
export const SHEET_ROUTE: NativeStackNavigationOptions = {
  presentation: "formSheet",
  sheetAllowedDetents: [0.5, 0.9],
  sheetGrabberVisible: true,
};
