/** Text limits count the characters that a person sees. */
export const LIMITS = {
  typeName: 20,
  note: 200,
  rulesPerType: 4,
  datesPerList: 400,
  typesPerHousehold: 30,
  breaksPerHousehold: 20,
  /** These two bound every date that is entered, not anchors alone. */
  earliestAnchor: "2000-01-01",
  latestAnchor: "2099-12-31",
} as const;
