import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { spaceKeyProps } from "./space-key";

type Props = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** Everything that can be tapped: a button unless told otherwise, and dimmed while pressed. */
export function AppPressable({ role = "button", style, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      {...(role !== "button" && !props.disabled && spaceKeyProps(onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.4 },
      ]}
    />
  );
}
