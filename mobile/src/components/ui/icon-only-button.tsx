import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "./app-pressable";
import type { Tone } from "./app-text";
import { Icon, type IconName } from "./icon";
import { TARGET } from "./theme";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
};

export function IconOnlyButton({ icon, label, onPress, tone, disabled }: Props): ReactNode {
  return (
    <AppPressable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center" },
});
