import type { HouseholdBreaks } from "@garbage/recurrence";

/** What a new household has: no break, and no answer about the New Year. */
export const NO_BREAKS: HouseholdBreaks = { breaks: [], collectsAtNewYear: false };
