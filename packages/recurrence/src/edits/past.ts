import type { IsoDate } from "../iso-date";
import { chosenDates } from "../reach";
import type { Schedule } from "../rule";
import { withTrueTakeOvers } from "../rule-list";
import { slipsOf } from "../slips";
import { pickDays } from "./day";
import { withSlipsInUse } from "./stranded";

/** Drops the dates and rules that ended before a date. A type that has ended keeps what ended last. */
export function withoutPast<T extends Schedule>(fields: T, before: IsoDate): T {
  const { addedDates, skippedDates, movedDates, slips } = fields;
  const ends = [...fields.rules.map(({ until = before }) => until), ...chosenDates(fields)];
  const lastEnd = ends.sort().at(-1) ?? before;
  const start = lastEnd < before ? lastEnd : before;
  const stays = (date: IsoDate): boolean => date >= start;

  const rules = fields.rules.filter(
    (rule) => stays(rule.until ?? start) || slipsOf(rule, slips).some(({ to }) => stays(to)),
  );
  // Old slips are kept while their rule is, since they still decide its weeks.
  return withSlipsInUse({
    ...fields,
    rules: withTrueTakeOvers(rules),
    ...(addedDates && { addedDates: addedDates.filter(stays) }),
    ...(skippedDates && { skippedDates: skippedDates.filter(stays) }),
    ...(movedDates && { movedDates: pickDays(movedDates, (from, to) => stays(from) || stays(to)) }),
  });
}
