export const schedules = {
  add: "Add garbage type",
  next: (date: string, near?: string): string =>
    near ? `Next: ${near} (${date})` : `Next: ${date}`,
  skipsHolidays: "Not on holidays",
  limitTitle: "No room for another type",
  deleteNamed: (name: string): string => `Delete ${name}`,
  deleteTitle: (name: string): string => `Delete “${name}”?`,
  deleteBody: "It will be removed for everyone in your household.",
};
