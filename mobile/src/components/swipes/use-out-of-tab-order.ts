import type { Ref } from "react";
import type { View } from "react-native";

/** On a phone, `aria-hidden` is all that a view out of sight needs. */
export function useOutOfTabOrder(_isOut: boolean): Ref<View> {
  return null;
}
