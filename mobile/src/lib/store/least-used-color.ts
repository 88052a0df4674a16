import { TYPE_COLORS } from "@garbage/recurrence";

/** The colour for one more type: the first that none of these has, or else the least used. */
export function leastUsedColor(types: readonly { color: string }[]): string {
  const uses = (color: string): number => types.filter((type) => type.color === color).length;
  return TYPE_COLORS.reduce((best, next) => (uses(next) < uses(best) ? next : best));
}
