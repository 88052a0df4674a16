import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

/**
 * For a style that depends on a few values and is drawn hundreds of times. Each set of values is
 * registered once, so a browser gets a class instead of working out every element's own style.
 */
export function sharedStyle<
  Values extends (string | number)[],
  Style extends ViewStyle | TextStyle,
>(make: (...values: Values) => Style): (...values: Values) => Style {
  const made = new Map<string, Style>();
  return (...values) => {
    const key = values.join();
    const style = made.get(key) ?? StyleSheet.create({ style: make(...values) }).style;
    made.set(key, style);
    return style;
  };
}
