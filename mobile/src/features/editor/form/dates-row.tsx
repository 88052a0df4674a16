import { type IsoDate, type Schedule, isListedOn, oneOffsOf } from "@garbage/recurrence";
import type { ReactNode } from "react";

import { RowPanel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import { useMessages } from "@/lib/messages";

type Props = { schedule: Schedule; today: IsoDate; onOpenYear: (date?: IsoDate) => void };

/**
 * A row that counts the type's dates and exceptions, if it has any. It opens the year of the next
 * one.
 */
export function DatesRow({ schedule, today, onOpenYear }: Props): ReactNode {
  const t = useMessages();
  const { addedDates = [], knownUntil } = schedule;
  const listed = addedDates.filter((date) => isListedOn(schedule, date));
  const exceptions = [...oneOffsOf(schedule).keys()];
  const [label, ...details] = [
    listed.length > 0 && t.editor.pickedDates(listed.length),
    exceptions.length > 0 && t.year.departureCount(exceptions.length),
    knownUntil && t.year.knownUntil(t.date.monthDayYear(knownUntil)),
  ].filter((part) => typeof part === "string");
  if (!label) return null;
  const dates = [...listed, ...exceptions].sort();
  return (
    <RowPanel>
      <Row
        leadsOn
        label={label}
        detail={details.join(" · ") || undefined}
        onPress={() => onOpenYear(dates.find((date) => date >= today))}
      />
    </RowPanel>
  );
}
