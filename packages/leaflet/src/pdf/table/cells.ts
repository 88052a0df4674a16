// Finds the cells of a page's ruled tables, and the characters in each.
import { groupBy } from "../../lists";
import { type Box, holdsMiddleOf, middleX, middleY, widthOf } from "../box";
import type { Ruling, Stroke } from "../ruling";
import type { Text } from "../text";

/** Empty cells are not found, and nothing needs them. */
export type Cell = Box & { characters: Text[] };

/** A frame around a title or a name has four lines, and an underline is one. */
const FEWEST_STROKES = 5;

const reaches = (stroke: Stroke, position: number, slack: number): boolean =>
  stroke.from - slack <= position && position <= stroke.to + slack;

/** The sets of lines that touch one another. */
function netsOf({ horizontal, vertical, slack }: Ruling): Ruling[] {
  const netOf = new Map<Stroke, Stroke>();
  const isHorizontal = new Set(horizontal);
  for (const first of horizontal) {
    if (netOf.has(first)) continue;
    netOf.set(first, first);
    const net = [first];
    for (const stroke of net) {
      for (const other of isHorizontal.has(stroke) ? vertical : horizontal) {
        const touches =
          reaches(stroke, other.at, 2 * slack) && reaches(other, stroke.at, 2 * slack);
        if (!touches || netOf.has(other)) continue;
        netOf.set(other, first);
        net.push(other);
      }
    }
  }
  const verticals = groupBy(vertical, (stroke) => netOf.get(stroke));
  return [...groupBy(horizontal, (stroke) => netOf.get(stroke))]
    .map(([first, own]) => ({ horizontal: own, vertical: verticals.get(first) ?? [], slack }))
    .filter((net) => net.horizontal.length + net.vertical.length >= FEWEST_STROKES);
}

/** The box that the nearest lines close around a character. A table may be open at its sides. */
function cellAround(character: Text, { horizontal, vertical, slack }: Ruling): Box | undefined {
  const x = middleX(character);
  const y = middleY(character);
  const top = horizontal.findLast((stroke) => stroke.at < y && reaches(stroke, x, slack));
  const bottom = horizontal.find((stroke) => stroke.at > y && reaches(stroke, x, slack));
  if (!top || !bottom) return undefined;
  const from = Math.max(top.from, bottom.from);
  const to = Math.min(top.to, bottom.to);
  const walls = vertical.filter(
    (stroke) =>
      reaches(stroke, top.at, 3 * slack) &&
      reaches(stroke, bottom.at, 3 * slack) &&
      reaches(stroke, y, 0) &&
      reaches({ at: 0, from, to }, stroke.at, 2 * slack),
  );
  if (walls.length === 0) return undefined;
  return {
    left: walls.findLast(({ at }) => at < x)?.at ?? from,
    right: walls.find(({ at }) => at > x)?.at ?? to,
    top: top.at,
    bottom: bottom.at,
  };
}

function cellsIn(net: Ruling, characters: Text[]): Cell[] {
  const cells = new Map<string, Cell>();
  for (const character of characters) {
    const box = cellAround(character, net);
    if (!box) continue;
    const place = Object.values(box).join();
    const cell = cells.get(place) ?? { ...box, characters: [] };
    cells.set(place, cell);
    cell.characters.push(character);
  }
  return [...cells.values()];
}

const extentOf = ({ horizontal, vertical }: Ruling): Box => ({
  left: Math.min(...horizontal.map(({ from }) => from)),
  right: Math.max(...horizontal.map(({ to }) => to)),
  top: Math.min(...vertical.map(({ from }) => from)),
  bottom: Math.max(...vertical.map(({ to }) => to)),
});

/** The cells of each table. Of a table inside a frame, the table has the characters. */
export function ruledTablesOf(characters: Text[], ruling: Ruling): Cell[][] {
  const free = new Set(characters);
  return netsOf(ruling)
    .map((net) => ({ net, extent: extentOf(net) }))
    .sort((a, b) => widthOf(a.extent) - widthOf(b.extent))
    .map(({ net, extent }) => {
      const cells = cellsIn(
        net,
        [...free].filter((character) => holdsMiddleOf(extent, character)),
      );
      for (const cell of cells) for (const character of cell.characters) free.delete(character);
      return cells;
    });
}
