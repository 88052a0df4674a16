// Which days a leaflet decides, and where it overrules the household's breaks.
import type { District, Span } from "@garbage/leaflet";
import {
  type IsoDate,
  NO_HOLIDAYS,
  type Rule,
  type Schedule,
  comingNewYear,
  daysFrom,
  isNewYearAnswered,
  needsYearEndCheck,
  nextOccurrences,
  plusDays,
  yearOf,
} from "@garbage/recurrence";

import { type Setting, datesOf, differenceOf } from "./compare";
import type { Incoming } from "./plan";

/**
 * Whether the span applies to every type. A few months of listed dates do not limit other types'
 * rules.
 */
export const isDated = ({ types, isWholeYear, listed }: District): boolean =>
  isWholeYear || listed.length === types.length;

/**
 * The first day that the leaflet decides for this type, if it has one. The user may have `chosen`
 * another, but a type with no rules cannot start before the leaflet does.
 */
export function startOf(
  district: District,
  { type, isListed }: Incoming,
  chosen: IsoDate | undefined,
): IsoDate | undefined {
  const { span } = district;
  if (!span || !(isListed || isDated(district))) return undefined;
  if (nextOccurrences(type, span.from, 1, NO_HOLIDAYS).length === 0) return undefined;
  return chosen && (chosen > span.from || type.rules.length > 0) ? chosen : span.from;
}

/** The last day that the leaflet decides for this type, if it has one. */
export function endOf(district: District, { type, isListed }: Incoming): IsoDate | undefined {
  return isListed || isDated(district) || type.knownUntil ? district.span?.to : undefined;
}

function ruleBegunEarlier(rule: Rule, { from }: Span, start: IsoDate): Rule {
  if (start >= from || (rule.from ?? from) > from) return rule;
  if (rule.kind !== "biweekly") return { ...rule, from: undefined };
  const cycle = 7 * (rule.everyWeeks ?? 2);
  if (daysFrom(from, rule.anchorDate) >= cycle) return rule;
  const turns = Math.max(0, Math.floor(daysFrom(start, rule.anchorDate) / cycle));
  return { ...rule, from: undefined, anchorDate: plusDays(rule.anchorDate, -turns * cycle) };
}

/** Moves the start of the rules that begin with the leaflet back to an earlier `start`. */
export function begunEarlier<T extends Schedule>(type: T, span: Span, start: IsoDate): T {
  const rules = type.rules.map((rule) => ruleBegunEarlier(rule, span, start));
  const anchorOf = (rule?: Rule): IsoDate | undefined =>
    rule?.kind === "biweekly" ? rule.anchorDate : undefined;
  const slips = Object.entries(type.slips ?? {}).map(([from, slip]) => {
    const at = type.rules.findIndex((rule) => anchorOf(rule) === slip.anchorDate);
    return [from, { ...slip, anchorDate: anchorOf(rules[at]) ?? slip.anchorDate }];
  });
  return { ...type, rules, slips: Object.fromEntries(slips) };
}

/**
 * Whether the leaflet says on which days this type is not collected: by a New Year break, or by
 * dates of its own. "Every Monday except 3 May" is silent about the New Year, and so is a list
 * that never misses a day. Neither says that trucks come.
 */
export function tellsDaysOff(
  { breaks, problems }: District,
  { type, isListed }: Incoming,
  span: Span,
): boolean {
  if (problems.some(({ code }) => code === "break_without_dates")) return false;
  const newYears = [comingNewYear(span.from), yearOf(span.to)];
  return (
    newYears.some((year) => isNewYearAnswered({ breaks }, year)) ||
    (type.skippedDates ?? []).some((date) => isListed || needsYearEndCheck(type, date))
  );
}

/** The dates on which the leaflet collects the type, but the household's breaks would cancel it. */
export function datesInOwnBreaks(
  type: Schedule,
  { from, to }: Span,
  byLeaflet: Setting,
  byHousehold: Setting,
): IsoDate[] {
  return differenceOf(datesOf(type, from, to, byLeaflet), datesOf(type, from, to, byHousehold))
    .lost;
}
