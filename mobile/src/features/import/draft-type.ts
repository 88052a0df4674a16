import type { TypeDraft } from "@garbage/leaflet";

import { foldName } from "@/lib/store/fold-name";
import { leastUsedColor } from "@/lib/store/least-used-color";
import type { UnfinishedRule, UnfinishedType } from "@/lib/store/unsaved-type";

import type { Plan } from "./merge/plan";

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

/** What the editor opens with for a line that was read only in part. */
export function unfinishedTypeOf(draft: TypeDraft, plan: Plan): UnfinishedType {
  const { name, skipHolidays, addedDates, skippedDates } = draft;
  const [absent, { startsOn }] = [plan.absent.map(({ own }) => own.fields), plan];
  const own = absent.find((type) => foldName(type.name) === foldName(name));
  const read = [...draft.rules, ...unfinishedRules(draft)];
  const rules: UnfinishedRule[] = read.length > 0 ? read : [{ kind: "weekly" }];
  return {
    name,
    skipHolidays: skipHolidays ?? own?.skipHolidays ?? false,
    addedDates,
    skippedDates,
    color: own?.color ?? leastUsedColor([...absent, ...plan.types.map(({ fields }) => fields)]),
    note: draft.note ?? own?.note,
    rules: rules.map((rule) => ({ ...rule, from: rule.from ?? startsOn })),
  };
}
