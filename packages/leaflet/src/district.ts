import {
  type IsoDate,
  LIMITS,
  type Rule,
  type Schedule,
  TYPE_COLORS,
  breakSchema,
  daysFrom,
  garbageTypeSchema,
  occurrencesBetween,
  ruleSchema,
} from "@garbage/recurrence";

import type { Entry, Sheet } from "./entry";
import { yearFrom } from "./grammar/date-context";
import type { District, Leaflet, LeafletContext, ProblemCode, RefusalCode } from "./leaflet";
import { range, sorted, unique } from "./lists";
import { nameAndNote, shortName } from "./names";
import { fromDates } from "./patterns/from-dates";
import { problemAt } from "./problem";
import { datesOfRules, mergeRules, weekdaysOfRule } from "./rules";
import { opensAYear, spanOf } from "./span";

/** A list that covers less may be a season, so its pattern ends with it. */
const NEARLY_A_YEAR = 300;

const isList = ({ rules }: Entry): boolean => rules.length === 0;

/** The entry as it was written. A day that is both listed and off is off. */
function writtenSchedule(entry: Entry, sheet: Sheet): Schedule {
  const { rules, dates, daysOff, skipHolidays = sheet.skipHolidays ?? false } = entry;
  const singles = new Set(daysOff.filter(({ from, to }) => from === to).map(({ from }) => from));
  const ranges = daysOff.filter(({ from, to }) => from < to);
  const isOff = (date: IsoDate): boolean =>
    singles.has(date) || ranges.some(({ from, to }) => from <= date && date <= to);
  const merged = mergeRules(rules);
  return {
    rules: merged,
    skipHolidays,
    addedDates: sorted(dates.filter((date) => !isOff(date))),
    skippedDates: sorted([
      ...(rules.length > 0 ? singles : []),
      ...ranges.flatMap((days) => datesOfRules(merged, days)),
    ]),
  };
}

/** The schedule within what a type can hold, and what that cost. */
function fitted(schedule: Schedule, { today, holidays }: LeafletContext): [Schedule, ProblemCode?] {
  const { rules, addedDates = [], skippedDates = [] } = schedule;
  const coming = (dates: IsoDate[]): IsoDate[] =>
    dates.length > LIMITS.datesPerList ? dates.filter((date) => date >= today) : dates;
  const [added, skipped] = [coming(addedDates), coming(skippedDates)];
  if (rules.length > LIMITS.rulesPerType || skipped.length > LIMITS.datesPerList) {
    const { from, to } = yearFrom(today);
    const listed = occurrencesBetween(schedule, from, to, holidays);
    return [{ rules: [], skipHolidays: false, addedDates: listed }, "listed_for_a_year"];
  }
  const kept = {
    ...schedule,
    addedDates: added.slice(0, LIMITS.datesPerList),
    skippedDates: skipped,
  };
  return added.length > LIMITS.datesPerList ? [kept, "too_many_dates"] : [kept];
}

function addType(
  district: District,
  entry: Entry,
  schedule: Schedule,
  context: LeafletContext,
): void {
  const [{ rules, skipHolidays, slips, addedDates = [], skippedDates = [] }, loss] = fitted(
    schedule,
    context,
  );
  const { data } = garbageTypeSchema.safeParse({
    ...nameAndNote(entry.name, unique(entry.notes)),
    color: TYPE_COLORS[0],
    rules,
    skipHolidays,
    ...(slips && { slips }),
    ...(addedDates.length > 0 ? { addedDates } : {}),
    ...(skippedDates.length > 0 ? { skippedDates } : {}),
  });
  if (!data) {
    // Such as the 31st in June only, or a period that ends before it starts.
    const sound = rules.filter((rule) => ruleSchema.safeParse(rule).success);
    const draft = { name: shortName(entry.name), rules: sound, skipHolidays };
    district.problems.push({ ...problemAt(entry.source, "contradiction"), draft });
    return;
  }
  const { color: _color, ...type } = data;
  if (isList(entry)) district.listed.push(district.types.length);
  district.types.push(type);
  if (loss) district.problems.push(problemAt(entry.source, loss));
}

function addStatedBreaks(district: District, { breaks, closed, entries }: Sheet): void {
  const distinct = new Map(breaks.map((period) => [`${period.from} ${period.to}`, period]));
  for (const { source, ...period } of distinct.values()) {
    const isValid = breakSchema.safeParse(period).success;
    if (isValid && district.breaks.length < LIMITS.breaksPerHousehold) district.breaks.push(period);
    else district.problems.push(problemAt(source, isValid ? "too_many_breaks" : "invalid_date"));
  }
  // No break can say "never on Sundays", which matters only if a rule may land on one.
  const busy = new Set(
    entries
      .flatMap(({ rules }) => rules)
      .flatMap((rule) => (rule.kind === "monthlyDate" ? range(0, 6) : weekdaysOfRule(rule))),
  );
  for (const { weekdays, source } of closed) {
    if (weekdays.some((day) => busy.has(day)))
      district.problems.push(problemAt(source, "unsupported"));
  }
}

/** Turns what was read into types and breaks that can be saved. */
function districtOf(sheet: Sheet, context: LeafletContext): District {
  const district: District = {
    name: sheet.name,
    types: [],
    breaks: [],
    problems: [],
    isWholeYear: false,
    listed: [],
  };
  addStatedBreaks(district, sheet);
  const schedules = new Map(sheet.entries.map((entry) => [entry, writtenSchedule(entry, sheet)]));

  const span = spanOf(sheet);
  if (span) {
    const lists = sheet.entries.filter(isList);
    const areAllLists = lists.length === sheet.entries.length;
    const isShort = daysFrom(span.from, span.to) < NEARLY_A_YEAR;
    // A few dates beside rules do not say where the input ends.
    if (areAllLists || !isShort) district.span = span;
    district.isWholeYear = !isShort && (sheet.period !== undefined || opensAYear(span));

    const dates = lists.map((entry) => schedules.get(entry)?.addedDates ?? []);
    const areAllTypes = areAllLists && sheet.problems.every(({ draft }) => !draft);
    const found = fromDates(dates, span, district.breaks, areAllTypes, context);
    const isSeason = isShort && (sheet.dating === "list" || !areAllLists);
    const ended = (rule: Rule): Rule =>
      isSeason ? { ...rule, until: rule.until ?? span.to } : rule;
    for (const [at, entry] of lists.entries()) {
      const schedule = found.schedules[at];
      if (schedule) schedules.set(entry, { ...schedule, rules: schedule.rules.map(ended) });
    }
    district.breaks = found.breaks;
  }
  for (const [entry, schedule] of schedules) addType(district, entry, schedule, context);
  return district;
}

/** A town's many districts share a few routes, and each route is worked out once. */
function districtsOf(sheets: Sheet[], context: LeafletContext): District[] {
  const routes = new Map<string, District>();
  return sheets.map((sheet) => {
    const { name, problems, entries, ...rest } = sheet;
    const route = JSON.stringify([
      rest,
      entries.map(({ source: _source, ...entry }) => entry),
      problems.some(({ draft }) => draft),
    ]);
    const district = routes.get(route) ?? districtOf(sheet, context);
    // A problem names the line of its own district.
    if (district.problems.length === 0) routes.set(route, district);
    const all = [...problems, ...district.problems].sort((a, b) => a.line - b.line);
    return { ...district, name, problems: all };
  });
}

/** What was read, as districts. A refusal is one district that has only that problem. */
export function leafletOf(sheets: Sheet[] | RefusalCode, context: LeafletContext): Leaflet {
  if (typeof sheets !== "string") return { districts: districtsOf(sheets, context) };
  const problems = [{ line: 1, text: "", code: sheets }];
  return {
    districts: [{ name: "", types: [], breaks: [], problems, isWholeYear: false, listed: [] }],
  };
}
