// The rules that a page states beside its grids check what the grids gave. The grids win, but a rule
// that they do not bear out is shown: many towns print burnable days only as a sentence.
import { type IsoDate, type Rule, kindOf, kindsOf } from "@garbage/recurrence";

import { readRule } from "../../grammar/read-rule";
import type { Problem, Span } from "../../leaflet";
import { shortName } from "../../names";
import { readPage } from "../../page/read-page";
import { type Source, problemAt } from "../../problem";
import { datesOfRules } from "../../rules";
import { NOT_COLLECTED, OTHER_EVENT, RULE_PART, isTypeName } from "../wording";

type StatedRule = { name: string; rules: Rule[] };

/** Opening hours, and the range of weekdays that they come with. */
const HOURS = /[~〜～]|から|平日/;

function rulesIn(text: string, period: Span, today: IsoDate): StatedRule[] {
  if (!RULE_PART.test(text) || [OTHER_EVENT, HOURS].some((words) => words.test(text))) return [];
  if (kindOf(text)) {
    const sheets = readPage([{ text }], today);
    return typeof sheets === "string"
      ? []
      : sheets.flatMap(({ entries }) => entries).filter(({ name }) => isTypeName(name));
  }
  // A weekday alone may be an office's.
  if (!/毎|第|・/.test(text)) return [];
  const { rules, problem } = readRule(text, { today, period });
  return problem || NOT_COLLECTED.test(text) ? [] : [{ name: "", rules }];
}

/** A key's rule may be cut short by a line break, or leave out its months, so either may hold the other. */
function agree(stated: IsoDate[], read: IsoDate[]): boolean {
  const shared = stated.filter((date) => read.includes(date));
  return shared.length >= 0.7 * Math.min(stated.length, read.length);
}

export function unmatchedRules(
  lines: Source[],
  types: Map<string, IsoDate[]>,
  period: Span,
  today: IsoDate,
): Problem[] {
  return lines.flatMap((line) =>
    rulesIn(line.text, period, today).flatMap(({ name, rules }): Problem[] => {
      const dates = datesOfRules(rules, period);
      const kinds = kindsOf(name);
      const namesakes = [...types].filter(([own]) =>
        kindsOf(own).some((kind) => kinds.includes(kind)),
      );
      // 缶・びん in the key may be 資源 in the days, but burnable garbage goes by no other name.
      const candidates = kinds.includes("burnable") ? namesakes : [...types];
      if (candidates.some(([, own]) => agree(dates, own))) return [];
      const problem = problemAt(line, "not_in_calendar");
      return name && namesakes.length === 0
        ? [{ ...problem, draft: { name: shortName(name), rules, skipHolidays: false } }]
        : [problem];
    }),
  );
}
