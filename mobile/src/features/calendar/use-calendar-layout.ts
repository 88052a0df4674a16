import { monthIndexOf } from "@garbage/recurrence";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN } from "@/components/ui/theme";

import { type CalendarData, legendTypes } from "./day-facts";
import { CELL_BORDER, type GridLayout } from "./grid/grid-layout";
import { LEGEND_ROW } from "./legend/legend";

/** The title, the weekdays, the row of tools and the tab bar. */
const ROOM_AROUND = 200;
/** The key to holidays and signs, which a small phone scrolls to. */
const ROOM_FOR_KEY = 64;
const GRID_HEIGHT = { least: 282, easy: 340, most: 480 };
const NAME_FONT = { least: 8.5, most: 12 };
/** A line of a day's name, in em: five Japanese characters, with a little to spare. */
const NAME_LINE = 5.15;

const clamp = (value: number, { least, most }: { least: number; most: number }): number =>
  Math.min(most, Math.max(least, value));

export function useDayWidth(): number {
  const { width } = useWindowDimensions();
  return Math.floor((Math.min(width, COLUMN.maxWidth) - 2) / 7);
}

type CalendarLayout = {
  grid: GridLayout;
  /**
   * Set if a wrapped legend would not fit on screen. It then has this many rows, and scrolls
   * sideways.
   */
  legendRows: number | undefined;
};

/** Divides the screen between the month and its legend, in the same way for every month. */
export function useCalendarLayout(data: CalendarData): CalendarLayout {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const dayWidth = useDayWidth();
  const textScale = Math.min(fontScale, 1.25);

  const room = height - top - bottom - ROOM_AROUND;
  // About two entries fit a row.
  const rowsWanted = Math.ceil(legendTypes(monthIndexOf(data.today), data).length / 2);
  const rowsFitting = Math.max(1, Math.floor((room - GRID_HEIGHT.easy) / LEGEND_ROW));
  const wraps = rowsWanted <= Math.max(2, rowsFitting);
  const rows = wraps ? rowsWanted : Math.min(3, rowsFitting);
  return {
    grid: {
      dayWidth,
      leastHeight: clamp(room - rows * LEGEND_ROW - ROOM_FOR_KEY, GRID_HEIGHT),
      numberFont: 14 * textScale,
      nameFont: clamp((dayWidth - 2 * CELL_BORDER) / NAME_LINE, NAME_FONT) * textScale,
    },
    legendRows: wraps ? undefined : rows,
  };
}
