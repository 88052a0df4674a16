// Fits names into a day's narrow column. Widths are in em, and estimated: nothing is drawn yet.
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { textWidth } from "@/components/ui/word-breaks";

const ELLIPSIS = "…";
const SHORT_LINES = 2;

export const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

/**
 * After a space or a joining sign, before a bracket or ごみ, and where katakana meets kanji. That is
 * finer than `wordsOf`, whose whole words, such as スプレー缶, are wider than a day.
 */
const WORD_EDGE =
  /(?<=[\s\-/・、])|(?=[(（]|ごみ|ゴミ)|(?<=[ァ-ヺー])(?=[一-鿿])|(?<=[一-鿿])(?=[ァ-ヺ])/;

const isLatin = (word: string): boolean => /^[ -\u024F]+$/.test(word);

/** As many of the pieces on each line as fit. */
function fill(pieces: string[], width: number): string[] {
  const lines: string[] = [];
  let used = Infinity;
  for (const piece of pieces) {
    if (used + textWidth(piece.trimEnd()) > width) {
      lines.push("");
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += textWidth(piece);
  }
  return lines;
}

/** Small kana and the long vowel sign, with which no line may start. */
const CLINGING = /^[ァィゥェォッャュョぁぃぅぇぉっゃゅょー]/;

function syllablesOf(word: string, width: number): string[] {
  const syllables: string[] = [];
  for (const letter of splitGraphemes(word)) {
    const last = syllables.at(-1);
    const clings = last && CLINGING.test(letter) && textWidth(last + letter) <= width;
    syllables.push(clings ? syllables.pop() + letter : letter);
  }
  return syllables;
}

/** In even parts, so that no character is left alone on a line. */
function splitWord(word: string, width: number): string[] {
  const letters = syllablesOf(word, width);
  const parts = fill(letters, width);
  const even = fill(letters, Math.min(width, Math.ceil(textWidth(word) / parts.length)));
  return even.length === parts.length ? even : parts;
}

export function cutTo(text: string, width: number): string {
  const [start = ""] = fill([...splitGraphemes(text)], width - textWidth(ELLIPSIS));
  return start.trimEnd() + ELLIPSIS;
}

function wrap(name: string, width: number, tooLong: (word: string) => string[]): string[] {
  const pieces = name
    .split(WORD_EDGE)
    .flatMap((word) => (textWidth(word.trim()) <= width ? [word] : tooLong(word)));
  return fill(pieces, width).map((line) => line.trim());
}

/** The whole name, broken between words where it can be. */
export function wrapName(name: string, width: number): string[] {
  return wrap(name, width, (word) => splitWord(word, width));
}

/** Whether wrapping would have to break a word that is spelt in Latin letters. */
export function breaksWord(name: string, width: number): boolean {
  return name.split(WORD_EDGE).some((word) => isLatin(word) && textWidth(word.trim()) > width);
}

function shorten(name: string, width: number): string[] {
  const lines = wrap(name, width, (word) =>
    isLatin(word) ? [cutTo(word, width)] : splitWord(word, width),
  );
  if (lines.length <= SHORT_LINES) return lines;
  const [first = "", second = ""] = lines;
  return [first, second.endsWith(ELLIPSIS) ? second : cutTo(second, width)];
}

/** Each name on two lines at most. Names that this would make alike are written in full. */
export function nameLines(names: string[], width: number): Map<string, string[]> {
  const short = [...new Set(names)].map((name) => {
    const lines = shorten(name, width);
    return { name, lines, start: lines.join("").split(ELLIPSIS)[0]?.replace(/\s/g, "") ?? "" };
  });
  return new Map(
    short.map(({ name, lines, start }) => {
      const isAmbiguous =
        lines.some((line) => line.endsWith(ELLIPSIS)) &&
        short.some((other) => other.name !== name && other.start.startsWith(start));
      return [name, isAmbiguous ? wrapName(name, width) : lines];
    }),
  );
}
