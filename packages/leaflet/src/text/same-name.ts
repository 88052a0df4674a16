// One name on several lines may be one type, two types, or the same type in two districts.
import { type Entry, type Sheet, joinEntries, leftOut } from "../entry";
import { isGarbageName } from "../evidence";
import { has } from "../grammar/shape";
import { fold, tokenize } from "../grammar/tokenize";
import { groupBy, unique } from "../lists";
import { nameKey } from "../names";
import { changesDays } from "../notes/wording";
import { weekdaysOfRule } from "../rules";
import { ADVICE, EVERYWHERE, SENTENCE } from "../vocabulary";
import type { Block } from "./block";

export type Mention = { entry: Entry; block: Block };

/** Whether words beside a rule may say what, or whom, it is for: 金属 or 北部. */
export const isLabel = (note: string): boolean =>
  !ADVICE.test(fold(note)) && !EVERYWHERE.test(note) && !has(tokenize(note), "time");

const labelOf = ({ entry }: Mention): string => entry.notes.filter(isLabel).join("、");

const daysOf = ({ entry }: Mention): string => JSON.stringify(entry.rules);

/** 月・木 or 第1・3水 is all of a type's days, where 月 may be one of them. */
const isWhole = ({ entry, block }: Mention): boolean =>
  !block.lines[0]?.isNameLast &&
  entry.rules.every(({ months, from, until }) => !months && !from && !until) &&
  entry.rules.flatMap(weekdaysOfRule).length > 1;

/** Beside days for all the year, those from a date, or those in a note, may replace them. */
function mayReplace(own: Mention, first: Mention): boolean {
  const { rules, source } = own.entry;
  const isAllYear = first.entry.rules.every(
    ({ months, from, until }) => !months && !from && !until,
  );
  if (!isAllYear || rules.length === 0 || daysOf(own) === daysOf(first)) return false;
  const isNote = source.text.startsWith("※") || SENTENCE.test(source.text);
  return (
    rules.some(({ from, until }) => from && !until) || (isNote && changesDays(fold(source.text)))
  );
}

/** Gives the sheet one entry for each type, and a problem for each line that cannot be joined. */
export function addTypes(sheet: Sheet, mentions: Mention[]): void {
  const groups = [...groupBy(mentions, ({ entry }) => nameKey(entry.name)).values()];
  const types = groups.flatMap((same): Mention[][] => {
    const labels = groupBy(same, labelOf);
    const areLists = same.every(({ entry }) => entry.dates.length > 1);
    const haveOneRule = !areLists && unique(same.map(daysOf)).length === 1;
    if (labels.size === 1 || haveOneRule) return [same];
    if (![...labels.keys()].every((label) => !label || isGarbageName(label))) {
      if (labels.size === 2 && labels.has("")) return [same];
      sheet.problems.push(...same.map(({ entry }) => leftOut(entry, "ambiguous")));
      return [];
    }
    return Array.from(labels, ([label, own]) =>
      own.map(({ entry, block }) => ({
        entry: label ? { ...entry, name: `${entry.name}（${label}）` } : entry,
        block,
      })),
    );
  });

  // From the first type that is given all its days a second time, the lines are another district's.
  const otherDistrict = Math.min(
    ...types.map((same) => {
      const [first, ...later] = same.filter(isWhole);
      const again = first && later.find((own) => daysOf(own) !== daysOf(first));
      return again?.entry.source.line ?? Infinity;
    }),
  );
  sheet.entries = types.map((same) => {
    const first = same.find(({ entry }) => entry.rules.length > 0) ?? (same[0] as Mention);
    const isRepeat = (own: Mention): boolean =>
      own.entry.rules.length > 0 &&
      daysOf(own) !== daysOf(first) &&
      // An unread line between the two may have named another district.
      (own.block.section !== first.block.section ||
        own.entry.source.line >= otherDistrict ||
        (own.entry.skipHolidays === true) !== (first.entry.skipHolidays === true));
    const notes = new Set(same.filter((own) => mayReplace(own, first)));
    for (const { entry } of notes) sheet.problems.push(leftOut(entry, "ambiguous"));
    const repeats = new Set(same.filter((own) => isRepeat(own) && !notes.has(own)));
    for (const { entry } of repeats) sheet.problems.push(leftOut(entry, "repeated_name"));
    return joinEntries(
      same.filter((own) => !repeats.has(own) && !notes.has(own)).map(({ entry }) => entry),
    );
  });
}
