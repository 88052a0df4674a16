import { LIMITS } from "@garbage/recurrence";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { unique } from "./lists";
import { NAME_ENDING } from "./vocabulary";

/** Half-width kana, and the look-alike radicals that text copied from a PDF has for kanji. */
const ODD_FORMS = /[\uFF61-\uFF9F\u2F00-\u2FD5]+/g;
const BULLET =
  /^[\s\p{So}〇\p{Extended_Pictographic}\p{Emoji_Modifier}\uFE0F\u200D・•·*＊#>※|=_-]+/u;
const NAME_LETTER = "(?:(?![日月火水木金土第毎隔])[ぁ-ヺー一-龠]|金(?= [属物]))";
const SPACED_OUT = new RegExp(`^(?:${NAME_LETTER} ){1,19}${NAME_LETTER}(?![^ :：(（])`);
const WRAPPED = /^[【[［<＜〈《「『"“]([^【[［<＜〈《「『"“]+)[】\]］>＞〉》」』"”]$/;

/** At most `length` characters, the last of them an ellipsis if any were cut. */
export function shorten(text: string, length: number): string {
  if (text.length <= length) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.push(character) > length) return `${kept.slice(0, length - 1).join("")}…`;
  }
  return text;
}

/** One line with single spaces, and nothing that cannot be stored. */
export function tidy(text: string): string {
  return text
    .replace(/[\s\p{Cc}\p{Cs}\u200B\u2060]+/gu, (run) => (/\s/.test(run) ? " " : ""))
    .replace(ODD_FORMS, (run) => run.normalize("NFKC"))
    .replace(/[A-Za-zぁ-ヺ]\p{M}{1,3}/gu, (letter) => letter.normalize("NFC"))
    .trim();
}

/** Leaflets space a short name out to fill its column: 古 紙. */
export const closedUp = (text: string): string =>
  text.replace(SPACED_OUT, (spaced) => {
    const name = spaced.replaceAll(" ", "");
    return NAME_ENDING.test(name) ? name : spaced;
  });

export const withoutBullet = (text: string): string => text.replace(BULLET, "");

/** A name without its bullet, emoji or enclosing brackets. */
export function bareName(text: string): string {
  const points = Array.from(withoutBullet(tidy(text)));
  while (BULLET.test(points.at(-1) ?? "") && points.at(-1) !== ">") points.pop();
  return points.join("").replace(WRAPPED, "$1").trim();
}

/** The names in "びん、缶". A "、" inside brackets is part of a name. */
export function namesIn(text: string, separators = "、"): string[] {
  const parts = [""];
  let depth = 0;
  for (const point of tidy(text)) {
    if ("(（".includes(point)) depth += 1;
    if (")）".includes(point) && depth > 0) depth -= 1;
    if (depth === 0 && separators.includes(point)) parts.push("");
    else parts[parts.length - 1] += point;
  }
  return unique(parts.map(bareName)).filter(Boolean);
}

export const shortName = (name: string): string => shorten(name, LIMITS.typeName);

/** A name that is too long is shortened, and stands whole at the head of the note. */
export function nameAndNote(name: string, notes: string[]): { name: string; note?: string } {
  const short = shortName(name);
  const note = shorten([...(short === name ? [] : [name]), ...notes].join("\n"), LIMITS.note);
  return note.trim() ? { name: short, note } : { name: short };
}
