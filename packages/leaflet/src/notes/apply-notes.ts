// Applies a note that stands apart from the type it is about: ※缶は第5週を除く below a table. A type
// whose days a note changes in a way that cannot be read becomes a draft.
import type { IsoDate } from "@garbage/recurrence";

import { type Entry, type Sheet, type Unread, isList, leftOut } from "../entry";
import { mentionsGarbage, namesOneKind } from "../evidence";
import type { DateContext } from "../grammar/date-context";
import { readRule } from "../grammar/read-rule";
import { fold } from "../grammar/tokenize";
import type { ProblemCode } from "../leaflet";
import { unique } from "../lists";
import { tidy } from "../names";
import { changeIn } from "./changes";
import { type Subject, listedIn, markedFor, namedIn, placedAt } from "./subject";
import { changesDays, collectedOnHolidays, givesDays } from "./wording";

/** The types that a note is about, each with what it becomes, or undefined if that is unclear. */
type Outcome = Map<Entry, Entry | undefined>;

/** What a line is reported as when it names a type and gives no whole rule. */
const HALF_RULES: ProblemCode[] = [
  "unreadable",
  "no_rule",
  "needs_weekday",
  "needs_start_date",
  "other_text",
];
/** Each note is compared with every type. Past these limits, notes are only reported. */
const MOST_NOTES = 50;
const MOST_TYPES = 100;

const MARK = /^(?:(※\d+)[ :]|(※) ?|\* ?|備考 )/;
const LESS_THAN_WEEKLY = /隔週|交互|月に?[12]回/;
const WHEN = /^(?:令和)?[\d年]+月(?:\d+日(?:\(.\))?)?(?:から|より|以降)|^\d+月(?:は|のみ)/;

const placesOf = (district: string): string[] =>
  fold(district)
    .split(/[ 、,]/)
    .filter((place) => place.length > 1);

/** Marks the notes that `districts` share, with those of their places that each note names. */
export function withPlacesNoted(shared: Sheet, districts: Sheet[]): Sheet {
  if (districts.length < 2) return shared;
  const notes = new Set(
    shared.problems.filter(({ text }) => changesDays(fold(text))).slice(0, MOST_NOTES),
  );
  const places = notes.size > 0 ? unique(districts.flatMap(({ name }) => placesOf(name))) : [];
  const problems = shared.problems.map((problem) => {
    const words = fold(problem.text);
    return {
      ...problem,
      places: notes.has(problem) ? places.filter((place) => words.includes(place)) : [],
    };
  });
  return { ...shared, problems };
}

function holidayOutcome(words: string, entries: Entry[]): Outcome | undefined {
  const list = collectedOnHolidays(words);
  if (!list || !mentionsGarbage(list)) return undefined;
  const { about, isSure } = listedIn(list, entries);
  const changed = (entry: Entry): Entry | undefined => {
    const skipHolidays = !about.includes(entry);
    const isUnclear =
      entry.skipHolidays === undefined
        ? skipHolidays && !isSure
        : entry.skipHolidays !== skipHolidays;
    return isUnclear ? undefined : { ...entry, skipHolidays };
  };
  return new Map(entries.filter((entry) => !isList(entry)).map((entry) => [entry, changed(entry)]));
}

/** Of the notes that name no type, only those that give other days for some time can be placed. */
function unnamedSubject(
  words: string,
  { line, text }: Unread,
  entries: Entry[],
  context: DateContext,
): Subject | undefined {
  const isNote = givesDays(words) || (text.startsWith("※") && /変[更わ]/.test(words));
  if (!WHEN.test(words) || !isNote || namesOneKind(words)) return undefined;
  const days = words.replace(WHEN, "").replace(/^[は、 ]+|[にへと](?:変|なり).*/g, "");
  return { ...placedAt(line, readRule(days, context).rules, entries), words };
}

function outcomeOf(
  note: Unread & { isChange: boolean },
  district: string,
  entries: Entry[],
  context: DateContext,
): Outcome | undefined {
  const { places, code, isChange } = note;
  const place = places?.find((own) => placesOf(district).includes(own));
  if (places?.length && !place) return undefined;
  const line = fold(tidy(note.text));
  const [opening = "", numbered, bare] = MARK.exec(line) ?? [];
  const said = line.slice(opening.length);
  const words =
    place && said.startsWith(place)
      ? said.slice(place.length).replace(/^(?:地区)?(?:の|では?|は)、?/, "")
      : said;

  const onHolidays = holidayOutcome(words, entries);
  if (onHolidays) return onHolidays;

  // Days off that were found ambiguous may be those of a plant, under whose heading they stand.
  const isHalfRule =
    code === "ambiguous" ? /のみ|だけ|交互/.test(words) : HALF_RULES.includes(code);
  const mayBeNote = numbered || isChange || (isHalfRule && /[は:]|^第5/.test(words));
  if (!mayBeNote || code === "repeated_name" || code === "uneven_row") return undefined;
  const mark = numbered ?? bare;
  const subject =
    (mark ? markedFor(mark, words, entries) : undefined) ??
    namedIn(words, entries) ??
    unnamedSubject(words, note, entries, context);
  if (!subject) return undefined;

  const areOwn = !places || Boolean(place ?? numbered);
  const change = subject.isSure ? changeIn(subject.words, context, areOwn) : undefined;
  const isRarer = subject.isSure && LESS_THAN_WEEKLY.test(words);
  const outcome: Outcome = new Map();
  for (const entry of subject.about) {
    const changed = change?.(entry);
    const isWrong = entry.rules.some(({ kind }) => isChange || (isRarer && kind === "weekly"));
    if (change || isWrong) outcome.set(entry, changed);
  }
  return outcome;
}

export function withNotesApplied(sheet: Sheet, today: IsoDate): Sheet {
  if (sheet.dating !== "list" || sheet.entries.length > MOST_TYPES) return sheet;
  const context = { today, period: sheet.period };
  let { entries } = sheet;
  let examined = 0;
  const problems = sheet.problems.flatMap((note): Unread[] => {
    if (examined === MOST_NOTES) return [note];
    const isChange = changesDays(fold(tidy(note.text)));
    const outcome = outcomeOf({ ...note, isChange }, sheet.name, entries, context);
    if (isChange || outcome?.size) examined += 1;
    if (!outcome?.size) return [note];
    const unclear = entries.filter((entry) => outcome.has(entry) && !outcome.get(entry));
    entries = entries
      .filter((entry) => !unclear.includes(entry))
      .map((entry) => outcome.get(entry) ?? entry);
    return unclear.map((entry) => {
      const source = { line: entry.source.line, text: `${entry.source.text} ${note.text}` };
      return leftOut({ ...entry, source }, "ambiguous");
    });
  });
  return { ...sheet, entries, problems };
}
