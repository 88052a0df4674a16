// Joins characters into lines and words by where they stand.
import {
  type Box,
  areOnOneLine,
  boxAround,
  least,
  median,
  middleX,
  middleY,
  overlapX,
  runsOf,
} from "./box";

/** `size` is that of its font. */
export type Text = Box & { text: string; size: number };

export type Word = Text & { characters: Text[] };

export const wordOf = (characters: Text[]): Word => ({
  ...boxAround(characters),
  text: characters.map(({ text }) => text).join(""),
  size: median(characters.map(({ size }) => size)),
  characters,
});

/** The space between two neighbours on a line, in characters. */
export const spaceBetween = (a: Text, b: Text): number =>
  -overlapX(a, b) / Math.min(a.size, b.size);

export const areOfOneSize = (a: Text, b: Text): boolean =>
  Math.max(a.size, b.size) < 1.25 * Math.min(a.size, b.size);

/** Runs of characters across the page, parted wherever there is more than `widestSpace` between two. */
export function wordsOf(characters: Text[], widestSpace: number): Word[] {
  const words: Text[][] = [];
  let open: Text[][] = [];
  const endOf = (word: Text[]): Text => word.at(-1) as Text;
  for (const character of characters.toSorted((a, b) => middleX(a) - middleX(b))) {
    const word = open.find(
      (own) =>
        areOnOneLine(endOf(own), character) && spaceBetween(endOf(own), character) <= widestSpace,
    );
    if (word) {
      word.push(character);
      continue;
    }
    open = open.filter(
      (own) => character.left - endOf(own).right < (widestSpace + 2) * endOf(own).size,
    );
    open.push([character]);
    words.push(open.at(-1) as Text[]);
  }
  return words.map(wordOf);
}

/** Lines from the top down, each from left to right. */
export function linesOf<T extends Box>(boxes: T[]): T[][] {
  const lines: T[][] = [];
  for (const box of boxes.toSorted((a, b) => middleY(a) - middleY(b))) {
    const line = lines.at(-1);
    if (line && areOnOneLine(line[0] as T, box)) line.push(box);
    else lines.push([box]);
  }
  return lines.map((line) => line.sort((a, b) => middleX(a) - middleX(b)));
}

/** A file has its characters in reading order, so the steps between them show which way they run. */
function runsDown(characters: Text[]): boolean {
  const steps = characters.slice(1).map((next, at) => {
    const previous = characters[at] as Text;
    if (areOnOneLine(previous, next)) return -1;
    const areDigits = /^\d\d$/.test(previous.text + next.text);
    return overlapX(previous, next) > 0 && next.top > previous.top && !areDigits ? 1 : 0;
  });
  return steps.reduce<number>((sum, step) => sum + step, 0) > 0;
}

/** Vertical text laid on its side, so that its first column becomes the top line. */
const laidDown = (character: Text): Text => ({
  ...character,
  left: character.top,
  right: character.bottom,
  top: -character.right,
  bottom: -character.left,
});

const areBothPlain = (a: Text, b: Text): boolean => /^\w\w$/.test(a.text + b.text);

/** A line's text, with a space wherever the characters stand further apart than elsewhere in it. */
export function spelled(line: Text[]): string {
  const spacings = line.flatMap((character, at) => {
    const previous = line[at - 1];
    return previous && !areBothPlain(previous, character) ? spaceBetween(previous, character) : [];
  });
  const spacing = Math.max(0, least(spacings, (space) => space) ?? 0);
  const words = runsOf(line, (a, b) => {
    // 古 紙 is one word spaced out, but 1 8 is two days.
    const usual = areBothPlain(a, b) ? Math.min(spacing, 0.2) : spacing;
    return spaceBetween(a, b) < usual + 0.22 || /[・･、]/.test(a.text + b.text);
  });
  return words.map((word) => wordOf(word).text).join(" ");
}

const linesAcross = (characters: Text[]): Text[] =>
  linesOf(characters).map((line) => ({ ...wordOf(line), text: spelled(line) }));

function linesDown(characters: Text[]): Text[] {
  // A short number or code stands across its column: 3A over 地 over 区.
  const squares = runsOf(characters, (a, b) => areBothPlain(a, b) && areOnOneLine(a, b)).map(
    wordOf,
  );
  return linesAcross(squares.map(laidDown));
}

/** The lines of one cell, whether they run across or down, without the readings printed over kanji. */
export function linesInCell(characters: Text[]): Text[] {
  const lines = runsDown(characters) ? linesDown(characters) : linesAcross(characters);
  return lines.filter(({ text, size }, at) => {
    const next = lines[at + 1];
    return !(
      next &&
      size < 0.6 * next.size &&
      /^[ぁ-ん ]+$/.test(text) &&
      /[一-龠]/.test(next.text)
    );
  });
}
