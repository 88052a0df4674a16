// The rules and slips of a schedule that follows one pattern up to a day, and another from it on.
import {
  type IsoDate,
  LIMITS,
  type Rule,
  type Schedule,
  type Slip,
  firstDateOf,
  isListedOn,
  plusDays,
  weekdayOf,
} from "@garbage/recurrence";

import { type Setting, isSameFrom } from "./compare";

/** A rule with its own slips, earliest first. */
type Pattern = { rule: Rule; slips: [from: IsoDate, slip: Slip][] };

const scheduleOf = ({ rule, slips }: Pattern): Schedule => ({
  rules: [rule],
  slips: Object.fromEntries(slips),
  skipHolidays: false,
});

function patternsOf({ rules, slips = {} }: Schedule): Pattern[] {
  const all = Object.entries(slips).sort(([a], [b]) => (a < b ? -1 : 1));
  return rules.map((rule) => ({
    rule,
    slips: all.filter(
      ([from, { anchorDate }]) =>
        rule.kind === "biweekly" &&
        rule.anchorDate === anchorDate &&
        !isListedOn(scheduleOf({ rule, slips: [] }), from),
    ),
  }));
}

/** A slip names its rule by the anchor date. */
function withSlips(rule: Rule, slips: Pattern["slips"]): Pattern {
  if (rule.kind !== "biweekly") return { rule, slips: [] };
  const { anchorDate } = rule;
  return { rule, slips: slips.map(([from, slip]) => [from, { ...slip, anchorDate }]) };
}

const slipsBefore = ({ slips }: Pattern, start: IsoDate): Pattern["slips"] =>
  slips.filter(([from, { to }]) => from < start && to < start);

const slipsFrom = ({ slips }: Pattern, start: IsoDate): Pattern["slips"] =>
  slips.filter(([from, { to }]) => from >= start && to >= start);

const startsBefore = (rule: Rule, date: IsoDate): boolean =>
  (firstDateOf(rule, LIMITS.earliestAnchor) ?? date) < date;

/** A cycle that slipped before `start` goes on from where it last slipped to. */
function partFrom(pattern: Pattern, start: IsoDate): Pattern[] {
  const later = slipsFrom(pattern, start);
  const restart = pattern.slips.filter((slip) => !later.includes(slip)).at(-1)?.[1].to;
  const rule: Rule =
    restart && pattern.rule.kind === "biweekly"
      ? { ...pattern.rule, anchorDate: restart, weekdays: [weekdayOf(restart)] }
      : pattern.rule;
  if (!firstDateOf(rule, start)) return [];
  return [withSlips(startsBefore(rule, start) ? { ...rule, from: start } : rule, later)];
}

function partBefore(pattern: Pattern, start: IsoDate): Pattern[] {
  const { rule } = pattern;
  if (!startsBefore(rule, start)) return [];
  const ended = rule.until && rule.until < start ? rule : { ...rule, until: plusDays(start, -1) };
  return [{ rule: ended, slips: slipsBefore(pattern, start) }];
}

/** Puts each rule that takes over right after the one that it ends, as `takesOver` requires. */
function inTakeOverOrder(rules: Rule[]): Rule[] {
  const ordered: Rule[] = [];
  for (const rule of rules) {
    const eve = rule.takesOver && rule.from && plusDays(rule.from, -1);
    const ended = ordered.findLastIndex(
      ({ until }, at) => eve && until === eve && !ordered[at + 1]?.takesOver,
    );
    ordered.splice(ended < 0 ? ordered.length : ended + 1, 0, rule);
  }
  return ordered;
}

/** A rule that the new schedule repeats stays in one piece, and takes on the new slips. */
export function rulesAcross(
  old: Schedule,
  next: Schedule,
  start: IsoDate,
  setting: Setting,
): Pick<Schedule, "rules" | "slips"> {
  const noBreaks = { ...setting, breaks: [] };
  const ending = new Set(patternsOf(old));
  const going = patternsOf(next)
    .flatMap((pattern) => partFrom(pattern, start))
    .map((pattern) => {
      for (const earlier of ending) {
        const whole = withSlips(earlier.rule, [...slipsBefore(earlier, start), ...pattern.slips]);
        if (!isSameFrom(start, scheduleOf(whole), scheduleOf(pattern), noBreaks)) continue;
        ending.delete(earlier);
        return whole;
      }
      return pattern;
    });
  const all = [...[...ending].flatMap((pattern) => partBefore(pattern, start)), ...going];
  return {
    rules: inTakeOverOrder(all.map(({ rule }) => rule)),
    slips: Object.fromEntries(all.flatMap(({ slips }) => slips)),
  };
}
