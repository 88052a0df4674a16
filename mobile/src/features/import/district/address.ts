// Parses Japanese addresses: a resident's own, and the areas that a town lists for a district.
import { foldName } from "@/lib/store/fold-name";

const KANJI_DIGITS = "一二三四五六七八九";
const KANJI_NUMBER = /([一二三四五六七八九])?十([一二三四五六七八九])?|[一二三四五六七八九]/g;
const digitOf = (kanji: string | undefined): number =>
  kanji ? KANJI_DIGITS.indexOf(kanji) + 1 : 0;

/** Normalises an address: kanji numerals become digits, 丁目 becomes 丁, and 番地 becomes 番. */
export function foldAddress(text: string): string {
  return foldName(text)
    .replace(KANJI_NUMBER, (all, tens?: string, ones?: string) =>
      String(all.includes("十") ? (digitOf(tens) || 1) * 10 + digitOf(ones) : digitOf(all)),
    )
    .replace(/[ゖゕが]/g, "け")
    .replace(/[之乃]/g, "の")
    .replace(/〜|から/g, "~")
    .replace(/(\d)(?:[‐−–—―ー]|の(?=\d+(?!部)))/g, "$1-")
    .replace(/(\d)(?:丁目|ちょうめ|-?chome)/g, "$1丁")
    .replace(/(\d)番地(?:の(?=\d+(?!部)))?/g, "$1番");
}

/** From the widest number to the narrowest: 2丁目3番4号 is [2, 3, 4]. */
type Numbers = number[];

type Range = { first: Numbers; last: Numbers };

/**
 * A place, and the ranges of its numbers that are in a district. No ranges means the whole place.
 */
export type Area = { place: string; ranges: Range[] };

/**
 * The numbers in 三本松, 一番町 and 北1条 are part of the name. They are made full-width to hide
 * them from `\d`.
 */
const NUMBER_IN_NAME = /(?<![\d丁番-])\d+(?=番[町丁]|丁の|(?![丁番号以])[一-龠]|[のけつ][一-龠])/g;
const withNamesWhole = (folded: string): string =>
  folded.replace(NUMBER_IN_NAME, (digits) =>
    digits.replace(/\d/g, (digit) => "０１２３４５６７８９".charAt(Number(digit))),
  );

const numbersOf = (text: string): Numbers => (text.match(/\d+/g) ?? []).map(Number);

/** In 1丁目2、5~7番, the later numbers are within the 丁目 too. In 1丁目、2・3丁目 they are not. */
function rangesOf(list: string): Range[] {
  let within: Numbers = [];
  const items = list.replace(/(?<![\d丁])(\d+)-(?=\d+丁)/g, "$1~").split(/[,、・.]/);
  return items.filter(Boolean).map((item) => {
    const [start = "", end = ""] = item.split("~");
    const first = [...(item.includes("丁") ? [] : within), ...numbersOf(start)];
    const ending = numbersOf(end);
    const shared = Math.max(first.length - ending.length, start.includes("丁") ? 0 : within.length);
    const last = end.includes("丁") ? ending : [...first.slice(0, shared), ...ending];
    if (item.includes("丁")) within = last.length > 1 ? last.slice(0, 1) : [];
    return { first, last };
  });
}

const REMAINDER = /(?:それ|[上下左右]記)?以外の?|を?除く|その他の?/g;
const PART = /の?1部/g;
const PLACE_AND_NUMBERS = /([^\d,、・()~/-]+)\(?((?:\d+[丁番号]?[,、・.~-]?)*)/g;

export type Extent = {
  areas: Area[];
  /** The district is whatever other districts leave of its places, as in それ以外の粟野. */
  isRemainder: boolean;
  /** The name says "part of" (一部), and not which part. */
  isVague: boolean;
};

export function extentOf(foldedName: string): Extent {
  const isRemainder = foldedName.search(REMAINDER) >= 0;
  const plain = foldedName
    .replace(/\([^()]*(?:以外|除く)\)/g, "")
    .replace(REMAINDER, "")
    .replace(PART, "");
  const areas = Array.from(
    withNamesWhole(plain).matchAll(PLACE_AND_NUMBERS),
    ([, place = "", list = ""]): Area => {
      if (!isRemainder) return { place, ranges: rangesOf(list) };
      // In a remainder, the narrowest numbers may be the excluded ones, so keep only the 丁目.
      const isWithinBlocks = /丁\d/.test(list) || foldedName.includes("丁(");
      const blocks = rangesOf(isWithinBlocks ? list : "").map(({ first, last }) => ({
        first: first.slice(0, 1),
        last: last.slice(0, 1),
      }));
      return { place, ranges: blocks };
    },
  );
  return { areas, isRemainder, isVague: foldedName.search(PART) >= 0 };
}

export type Address = { place: string; numbers: Numbers };

/** A building's name and a room number are left off. */
export function addressOf(folded: string): Address {
  const [, place = "", numbers = ""] =
    /^(\D*)((?:\d+[丁番-]*)*)/.exec(withNamesWhole(folded)) ?? [];
  return { place, numbers: numbersOf(numbers) };
}

/** The address, then what is left of it after each prefecture, city or ward at its start. */
export function shorterForms(folded: string): string[] {
  const whole = withNamesWhole(folded);
  const ends = Array.from(
    whole.matchAll(/[都道府県市区郡町村字](?=\D)/g),
    ({ index }) => index + 1,
  );
  const place = addressOf(folded).place.length;
  return [0, ...ends.filter((end) => end > 1 && end < place)].map((end) => folded.slice(end));
}

/** Compares two addresses' numbers. Zero if they agree as far as the shorter one goes. */
function compare(a: Numbers, b: Numbers): number {
  return a.map((number, at) => number - (b[at] ?? number)).find(Boolean) ?? 0;
}

/** "maybe" where the address is too short to tell, as 5丁目 is for 5丁目8~22番. */
export function holds({ ranges }: Area, numbers: Numbers): "yes" | "maybe" | "no" {
  if (ranges.length === 0) return "maybe";
  const around = ranges.filter(
    ({ first, last }) => compare(first, numbers) <= 0 && compare(numbers, last) <= 0,
  );
  if (around.length === 0) return "no";
  const isLongEnough = ({ first, last }: Range): boolean =>
    numbers.length >= Math.max(first.length, last.length);
  return around.some(isLongEnough) ? "yes" : "maybe";
}
