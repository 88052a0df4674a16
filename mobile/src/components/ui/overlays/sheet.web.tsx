import type { NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import Animated, { SlideInDown } from "react-native-reanimated";

import { COLUMN, SPACE, usePalette } from "../theme";
import { SheetContent, type SheetProps } from "./sheet-content";

export const SHEET_ROUTE: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  contentStyle: { backgroundColor: "transparent" },
};

export function Sheet(props: SheetProps): ReactNode {
  const { scrim, canvas } = usePalette();
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <View style={[styles.screen, { backgroundColor: scrim }]}>
        <Animated.View
          entering={SlideInDown.duration(200)}
          style={[styles.sheet, COLUMN, { backgroundColor: canvas }]}
        >
          <SheetContent {...props} />
        </Animated.View>
        <div onClick={props.onClose} style={{ flex: 1 }} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first for the keyboard and sits at the bottom.
  screen: { flex: 1, flexDirection: "column-reverse" },
  sheet: {
    minHeight: "35%",
    maxHeight: "85%",
    borderTopLeftRadius: SPACE.xl,
    borderTopRightRadius: SPACE.xl,
  },
});
