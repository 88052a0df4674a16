import type { TextProps } from "react-native";

import { JAPANESE_LETTER, wordsOf } from "./word-breaks";

const WORD_JOINER = "\u2060";
const INSIDE_A_WORD = new RegExp(`${JAPANESE_LETTER}(?=${JAPANESE_LETTER})`, "g");

/** Props for a text that wraps only between words. A screen reader gets it without the joiners. */
export function wholeWords(text: string): Pick<TextProps, "children" | "accessibilityLabel"> {
  const children = wordsOf(text)
    .map((word) => word.replace(INSIDE_A_WORD, `$&${WORD_JOINER}`))
    .join("");
  return children === text ? { children } : { children, accessibilityLabel: text };
}
