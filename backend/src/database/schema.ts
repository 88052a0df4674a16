import type { Generated, Kysely } from "kysely";

/** Milliseconds since 1970. */
type Instant = number;
type Flag = 0 | 1;

export type Role = "owner" | "member";

export type Tables = {
  users: { id: string; auth_subject: string; display_name: string; created_at: Instant };
  sessions: { token_hash: string; user_id: string; created_at: Instant };
  households: { id: string; name: string; timezone: string; created_at: Instant };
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
    /** The type with its rules, as the JSON that the API returns. Null marks a tombstone. */
    document: string | null;
    updated_at: Instant;
  };
  /** Future stamps and what they were clamped to, so that a resend is not clamped afresh. */
  clamped_stamps: { type_id: string; user_id: string; sent: Instant; clamped: Instant };
  reminder_settings: {
    user_id: string;
    enabled: Flag;
    time: string;
    remind_when_empty: Flag;
    /** When `enabled` or `time` last changed. An earlier reminder time was never asked for. */
    timed_at: Instant;
    /** When the dispatcher next looks at this user. Null while there is nothing to send. */
    next_at: Instant | null;
  };
  device_tokens: { user_id: string; token: string; session_hash: string; created_at: Instant };
  /** The ledger that makes a reminder once a day. */
  reminder_sends: { user_id: string; date: string };
  speaker_links: {
    id: string;
    household_id: string;
    user_id: string;
    assistant_user_id: string | null;
    link_code: string | null;
    code_expires_at: Instant | null;
    linked_at: Instant | null;
  };
};

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
