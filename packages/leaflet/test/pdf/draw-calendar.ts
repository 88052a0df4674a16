// Draws a year as month grids, in any of the ways that towns lay them out.
import { type IsoDate, dayOf, monthIndexOf, dateIn, monthAt, plusDays } from "@garbage/recurrence";

import type { Year } from "./sample-year";
import { Paper } from "./write-pdf";

/** The choices for each part of a layout. The first is the default. */
export const LAYOUTS = {
  monthsAcross: [3, 2, 4],
  monthsPerPage: [12, 6],
  order: ["rows", "columns"],
  weekStart: [0, 1],
  numbers: ["left", "centre", "right"],
  isRuled: [true, false],
  sixthWeek: ["own row", "diagonal", "24/31"],
  longNames: ["shrunk", "wrapped"],
  shortNames: ["close", "spaced out"],
  heading: ["4月", "4", "April", "none"],
  hasColours: [false, true],
  hasNeighbouringDays: [false, true],
  turns: [0, 1, 2, 3],
  rotate: [0, 90],
} as const;

type Layout = { [Part in keyof typeof LAYOUTS]: (typeof LAYOUTS)[Part][number] };

type Cell = { x: number; top: number; width: number; height: number };

type CalendarOptions = Partial<Layout> & {
  title?: string;
  /** Lines under the title. */
  key?: string[];
  /** The months to draw, from 0 for April. The others leave a gap. */
  months?: number[];
  /** Replaces the words of a day. */
  wordsOn?: (date: IsoDate, names: string[]) => string[];
  /** Draws over a finished day. */
  drawOn?: (date: IsoDate, paper: Paper, cell: Cell) => void;
};

type Drawing = Layout & CalendarOptions & { paper: Paper; year: Year };

const APRIL = monthIndexOf("2027-04-01");
const ENGLISH =
  "January February March April May June July August September October November December".split(
    " ",
  );
const COLOURS = ["1 0.8 0.8", "0.8 0.9 1", "0.8 1 0.8", "1 1 0.6", "0.9 0.8 1", "1 0.85 0.6"];
const NUMBER_SIZE = 9;

const namesOn = (date: IsoDate, year: Year): string[] =>
  Object.keys(year).filter((name) => year[name]?.includes(date));

function wordsOf(date: IsoDate, { year, wordsOn }: Drawing): string[] {
  return wordsOn?.(date, namesOn(date, year)) ?? namesOn(date, year);
}

function drawWords(words: string[], { x, top, width, height }: Cell, drawing: Drawing): void {
  const lines = words.flatMap((word) =>
    drawing.longNames === "wrapped" && word.length > 4 ? [word.slice(0, 3), word.slice(3)] : [word],
  );
  const lineHeight = Math.min(8, (height - 1) / lines.length);
  for (const [at, line] of lines.entries()) {
    const size = Math.min(lineHeight / 1.1, (width - 4) / line.length);
    const spacing = drawing.shortNames === "spaced out" && line.length === 2 ? 0.9 : 0;
    drawing.paper.text(line, x + width / 2, top + at * lineHeight, size, {
      align: "centre",
      spacing,
    });
  }
}

function drawDay(number: string, words: string[], cell: Cell, drawing: Drawing): void {
  const { paper, numbers: align } = drawing;
  const x = cell.x + { left: 2, centre: cell.width / 2, right: cell.width - 2 }[align];
  paper.text(number, x, cell.top + 2, NUMBER_SIZE, { align });
  drawWords(words, { ...cell, top: cell.top + 12, height: cell.height - 12 }, drawing);
}

function drawTwoDays(first: IsoDate, second: IsoDate, cell: Cell, drawing: Drawing): void {
  if (drawing.sixthWeek === "24/31") {
    const words = new Set([...wordsOf(first, drawing), ...wordsOf(second, drawing)]);
    return drawDay(`${dayOf(first)}/${dayOf(second)}`, [...words], cell, drawing);
  }
  const half = { width: cell.width - 8, height: cell.height / 2 - 1 };
  drawing.paper.text(String(dayOf(first)), cell.x + 2, cell.top + 2, 6);
  drawWords(wordsOf(first, drawing), { ...half, x: cell.x + 8, top: cell.top + 2 }, drawing);
  drawWords(
    wordsOf(second, drawing),
    { ...half, x: cell.x, top: cell.top + half.height + 2 },
    drawing,
  );
  drawing.paper.text(String(dayOf(second)), cell.x + cell.width - 8, cell.top + cell.height - 8, 6);
}

function drawHeading(index: number, { x, top }: Cell, { paper, heading }: Drawing): void {
  const month = (index % 12) + 1;
  const text = {
    "4月": `${month}月`,
    "4": String(month),
    April: ENGLISH[month - 1] ?? "",
    none: "",
  }[heading];
  paper.text(text, x, top, 16);
}

function drawMonth(index: number, area: Cell, drawing: Drawing): void {
  const { paper, year, weekStart, isRuled } = drawing;
  const month = monthAt(index);
  const weeks = drawing.sixthWeek === "own row" ? 6 : 5;
  const width = area.width / 7;
  const height = (area.height - 34) / weeks;
  const isOwn = (date: IsoDate): boolean => monthIndexOf(date) === index;
  drawHeading(index, area, drawing);
  for (let column = 0; column < 7; column++) {
    paper.text(
      "日月火水木金土".charAt((column + weekStart) % 7),
      area.x + (column + 0.5) * width,
      area.top + 22,
      9,
      { align: "centre" },
    );
  }
  for (let place = 0; place < 7 * weeks; place++) {
    const date = plusDays(dateIn(month, 1), place - ((month.firstWeekday - weekStart + 7) % 7));
    const cell = {
      x: area.x + (place % 7) * width,
      top: area.top + 34 + Math.floor(place / 7) * height,
      width,
      height,
    };
    const colour = COLOURS[Object.keys(year).indexOf(namesOn(date, year)[0] ?? "")];
    if (drawing.hasColours && colour && isOwn(date))
      paper.fill(cell.x, cell.top, width, height, colour);
    if (isRuled) paper.frame(cell.x, cell.top, width, height);
    if (place >= 7 * (weeks - 1) && isOwn(plusDays(date, 7)))
      drawTwoDays(date, plusDays(date, 7), cell, drawing);
    else if (isOwn(date) || drawing.hasNeighbouringDays)
      drawDay(String(dayOf(date)), wordsOf(date, drawing), cell, drawing);
    if (isOwn(date)) drawing.drawOn?.(date, paper, cell);
  }
}

export function drawCalendar(year: Year, options: CalendarOptions = {}): Paper[] {
  const defaults = Object.fromEntries(
    Object.entries(LAYOUTS).map(([part, [first]]) => [part, first]),
  ) as Layout;
  const layout = { ...defaults, ...options };
  const {
    monthsAcross,
    monthsPerPage,
    title = "令和9年度 ごみ収集カレンダー",
    key = [],
    months,
  } = layout;
  const monthsDown = Math.ceil(monthsPerPage / monthsAcross);
  return Array.from({ length: 12 / monthsPerPage }, (_, page) => {
    const paper = new Paper(30 + 270 * monthsAcross, 140 + 260 * monthsDown, layout);
    if (page === 0) {
      paper.text(title, 30, 16, 24);
      key.forEach((line, at) => paper.text(line, 30, 48 + 14 * at, 10));
    }
    for (let place = 0; place < monthsPerPage; place++) {
      const month = page * monthsPerPage + place;
      const column =
        layout.order === "rows" ? place % monthsAcross : Math.floor(place / monthsDown);
      const row = layout.order === "rows" ? Math.floor(place / monthsAcross) : place % monthsDown;
      const area = { x: 24 + 270 * column, top: 124 + 260 * row, width: 252, height: 248 };
      if (months?.includes(month) ?? true)
        drawMonth(APRIL + month, area, { ...layout, paper, year });
    }
    return paper;
  });
}
