/**
 * How many rows of each kind are kept, so that no account can fill the disk. Each is far above a
 * family's use, and past it the oldest rows go.
 */
export const STORAGE_LIMITS = {
  tombstonesPerHousehold: 200,
  /** A device sends one edit at a time, so these two cover a user's edits from their other devices. */
  receiptsPerUser: 100,
  receiptsPerUserAndRecord: 20,
  sessionsPerUser: 100,
  /** Used or not. */
  invitesPerHousehold: 50,
  speakersPerHousehold: 50,
  /** Accounts that have never been in a household, on a server that limits households. */
  newcomers: 100,
} as const;
