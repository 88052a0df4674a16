/**
 * How many rows of each kind are kept, so that no account can fill the disk. Each is far above a
 * family's use, and past it the oldest rows go.
 */
export const STORAGE_LIMITS = {
  tombstonesPerHousehold: 200,
  /**
   * A device resends only its last edit. The rest is room for edits from the user's other devices.
   */
  receiptsPerUser: 100,
  receiptsPerUserAndRecord: 20,
  sessionsPerUser: 100,
  /** Counts used and unused invites alike. */
  invitesPerHousehold: 50,
  speakersPerHousehold: 50,
  /** Accounts that have never been in a household, on a server that limits households. */
  newcomers: 100,
} as const;
