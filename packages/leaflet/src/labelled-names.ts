// 缶（北部） and 缶（南部） are not two types. The label says where or when each rule holds.
import { type Entry, type Sheet, joinEntries, leftOut } from "./entry";
import { fold } from "./grammar/tokenize";
import { groupBy } from "./lists";
import { PLACE, SIDE_OF_TOWN } from "./vocabulary";

const LABELLED = /^(.{1,40}?)(?: ?[(（]([^(（]+)[)）]| (\S+))$/;
const EDITION = /^(?:[新旧]|現[行在]|(?:変更|改[正定])[前後]|old|new)$/;

const typeOf = ({ name }: Entry): string => LABELLED.exec(name)?.[1] ?? name;

function labelOf({ name }: Entry): string {
  const [, , bracketed, spaced] = LABELLED.exec(name) ?? [];
  return fold(bracketed ?? spaced ?? "");
}

const isChoice = (entry: Entry): boolean =>
  [PLACE, SIDE_OF_TOWN, EDITION].some((words) => words.test(labelOf(entry)));

const isSeason = (entry: Entry): boolean =>
  /^[\d月~・、]+月$/.test(labelOf(entry)) && entry.rules.every(({ months }) => months);

/** Joins the seasons of a type, and leaves a choice of places or editions to the user. */
export function withLabelsResolved(sheet: Sheet): Sheet {
  if (sheet.dating !== "list") return sheet;
  const alike = groupBy(sheet.entries, typeOf);
  const problems = [...sheet.problems];
  const entries = sheet.entries.flatMap((entry) => {
    const name = typeOf(entry);
    const same = alike.get(name) ?? [];
    if (same.length === 1) return entry;
    if (same.every(isSeason)) return entry === same[0] ? { ...joinEntries(same), name } : [];
    if (!isChoice(entry)) return entry;
    problems.push(leftOut(entry, "ambiguous"));
    return [];
  });
  return { ...sheet, entries, problems };
}
