import {
  type Break,
  type IsoDate,
  type Language,
  PHRASES,
  type Rule,
  isYearly,
  plainDaysOf,
  summarize,
} from "@garbage/recurrence";

import type { LeafletType } from "../leaflet";
import { ascending, groupBy } from "../lists";
import { BULLET, WORDING, quoted } from "./wording";

function ruleText({ from, until, ...pattern }: Rule, language: Language): string {
  const say = PHRASES[language];
  const words = WORDING[language];
  const limits = [
    ...(pattern.kind === "biweekly" ? [words.anchor(say.date(pattern.anchorDate, true))] : []),
    ...(from ? [say.from(say.date(from, true))] : []),
    ...(until ? [say.until(say.date(until, true))] : []),
  ];
  return (
    summarize([pattern], language) +
    (limits.length > 0 ? words.aside(limits.join(words.comma)) : "")
  );
}

/** 1st Mon and 2nd Tue are said apart, so each needs the rule's limits after it. */
function spokenParts(rule: Rule): Rule[] {
  if (rule.kind !== "nthWeekday") return [rule];
  const byWeekday = groupBy(rule.nthPairs, ({ weekday }) => weekday);
  const byWeeks = groupBy(byWeekday.values(), (pairs) => ascending(pairs.map(({ n }) => n)).join());
  return [...byWeeks.values()].map((pairs) => ({ ...rule, nthPairs: pairs.flat() }));
}

function typeLines(type: LeafletType, language: Language): string[] {
  const { name, note, putOutBy, skipHolidays, knownUntil } = type;
  const { rules, addedDates, skippedDates } = plainDaysOf(type);
  const words = WORDING[language];
  const list = (dates: IsoDate[]): string =>
    dates.map((date) => PHRASES[language].date(date, true)).join(words.comma);
  const days =
    rules.length > 0
      ? rules
          .flatMap(spokenParts)
          .map((rule) => ruleText(rule, language))
          .join(words.rules)
      : list(addedDates);
  const details = [
    ...(skipHolidays ? [words.skipsHolidays] : []),
    ...(rules.length > 0 && addedDates.length > 0
      ? [words.added + words.colon + list(addedDates)]
      : []),
    ...(skippedDates.length > 0 ? [words.skipped + words.colon + list(skippedDates)] : []),
    ...(knownUntil ? [words.knownUntil + words.colon + list([knownUntil])] : []),
    ...(putOutBy ? [words.putOutBy + words.colon + putOutBy] : []),
    ...(note?.split("\n") ?? []).map((line) => words.note + words.colon + quoted(line)),
  ];
  return [`${BULLET} ${quoted(name)}${words.colon}${days}`, ...details.map((line) => `  ${line}`)];
}

function breakLine({ from, to }: Break, language: Language): string {
  const say = PHRASES[language];
  const words = WORDING[language];
  const [first = "", last = ""] = [from, to].map((end) =>
    isYearly(end) ? say.date(`2000-${end}`, false) : say.date(end, true),
  );
  const days = from === to ? first : say.between(first, last);
  return words.breaks + words.colon + (isYearly(from) ? words.yearly(days) : days);
}

/** The whole schedule as text for a person, which `readLeaflet` reads back to the same names and dates. */
export function writeLeaflet(
  types: readonly LeafletType[],
  breaks: readonly Break[],
  language: Language,
): string {
  const paragraphs = [
    [WORDING[language].title],
    types.flatMap((type) => typeLines(type, language)),
    breaks.map((period) => breakLine(period, language)),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
