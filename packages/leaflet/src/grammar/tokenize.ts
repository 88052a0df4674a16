// Cuts a line into tokens, and tells a weekday from the same character in a name.
import { NAME_ENDING } from "../vocabulary";
import { CORE_KINDS, type Kind, LEXICON } from "./lexicon";

export type Token = {
  kind: Kind;
  /** Folded. `start` and `end` lead back to the text as it was written. */
  text: string;
  start: number;
  end: number;
  values: number[];
  /** No space stands before it. */
  glued: boolean;
};

const LOOK_ALIKES: [RegExp, string][] = [
  [/[〜∼⁓]/g, "~"],
  [/[‐-―−─]|(?<![ぁ-ヺ])ー/g, "-"],
  [/[·•∙‧]/g, "・"],
  [/’/g, "'"],
];

/** One spelling for each width, case and look-alike. Every character keeps its place. */
export function fold(text: string): string {
  const narrow = text.replace(/[A-Z\u2F00-\u2FD5㈪-㈰㊊-㊐\uFF01-\uFF65]/g, (character) =>
    character
      .normalize("NFKC")
      .replace(/^\((.)\)$/, "$1")
      .toLowerCase(),
  );
  return LOOK_ALIKES.reduce((folded, [from, to]) => folded.replace(from, to), narrow);
}

// A match may not end inside an English word.
const SCANNER = new RegExp(
  `(?:${LEXICON.map(({ pattern }) => `(${pattern})`).join("|")}| )(?!(?<=[a-z])[a-z])`,
  "g",
);

function scan(text: string): Token[] {
  const tokens: Token[] = [];
  const add = (kind: Kind, start: number, end: number, values: number[]): void => {
    const glued = tokens.at(-1)?.end === start;
    tokens.push({ kind, text: text.slice(start, end), start, end, values, glued });
  };
  let at = 0;
  SCANNER.lastIndex = 0;
  for (let match = SCANNER.exec(text); match; match = SCANNER.exec(text)) {
    if (match.index > at) add("word", at, match.index, []);
    at = match.index + match[0].length;
    const row = LEXICON[match.indexOf(match[0], 1) - 1];
    if (row) add(row.kind, match.index, at, row.valuesOf(match[0]));
  }
  if (at < text.length) add("word", at, text.length, []);
  return tokens;
}

export const isKind = (token: Token | undefined, ...kinds: Kind[]): boolean =>
  token !== undefined && kinds.includes(token.kind);

const CORE = new Set<Kind>(CORE_KINDS);
export const isCore = (token: Token): boolean => CORE.has(token.kind);

/** These occur inside names too: 金属, 草木, 家電4品目. */
const isWeak = (token: Token): boolean =>
  isKind(token, "letter", "number", "circled", "short", "day");
const isLink = (token: Token): boolean => token.text === "・" || token.text === "の";
const isParticle = (token: Token): boolean =>
  /^(?:[はとのにをも各休毎]|でも|から|だけ)$/.test(token.text);

/** 木・枝, はがき, "except bottles": a token that is attached to the word after it is part of that word. */
function absorbBeforeWords(tokens: Token[]): void {
  let leans = false;
  for (let at = tokens.length - 1; at >= 0; at -= 1) {
    const token = tokens[at] as Token;
    const isPrefix = isKind(token, "except", "since", "till", "extra", "anchor", "also");
    if (leans && (isWeak(token) || (isParticle(token) && !token.glued))) token.kind = "word";
    if (isPrefix && /^[a-z]/.test(token.text) && isKind(tokens[at + 1], "word"))
      token.kind = "word";
    leans = token.glued && (token.kind === "word" || (leans && isLink(token)));
  }
}

/** 草木 and 資源1 are names, while 可燃ごみ月・木 is a name and its rule. */
function absorbAfterWords(tokens: Token[]): void {
  for (let at = 0; at < tokens.length; at += 1) {
    const word = tokens[at] as Token;
    if (word.kind !== "word") continue;
    let end = at + 1;
    const isPart = (token: Token): boolean =>
      isWeak(token) || isLink(token) || isKind(token, "also", "off");
    while (tokens[end]?.glued && isPart(tokens[end] as Token)) end += 1;
    const run = tokens.slice(at + 1, end);
    const [first] = run;
    const next = tokens[end];
    at = end - 1;
    // 枝、木 水曜
    const item = tokens[end + 1];
    const then = tokens[end + 2];
    const isListed =
      next?.text === "、" &&
      item?.text === "木" &&
      (then?.glued === false || isKind(then, "colon"));
    if (isListed) item.kind = "vague";
    if (!first) continue;

    const isIndex = run.length === 1 && isKind(first, "number", "circled");
    const leadsToRule = next?.glued && (isCore(next) || isKind(next, "tilde"));
    if (isWeak(first) && NAME_ENDING.test(word.text) && !isIndex) continue;
    if (leadsToRule && first.kind === "letter") first.kind = "vague";
    for (const token of run) {
      if (isKind(token, "also", "off") || (isWeak(token) && !leadsToRule)) token.kind = "word";
    }
  }
}

/** 水を切る and 水に浸す are about water. In 月・水に出す the list shows that it is Wednesday. */
function absorbObjects(tokens: Token[]): void {
  for (const [at, token] of tokens.entries()) {
    if (token.kind !== "letter" || !/^[をに]$/.test(tokens[at + 1]?.text ?? "")) continue;
    const before = tokens[at - 1];
    const standsAlone = !before || !(isCore(before) || isKind(tokens[at - 2], "letter", "weekday"));
    if (standsAlone && isKind(tokens[at + 2], "word")) token.kind = "word";
  }
}

/** The "and" of "between April and June" ends a range. */
function markBetween(tokens: Token[]): void {
  let isBetween = false;
  for (const token of tokens) {
    if (isBetween && token.text === "and") token.kind = "till";
    isBetween = token.text === "between" || (isBetween && token.text !== "and");
  }
}

/** Takes one tidy line. */
export function tokenize(text: string): Token[] {
  const tokens = scan(fold(text));
  absorbBeforeWords(tokens);
  absorbAfterWords(tokens);
  absorbObjects(tokens);
  markBetween(tokens);
  return tokens;
}
