// Works out the types and breaks that can be saved. Districts with the same days share one route.
import {
  LIMITS,
  type Rule,
  type Schedule,
  TYPE_COLORS,
  breakSchema,
  garbageTypeSchema,
  ruleSchema,
} from "@garbage/recurrence";

import { type Entry, type Sheet, isList, leftOut } from "./entry";
import type { District, LeafletContext } from "./leaflet";
import { range } from "./lists";
import { nameAndNote, shortNames } from "./names";
import { fromDates } from "./patterns/from-dates";
import { problemAt } from "./problem";
import { mergeRules, weekdaysOfRule } from "./rules";
import { fitted, withMoves, writtenSchedule } from "./schedule";
import { isShort, knownUntilOf, opensAYear, spanOf } from "./span";

/** Its `problems` are only those that working it out has shown. */
export type Route = Omit<District, "name" | "sample" | "isLittleUnderstood">;

/** More lists than this are no district's types, and are not worth a search for patterns. */
const MOST_LISTS = 100;

function addStatedBreaks(route: Route, { breaks, closed, entries }: Sheet): void {
  const distinct = new Map(breaks.map((period) => [`${period.from} ${period.to}`, period]));
  for (const { source, ...period } of distinct.values()) {
    const isValid = breakSchema.safeParse(period).success;
    if (isValid && route.breaks.length < LIMITS.breaksPerHousehold) route.breaks.push(period);
    else route.problems.push(problemAt(source, isValid ? "too_many_breaks" : "invalid_date"));
  }
  // No break can say "never on Sundays", which matters only if a rule may land on one.
  const busy = new Set(
    entries
      .flatMap(({ rules }) => rules)
      .flatMap((rule) => (rule.kind === "monthlyDate" ? range(0, 6) : weekdaysOfRule(rule))),
  );
  for (const { weekdays, source } of closed) {
    if (weekdays.some((day) => busy.has(day)))
      route.problems.push(problemAt(source, "unsupported"));
  }
}

/** Each entry's schedule, with a pattern in place of a list that follows one. */
function schedulesOf(sheet: Sheet, route: Route, context: LeafletContext): Schedule[] {
  const schedules = new Map(sheet.entries.map((entry) => [entry, writtenSchedule(entry, sheet)]));
  const span = spanOf(sheet);
  const lists = sheet.entries.filter(isList);
  if (!span || lists.length > MOST_LISTS) return [...schedules.values()];

  const areAllLists = lists.length === sheet.entries.length;
  // A few dates beside rules do not say where the input ends.
  if (areAllLists || !isShort(span)) route.span = span;
  route.isWholeYear = !isShort(span) && (sheet.period !== undefined || opensAYear(span));

  const dates = lists.map((entry) => schedules.get(entry)?.addedDates ?? []);
  const areAllTypes = areAllLists && sheet.problems.every(({ draft }) => !draft);
  const found = fromDates(dates, span, route.breaks, areAllTypes, context);
  // Lists for part of a year may be a season, whatever year the title names.
  const listedSpan = spanOf({ ...sheet, period: undefined }) ?? span;
  const isSeason = isShort(listedSpan) && (sheet.dating === "list" || !areAllLists);
  const ended = (rule: Rule): Rule => (isSeason ? { ...rule, until: rule.until ?? span.to } : rule);
  for (const [at, entry] of lists.entries()) {
    const schedule = found.schedules[at];
    if (schedule) schedules.set(entry, { ...schedule, rules: schedule.rules.map(ended) });
  }
  route.breaks = found.breaks;
  return [...schedules.values()];
}

function addTypes(route: Route, sheet: Sheet, context: LeafletContext): void {
  const schedules = schedulesOf(sheet, route, context);
  const names = shortNames(sheet.entries.map(({ name }) => name));
  const lastKnown = knownUntilOf(sheet);
  const isDated = Boolean(route.span ?? sheet.period) || sheet.dating === "calendar";

  for (const [at, entry] of sheet.entries.entries()) {
    const [whole, loss] = fitted(schedules[at] as Schedule, context);
    const {
      addedDates = [],
      skippedDates = [],
      movedDates = {},
      ...rest
    } = withMoves(whole, entry);
    const knownUntil =
      whole.knownUntil ?? entry.knownUntil ?? (isDated || isList(entry) ? lastKnown : undefined);
    const { data } = garbageTypeSchema.safeParse({
      ...nameAndNote(entry.name, entry.notes, names[at]),
      color: TYPE_COLORS[0],
      ...(entry.putOutBy ? { putOutBy: entry.putOutBy } : {}),
      ...rest,
      ...(addedDates.length > 0 ? { addedDates } : {}),
      ...(skippedDates.length > 0 ? { skippedDates } : {}),
      ...(Object.keys(movedDates).length > 0 ? { movedDates } : {}),
      ...(knownUntil && knownUntil <= LIMITS.latestAnchor ? { knownUntil } : {}),
    });
    if (!data) {
      // Such as the 31st in June only, or a period that ends before it starts.
      route.problems.push(leftOut({ ...entry, rules: soundRules(entry) }, "contradiction"));
      continue;
    }
    const { color: _color, ...type } = data;
    if (isList(entry)) route.listed.push(route.types.length);
    else if (sheet.dating === "list" && (entry.skipHolidays ?? sheet.skipHolidays) === undefined)
      route.silentOnHolidays.push(route.types.length);
    route.types.push(type);
    if (loss) route.problems.push(problemAt(entry.source, loss));
  }
}

export const soundRules = ({ rules }: Entry): Rule[] =>
  mergeRules(rules).flatMap((rule) => ruleSchema.safeParse(rule).data ?? []);

/** Takes a sheet whose entries have different names. */
export function routeOf(sheet: Sheet, context: LeafletContext): Route {
  const route: Route = {
    types: [],
    breaks: [],
    problems: [],
    isWholeYear: false,
    listed: [],
    silentOnHolidays: [],
  };
  addStatedBreaks(route, sheet);
  addTypes(route, sheet, context);
  return route;
}
