import { mentionsGarbage } from "../evidence";
import { ADVICE, BY_REQUEST, QUALIFIER } from "../vocabulary";
import { has } from "./shape";
import { type Token, isCore, isKind } from "./tokenize";

const namesDays = (token: Token): boolean =>
  isKind(token, "weekday", "letter", "short", "ordinal", "th", "day");

/** Whether words beside a rule can be kept as a note without changing its dates. */
function isHarmless(remark: Token[], before: Token | undefined, after: Token | undefined): boolean {
  if (isKind(before, "and")) return false;
  if (!has(remark, "word")) return true;
  const text = remark.map((token) => (token.glued ? "" : " ") + token.text).join("");
  const isAttached = remark[0]?.glued && isKind(remark[0], "word") && before && isCore(before);
  if (isAttached || (after && isCore(after)) || QUALIFIER.test(text)) return false;
  // 日曜に出さないでください forbids the day before it.
  if (isKind(before, "filler", "topic") && /ないで|ません|禁止/.test(text)) return false;
  if (has(remark, "time") || ADVICE.test(text) || BY_REQUEST.test(text) || mentionsGarbage(text))
    return true;
  // Unknown words pass in brackets, unless they may be a misread number or weekday.
  return isKind(before, "open") && isKind(after, "close") && !/^.$|[\d日月火水木金土]/.test(text);
}

/** Moves times and advice from the tokens to `remarks`. Other words stay, and no phrase matches them. */
export function withoutRemarks(tokens: Token[], text: string, remarks: string[]): Token[] {
  const days = tokens.filter(namesDays);
  const endsRemark = (token: Token): boolean =>
    isCore(token) || isKind(token, "open", "close", "stop");
  const kept: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at] as Token;
    if (!isKind(token, "word", "time")) {
      kept.push(token);
      at += 1;
      continue;
    }
    let end = at;
    while (end < tokens.length && !endsRemark(tokens[end] as Token)) end += 1;
    const remark = tokens.slice(at, end);
    // In 水曜(北部)、木曜(南部) the words say who has which day.
    const isBetweenDays =
      (days[0]?.start ?? Infinity) < token.start && token.start < (days.at(-1)?.start ?? 0);
    const isChoice = isBetweenDays && has(remark, "word");
    if (isChoice || !isHarmless(remark, tokens[at - 1], tokens[end])) return [...kept, ...remark];
    remarks.push(text.slice(token.start, remark.at(-1)?.end).replace(/[、,;] ?$/, ""));
    at = end;
  }
  return kept;
}
