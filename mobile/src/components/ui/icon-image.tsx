import type { LucideIconData } from "@lucide/icons";
import { type ElementType, type ReactNode, createElement } from "react";
import { Circle, Ellipse, Line, Path, Polyline, Rect, Svg } from "react-native-svg";

const SHAPES: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  polyline: Polyline,
  rect: Rect,
};

type Props = { icon: LucideIconData; size: number; color: string; strokeWidth?: number };

/** Draws one of Lucide's icons. Every icon and pictogram on screen goes through here. */
export function IconImage({ icon, size, color, strokeWidth = 2 }: Props): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {icon.node.map(([shape, attributes]) => createElement(SHAPES[shape] ?? Path, attributes))}
    </Svg>
  );
}
