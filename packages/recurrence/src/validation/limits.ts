/** Text limits count the characters that a person sees. */
export const LIMITS = {
  typeName: 20,
  note: 200,
  /** The most rules in force on any one day. */
  rulesPerType: 4,
  /** The most rules in total, counting those that have ended or are yet to start. */
  rulesInAll: 24,
  /** For each of the added, skipped and moved dates. */
  datesPerList: 400,
  slipsPerType: 24,
  typesPerHousehold: 30,
  breaksPerHousehold: 20,
  /** These two bound every date that is entered, not anchors alone. */
  earliestAnchor: "2000-01-01",
  latestAnchor: "2099-12-31",
} as const;
