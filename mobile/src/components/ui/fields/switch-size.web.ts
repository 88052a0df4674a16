import type { ViewStyle } from "react-native";

/** The default of 40 by 20 is too small for a thumb. */
export const SWITCH_SIZE: ViewStyle = { width: 52, height: 28 };
