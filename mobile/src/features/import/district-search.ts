// Finds a district by any usual spelling of an address.
import { foldName } from "@/lib/store/fold-name";

const KANJI_DIGITS = "一二三四五六七八九";
const KANJI_NUMBER = /([一二三四五六七八九])?十([一二三四五六七八九])?|[一二三四五六七八九]/g;
const digitOf = (kanji: string | undefined): number =>
  kanji ? KANJI_DIGITS.indexOf(kanji) + 1 : 0;

/** 丁目 becomes the hyphen that stands for it in a short address, as in 本町1-2-3. */
function foldAddress(text: string): string {
  return foldName(text)
    .replace(KANJI_NUMBER, (all, tens?: string, ones?: string) =>
      String(all.includes("十") ? (digitOf(tens) || 1) * 10 + digitOf(ones) : digitOf(all)),
    )
    .replace(/[ゖゕが]/g, "け")
    .replace(/[之乃]/g, "の")
    .replace(/〜|から/g, "~")
    .replace(/(\d)(?:[-‐−–—ー](?=chome))?(?:丁目?|ちょうめ|chome|[‐−–—ー])/g, "$1-");
}

/** A place and its run of numbers: 本町1~3-, 本町1・2-, 本町1-、3-. */
const NUMBERED = /([^\d,、・()~-]+)((?:\d+-?[,、・.~]?)+)/g;
/** Between two numbers, a hyphen is a range only if 丁目 follows. */
const RANGE = /(\d+)(?:-?~(\d+)|-(\d+)(?=-))?/g;

function holdsBlock(address: string, place: string, block: number): boolean {
  return Array.from(address.matchAll(NUMBERED)).some(
    ([, name = "", numbers = ""]) =>
      name.includes(place) &&
      Array.from(numbers.matchAll(RANGE)).some(
        ([, first, last, lastAfterHyphen]) =>
          Number(first) <= block && block <= Number(last ?? lastAfterHyphen ?? first),
      ),
  );
}

function matches(address: string, term: string): boolean {
  const [, place, block, hyphen] = /^(\D*)(\d+)(?:(-)[\d番地号の-]*)?$/.exec(term) ?? [];
  if (block && holdsBlock(address, place ?? "", Number(block))) return true;
  // 1丁目 is not part of 11丁目, but a bare 1 may be a number half typed.
  return !(hyphen && !place) && address.includes(term);
}

/** Gives the places of the names that match a query, in their order. Names are folded only once. */
export function districtFinder(names: string[]): (query: string) => number[] {
  const addresses = names.map(foldAddress);
  return (query) => {
    const whole = foldAddress(query);
    const terms = query
      .replace(/\s+(?=[\d０-９]|[一二三四五六七八九十]+丁|丁目)/g, "")
      .split(/\s+/)
      .map(foldAddress);
    return addresses.flatMap((address, at) =>
      matches(address, whole) || terms.every((term) => matches(address, term)) ? at : [],
    );
  };
}
