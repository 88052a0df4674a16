import { type IsoDate, LIMITS } from "@garbage/recurrence";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";

import { holidayLook } from "@/components/holiday-look";
import { MonthPicker } from "@/components/ui/month-picker";
import { Panel } from "@/components/ui/panel";
import { SPACE } from "@/components/ui/theme";
import { useHolidayBook } from "@/lib/dates/holidays";
import { useMessages } from "@/lib/messages";

import { CARD, CardHeading } from "./card-heading";
import { toggled } from "./rule-draft";

type Props = {
  dates: IsoDate[];
  today: IsoDate;
  onChange: (dates: IsoDate[]) => void;
  /** Folds the grid away, and keeps its dates. Absent while the type has no rule. */
  onClose: (() => void) | undefined;
  /** The list's error, if any. */
  children: ReactNode;
};

const rankOfDate = (date: IsoDate): number => Number(date.replaceAll("-", ""));

/** Dates that follow no pattern, tapped in a month grid. */
export function DatesCard({ dates, today, onChange, onClose, children }: Props): ReactNode {
  const [t, holidays] = [useMessages(), useHolidayBook()];

  function toggle(date: IsoDate): void {
    void selectionAsync();
    onChange(toggled(dates, date, rankOfDate));
  }

  return (
    <Panel style={[CARD, { gap: SPACE.xs }]}>
      <CardHeading
        title={t.editor.pickedDates}
        detail={t.editor.dateCount(dates.length)}
        closeLabel={t.editor.hideDates}
        onClose={onClose}
      />
      <MonthPicker
        multiple
        label={t.editor.pickedDates}
        today={today}
        min={LIMITS.earliestAnchor}
        max={LIMITS.latestAnchor}
        opensAt={dates.find((date) => date >= today)}
        chosen={dates}
        lookOf={(date) => holidayLook(date, holidays, t)}
        onDayPress={toggle}
      />
      {children}
    </Panel>
  );
}
