import type { LucideIconData } from "@lucide/icons";
import { type ElementType, type ReactNode, createElement } from "react";
import { StyleSheet } from "react-native";
import { Circle, Ellipse, Line, Path, Polyline, Rect, Svg } from "react-native-svg";

const SHAPES: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  polyline: Polyline,
  rect: Rect,
};

type Props = {
  icon: LucideIconData;
  color: string;
  strokeWidth?: number;
  /** Room around the icon, which is 24 wide. */
  margin?: number;
};

/** Fills its parent with one of Lucide's icons. Every icon and pictogram on screen goes through here. */
export function IconImage({ icon, color, strokeWidth = 2, margin = 0 }: Props): ReactNode {
  // All paths are joined into one element. "M0 0" between them resets the origin for relative
  // moves.
  const paths = icon.node.flatMap(([shape, { d }]) => (shape === "path" ? d : []));
  const side = 24 + 2 * margin;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-margin} ${-margin} ${side} ${side}`}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.unclipped}
    >
      <Path d={paths.join("M0 0")} />
      {icon.node.map(
        ([shape, attributes]) => SHAPES[shape] && createElement(SHAPES[shape], attributes),
      )}
    </Svg>
  );
}

// Clipping is not needed, and is slow to paint for a month full of icons.
const styles = StyleSheet.create({ unclipped: { overflow: "visible" } });
