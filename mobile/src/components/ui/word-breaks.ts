// Where a name may wrap, and about how much room it takes. Japanese has no spaces, but the words in
// a garbage type's name change script where they meet: 容器包装|プラスチック|ごみ.
import { splitGraphemes } from "unicode-segmenter/grapheme";

const KANJI = "[\\u3005\\u3400-\\u9fff\\uf900-\\ufaff]";
const KATAKANA = "[\\u30a1-\\u30fa\\u30fc]";
const HIRAGANA = "[\\u3041-\\u3096]";
export const JAPANESE_LETTER = `(?:${KANJI}|${KATAKANA}|${HIRAGANA})`;

/** Each matches the end of a word. A lone kanji stays with its neighbour: スプレー缶, 生ごみ. */
const WORD_END = new RegExp(
  [
    "[\\s・、。：,/／&＆)）」]+",
    "[^\\s](?=[(（「])",
    `(?:${KANJI}{2}|${KANJI}${HIRAGANA}+)(?=${KATAKANA}{2})(?!ー)`,
    `${KATAKANA}[製用]?(?=${KANJI}{2})`,
    `[のなとやを](?=${KANJI})(?!他)`,
    `${JAPANESE_LETTER}{2}(?=ごみ)`,
    "は(?=ありません)",
  ].join("|"),
  "g",
);

/** The text in pieces that should each stay on one line. Joined, they are the text as typed. */
export function wordsOf(text: string): string[] {
  const ends = Array.from(text.matchAll(WORD_END), (match) => match.index + match[0].length);
  return [0, ...ends].map((start, at) => text.slice(start, ends[at])).filter(Boolean);
}

/** The first row is kana, kanji and other full-width letters. What no row matches is an emoji. */
const WIDTHS: [RegExp, number][] = [
  [/^[^ -\u024F\uFF61-\uFF9F\p{Extended_Pictographic}]/u, 1],
  [/^[ ijl.,:;'!|I]/, 0.27],
  [/^[frt()/-]/, 0.37],
  [/^[mwMW@%]/, 0.9],
  [/^[A-Z&]/, 0.68],
  [/^[ -\u024F\uFF61-\uFF9F]/, 0.57],
];
const EMOJI_WIDTH = 1.3;

/** The estimated width in font sizes, for laying out what is not drawn yet. */
export function textWidth(text: string): number {
  let width = 0;
  for (const letter of splitGraphemes(text)) {
    width += WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? EMOJI_WIDTH;
  }
  return width;
}

/** Errs on the wide side, since every phone has its own font. */
export const widthOf = (text: string): number => textWidth(text) * 1.02;

/** How many lines of `room` it takes to set pieces of these widths, `gap` apart. */
export function linesOf(widths: number[], room: number, gap = 0): number {
  let [lines, used] = [0, Infinity];
  for (const width of widths) {
    if (used + gap + width <= room) used += gap + width;
    else [lines, used] = [lines + Math.ceil(width / room), width];
  }
  return lines;
}

/** The largest size that sets the text on one line, or else the smallest that is allowed. */
export function fittedSize(text: string, room: number, largest: number, smallest: number): number {
  return Math.max(smallest, Math.min(largest, Math.floor(room / widthOf(text))));
}
