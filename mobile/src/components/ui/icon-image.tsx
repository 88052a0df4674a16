import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { Platform, useWindowDimensions } from "react-native";

import { ICONS, type IconName } from "./icon-names";

export type IconImageProps = { name: IconName; size: number; color: string };

export function IconImage({ name, size, color }: IconImageProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { sf, md } = ICONS[name];
  // Android draws a symbol as text, which would outgrow its box at large text sizes.
  const drawn = Platform.OS === "android" ? size / fontScale : size;
  return (
    <SymbolView
      name={{ ios: sf, android: md }}
      size={drawn}
      tintColor={color}
      style={{ width: size, height: size }}
    />
  );
}
