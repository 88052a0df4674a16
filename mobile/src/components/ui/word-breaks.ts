// Where a name may wrap, and about how much room it takes. Japanese has no spaces, but the words in
// a garbage type's name change script where they meet: 容器包装|プラスチック|ごみ.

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

/** The width in font sizes. It errs on the wide side, since every phone has its own font. */
export function widthOf(text: string): number {
  return Array.from(text).reduce((sum, letter) => {
    if (letter > "\u024f") return sum + 1.02;
    if (/[ ijlft.,:;'!I]/.test(letter)) return sum + 0.31;
    return sum + (/[A-Zmw&@%]/.test(letter) ? 0.78 : 0.58);
  }, 0);
}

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
