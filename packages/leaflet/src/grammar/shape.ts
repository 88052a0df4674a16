// Compiles the shapes of phrases, and takes values out of the tokens that they match.
import type { Clause } from "./clause";
import type { DateContext } from "./date-context";
import { CORE_KINDS, type Kind, OTHER_KINDS } from "./lexicon";
import { type Token, isKind } from "./tokenize";

export type Match = {
  tokens: Token[];
  /** The token that follows one in the text, even if shapes ignore it. */
  after: (token: Token | undefined) => Token | undefined;
  context: DateContext;
};

/** `shape` is a regular expression whose letters are token kinds, and the names in `PARTS`. */
type Phrase<Shape> = { shape: Shape; read: (match: Match) => Clause[] };

// A list must match in one way only, or a shape that fails after it takes exponential time.
const PARTS: Record<string, string> = {
  SEP: "and | comma | comma and",
  TO: "tilde | dash | till",
  WEEKDAY: "weekday | letter",
  WEEKDAYS: "WEEKDAY ((SEP | TO)? WEEKDAY | from WEEKDAY until?)*",
  WEEK: "ordinal | circled | th | last | number",
  WEEKS: "WEEK ((SEP | tilde | semi)? WEEK)*",
  MONTH_DAY: "day | number | th",
  MONTH_DAYS: "(MONTH_DAY SEP?)* (day | th)",
  MONTHS: "parity | since? ((number | month) (SEP | TO | from)?)* month until?",
  FULL_DATE: "date | yearLast | stamp",
  DATE: "(FULL_DATE | month colon? MONTH_DAY) ITS_WEEKDAY",
  ITS_WEEKDAY: "WEEKDAY | (?! WEEKDAY)",
  LATER_DATE: "(WEEKDAY comma?)? DATE | MONTH_DAY ITS_WEEKDAY",
  RANGE: "since? DATE (TO | from) LATER_DATE until?",
  DATE_LIST: "DATE (SEP? LATER_DATE)*",
  DAYS: "since? DATE ((SEP | TO | from)? LATER_DATE)* until?",
  FEASTS: "((holiday | newYear) (and | comma | topic | colon)*)+",
  DAY_OFF: "holiday | newYear | yearly? DAYS",
};

const KINDS: readonly string[] = [...CORE_KINDS, ...OTHER_KINDS];
const letterOf = (kind: string): string => String.fromCharCode(0x100 + KINDS.indexOf(kind));

function sourceOf(shape: string): string {
  return shape
    .replace(/\((?!\?)/g, "(?:")
    .replace(/\w+/g, (name) => {
      if (KINDS.includes(name)) return letterOf(name);
      const part = PARTS[name];
      if (!part) throw new Error(`The grammar has no token kind or part named ${name}`);
      return `(?:${sourceOf(part)})`;
    })
    .replace(/ /g, "");
}

export function compilePhrases(phrases: Phrase<string>[]): Phrase<RegExp>[] {
  return phrases.map(({ shape, read }) => ({ shape: new RegExp(sourceOf(shape), "y"), read }));
}

export const spell = (tokens: Token[]): string => tokens.map(({ kind }) => letterOf(kind)).join("");

export const has = (tokens: Token[], ...kinds: Kind[]): boolean =>
  tokens.some((token) => isKind(token, ...kinds));

/** The values of the tokens of `kinds`, with ranges filled in around a circle such as 11月~2月. */
export function valuesOf(tokens: Token[], kinds: Kind[], first = 1, last = 31): number[] {
  const values: number[] = [];
  let continues = false;
  for (const token of tokens) {
    if (isKind(token, "tilde", "dash", "till", "from")) continues = true;
    if (!isKind(token, ...kinds)) continue;
    const own = token.kind === "month" ? token.values.slice(1) : token.values;
    const start = values.at(-1);
    const end = own[0] ?? 0;
    if (continues && start !== undefined && Math.max(start, end) <= last && end >= first) {
      const after = (value: number): number => (value >= last ? first : value + 1);
      for (let value = after(start); value !== end; value = after(value)) values.push(value);
    }
    values.push(...own);
    continues = false;
  }
  return values;
}

export const weekdaysOf = (tokens: Token[]): number[] =>
  valuesOf(tokens, ["weekday", "letter", "daily"], 0, 6);

export const weeksOf = (tokens: Token[]): number[] =>
  valuesOf(tokens, ["ordinal", "circled", "th", "last", "number"], 1, 5);

export const monthsOf = (tokens: Token[]): number[] =>
  valuesOf(tokens, ["month", "number", "parity"], 1, 12);

export const repeats = (values: number[]): boolean => new Set(values).size < values.length;
