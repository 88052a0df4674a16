// What the editor opens with for a line that was read only in part.
import type { ProblemCode, TypeDraft } from "@garbage/leaflet";

import { colorForNewType } from "@/lib/store/type-colors";
import type { UnfinishedRule } from "@/lib/store/unsaved-type";
import { usualPutOutBy } from "@/lib/store/usual-time";

import { type Opening, joinedNotes } from "../merge/entries";
import { namesake } from "../merge/match";
import type { Plan } from "../merge/plan";

export type DraftLine = { key: string; code: ProblemCode; draft: TypeDraft };

function unfinishedRules({ unfinishedRule: rule }: TypeDraft): UnfinishedRule[] {
  if (!rule) return [];
  if (rule.kind === "biweekly") {
    // A cycle has one weekday, and each needs a start date of its own.
    const { weekdays } = rule;
    return weekdays.length > 0 ? weekdays.map((day) => ({ ...rule, weekdays: [day] })) : [rule];
  }
  const { weeks, weekdays, ...rest } = rule;
  return [{ ...rest, nthPairs: weeks.flatMap((n) => weekdays.map((weekday) => ({ n, weekday }))) }];
}

/**
 * A line about a type that the review already has opens as part of that type. If it gives other
 * days for the same name, perhaps another district's, it takes that type's place.
 */
export function draftOpeningOf({ key, code, draft }: DraftLine, plan: Plan): Opening {
  const { name, addedDates = [], skippedDates = [] } = draft;
  const rules = [...draft.rules, ...unfinishedRules(draft)].map((rule) => ({
    ...rule,
    from: rule.from ?? plan.startsOn,
  }));
  const row = namesake(
    plan.types.map((item) => ({ ...item, name: item.givenName })),
    name,
  );

  if (row && code !== "repeated_name") {
    const { fields, own } = row;
    const unnamed = (dates: string[] = []): string[] =>
      dates.filter((date) => !addedDates.includes(date) && !skippedDates.includes(date));
    const type = {
      ...fields,
      note: joinedNotes(fields.note, draft.note),
      skipHolidays: draft.skipHolidays ?? fields.skipHolidays,
      rules: [...fields.rules, ...rules],
      addedDates: [...unnamed(fields.addedDates), ...addedDates].sort(),
      skippedDates: [...unnamed(fields.skippedDates), ...skippedDates].sort(),
    };
    return { key: row.key, type, own, details: fields, absorbs: key };
  }

  const staying = plan.replacesAll ? [] : plan.absent.map(({ own }) => own.fields);
  const household = row?.own?.fields ?? namesake(staying, name);
  const others = [...staying, ...plan.types.map(({ fields }) => fields)];
  const isEmpty = rules.length + addedDates.length === 0;
  const type = {
    name,
    color: (row?.fields ?? household)?.color ?? colorForNewType(name, others),
    note: joinedNotes(household?.note, draft.note),
    // A note may name a time of its own.
    putOutBy: household?.putOutBy ?? (draft.note ? undefined : usualPutOutBy(others)),
    skipHolidays: draft.skipHolidays ?? household?.skipHolidays ?? false,
    rules: isEmpty ? [{ kind: "weekly" as const, from: plan.startsOn }] : rules,
    addedDates,
    skippedDates,
  };
  return { key, type, details: household ?? { color: type.color }, absorbs: row?.key };
}
