// The public holidays that the device has cached, indexed for look-up.
import { type IsoDate, type Schedule, yearOf } from "@garbage/recurrence";
import { createSelector } from "reselect";

import type { Holiday } from "../storage/records";
import type { DeviceState } from "../store/device";

export type HolidayBook = {
  dates: ReadonlySet<IsoDate>;
  byDate: ReadonlyMap<IsoDate, Holiday>;
  years: ReadonlySet<number>;
};

/** The years whose holidays could take away one of a schedule's dates. */
export function decidingHolidayYears(schedule: Schedule, dates: IsoDate[]): number[] {
  const atRisk = dates.filter(
    (date) => schedule.skipHolidays && !schedule.addedDates?.includes(date),
  );
  return [...new Set(atRisk.map(yearOf))];
}

export const holidayBookOf: (state: DeviceState) => HolidayBook = createSelector(
  [(state: DeviceState) => state.holidaysByYear],
  (byYear) => {
    const byDate = new Map(
      Object.values(byYear)
        .flat()
        .map((holiday) => [holiday.date, holiday]),
    );
    return {
      byDate,
      dates: new Set(byDate.keys()),
      years: new Set(Object.keys(byYear).map(Number)),
    };
  },
);
