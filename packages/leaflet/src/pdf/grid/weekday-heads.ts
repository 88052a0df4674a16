// The rows of weekdays that stand over month grids.
import { type Box, boxAround, least, middleX, overlapX, widthOf } from "../box";
import { type Text, linesOf } from "../text";
import type { Lattice } from "./lattice";

/** `firstWeekday` is 0 for Sunday. */
export type WeekdayHeads = Box & { heads: Text[]; firstWeekday: number };

const JAPANESE = [..."日月火水木金土"];
const ENGLISH = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];

function rowsOf(texts: Text[], weekdayOf: (text: string) => number): WeekdayHeads[] {
  return linesOf(texts.filter(({ text }) => weekdayOf(text) >= 0)).flatMap((line) => {
    const order = line.map(({ text }) => weekdayOf(text)).join("");
    return Array.from(order.matchAll(/0123456|1234560/g), ({ index }) => {
      const heads = line.slice(index, index + 7);
      return { ...boxAround(heads), heads, firstWeekday: Number(order[index]) };
    });
  });
}

export function weekdayHeadsOf(characters: Text[], words: Text[]): WeekdayHeads[] {
  return [
    ...rowsOf(characters, (text) => JAPANESE.indexOf(text)),
    ...rowsOf(words, (text) => ENGLISH.indexOf(text.slice(0, 3).toLowerCase())),
  ];
}

export function headsOver(
  { numbers, pitch }: Lattice,
  rows: WeekdayHeads[],
): WeekdayHeads | undefined {
  const area = boxAround([...numbers.values()]);
  const over = rows.filter(
    (row) =>
      row.top < area.top &&
      row.bottom > area.top - 2 * pitch &&
      overlapX(row, area) > 0.7 * widthOf(area) &&
      Math.abs(middleX(row) - middleX(area)) < widthOf(area) / 7,
  );
  return least(over, ({ top }) => -top);
}
