import { mentionsGarbage, namesOneKind, speaksOfDays } from "../evidence";
import { fold, isCore, tokenize } from "../grammar/tokenize";
import { bareName } from "../names";
import { COLLECTION, HOWEVER, NAME_WRAP, NO_COLLECTION } from "../vocabulary";
import type { Line } from "./line";

/** No name or heading is longer. */
const SHORT = 30;
const DAYS_OFF_HEADING =
  /^(?:年末・?年始の?)?(?:(?:収集|回収)の?)?(?:休止(?:日|期間)|お?休み)$|^年末・?年始$/;

/** ただし月曜日は収集します, or ※可燃ごみは通常どおり収集します. */
function makesException(line: string): boolean {
  if (!COLLECTION.test(line) || /年末|\d/.test(line)) return false;
  const isCollected = /(?:は、?|[どと]おり|通り)(?:収集|回収)します/.test(line);
  return HOWEVER.test(line) || (isCollected && namesOneKind(line) && !speaksOfDays(line));
}

/** What the two lines say as one, if the first means nothing without the second. */
function joined(above: string, below: string): string | undefined {
  if (above.endsWith("曜") && /^日(?![ぁ-ヺ一-龠])/.test(below)) return above + below;
  if (above.length > SHORT) return undefined;
  if (above.includes("祝") && NO_COLLECTION.test(above) && makesException(fold(below)))
    return `${above.replace(/。$/, "")}。${below}`;
  const name = bareName(above);
  if (DAYS_OFF_HEADING.test(fold(name))) {
    // Days off at another time of the year may be for one type or for all.
    const [first] = tokenize(below.slice(0, SHORT));
    const [, month, day] = first?.kind === "date" ? first.values : [];
    return month === 12 || (month === 1 && day === 1) ? `${name}: ${below}` : undefined;
  }
  const isWrapped =
    NAME_WRAP.test(`${above}\n${below.slice(0, SHORT)}`) && mentionsGarbage(name + below);
  return isWrapped && !tokenize(name).some(isCore) ? above + below : undefined;
}

const isPlain = ({ cells, role }: Line): boolean => !cells && (!role || role === "heading");

/** Joins a wrapped name or weekday, a heading such as 年末年始 to its dates, and days off to their exception. */
export function unwrapped(lines: Line[]): Line[] {
  const whole: Line[] = [];
  for (const line of lines) {
    const above = whole.at(-1);
    const text =
      above && isPlain(above) && isPlain(line) && joined(above.text.trim(), line.text.trim());
    if (text) whole[whole.length - 1] = { line: above.line, text };
    else whole.push(line);
  }
  return whole;
}
