// A made-up town's collection days for the fiscal year 2027.
import { type IsoDate, NO_HOLIDAYS, type Rule, occurrencesBetween } from "@garbage/recurrence";

/** Each type's dates, by its name. */
export type Year = Record<string, IsoDate[]>;

/** Each `route` has other weekdays. Nothing is collected from 31 December to 3 January. */
export function sampleYear(route = 0): Year {
  const weekday = (offset: number): number => 1 + ((route + offset) % 6);
  const nth = (offset: number, ...weeks: number[]): Rule => ({
    kind: "nthWeekday",
    nthPairs: weeks.map((n) => ({ n, weekday: weekday(offset) })),
  });
  const datesOf = (rule: Rule): IsoDate[] =>
    occurrencesBetween(
      { rules: [rule], skipHolidays: false, breaks: [{ from: "12-31", to: "01-03" }] },
      "2027-04-01",
      "2028-03-31",
      NO_HOLIDAYS,
    );
  return {
    燃やすごみ: datesOf({ kind: "weekly", weekdays: [weekday(0), weekday(3)] }),
    プラ: datesOf({ kind: "weekly", weekdays: [weekday(1)] }),
    ペットボトル: datesOf(nth(2, 1, 3)),
    "缶・びん": datesOf(nth(2, 2, 4)),
    古紙: datesOf(nth(0, 4)),
    燃やさないごみ: datesOf(nth(4, 2)),
  };
}
