import type { Handled } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { type Patterns, biweeklyWeekdays, toggled, withPattern } from "../draft/rule-draft";
import { MonthDayGrid, NthWeekdayGrid, WeekdayChoices } from "./pattern-grids";
import type { CardProps } from "./rule-options";
import { StartDate } from "./start-date";

/**
 * Fails to compile when a pattern gains a field, as a reminder to give it a control here or under
 * More.
 */
type ShownPatterns = {
  weekly: Handled<Patterns["weekly"], "weekdays">;
  monthlyDate: Handled<Patterns["monthlyDate"], "monthDays">;
  nthWeekday: Handled<Patterns["nthWeekday"], "nthPairs">;
  biweekly: Handled<Patterns["biweekly"], "weekdays" | "anchorDate" | "everyWeeks">;
};

export function PatternFields(props: CardProps & { isUnfolded: boolean }): ReactNode {
  const { card, today, errorAt, isUnfolded, onChange } = props;
  const { kind } = card;
  const { weekly, monthlyDate, nthWeekday, biweekly }: ShownPatterns = card.patterns;
  switch (kind) {
    case "weekly":
      return (
        <WeekdayChoices
          chosen={weekly.weekdays}
          onPress={(day) =>
            onChange(withPattern(card, kind, { weekdays: toggled(weekly.weekdays, day, Number) }))
          }
        />
      );
    case "monthlyDate":
      return (
        <MonthDayGrid
          values={monthlyDate.monthDays}
          onChange={(monthDays) => onChange(withPattern(card, kind, { monthDays }))}
        />
      );
    case "nthWeekday":
      return (
        <NthWeekdayGrid
          values={nthWeekday.nthPairs}
          offersLast={isUnfolded}
          onChange={(nthPairs) => onChange(withPattern(card, kind, { nthPairs }))}
        />
      );
    case "biweekly":
      return (
        <>
          <WeekdayChoices
            single
            chosen={biweeklyWeekdays(biweekly)}
            onPress={(day) => onChange(withPattern(card, kind, { weekdays: [day] }))}
          />
          <StartDate
            card={card}
            error={errorAt("anchorDate")}
            today={today}
            onChange={(anchorDate) => onChange(withPattern(card, kind, { anchorDate }))}
          />
        </>
      );
    default:
      return kind satisfies never;
  }
}
