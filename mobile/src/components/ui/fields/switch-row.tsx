import type { ReactNode } from "react";
import { Switch } from "react-native";

import { Row } from "../row";
import { usePalette } from "../theme";
import { SWITCH_SIZE } from "./switch-size";

type Props = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, detail, value, onChange, disabled }: Props): ReactNode {
  const { switchOn, switchThumb, outline } = usePalette();
  // React Native for Web has a separate prop for the thumb's colour when the switch is on.
  const thumb = { thumbColor: switchThumb, activeThumbColor: switchThumb };
  return (
    <Row
      label={label}
      detail={detail}
      tone={disabled ? "muted" : "ink"}
      onLabelPress={disabled ? undefined : () => onChange(!value)}
    >
      <Switch
        // Its own disabled colours are too close to those of a switch that is off.
        style={[SWITCH_SIZE, disabled && { opacity: 0.35 }]}
        {...thumb}
        // A native switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ true: switchOn, false: outline }}
      />
    </Row>
  );
}
