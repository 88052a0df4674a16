import type { NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";

import { COLUMN, SPACE, usePalette } from "../theme";
import { SheetContent, type SheetProps } from "./sheet-content";
import { ToastSlot } from "./toast";

export const SHEET_ROUTE: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  contentStyle: { backgroundColor: "transparent" },
};

const TOAST_ROOM = 112;

function slideIn(sheet: View | null): void {
  if (!(sheet instanceof HTMLElement) || matchMedia("(prefers-reduced-motion)").matches) return;
  sheet.animate({ transform: ["translateY(100vh)", "none"] }, 200);
}

export function Sheet(props: SheetProps): ReactNode {
  const { scrim, canvas } = usePalette();
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <View style={[styles.screen, { backgroundColor: scrim }]}>
        <View ref={slideIn} style={[styles.sheet, COLUMN, { backgroundColor: canvas }]}>
          <SheetContent {...props} />
        </View>
        <View style={[styles.above, COLUMN]}>
          <ToastSlot />
        </View>
        <div onClick={props.onClose} style={{ flex: 1, minHeight: TOAST_ROOM }} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first for the keyboard and sits at the bottom.
  screen: { flex: 1, flexDirection: "column-reverse" },
  // Puts a toast on the sheet's upper edge, where it hides none of the sheet.
  above: { height: 0, marginBottom: -SPACE.sm },
  sheet: {
    flexShrink: 1,
    minHeight: "35%",
    maxHeight: "85%",
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl,
  },
});
