import type { ReminderKind } from "@garbage/protocol";
import type { Generated, Kysely } from "kysely";

/** Milliseconds since 1970. */
type Instant = number;
type Flag = 0 | 1;

export type Role = "owner" | "member";

/** The columns shared by all records that devices edit offline. */
export type VersionColumns = {
  /** When each field was last written, as JSON. "*" stands for all that are not named. */
  stamps: string;
  /** Grows with every write. */
  updated_at: Instant;
};

export type Tables = {
  users: {
    id: string;
    auth_subject: string;
    display_name: string;
    created_at: Instant;
    /** How the user's last membership ended, as JSON. */
    departure: string | null;
  };
  sessions: { token_hash: string; user_id: string; created_at: Instant };
  /** The sessions of deleted accounts. A row does not say whose it was. */
  deleted_sessions: { token_hash: string };
  households: {
    id: string;
    name: string;
    timezone: string;
    created_at: Instant;
    /** The time of the latest type deletion whose tombstone was dropped. See tombstones.ts. */
    forgotten_until: Instant | null;
  };
  memberships: { user_id: string; household_id: string; role: Role; joined_at: Instant };
  invites: {
    code: string;
    household_id: string;
    created_by: string;
    expires_at: Instant;
    used_by: string | null;
    used_at: Instant | null;
  };
  garbage_types: {
    /** Creation order. */
    position: Generated<number>;
    id: string;
    household_id: string;
    /** The type's fields, as JSON. Null marks a tombstone. */
    document: string | null;
    updated_by: string | null;
  } & VersionColumns;
  household_breaks: { household_id: string; document: string } & VersionColumns;
  /** A user's last edits of each record, so that one sent again gets the same answer. */
  edit_receipts: {
    position: Generated<number>;
    user_id: string;
    household_id: string | null;
    record: string;
    /**
     * `sent` is the edit's own `updatedAt`. `stamp` is the same, or its arrival if that is earlier.
     */
    sent: Instant;
    stamp: Instant;
    digest: string;
    /** The record's fields before the edit, as JSON. */
    previous: string | null;
    /** The `lost` and `unseen` keys of the edit's outcome, as JSON. */
    conflicts: string;
  };
  reminder_settings: VersionColumns & {
    user_id: string;
    enabled: Flag;
    time: string;
    remind_when_empty: Flag;
    /** When `enabled` or `time` last changed. No reminder that was due before this is sent. */
    timed_at: Instant;
    evening_enabled: Generated<Flag>;
    evening_time: Generated<string>;
    evening_timed_at: Generated<Instant>;
    /** When the dispatcher next looks at this user. Null while there is nothing to send. */
    next_at: Instant | null;
    /** When the dispatcher last set `next_at`. In the future only if the clock was put back. */
    served_at: Generated<Instant>;
  };
  device_tokens: { user_id: string; token: string; session_hash: string; created_at: Instant };
  /** The reminders that were sent, so that none is sent twice in a day. */
  reminder_sends: {
    user_id: string;
    kind: ReminderKind;
    /** The date that was announced. */
    date: string;
    /** Set if the clock has since gone back before this day, so the day may not have come yet. */
    doubted: Generated<Flag>;
  };
  speaker_links: {
    id: string;
    household_id: string;
    user_id: string;
    assistant_user_id: string | null;
    link_code: string | null;
    code_expires_at: Instant | null;
    linked_at: Instant | null;
  };
  calendar_feeds: { user_id: string; secret: string };
  /** Deletions whose traces may still be in the files. */
  pending_erasures: { id: Generated<number>; log_emptied: Generated<Flag> };
  /** Always empty. The health check writes here. */
  write_probe: { filler: Uint8Array };
};

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
