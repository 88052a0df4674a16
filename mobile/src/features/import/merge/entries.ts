// Puts a type that comes back from the editor into the review. No two rows get the same name.
import { changedKeys, mergeFields } from "@garbage/protocol";
import {
  type GarbageTypeFields,
  NO_HOLIDAYS,
  type Schedule,
  garbageTypeSchema,
  occursOn,
} from "@garbage/recurrence";

import { foldName } from "@/lib/store/fold-name";
import type { UnfinishedType } from "@/lib/store/unsaved-type";

import type { Choices, Details, OwnType, Plan } from "./plan";

/** What the editor is opened on. */
export type Opening = {
  /** The row that the outcome goes to. */
  key: string;
  type: UnfinishedType;
  own?: OwnType;
  /** The details to compare with, to find the user's changes. They default to those of `type`. */
  details?: Details;
  /** The key of a line or row that the outcome takes the place of. */
  absorbs?: string;
};

const detailsOf = ({ color, note, putOutBy }: Details): Details => ({ color, note, putOutBy });

export function joinedNotes(
  first: string | undefined,
  second: string | undefined,
): string | undefined {
  if (!first || !second) return first ?? second;
  return first.includes(second) ? first : `${first}\n${second}`;
}

/** One type with the collections of both. Undefined if it cannot hold them. */
function joined(
  first: GarbageTypeFields,
  second: GarbageTypeFields,
): GarbageTypeFields | undefined {
  const skipsOf = (own: Schedule, other: Schedule): string[] =>
    (own.skippedDates ?? []).filter((date) => !occursOn(other, date, NO_HOLIDAYS));
  const newRules = second.rules.filter((rule) =>
    first.rules.every((other) => changedKeys(other, rule).length > 0),
  );
  return garbageTypeSchema.safeParse({
    ...first,
    putOutBy: first.putOutBy ?? second.putOutBy,
    note: joinedNotes(first.note, second.note),
    rules: [...first.rules, ...newRules],
    addedDates: [...(first.addedDates ?? []), ...(second.addedDates ?? [])],
    skippedDates: [...skipsOf(first, second), ...skipsOf(second, first)],
    movedDates: { ...first.movedDates, ...second.movedDates },
    slips: { ...first.slips, ...second.slips },
  }).data;
}

/**
 * Stores the edited type. Renamed like another row, it joins that row, unless one type cannot hold
 * both.
 */
export function withEntry(
  choices: Choices,
  { types }: Plan,
  opening: Opening,
  entry: GarbageTypeFields,
): Choices {
  const isRenamed = entry.name !== types.find(({ key }) => key === opening.key)?.fields.name;
  const twin = types.find(
    ({ key, fields }) =>
      isRenamed &&
      key !== opening.key &&
      key !== opening.absorbs &&
      foldName(fields.name) === foldName(entry.name),
  );
  // The days of a row that the user has left out stay out.
  const isKept = twin && !twin.isDraft && (twin.isChosen || twin.status === "unchanged");
  const both = isKept ? joined(twin.fields, entry) : undefined;
  const host = both && twin;
  const fields = both ?? entry;

  const { key, own } = host ?? opening;
  const before = detailsOf(host?.fields ?? opening.details ?? opening.type);
  const after = detailsOf(fields);
  const details = {
    ...choices.entered.get(key)?.details,
    ...mergeFields({}, after, changedKeys(before, after)),
  };
  const gone = [opening.absorbs, opening.key, !isKept && twin?.key].flatMap((other) =>
    other && other !== key ? other : [],
  );
  return {
    ...choices,
    ticks: new Map(choices.ticks).set(key, true),
    entered: new Map(choices.entered).set(key, { fields, own, details }),
    absorbed: new Set([...choices.absorbed, ...gone]),
  };
}
