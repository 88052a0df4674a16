export const calendar = {
  previous: "Previous month",
  next: "Next month",
  toToday: "Today",
  legend: "Garbage types",
  holiday: "Public holiday",
  nothing: "Nothing to put out",
  highlighted: "highlighted",
  noHolidays: (year: number): string =>
    `Holidays for ${year} are unavailable, so no day is treated as one.`,
};
