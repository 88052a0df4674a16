/** Phones activate every role alike. */
export function spaceKeyProps(_onPress: () => void): object {
  return {};
}
