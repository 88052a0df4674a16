// Matches a line's tokens against the phrases, and gives their clauses.
import type { ProblemCode } from "../leaflet";
import { type Clause, problem } from "./clause";
import type { DateContext } from "./date-context";
import { DATE_PHRASES } from "./date-phrases";
import { PATTERN_PHRASES } from "./pattern-phrases";
import { withoutRemarks } from "./remarks";
import { has, spell } from "./shape";
import { type Token, fold, isCore, isKind, tokenize } from "./tokenize";

const PHRASES = [...PATTERN_PHRASES, ...DATE_PHRASES];

export type Parsed = { clauses: Clause[]; remarks: string[]; footnotes: string[] };

const LISTED = [
  ["weekday", "letter"],
  ["ordinal", "last"],
  ["month", "parity"],
  ["date", "yearLast"],
] as const;

/**
 * Brackets and particles mean nothing to a shape, but a list does not run on through a bracket:
 * 月~金(水を除く). The weekdays of (月)(木) are one list.
 */
function significant(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  let bracket: Token | undefined;
  for (const [at, token] of tokens.entries()) {
    if (isKind(token, "open", "close", "stop")) bracket = token;
    if (isKind(token, "open", "close", "stop", "filler", "label", "footnote")) continue;
    const previous = kept.at(-1);
    const isAlone = isKind(token, "weekday", "letter") && isKind(tokens[at + 1], "close");
    const runsOn = LISTED.some((kinds) => isKind(previous, ...kinds) && isKind(token, ...kinds));
    if (bracket && ((runsOn && !isAlone) || bracket.text === "。"))
      kept.push({ ...bracket, kind: "aside" });
    kept.push(token);
    bracket = undefined;
  }
  return kept;
}

/** Reads one tidy line that holds no name. Parsing stops at the first thing that is not understood. */
export function parse(text: string, context: DateContext): Parsed {
  const all = tokenize(text);
  const remarks: string[] = [];
  const footnotes = all.filter((token) => token.kind === "footnote").map((token) => token.text);
  const following = new Map<Token | undefined, Token | undefined>(
    all.map((token, at) => [token, all[at + 1]]),
  );
  const after = (token: Token | undefined): Token | undefined => following.get(token);
  const tokens = significant(withoutRemarks(all, text, remarks));
  const spelled = spell(tokens);
  const clauses: Clause[] = [];

  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token;
    if (replacesDays(token, tokens[at + 1], clauses)) {
      clauses.push(...problem("ambiguous"));
      break;
    }
    let length = 0;
    let best = PHRASES[0];
    for (const phrase of PHRASES) {
      phrase.shape.lastIndex = at;
      if (phrase.shape.test(spelled) && phrase.shape.lastIndex - at > length) {
        length = phrase.shape.lastIndex - at;
        best = phrase;
      }
    }
    if (length > 0 && best) {
      clauses.push(...best.read({ tokens: tokens.slice(at, at + length), after, context }));
    } else if (token.kind === "semi") clauses.push({ is: "end" });
    else if (!isLink(token, tokens[at + 1])) {
      clauses.push(...problem(reasonFor(all, text)));
      break;
    }
    at += Math.max(length, 1);
  }
  return { clauses, remarks, footnotes };
}

/** What may stand between two phrases. A line that ends in "and" has lost something. */
function isLink(token: Token, next: Token | undefined): boolean {
  if (isKind(token, "comma", "colon", "topic", "aside", "collected")) return true;
  if (token.kind === "dash") return !token.glued;
  return isKind(token, "and", "extra") && next !== undefined;
}

/** 第1水→第2水 is a change of days, and does not say when. */
const replacesDays = (token: Token, next: Token | undefined, before: Clause[]): boolean =>
  /[→⇒]/.test(token.text) &&
  next !== undefined &&
  before.some(({ is }) => is === "pattern" || is === "dates");

function reasonFor(tokens: Token[], text: string): ProblemCode {
  if (!tokens.some(isCore) && !/[\d日月火水木金土]/.test(fold(text))) return "no_rule";
  if (has(tokens, "shifted") || /振り?替/.test(fold(text))) return "unsupported";
  return has(tokens, "vague", "season") ? "ambiguous" : "unreadable";
}
