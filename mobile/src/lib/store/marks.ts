import { TYPE_COLORS } from "@garbage/recurrence";

const FILLS = ["filled", "hollow", "ringed"] as const;

/** How a type is drawn. Shape and fill alone tell 24 types apart, so a mark survives black and white. */
export type Mark = { color: string; shape: number; fill: (typeof FILLS)[number] };

const LOOKS = FILLS.flatMap((fill) => TYPE_COLORS.map((_, shape) => ({ shape, fill })));

/** A colour's own mark, which the first type of that colour gets. */
export function markOfColor(color: string): Mark {
  const shape = Math.max(0, (TYPE_COLORS as readonly string[]).indexOf(color));
  return { color, shape, fill: "filled" };
}

/**
 * In creation order, each type takes the first free look of its colour's shape, or else of any
 * shape. A new type therefore changes no other's mark, and every device draws the same.
 */
export function withMarks<T extends { color: string }>(
  types: readonly T[],
): (T & { mark: Mark })[] {
  const free = [...LOOKS];
  return types.map((type) => {
    const own = markOfColor(type.color);
    const ownShape = free.findIndex(({ shape }) => shape === own.shape);
    // From the end, which leaves the other colours their filled marks for as long as possible.
    const [look] = free.splice(ownShape >= 0 ? ownShape : -1, 1);
    return { ...type, mark: { ...own, ...look } };
  });
}
