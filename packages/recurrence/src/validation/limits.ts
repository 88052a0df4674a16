/** Text limits count code points. */
export const LIMITS = {
  typeName: 20,
  note: 200,
  rulesPerType: 4,
  typesPerHousehold: 30,
  earliestAnchor: "2000-01-01",
  latestAnchor: "2099-12-31",
} as const;
