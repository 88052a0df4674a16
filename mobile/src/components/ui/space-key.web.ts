import type { KeyboardEvent } from "react";

/** React Native for Web gives the space bar to buttons only, and not to checkboxes or radios. */
export function spaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress();
    },
  };
}
