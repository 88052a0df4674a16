/**
 * How many rows of each kind are kept, so that no account can fill the disk. Each is far above a
 * family's use, and past it the oldest rows go.
 */
export const STORAGE_LIMITS = {
  sessionsPerUser: 100,
  /** Used or not. */
  invitesPerHousehold: 50,
  speakersPerHousehold: 50,
  /** Accounts that have never been in a household, on a server that limits households. */
  newcomers: 100,
} as const;
