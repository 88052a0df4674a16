import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "./app-text";
import { IconImage } from "./icon-image";
import { ICONS, type IconName } from "./icons";
import { usePalette } from "./theme";

export type { IconName };

type Props = { name: IconName; size?: number; tone?: Tone };

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = "ink" }: Props): ReactNode {
  const color = usePalette((palette) => palette[tone]);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <IconImage icon={ICONS[name]} color={color} />
    </View>
  );
}
