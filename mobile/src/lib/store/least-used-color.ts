import { colorForNewType } from "./type-colors";

/** The colour for a type that has no name yet. */
export function leastUsedColor(types: readonly { color: string }[]): string {
  return colorForNewType("", types);
}
