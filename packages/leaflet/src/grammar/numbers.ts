import { range } from "../lists";

/** A number below 100, in digits or kanji. */
export const SMALL = "(?:\\d{1,2}|[一二三四五六七八九十]{1,3})";
export const YEAR = `(?:(?:令和|平成|[rh]) ?(?:${SMALL}|元)|\\d{4})`;

const KANJI_DIGITS = "〇一二三四五六七八九";
const YEAR_BEFORE_ERA: Record<string, number> = { 令: 2018, r: 2018, 平: 1988, h: 1988 };

function valueOf(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  if (text === "元") return 1;
  const digits = (part: string): number =>
    Number(Array.from(part, (digit) => KANJI_DIGITS.indexOf(digit)).join(""));
  const [tens = "", ones] = text.split("十");
  return ones === undefined ? digits(tens) : (tens ? digits(tens) : 1) * 10 + digits(ones);
}

export function numbersIn(text: string): number[] {
  return (text.match(/\d+|[一二三四五六七八九十]+|元/g) ?? []).map(valueOf);
}

/** The numbers of text that starts with a year, which is counted from an era if one is named. */
export function yearFirst(text: string): number[] {
  const [year = 0, ...rest] = numbersIn(text);
  return [year + (YEAR_BEFORE_ERA[text.charAt(0)] ?? 0), ...rest];
}

/** 第1・3 is 1 and 3, and 第1~3 is 1, 2 and 3. */
export function numbersWithRanges(text: string): number[] {
  const parts = text.split("~").map(numbersIn);
  return parts.flatMap((numbers, at) => [
    ...(at > 0 ? range((parts[at - 1]?.at(-1) ?? 0) + 1, (numbers[0] ?? 0) - 1) : []),
    ...numbers,
  ]);
}
