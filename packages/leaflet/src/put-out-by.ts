// Gives a district's types the "Put out by" times that stand beside them or on a line of their own.
import { kindsOf } from "@garbage/recurrence";

import type { Sheet } from "./entry";
import { speaksOfDays } from "./evidence";
import { deadlinesIn, isOnlyDeadline } from "./grammar/deadline";
import { fold } from "./grammar/tokenize";
import type { LeafletType, Problem } from "./leaflet";
import { unique } from "./lists";

const PUTS_OUT = /出[しすせ]|[排搬]出|\b(?:put|take|set|place|leave|be)\b[a-z ]{0,30} out\b/;
/** Garbage as such, and not the end of a name like 燃やすごみ. */
const ALL_GARBAGE = /(?:^|[^ぁ-ヺー一-龠]|[とやの]|家庭)(?:ごみ|ゴミ)/;

/** Each is compared with every type, so a text with more only has them reported. */
const MOST_TIMED_LINES = 50;

/** A line of the leaflet that gives a time. Without `names`, it speaks of all garbage. */
type Statement = { line: Problem; times: string[]; names?: string[] };

/** Undefined if the text names no garbage in particular. */
function namedIn(text: string, types: LeafletType[]): string[] | undefined {
  if (ALL_GARBAGE.test(text)) return undefined;
  const names = types.map(({ name }) => name);
  const kinds = kindsOf(text);
  const named = names.filter(
    (name) => fold(text).includes(fold(name)) || kindsOf(name).some((kind) => kinds.includes(kind)),
  );
  return named.length + kinds.length > 0 ? named : undefined;
}

function statementsOf(
  { name: district, problems, entries }: Sheet,
  types: LeafletType[],
): Statement[] {
  const timed = problems.flatMap((line) => {
    const times = deadlinesIn(line.text);
    return times.length > 0 ? { line, times } : [];
  });
  if (timed.length > MOST_TIMED_LINES) return [];
  const bare = timed.filter(({ line }) => isOnlyDeadline(line.text));
  const nameAt = new Map(entries.map(({ source, name }) => [source.line, name]));
  const lastLine = entries.at(-1)?.source.line ?? 0;

  const underTypes = bare.map((statement): Statement => {
    const { line } = statement.line;
    const above = nameAt.get(line - 1);
    // One time below the whole list is for all of it.
    const isFootnote = bare.length === 1 && line > lastLine;
    return above === undefined || isFootnote ? statement : { ...statement, names: [above] };
  });
  const sentences = timed.filter(({ line }) => PUTS_OUT.test(fold(line.text)));
  // Between tables of districts, a sentence may as well belong to the table below it.
  const typeAbove = ({ line }: Problem): string | undefined =>
    district
      ? nameAt.get(line - 1)
      : entries.filter(({ source }) => source.line < line).at(-1)?.name;
  // If one sentence stands between two types, each that names no garbage is for the type above it.
  const areAmongTypes = sentences.some(({ line }) => line.line < lastLine && typeAbove(line));
  const placed = sentences.map(({ line, times }): Statement => {
    const above = areAmongTypes && !ALL_GARBAGE.test(line.text) && typeAbove(line);
    return { line, times, names: namedIn(line.text, types) ?? (above ? [above] : undefined) };
  });
  return [...underTypes, ...placed];
}

/**
 * A type's own time beats the one for all garbage, and a type that is given two has none. `read` are
 * the lines that said nothing else.
 */
export function withPutOutTimes(
  types: LeafletType[],
  sheet: Sheet,
): { types: LeafletType[]; read: Set<Problem> } {
  // The app's own text has a line for the time, so a note there is only a note.
  if (sheet.dating === "exact") return { types, read: new Set() };
  const statements = statementsOf(sheet, types);
  const general = statements.filter(({ names }) => !names);
  // "Recyclables by 7:00" may mean any of the types, so it puts the time for all in doubt.
  const unplaced = statements.filter(({ names }) => names?.length === 0);
  const forAll = general.length > 0 ? [...general, ...unplaced] : [];

  const read = new Set<Problem>();
  const timed = types.map((type) => {
    const noted = deadlinesIn(type.note ?? "");
    const own = statements.filter(({ names }) => names?.includes(type.name));
    const sources = own.length + noted.length > 0 ? own : forAll;
    const [putOutBy, rival] = unique([...noted, ...sources.flatMap(({ times }) => times)]);
    if (!putOutBy || rival) return type;
    for (const { line } of sources) {
      const saysMore = /。./.test(line.text) || speaksOfDays(line.text);
      if (line.code === "other_text" && !saysMore) read.add(line);
    }
    const { note = "", ...rest } = type;
    return { ...(noted.length > 0 && isOnlyDeadline(note) ? rest : type), putOutBy };
  });
  return { types: timed, read };
}
