// Finds a page's ruled lines in its pixels. A file may draw one as a stroke, a thin rectangle, a row
// of dots, a picture or the edge of a colour, and here they all look alike.
import type { DrawnPage } from "./file/pages";
import { type Picture, differ, pixelsIn } from "./picture";

/** A horizontal line lies at the height `at`, and a vertical one that far from the left. */
export type Stroke = { at: number; from: number; to: number };

/** Positions that differ by no more than `slack` are the same. */
export type Ruling = { horizontal: Stroke[]; vertical: Stroke[]; slack: number };

/** A way through the picture: `count` lines of `length` pixels, and the steps along and between them. */
type Scan = { count: number; length: number; along: number; between: number };

/** 1 for each pixel that a character covers. */
export function inkOf({ picture, characters }: DrawnPage): Uint8Array {
  const covered = new Uint8Array(picture.width * picture.height);
  for (const { ink } of characters) {
    const { left, top, right, bottom } = pixelsIn(picture, {
      left: ink.left - 1,
      top: ink.top - 1,
      right: ink.right + 1,
      bottom: ink.bottom + 1,
    });
    for (let y = top; y < bottom; y++)
      covered.fill(1, y * picture.width + left, y * picture.width + right);
  }
  return covered;
}

/** Stretches along which the colour changes, with gaps no wider than those of a dashed line. */
function edgesOf(picture: Picture, ink: Uint8Array, scan: Scan, slack: number): Stroke[] {
  const colours = new Uint32Array(picture.data.buffer);
  const edges: Stroke[] = [];
  for (let at = 1; at < scan.count; at++) {
    let from = 0;
    let to = 0;
    let hits = 0;
    let gap = 0;
    for (let step = 0; step < scan.length; step++) {
      const pixel = at * scan.between + step * scan.along;
      const before = pixel - scan.between;
      const isEdge = colours[pixel] !== colours[before] && differ(picture, pixel, before);
      gap = isEdge ? 0 : gap + 1;
      // Text that touches a line does not break it, but makes no line by itself.
      if (isEdge && !ink[pixel] && !ink[before]) {
        if (hits === 0) from = step;
        to = step;
        hits += 1;
      }
      if (hits > 0 && (gap > 1.5 * slack || step === scan.length - 1)) {
        if (to - from > 3 * slack && hits > 0.35 * (to - from)) edges.push({ at, from, to });
        hits = 0;
      }
    }
  }
  return edges;
}

/** A line has an edge on each side, and a double line has four. */
function joinEdges(edges: Stroke[], slack: number): Stroke[] {
  const strokes = new Set<Stroke>();
  let near: Stroke[] = [];
  for (const edge of edges) {
    near = near.filter((stroke) => strokes.has(stroke) && edge.at - stroke.at <= 1.5 * slack);
    const parts = [
      ...near.filter(({ from, to }) => from - slack <= edge.to && edge.from <= to + slack),
      edge,
    ];
    const longest = parts.reduce((a, b) => (b.to - b.from > 1.5 * (a.to - a.from) ? b : a));
    const joined = {
      at: longest.at,
      from: Math.min(...parts.map(({ from }) => from)),
      to: Math.max(...parts.map(({ to }) => to)),
    };
    for (const part of parts) strokes.delete(part);
    strokes.add(joined);
    near.push(joined);
  }
  return [...strokes].sort((a, b) => a.at - b.at);
}

/** Each list is in the order of `at`. */
export function rulingOf(picture: Picture, ink: Uint8Array): Ruling {
  const { width, height } = picture;
  const slack = Math.max(3, Math.sqrt(width * height) / 400);
  const strokesOf = (scan: Scan): Stroke[] => joinEdges(edgesOf(picture, ink, scan, slack), slack);
  return {
    horizontal: strokesOf({ count: height, length: width, along: 1, between: width }),
    vertical: strokesOf({ count: width, length: height, along: width, between: 1 }),
    slack,
  };
}
