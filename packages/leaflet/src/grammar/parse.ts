import { ADVICE, GARBAGE, QUALIFIER } from "../vocabulary";
import { type Clause, problem } from "./clause";
import type { DateContext } from "./date-context";
import { DATE_PHRASES } from "./date-phrases";
import { PATTERN_PHRASES } from "./pattern-phrases";
import { has, spell } from "./shape";
import { type Token, fold, isCore, isKind, tokenize } from "./tokenize";

const PHRASES = [...PATTERN_PHRASES, ...DATE_PHRASES];

export type Parsed = { clauses: Clause[]; remarks: string[]; footnotes: string[] };

const isText = (token: Token): boolean => isKind(token, "word", "time");

/** Whether words beside a rule can be kept as a note without changing its dates. */
function isHarmless(remark: Token[], before: Token | undefined, after: Token | undefined): boolean {
  if (isKind(before, "and") || has(remark, "and", "tilde") !== has(remark.slice(1), "and", "tilde"))
    return false;
  if (!has(remark, "word")) return true;
  const text = remark.map((token) => (token.glued ? "" : " ") + token.text).join("");
  const isEnclosed = isKind(before, "open") && isKind(after, "close");
  const endsRule = after === undefined || isKind(after, "close", "stop", "open");
  const isKnown = ADVICE.test(text) || GARBAGE.test(text) || has(remark, "time");
  const isAttached = remark[0]?.glued && isKind(remark[0], "word") && before && isCore(before);
  return (
    endsRule &&
    !isAttached &&
    !QUALIFIER.test(text) &&
    (isKnown || (isEnclosed && !/^.$|[\d日月火水木金土]/.test(text)))
  );
}

/** Takes times and advice out of the tokens. Other words stay, and no phrase will match them. */
function withoutRemarks(tokens: Token[], text: string, remarks: string[]): Token[] {
  const kept: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token;
    if (!isText(token)) {
      kept.push(token);
      at += 1;
      continue;
    }
    let end = at;
    const endsRemark = (next: Token): boolean =>
      isCore(next) || isKind(next, "open", "close", "stop");
    while (end < tokens.length && !endsRemark(tokens[end] as Token)) end += 1;
    const remark = tokens.slice(at, end);
    if (!isHarmless(remark, tokens[at - 1], tokens[end])) return [...kept, ...remark];
    remarks.push(text.slice(token.start, remark.at(-1)?.end).replace(/[、, ]+$/, ""));
    at = end;
  }
  return kept;
}

const LISTED = [
  ["weekday", "letter"],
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
  const following = new Map(all.map((token, at) => [token, all[at + 1]]));
  const tokens = significant(withoutRemarks(all, text, remarks));
  const spelled = spell(tokens);
  const clauses: Clause[] = [];

  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token;
    let [length, best] = [0, PHRASES[0]];
    for (const phrase of PHRASES) {
      phrase.shape.lastIndex = at;
      if (phrase.shape.test(spelled) && phrase.shape.lastIndex - at > length) {
        [length, best] = [phrase.shape.lastIndex - at, phrase];
      }
    }
    if (length > 0 && best) {
      const matched = tokens.slice(at, at + length);
      const next = following.get(matched.at(-1) as Token);
      clauses.push(...best.read({ tokens: matched, next, context }));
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
  if (isKind(token, "comma", "colon", "topic", "aside")) return true;
  if (token.kind === "dash") return !token.glued;
  return isKind(token, "and", "extra") && next !== undefined;
}

function reasonFor(tokens: Token[], text: string): "unsupported" | "ambiguous" | "unreadable" {
  if (has(tokens, "shifted") || /振り?替/.test(fold(text))) return "unsupported";
  return has(tokens, "vague", "season") ? "ambiguous" : "unreadable";
}
