// The form's input, and the fields that it stands for.
import { changedKeys, mergeFields } from "@garbage/protocol";
import {
  type GarbageTypeFields,
  type HouseholdBreaks,
  type IsoDate,
  LIMITS,
  type Schedule,
  withoutPast,
} from "@garbage/recurrence";

import { calendarStart } from "@/lib/dates/calendar-range";
import type { UnfinishedType } from "@/lib/store/unsaved-type";

import { type RuleDraft, blankCard, cardOf, ruleInputOf } from "./rule-draft";

type Carried = "movedDates" | "slips" | "knownUntil" | "putOutBy";

export type Draft = Required<
  Omit<GarbageTypeFields & Schedule, "rules" | Carried | keyof HouseholdBreaks>
> &
  Pick<GarbageTypeFields, Carried> & { rules: RuleDraft[] };

export function draftOf({
  note = "",
  addedDates = [],
  skippedDates = [],
  rules = [],
  ...rest
}: UnfinishedType & { color: string }): Draft {
  const cards = rules.length + addedDates.length > 0 ? rules.map(cardOf) : [blankCard()];
  return { name: "", skipHolidays: false, ...rest, note, addedDates, skippedDates, rules: cards };
}

/** The same days under a name, colour and note of its own. */
export function duplicateOf(fields: GarbageTypeFields, color: string): Draft {
  return draftOf({ ...fields, name: "", note: "", color });
}

/** For the schema to judge. */
export function inputOf(draft: Draft): GarbageTypeFields {
  return { ...draft, rules: draft.rules.map(ruleInputOf) };
}

export const touchedKeys = (before: Draft, after: Draft): string[] =>
  changedKeys(inputOf(before), inputOf(after));

/**
 * `base` with what the user touched taken from `valid`. The schema also tidies what they left alone,
 * and saving that would overwrite another member's change to it.
 */
export function editedFields(
  base: GarbageTypeFields,
  draft: Draft,
  valid: GarbageTypeFields,
): GarbageTypeFields {
  return mergeFields(base, valid, touchedKeys(draftOf(base), draft));
}

function isWithinLimits({ rules, addedDates }: Draft): boolean {
  return rules.length <= LIMITS.rulesPerType && addedDates.length <= LIMITS.datesPerList;
}

/** A draft that is past a limit loses what ended before the calendar begins. Any other stays whole. */
export function withRoomMade(draft: Draft, today: IsoDate): Draft {
  if (isWithinLimits(draft)) return draft;
  const rules = draft.rules.map((card) => ({ ...ruleInputOf(card), card }));
  const kept = withoutPast({ ...draft, rules }, calendarStart(today));
  return { ...kept, rules: kept.rules.map(({ card }) => card) };
}

export function hasRoomForRule(draft: Draft, today: IsoDate): boolean {
  const { rules } = withRoomMade({ ...draft, rules: [...draft.rules, blankCard()] }, today);
  return rules.length <= LIMITS.rulesPerType;
}
