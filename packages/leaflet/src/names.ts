// Cleans, compares and shortens the names of types and places.
import { LIMITS } from "@garbage/recurrence";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { fold } from "./grammar/tokenize";
import { groupBy, unique } from "./lists";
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
    .replace(/(?!\s)[\p{Cc}\p{Cs}\u200B\u2060]/gu, "")
    .replace(/\s{2,}|[^\S ]/g, " ")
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

/** The places in 北野、南原. In 青葉台1、2丁目 the second part is none by itself. */
export function placesIn(name: string): string[] {
  const parts = namesIn(name, "、，,");
  return parts.length > 1 &&
    !parts.some((part) => /^[\d一二三四五六七八九十]+(?:丁目|番|[~-]|$)/.test(fold(part)))
    ? parts
    : [name];
}

/** The same for every spelling of a name: 可燃ゴミ and 可燃ごみ, CANS and Cans. */
export const nameKey = (name: string): string =>
  fold(name)
    .replace(/\s/g, "")
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));

const shortName = (name: string): string => shorten(name, LIMITS.typeName);

/** The start that they share, and then each from the word in which they first differ. */
function toldApart(names: string[]): string[] {
  const letters = names.map((name) => [...splitGraphemes(name)]);
  const [first = []] = letters;
  const differing = first.findIndex((letter, at) => letters.some((own) => own[at] !== letter));
  const shared = first.slice(0, differing < 0 ? undefined : differing).join("");
  const start = shared.replace(/[(（]?[\p{L}\p{N}]{0,4}$/u, "");
  return names.map((name) => {
    const end = shorten(name.slice(start.length), LIMITS.typeName / 2);
    const room = LIMITS.typeName - 1 - [...splitGraphemes(end)].length;
    return `${first.slice(0, room).join("")}…${end}`;
  });
}

/** A name that comes again gets a number. */
export function numberedApart(names: string[]): string[] {
  const taken = new Set(names);
  const seen = new Set<string>();
  let number = 1;
  return names.map((wanted) => {
    let name = wanted;
    while (seen.has(wanted) && taken.has(name))
      name = `${shorten(wanted, LIMITS.typeName - 6)} ${(number += 1)}`;
    seen.add(wanted);
    taken.add(name);
    return name;
  });
}

/** For each of these different names, one that a type can hold and that no other is given. */
export function shortNames(names: string[]): string[] {
  const short = new Map<string, string | undefined>();
  for (const alike of groupBy(names, shortName).values()) {
    const apart = alike.length > 1 ? toldApart(alike) : [];
    for (const [at, name] of alike.entries()) short.set(name, apart[at]);
  }
  return numberedApart(names.map((name) => short.get(name) ?? shortName(name)));
}

/** A name that had to be shortened stands whole at the head of the note. */
export function nameAndNote(
  name: string,
  notes: string[],
  short: string = shortName(name),
): { name: string; note?: string } {
  const lines = unique([...(short === name ? [] : [name]), ...notes]);
  const note = shorten(lines.join("\n"), LIMITS.note);
  return note.trim() ? { name: short, note } : { name: short };
}
