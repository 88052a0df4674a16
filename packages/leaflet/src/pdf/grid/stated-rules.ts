// The rules that a page states beside its grids check what the grids gave. The grids win, but a rule
// that they do not bear out is shown: many towns print burnable days only as a sentence.
import { type IsoDate, type Kind, kindOf, kindsOf } from "@garbage/recurrence";

import { leftOut } from "../../entry";
import { readRule } from "../../grammar/read-rule";
import type { Problem, Span } from "../../leaflet";
import { readPage } from "../../page/read-page";
import { type Source, problemAt } from "../../problem";
import { datesOfRules } from "../../rules";
import { NOT_COLLECTED, OTHER_EVENT, RULE_PART } from "../wording";

type Grids = { types: Map<string, IsoDate[]>; period: Span; today: IsoDate };

/** A rule may be cut short by a line break, or leave out its months, so either list may hold the other. */
function agree(stated: IsoDate[], read: IsoDate[]): boolean {
  const shared = stated.filter((date) => read.includes(date));
  return shared.length >= 0.7 * Math.min(stated.length, read.length);
}

/** A rule whose name stands elsewhere, as in a key's table, must fit some type. */
function checkBareRule(line: Source, { types, period, today }: Grids): Problem[] {
  // A weekday alone, or a range of them, may be an office's.
  if (
    !/毎|第|・/.test(line.text) ||
    /[~〜～]|から|平日/.test(line.text) ||
    NOT_COLLECTED.test(line.text)
  )
    return [];
  const { rules, problem } = readRule(line.text, { today, period });
  const isShown =
    problem || [...types.values()].some((dates) => agree(datesOfRules(rules, period), dates));
  return isShown ? [] : [problemAt(line, "not_in_calendar")];
}

function checkNamedRules(line: Source, { types, period, today }: Grids): Problem[] {
  const datesOfKinds = (kinds: Kind[]): IsoDate[][] =>
    [...types]
      .filter(([name]) => kindsOf(name).some((kind) => kinds.includes(kind)))
      .map(([, dates]) => dates);
  const problem = problemAt(line, "not_in_calendar");
  const sheets = readPage([{ text: line.text }], today);
  const entries = typeof sheets === "string" ? [] : sheets.flatMap((sheet) => sheet.entries);
  if (entries.length === 0) {
    const isOfAnotherType = datesOfKinds(kindsOf(line.text)).length === 0;
    return isOfAnotherType && !NOT_COLLECTED.test(line.text) ? [problem] : [];
  }
  return entries.flatMap((entry): Problem[] => {
    const { name, rules } = entry;
    const stated = datesOfRules(rules, period);
    const namesakes = datesOfKinds(kindsOf(name));
    if (namesakes.length > 0)
      return namesakes.some((dates) => agree(stated, dates)) ? [] : [problem];
    // 缶・びん in the key may be 資源 in the days.
    const groups = kindOf(name) === "burnable" ? [] : datesOfKinds(["recyclables", "nonBurnable"]);
    if (groups.some((dates) => dates.length > 0.7 * stated.length && agree(stated, dates)))
      return [];
    return [leftOut({ ...entry, source: line }, "not_in_calendar")];
  });
}

export function unmatchedRules(lines: Source[], grids: Grids): Problem[] {
  return lines
    .filter(({ text }) => RULE_PART.test(text) && !OTHER_EVENT.test(text))
    .flatMap((line) =>
      kindOf(line.text) ? checkNamedRules(line, grids) : checkBareRule(line, grids),
    );
}
