import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { Platform, View, useWindowDimensions } from "react-native";

import type { Tone } from "./app-text";
import { usePalette } from "./theme";

/** Each icon's SF Symbols name and its Material Symbols name. */
export const ICONS = {
  today: { sf: "sun.max", md: "wb_sunny" },
  calendar: { sf: "calendar", md: "calendar_month" },
  schedules: { sf: "list.bullet", md: "format_list_bulleted" },
  settings: { sf: "gearshape", md: "settings" },
  previous: { sf: "chevron.left", md: "chevron_left" },
  next: { sf: "chevron.right", md: "chevron_right" },
  expand: { sf: "chevron.down", md: "expand_more" },
  collapse: { sf: "chevron.up", md: "expand_less" },
  check: { sf: "checkmark", md: "check" },
  add: { sf: "plus", md: "add" },
  close: { sf: "xmark", md: "close" },
  remove: { sf: "trash", md: "delete" },
  more: { sf: "ellipsis", md: "more_horiz" },
  print: { sf: "printer", md: "print" },
  hint: { sf: "info.circle", md: "info" },
  error: { sf: "exclamationmark.circle", md: "error" },
} as const;

export type IconName = keyof typeof ICONS;

type Props = { name: IconName; size?: number; tone?: Tone };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = "ink" }: Props): ReactNode {
  const color = usePalette((palette) => palette[tone]);
  const { fontScale } = useWindowDimensions();
  const { sf, md } = ICONS[name];
  // Android draws a symbol as text, which would outgrow its box at large text sizes.
  const drawn = Platform.OS === "android" ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sf, android: md, web: md }}
        size={drawn}
        tintColor={color}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
