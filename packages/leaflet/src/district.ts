// The last step of reading: turns each sheet into a district, when its types are first asked for.
import { deferring } from "./deferred";
import {
  type Entry,
  type Sheet,
  type Unread,
  byName,
  emptySheet,
  isList,
  joinEntries,
  leftOut,
} from "./entry";
import { withLabelsResolved } from "./labelled-names";
import type { District, Leaflet, LeafletContext, Problem, RefusalCode } from "./leaflet";
import { groupBy } from "./lists";
import { nameAndNote, numberedApart } from "./names";
import { withNotesApplied } from "./notes/apply-notes";
import { isLittleUnderstood, listedProblems, withoutEchoes } from "./problem";
import { withPutOutTimes } from "./put-out-by";
import { type Route, routeOf, soundRules } from "./route";

type Workings = Omit<District, "name" | "sample">;

const withSample = deferring<Pick<District, "sample">>({ sample: true });
const withWorkings = deferring<Workings>({
  types: true,
  breaks: true,
  problems: true,
  span: true,
  isWholeYear: true,
  listed: true,
  silentOnHolidays: true,
  isLittleUnderstood: true,
});

/** A household may have two types of one name, and its shared text loses neither. */
function numbered(entries: Entry[]): Entry[] {
  const names = numberedApart(entries.map(({ name }) => name));
  return entries.map((entry, at) => ({ ...entry, name: names[at] ?? entry.name }));
}

/** One entry for each name. Lists of dates are joined, and a second set of rules is a problem. */
function withDistinctNames(sheet: Sheet): Sheet {
  if (sheet.dating === "exact") return { ...sheet, entries: numbered(sheet.entries) };
  const groups =
    sheet.dating === "list"
      ? byName(sheet.entries)
      : [...groupBy(sheet.entries, ({ name }) => name).values()];
  const repeats = groups.flatMap((same) => (same.every(isList) ? [] : same.slice(1)));
  return {
    ...sheet,
    entries: groups.map((same) => joinEntries(same.every(isList) ? same : same.slice(0, 1))),
    problems: [...sheet.problems, ...repeats.map((entry) => leftOut(entry, "repeated_name"))],
  };
}

/** A town's many districts share a few routes, and each route is worked out once. */
function routeFinder(context: LeafletContext): (sheet: Sheet) => Route {
  const routes = new Map<string, Route>();
  return (sheet) => {
    const { name: _name, problems, entries, breaks, closed, ...rest } = sheet;
    const key = JSON.stringify([
      rest,
      entries.map(({ source: _source, ...entry }) => entry),
      breaks.map(({ from, to, source }) => from + to + source.line),
      closed.map(({ source }) => source.line),
      problems.some(({ draft }) => draft),
    ]);
    const route = routes.get(key) ?? routeOf(sheet, context);
    // A problem with a type names the line of its own district.
    const ownLines = new Set(entries.map(({ source }) => source.line));
    if (!route.problems.some(({ line }) => ownLines.has(line))) routes.set(key, route);
    return route;
  };
}

function workingsOf(sheet: Sheet, route: Route): Workings {
  const typeNames = route.types.map(({ name }) => name);
  const withHolidaysInDraft = ({ draft, places: _places, ...problem }: Unread): Problem =>
    !draft
      ? problem
      : { ...problem, draft: { ...draft, skipHolidays: draft.skipHolidays ?? sheet.skipHolidays } };
  const { types, read } = withPutOutTimes(route.types, sheet);
  const unread = sheet.problems.filter((problem) => !read.has(problem));
  const problems = withoutEchoes([...unread, ...route.problems], typeNames);
  const dates = sheet.dating === "calendar" ? sheet.entries.flatMap((entry) => entry.dates) : [];
  return {
    ...route,
    types,
    problems: listedProblems(problems).map(withHolidaysInDraft),
    isLittleUnderstood:
      sheet.isDoubtful || isLittleUnderstood(problems, typeNames.length + dates.length),
  };
}

function sampleOf({ entries }: Sheet): Pick<District, "sample"> {
  const entry = entries.find((own) => !isList(own));
  return { sample: entry && { name: nameAndNote(entry.name, []).name, rules: soundRules(entry) } };
}

/** What was read, as districts. A refusal is one district that has only that problem. */
export function leafletOf(read: Sheet[] | RefusalCode, context: LeafletContext): Leaflet {
  const sheets =
    typeof read === "string"
      ? [{ ...emptySheet("", "list"), problems: [{ line: 1, text: "", code: read }] }]
      : read;
  const findRoute = routeFinder(context);
  const districts = sheets.map((written) =>
    withWorkings(
      withSample({ name: written.name }, () => sampleOf(written)),
      () => {
        const named = withDistinctNames(withLabelsResolved(written));
        const sheet = withNotesApplied(named, context.today);
        return workingsOf(sheet, findRoute(sheet));
      },
    ),
  );
  return { districts };
}
