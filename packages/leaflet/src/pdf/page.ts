// All that is kept of a page once its picture is gone.
import { widthOf } from "./box";
import type { DrawnPage } from "./file/pages";
import { type Grid, gridsOf } from "./grid/grids";
import { phrasesOf } from "./phrases";
import { type Ruling, inkOf, rulingOf } from "./ruling";
import type { Text } from "./text";

export type Page = {
  /** Counted from 1. */
  number: number;
  grids: Grid[];
  ruling: Ruling;
  /** Those outside the grids' days, in the file's order. */
  characters: Text[];
  /** The same characters, joined. */
  phrases: Text[];
  /** It has a row of weekdays with no grid under it. */
  hasUnreadGrid: boolean;
  /** It has enough pictures, or letters drawn as outlines, to be a calendar. */
  isMostlyDrawn: boolean;
};

/** Outlined letters and pictures have many short edges. A page with a mascot or two has under 100. */
const MANY_SHORT_STROKES = 200;

export function pageOf(drawn: DrawnPage, number: number): Page {
  const ink = inkOf(drawn);
  const ruling = rulingOf(drawn.picture, ink);
  const { grids, weekdayRows } = gridsOf({ ...drawn, ink, ruling });
  const inGrids = new Set(grids.flatMap(({ characters }) => characters));
  const characters = drawn.characters.filter((character) => !inGrids.has(character));
  const widest = Math.max(...grids.map(widthOf));
  const shortStrokes = ruling.horizontal.filter(({ from, to }) => to - from < 10 * ruling.slack);
  return {
    number,
    // A month's page often has small grids of the months before and after.
    grids: grids.filter((grid) => widthOf(grid) > widest / 2),
    ruling,
    characters,
    phrases: phrasesOf(characters, ruling),
    hasUnreadGrid: weekdayRows > grids.length,
    isMostlyDrawn: shortStrokes.length > MANY_SHORT_STROKES,
  };
}
