import { type IsoDate, yearOf } from "../iso-date";
import type { Handled, Limits } from "../rule";
import type { MonthRun, Phrases } from "./phrases";

export const ascending = (values: number[]): number[] => [...new Set(values)].sort((a, b) => a - b);

const following = (month: number): number => (month % 12) + 1;

/**
 * Groups months into runs. December runs on into January, so at least one month must be missing.
 */
function runsOf(months: number[]): MonthRun[] {
  return months
    .filter((first) => !months.some((month) => following(month) === first))
    .map((first) => {
      let last = first;
      while (months.includes(following(last))) last = following(last);
      return { first, last };
    });
}

function monthsPhrase(months: number[], say: Phrases): string {
  if (months.join() === "1,3,5,7,9,11") return say.oddMonths;
  if (months.join() === "2,4,6,8,10,12") return say.evenMonths;
  return say.months(runsOf(months));
}

function periodPhrase({ from, until }: Limits, say: Phrases, today?: IsoDate): string | undefined {
  const withYear = [from, until].some((end) => end && (!today || yearOf(end) !== yearOf(today)));
  const start = from && say.date(from, withYear);
  const end = until && say.date(until, withYear);
  if (start && end) return say.between(start, end);
  return start ? say.from(start) : end && say.until(end);
}

/** A rule's months and period in words. Dates in the year of `today` go without their year. */
export function limitPhrases(
  limits: Handled<Limits, "months" | "from" | "until">,
  say: Phrases,
  today?: IsoDate,
): string[] {
  const months = ascending(limits.months ?? []);
  const period = periodPhrase(limits, say, today);
  return [
    ...(months.length > 0 && months.length < 12 ? [monthsPhrase(months, say)] : []),
    ...(period ? [period] : []),
  ];
}
