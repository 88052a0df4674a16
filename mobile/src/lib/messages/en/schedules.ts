export const schedules = {
  add: "Add garbage type",
  next: (date: string, near?: string): string =>
    near ? `Next: ${near} (${date})` : `Next: ${date}`,
  ends: (date: string): string => `Last date: ${date}`,
  ended: (date: string): string => `Ended on ${date}`,
  noDates: "No date is left to collect it on",
  mayBeHoliday: (year: number): string =>
    `Holidays for ${year} are unavailable, so this may be one`,
  saved: (name: string): string => `Saved ${name}`,
  skipsHolidays: "Not on holidays",
  limitTitle: "No room for another type",
  deleteNamed: (name: string): string => `Delete ${name}`,
  deleteTitle: (name: string): string => `Delete “${name}”?`,
  deleted: (name: string): string => `“${name}” deleted`,
  pastPickups: (count: number): string => `Past pickups (${count})`,
  deleteBody: "It will be removed for everyone in your household.",
};
