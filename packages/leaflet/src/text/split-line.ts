import { mentionsGarbage } from "../evidence";
import { has } from "../grammar/shape";
import { type Token, fold, isCore, isKind, tokenize } from "../grammar/tokenize";
import { bareName } from "../names";
import { ADVICE, BY_REQUEST, NAME_ENDING, QUALIFIER, SENTENCE } from "../vocabulary";

/** A name and its rule, as written. Either may be empty. */
export type Piece = { name: string; rule: string; isNameLast?: boolean };

type Line = { text: string; tokens: Token[] };

const textOf = ({ text, tokens }: Line, from: number, to: number): string =>
  from < to ? text.slice(tokens[from]?.start, tokens[to - 1]?.end) : "";

/** The first place from `from` on where `test` holds, or the end. */
function indexFrom({ tokens }: Line, from: number, test: (token: Token) => boolean): number {
  let at = from;
  while (at < tokens.length && !test(tokens[at] as Token)) at += 1;
  return at;
}

/** Where the name between `from` and `to` ends, without the punctuation and particles after it. */
function nameEnd({ tokens }: Line, from: number, to: number): number {
  let end = to;
  for (; end > from; end -= 1) {
    const { kind, text, glued } = tokens[end - 1] as Token;
    // The の of 燃やすもの is part of the name, and that of 資源の第2水曜 is not.
    const isOfName = glued && text.length === 1 && !NAME_ENDING.test(tokens[end - 2]?.text ?? "");
    if (kind === "word" || kind === "close" || text === '"' || (kind === "filler" && isOfName))
      break;
    // 資源回収 is a name, while 資源の収集日 is a name and a label.
    if (glued && /^[収回][集収]$/.test(text)) break;
    if (kind === "and" && text !== "/" && (glued || text !== "・")) break;
  }
  return end;
}

/** Where the rule after a name starts: at its first word, or at the bracket or time before that. */
function ruleStart(line: Line, from: number): number {
  const core = indexFrom(line, from, isCore);
  if (core === line.tokens.length) return core;
  const head = line.tokens.slice(from, core);
  const time = head.findIndex((token) => token.kind === "time");
  let start = time < 0 ? core : from + time;
  while (
    start > from &&
    isKind(line.tokens[start - 1], "open", "filler", "label") &&
    !isKind(line.tokens[start - 2], "word")
  )
    start -= 1;
  return isKind(line.tokens[start - 1], "open") ? start - 1 : start;
}

/** The next word outside round brackets that `isName` takes for the start of a name. */
function nextName(
  line: Line,
  from: number,
  isName: (start: number, end: number) => boolean,
): number {
  let depth = 0;
  for (let at = from; at < line.tokens.length; at += 1) {
    const { kind, text } = line.tokens[at] as Token;
    if (text === "(") depth += 1;
    if (text === ")" && depth > 0) depth -= 1;
    if (kind !== "word" || depth > 0) continue;
    const start = isKind(line.tokens[at - 1], "open") ? at - 1 : at;
    return isName(start, ruleStart(line, at)) ? start : line.tokens.length;
  }
  return line.tokens.length;
}

const nameAt = (line: Line, from: number, to: number): string =>
  bareName(textOf(line, from, nameEnd(line, from, to)));

const ruleAt = (line: Line, from: number, to: number): string =>
  textOf(line, from, to).replace(/ ?[/／]$/, "");

/** In 資源 最縦金曜 the name's last word is the misread start of the rule. */
function runsIntoRule(line: Line, from: number, start: number): boolean {
  const gap = line.tokens.slice(nameEnd(line, from, start), start + 1);
  const isParted = gap.some(
    (token) => !token.glued || isKind(token, "colon", "open", "topic", "label"),
  );
  const [, ...later] = fold(nameAt(line, from, start))
    .replace(/\([^()]*\)/g, "")
    .trim()
    .split(" ");
  return (
    start < line.tokens.length &&
    !isParted &&
    /[^ -~]/.test(later.at(-1) ?? "") &&
    !mentionsGarbage(later.at(-1) ?? "")
  );
}

/** 可燃 月・木 不燃 第2水 */
function nameFirst(line: Line): Piece[] {
  const { tokens } = line;
  const startsEntry = (start: number, end: number): boolean =>
    end < tokens.length &&
    !isKind(tokens[end], "time") &&
    (mentionsGarbage(textOf(line, start, end)) || isKind(tokens[end - 1], "colon"));
  const pieces: Piece[] = [];
  for (let at = 0; at < tokens.length;) {
    const start = ruleStart(line, at);
    const end = nextName(line, start, startsEntry);
    // By itself, the 木火曜 of 草木火曜 would read as two weekdays.
    const from = isKind(tokens[start], "vague") || runsIntoRule(line, at, start) ? at : start;
    pieces.push({ name: nameAt(line, at, start), rule: ruleAt(line, from, end) });
    at = Math.max(end, at + 1);
  }
  return pieces;
}

/** 月・木 可燃(祝日を除く) */
function ruleFirst(line: Line): Piece[] {
  const { tokens } = line;
  const isName = (start: number, end: number): boolean => {
    const name = fold(nameAt(line, start, end));
    const isAdvice = ADVICE.test(name) && !mentionsGarbage(name);
    const outside = name.replace(/\(.*/, "");
    return !isAdvice && ![SENTENCE, QUALIFIER, BY_REQUEST].some((words) => words.test(outside));
  };
  const pieces: Piece[] = [];
  for (let at = 0; at < tokens.length;) {
    const start = nextName(line, at, isName);
    const rule = ruleAt(line, at, start);
    const last = pieces.at(-1);
    const end = Math.max(start + 1, ruleStart(line, start));
    const isTail = start === tokens.length && last !== undefined;
    // In 第2資源 水曜 the first run was part of the name, or the last run has lost its own.
    if (isTail && has(tokens.slice(at, at + 1), "weekday", "letter", "short"))
      return [{ name: "", rule: line.text }];
    if (isTail) last.rule += ` ${rule}`;
    else
      pieces.push({
        name: nameAt(line, start, Math.min(end, tokens.length)),
        rule,
        isNameLast: true,
      });
    at = end;
  }
  return pieces;
}

/** Parts a tidy line into names and rules. */
export function splitLine(text: string): Piece[] {
  const line = { text, tokens: tokenize(text) };
  const head = line.tokens.slice(0, ruleStart(line, 0));
  return has(head, "word") ? nameFirst(line) : ruleFirst(line);
}

/** Whether a name may hold a piece of its rule, such as a weekday that text recognition misread. */
export function isDoubtfulName(name: string): boolean {
  const folded = fold(name);
  const outside = folded.replace(/\([^()]*\)/g, " ").trim();
  const [afterColon] = outside.split(":").slice(1);
  const chunks = outside.split(/[ ,、]+/);
  const isDebris = (chunk: string): boolean =>
    /^[\d日月火水木金土]|[第①-⑤]|[^ -~]\d|[月火水木金土]$|^[^a-z&/+-]$/.test(chunk) &&
    !mentionsGarbage(chunk);
  return (
    /[()]|第.?$|[ァ-ヺ一-龠み]は[ァ-ヺ一-龠]|[・&+と]$|^[・&+]| and$/.test(outside) ||
    (/\([^ -~]\)$/.test(folded) && !mentionsGarbage(folded.slice(-3))) ||
    QUALIFIER.test(outside) ||
    BY_REQUEST.test(outside) ||
    SENTENCE.test(outside) ||
    (afterColon !== undefined && !mentionsGarbage(afterColon)) ||
    (chunks.length > 1 && chunks.some(isDebris))
  );
}
