/** Days of one month as bits: bit 0 is the 1st. Joining sets sorts and de-duplicates for free. */
export type DaySet = number;

/** The 1st and every `step`th day after it. */
export function everyStep(step: number): DaySet {
  let days = 0;
  for (let day = 1; day <= 31; day += step) days |= only(day);
  return days;
}

/** Moves the set so that its 1st falls on `first`. */
export function startingOn(days: DaySet, first: number): DaySet {
  return first <= 31 ? days << (first - 1) : 0;
}

export function only(day: number): DaySet {
  return day >= 1 && day <= 31 ? 1 << (day - 1) : 0;
}

/** Both ends included. */
export function span(first: number, last: number): DaySet {
  return (-1 << (first - 1)) & (-1 >>> (32 - last));
}

export function earliestOf(days: DaySet): number {
  return 32 - Math.clz32(days & -days);
}

export function withoutEarliest(days: DaySet): DaySet {
  return days & (days - 1);
}
