import type { IsoDate } from "@garbage/recurrence";
import { createSelector } from "reselect";

import type { Holiday } from "../storage/records";
import type { DeviceState } from "../store/device";

export type HolidayBook = {
  dates: ReadonlySet<IsoDate>;
  byDate: ReadonlyMap<IsoDate, Holiday>;
  years: ReadonlySet<number>;
};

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
