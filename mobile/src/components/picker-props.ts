import type { IsoDate } from "@garbage/recurrence";

export type DateFieldProps = {
  label: string;
  /** Empty until a date is chosen. */
  value: IsoDate;
  /** Where the picker opens while there is no value. */
  today: IsoDate;
  invalid: boolean;
  onChange: (date: IsoDate) => void;
};

/** `value` is "HH:mm". */
export type TimeFieldProps = { label: string; value: string; onChange: (time: string) => void };

export const MINUTE_STEP = 5;

export const twoDigits = (value: number): string => String(value).padStart(2, "0");
