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

export type TimeFieldProps = {
  label: string;
  /** "HH:mm". */
  value: string;
  /** Keeps the time before noon, or from noon on. */
  half?: "am" | "pm";
  onChange: (time: string) => void;
};

/** The hours that a time field offers. */
export function hoursOf(half: TimeFieldProps["half"]): { first: number; count: number } {
  return { first: half === "pm" ? 12 : 0, count: half ? 12 : 24 };
}

export const MINUTE_STEP = 5;
