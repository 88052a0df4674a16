import { type Kind, kindOf } from "@garbage/recurrence";
import { splitGraphemes } from "unicode-segmenter/grapheme";

/** How a type is drawn: a dot in its colour, with its kind's pictogram or else a letter. */
export type Mark = { color: string; kind?: Kind; letter?: string };

type Named = { name: string; color: string };

const SPACE_OR_PUNCTUATION = /^[\s\p{P}]/u;

/** The first character that is not a space or punctuation: the 町 of 【町内会】. */
function initialOf(name: string): string | undefined {
  const characters = [...splitGraphemes(name.normalize("NFKC").toUpperCase())];
  return characters.find((character) => !SPACE_OR_PUNCTUATION.test(character)) ?? characters[0];
}

export function markOf({ name, color }: Named): Mark {
  const kind = kindOf(name);
  return kind ? { color, kind } : { color, letter: initialOf(name) };
}

/** A plain dot, for a colour that stands for no type. */
export const markOfColor = (color: string): Mark => ({ color });

export function withMarks<T extends Named>(types: readonly T[]): (T & { mark: Mark })[] {
  return types.map((type) => ({ ...type, mark: markOf(type) }));
}
