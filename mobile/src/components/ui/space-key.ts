/** Adds nothing on a phone, which activates every role alike. */
export function spaceKeyProps(_onPress: () => void): object {
  return {};
}
