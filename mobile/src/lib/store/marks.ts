import { TYPE_COLORS } from "@garbage/recurrence";

const FILLS = ["filled", "hollow", "ringed"] as const;

/** How a type is drawn. Shape and fill alone tell 24 types apart, so a mark survives black and white. */
export type Mark = { color: string; shape: number; fill: (typeof FILLS)[number] };

/** In parts of the mark's size. Corners run clockwise from the top left, and `turn` is in degrees. */
export type Shape = { width: number; height: number; corners: number[]; turn: number };

const ROUND = [0.5, 0.5, 0.5, 0.5];
const CIRCLE: Shape = { width: 1, height: 1, corners: ROUND, turn: 0 };

/** Circle, square, leaf, diamond, dome, drop, lying pill, standing pill. */
const SHAPES: Shape[] = [
  CIRCLE,
  { width: 0.92, height: 0.92, corners: [0.12, 0.12, 0.12, 0.12], turn: 0 },
  { width: 1, height: 1, corners: [0.65, 0, 0.65, 0], turn: 0 },
  { width: 0.82, height: 0.82, corners: [0.08, 0.08, 0.08, 0.08], turn: 45 },
  { width: 0.95, height: 0.95, corners: [0.475, 0.475, 0, 0], turn: 0 },
  { width: 0.88, height: 0.88, corners: [0, 0.44, 0.44, 0.44], turn: 45 },
  { width: 1.08, height: 0.72, corners: ROUND, turn: 0 },
  { width: 0.72, height: 1.08, corners: ROUND, turn: 0 },
];

/** Screen and paper draw from the same outline. */
export const shapeOf = (mark: Mark): Shape => SHAPES[mark.shape] ?? CIRCLE;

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
