import { useWindowDimensions } from "react-native";

const USUAL_WIDTH = 360;

/** On the smallest phones, and on any under large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < USUAL_WIDTH;
}
