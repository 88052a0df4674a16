// What the taps so far say about the paper calendar. A resident works through it in order, so all
// days up to the latest tap count as checked. Of the later days, only the tapped ones do.
import { type IsoDate, type Rule, isListedOn, occurrencesBetween } from "@garbage/recurrence";

import { type Day, type Span, daysOf, exceptionsAmong, isWithin } from "../days";
import type { Pattern } from "../find-pattern";
import type { Copy, CopyContext } from "./copy";

export type Evidence = {
  /** The stretch that the resident has checked. */
  span: Span;
  /** Its days, and the later ones that were tapped. No offer changes any of these. */
  days: Day[];
  /** All that are due in the year. */
  due: Set<IsoDate>;
  /** The rules in force at the end of the span. None while the dates are only listed. */
  rules: Rule[];
  /** The days on which a pattern, with the household's breaks, differs from the paper. */
  exceptionsTo: (pattern: Pattern) => IsoDate[];
};

export const startOfMonth = (date: IsoDate): IsoDate => `${date.slice(0, "YYYY-MM".length)}-01`;

function spanOf(copy: Copy, due: IsoDate[], { year, today }: CopyContext): Span | undefined {
  const checked = copy.checked.filter((date) => isWithin(year, date));
  const latest = checked.at(-1);
  if (latest && !isListedOn(copy.schedule, latest)) {
    const { startedOn = year.from } = copy;
    const earliest = [...checked].sort()[0] ?? latest;
    const from = earliest < startedOn ? startOfMonth(earliest) : startedOn;
    return { from: isWithin(year, startedOn) ? from : year.from, to: latest };
  }
  const listed = due.filter((date) => isListedOn(copy.schedule, date));
  const first = listed[0];
  if (!first) return undefined;
  // Someone who starts in this month may leave out its days that have passed.
  const from = startOfMonth(first) < today && today <= first ? today : startOfMonth(first);
  return { from, to: listed.at(-1) ?? first };
}

export function evidenceOf(copy: Copy, context: CopyContext): Evidence | undefined {
  const { schedule } = copy;
  const { year, holidays } = context;
  const dueDates = occurrencesBetween(schedule, year.from, year.to, holidays);
  const span = spanOf(copy, dueDates, context);
  if (!span) return undefined;

  const due = new Set(dueDates);
  const checked = new Set(copy.checked);
  const lastDay =
    [span.to, ...copy.checked.filter((date) => date <= year.to)].sort().at(-1) ?? span.to;
  const days = daysOf({ from: span.from, to: lastDay }).filter(
    ({ date }) => date <= span.to || checked.has(date),
  );
  return {
    span,
    days,
    due,
    rules: schedule.rules.filter((rule) => !isListedOn({ ...schedule, rules: [rule] }, span.to)),
    exceptionsTo({ rules, skipHolidays, slips }) {
      const pattern = { rules, skipHolidays, slips, breaks: schedule.breaks };
      const named = occurrencesBetween(pattern, span.from, lastDay, holidays);
      return exceptionsAmong(days, due, new Set(named));
    },
  };
}
