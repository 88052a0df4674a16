import type { IsoDate } from "@garbage/recurrence";

export type DateFieldProps = {
  label: string;
  /** Empty until a date is chosen. */
  value: IsoDate;
  /** Where the picker opens while there is no value. */
  suggested: IsoDate;
  invalid: boolean;
  onChange: (date: IsoDate) => void;
};

/** `value` is "HH:mm". */
export type TimeFieldProps = { label: string; value: string; onChange: (time: string) => void };

export const MINUTE_STEP = 5;
