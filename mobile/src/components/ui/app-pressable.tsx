import { type ReactNode, useId } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { spaceKeyProps } from "./space-key";
import { isStrayTap } from "./stray-tap";

type Props = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** Everything that can be tapped: a button unless told otherwise, and dimmed while pressed. */
export function AppPressable({ role = "button", style, onPress, ...props }: Props): ReactNode {
  const id = useId();
  return (
    <Pressable
      {...props}
      {...(role !== "button" && !props.disabled && spaceKeyProps(onPress))}
      role={role}
      onPress={(event) => !isStrayTap(id, event?.nativeEvent) && onPress()}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.4 },
      ]}
    />
  );
}

// In a browser a second quick click would select the label, which cancels the press.
const styles = StyleSheet.create({ control: { userSelect: "none" } });
