// Chooses the largest chips with which every name that is due fits on the screen. Heights are
// estimated rather than measured, so that the first frame is already the final one.
import { fittedSize, linesOf, widthOf, wordsOf } from "@/components/ui/word-breaks";

import type { Day } from "./outlook";

export type ChipSize = {
  /** The name's size, and the least that it shrinks to for the sake of staying on one line. */
  font: [largest: number, smallest: number];
  mark: number;
  padding: [vertical: number, horizontal: number];
  /** Between chips. */
  gap: number;
  /** Chips with a note take a row each. Those with 0 stand side by side. */
  noteLines: number;
};

const LARGE: ChipSize = { font: [28, 20], mark: 36, padding: [20, 16], gap: 8, noteLines: 2 };
const MEDIUM: ChipSize = { font: [20, 17], mark: 24, padding: [10, 16], gap: 8, noteLines: 1 };
const ROW: ChipSize = { font: [17, 15], mark: 18, padding: [10, 16], gap: 8, noteLines: 1 };
const LOW_ROW: ChipSize = { ...ROW, padding: [4, 12], gap: 4 };
const SMALL: ChipSize = { font: [16, 14], mark: 14, padding: [7, 12], gap: 8, noteLines: 0 };
const TIGHT: ChipSize = { font: [13, 13], mark: 12, padding: [3, 6], gap: 4, noteLines: 0 };

type Sizes = [today: ChipSize, tomorrow: ChipSize];

const ROOMIEST_FIRST: Sizes[] = [
  [LARGE, ROW],
  [MEDIUM, ROW],
  [MEDIUM, SMALL],
  [LOW_ROW, SMALL],
  [SMALL, SMALL],
  [SMALL, TIGHT],
];

/** More than this many large chips would shout. */
const MOST_LARGE = 3;
const BORDERS = 2;
export const NOTE = { font: 14, line: 20, icon: 20 };
/** A day's heading, the gaps around it, and the panel of a day with nothing due. */
const [HEADING, EMPTY_DAY, YEAR_END_LINK] = [46, 84, 52];

/** In points at the device's text size: large text is the same as a small screen. */
export type Room = { width: number; height: number };

export const lineHeightOf = (font: number): number => Math.round(font * 1.3);

/** What a chip's padding, mark and border take of its width. */
const frameOf = ({ mark, padding: [, side] }: ChipSize): number => mark + side * 2.75 + BORDERS;

export function fitChip(
  { name, note }: { name: string; note?: string },
  size: ChipSize,
  width: number,
): { font: number; isNoteCut: boolean; width: number; height: number } {
  const text = width - frameOf(size);
  const font = fittedSize(name, text, ...size.font);
  const nameLines = linesOf(
    wordsOf(name).map((word) => widthOf(word) * font),
    text,
  );
  const noteLines = note ? Math.ceil((widthOf(note) * NOTE.font) / text) : 0;
  const isNoteCut = noteLines > size.noteLines || !!note?.includes("\n");
  const noteHeight = (isNoteCut ? size.noteLines : noteLines) * NOTE.line;
  return {
    font,
    isNoteCut,
    width: Math.min(width, widthOf(name) * font + frameOf(size)),
    height: nameLines * lineHeightOf(font) + noteHeight + size.padding[0] * 2 + BORDERS,
  };
}

function chipsHeight({ due }: Day, size: ChipSize, width: number): number {
  if (due.length === 0) return EMPTY_DAY;
  const chips = due.map((type) => fitChip(type, size, width));
  const rows =
    size.noteLines > 0
      ? chips.length
      : linesOf(
          chips.map((chip) => chip.width),
          width,
          size.gap,
        );
  const tallest = chips
    .map(({ height }) => height)
    .sort((a, b) => b - a)
    .slice(0, rows);
  return tallest.reduce((sum, height) => sum + height + size.gap, -size.gap);
}

function remarksHeight({ remarks, yearEndCheck }: Day, width: number): number {
  const lines = remarks.map((remark) =>
    Math.ceil((widthOf(remark) * NOTE.font) / (width - NOTE.icon)),
  );
  return lines.reduce(
    (sum, count) => sum + count * NOTE.line + 8,
    yearEndCheck ? YEAR_END_LINK : 0,
  );
}

export function chipSizesFor(today: Day, tomorrow: Day, { width, height }: Room): Sizes {
  const left = height - HEADING * 2 - remarksHeight(today, width);
  return (
    ROOMIEST_FIRST.find(
      ([first, second]) =>
        (first !== LARGE || today.due.length <= MOST_LARGE) &&
        chipsHeight(today, first, width) + chipsHeight(tomorrow, second, width) <= left,
    ) ?? [TIGHT, TIGHT]
  );
}

/** For a note whose chip had no room for it. */
export const NOTE_CHIP = ROW;
