import { Appearance, Platform, StyleSheet } from "react-native";
import { create } from "zustand";

import { PALETTES, type Palette } from "./palettes";

const systemPalette = (): Palette =>
  PALETTES[Appearance.getColorScheme() === "dark" ? "dark" : "light"];

export const usePalette = create<Palette>(systemPalette);

Appearance.addChangeListener(() => usePalette.setState(systemPalette(), true));

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 12;
export const HAIRLINE = StyleSheet.hairlineWidth;
/** The least height of anything that can be tapped. */
export const TARGET = 48;
/** On a tablet or a desktop browser, content keeps to a phone's width. */
export const COLUMN = { width: "100%", maxWidth: 560, alignSelf: "center" } as const;
/** For views drawn hundreds of times. Without it, a browser paints each as a separate layer. */
export const NO_LAYER = Platform.select<object>({ web: { position: "static", zIndex: "auto" } });
