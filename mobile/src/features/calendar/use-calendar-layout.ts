import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, SPACE } from "@/components/ui/theme";
import type { GarbageType } from "@/lib/store/garbage-type";

import { CELL_BORDER, type GridLayout, type NameLayout } from "./grid-layout";
import { LEGEND_ROW, legendRowsNeeded } from "./legend";
import { nameLines } from "./name-lines";

const GRID_MARGIN = SPACE.xs;
/** The title, the weekdays, the tab bar, and two lines under the legend for a note. */
const ROOM_AROUND = 208;
/** The key and the row with Print, which a small phone scrolls to. */
const ROOM_FOR_TOOLS = 56;
const MOST_SCROLLING_ROWS = 3;
const GRID = { least: 308, easy: 360, most: 480 };

function nameLayout(types: GarbageType[], dayWidth: number, fontScale: number): NameLayout {
  const width = dayWidth - 2 * CELL_BORDER;
  // Four Japanese characters to a line, or three at a large text size.
  const fontSize = Math.floor(Math.min(12 * fontScale, width / (fontScale > 1.2 ? 3.15 : 4.7)));
  const size = Math.max(10, fontSize);
  const names = types.map(({ name }) => name);
  return { fontSize: size, lineHeight: size + 2, lines: nameLines(names, width / size) };
}

/** Divides the screen so that the whole month, the legend and a note are in view together. */
export function useCalendarLayout(
  types: GarbageType[],
  showsNames: boolean,
): { grid: GridLayout; legendRows: number | undefined } {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const column = Math.min(width, COLUMN.maxWidth);
  const dayWidth = Math.floor((column - 2 * GRID_MARGIN) / 7);

  const room = height - top - bottom - ROOM_AROUND;
  const needed = legendRowsNeeded(types, column - 2 * SPACE.lg, fontScale);
  const fitting = Math.max(1, Math.floor((room - GRID.least) / LEGEND_ROW));
  const rows = needed <= fitting ? needed : Math.min(fitting, MOST_SCROLLING_ROWS);
  const left = room - rows * LEGEND_ROW;
  const wanted = Math.max(Math.min(left, GRID.easy), left - ROOM_FOR_TOOLS);
  return {
    grid: {
      dayWidth,
      height: Math.min(GRID.most, Math.max(GRID.least, wanted)),
      numberFont: 14 * Math.min(fontScale, 1.25),
      names: showsNames ? nameLayout(types, dayWidth, fontScale) : undefined,
    },
    legendRows: rows < needed ? rows : undefined,
  };
}
