// The editor's draft of a type, and its conversion to and from the stored fields.
import { type Span, withBreak } from "@garbage/patterns";
import { changedKeys, mergeFields } from "@garbage/protocol";
import { type GarbageTypeFields, type HouseholdBreaks, type Schedule } from "@garbage/recurrence";

import type { UnfinishedType } from "@/lib/store/unsaved-type";

import {
  type RuleDraft,
  blankCard,
  cardOf,
  finishedRuleOf,
  isBlank,
  ruleInputOf,
} from "./rule-draft";
import { type Answers, settled } from "./stranded";

/** A field that the form has no control for passes through it unchanged. */
export type Draft = Omit<GarbageTypeFields, "rules" | "note"> & {
  note: string;
  rules: RuleDraft[];
  /** The rules as they were when the moves and skips were made. See stranded.ts. */
  earlierRules: Schedule["rules"];
  /** The user's answers on whether to keep each stranded move. */
  answers: Answers;
  /** Breaks accepted in the year view, to be saved to the household. */
  newBreaks: Span[];
};

const finishedRules = (cards: RuleDraft[]): Schedule["rules"] =>
  cards.flatMap((card) => finishedRuleOf(card) ?? []);

export function hasDates({
  addedDates = [],
  movedDates = {},
}: Pick<Schedule, "addedDates" | "movedDates">): boolean {
  return addedDates.length + Object.keys(movedDates).length > 0;
}

export function draftOf({
  note = "",
  rules = [],
  ...rest
}: UnfinishedType & { color: string }): Draft {
  const cards = rules.length > 0 || hasDates(rest) ? rules.map(cardOf) : [blankCard()];
  return {
    name: "",
    skipHolidays: false,
    ...rest,
    note,
    rules: cards,
    earlierRules: finishedRules(cards),
    answers: {},
    newBreaks: [],
  };
}

/** The same days under a name, colour and note of its own. */
export function duplicateOf(fields: GarbageTypeFields, color: string): Draft {
  return draftOf({ ...fields, name: "", note: "", color });
}

type Dates = Omit<Schedule, "rules" | keyof HouseholdBreaks>;

function datesOf(fields: Dates): Dates {
  const { skipHolidays, addedDates, skippedDates, movedDates, slips, knownUntil } = fields;
  return { skipHolidays, addedDates, skippedDates, movedDates, slips, knownUntil } satisfies Record<
    keyof Dates,
    unknown
  >;
}

/** The days before the rules were changed. */
export const earlierDaysOf = (draft: Draft): Schedule => ({
  ...datesOf(draft),
  rules: draft.earlierRules,
});

/** The days that Save would keep, from the rules that are finished. */
function daysOf(draft: Draft): Schedule {
  return settled(earlierDaysOf(draft), finishedRules(draft.rules), draft.answers);
}

/** The draft as a schedule, with the household's breaks, for previews. */
export function scheduleOf(draft: Draft, { breaks, collectsAtNewYear }: HouseholdBreaks): Schedule {
  return { ...daysOf(draft), breaks: draft.newBreaks.reduce(withBreak, breaks), collectsAtNewYear };
}

/** The draft as unvalidated input for `garbageTypeSchema`. */
export function inputOf(draft: Draft): GarbageTypeFields {
  const { earlierRules: _rules, answers: _answers, newBreaks: _breaks, ...fields } = draft;
  return { ...fields, ...daysOf(draft), rules: draft.rules.map(ruleInputOf) };
}

/** Writes a schedule that the year view has edited back into the draft. */
export function withSchedule(draft: Draft, schedule: Schedule): Draft {
  const unfinished = draft.rules.filter((card) => !finishedRuleOf(card));
  const hasSameRules =
    changedKeys({ rules: finishedRules(draft.rules) }, { rules: schedule.rules }).length === 0;
  const all = hasSameRules ? draft.rules : [...schedule.rules.map(cardOf), ...unfinished];
  // Drop blank cards, which the year view's days replace. A rule that ended for one stays ended.
  const cards = all.filter((card) => !isBlank(card));
  return {
    ...draft,
    ...datesOf(schedule),
    rules: cards.length > 0 || hasDates(schedule) ? cards : [blankCard()],
    earlierRules: schedule.rules,
    answers: {},
  };
}

export const touchedKeys = (before: Draft, after: Draft): string[] =>
  changedKeys(inputOf(before), inputOf(after));

/**
 * `base`, with only the fields that the user touched taken from `valid`. The schema also tidies the
 * other fields, and saving those would overwrite another member's changes.
 */
export function editedFields(
  base: GarbageTypeFields,
  draft: Draft,
  valid: GarbageTypeFields,
): GarbageTypeFields {
  return mergeFields(base, valid, touchedKeys(draftOf(base), draft));
}
