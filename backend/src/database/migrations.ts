import { type Migration, sql } from "kysely";

import { FIELD_EDITS } from "./migration-0002";
import { FAULTS } from "./migration-0003";
import { EVENING_REMINDER } from "./migration-0004";
import { ACCOUNTS } from "./migration-0005";
import { CALENDAR_FEEDS } from "./migration-0006";
import { BREAK_IDS } from "./migration-0007";
import { STORAGE_BOUNDS } from "./migration-0008";

function statements(script: string): Migration {
  return {
    async up(db) {
      for (const statement of script.split(";")) {
        if (statement.trim()) await sql.raw(statement).execute(db);
      }
    },
  };
}

/** Applied in name order. A released migration is never edited: add the next one. */
export const MIGRATIONS: Record<string, Migration> = {
  "0001_initial": statements(`
    create table users (
      id text primary key,
      auth_subject text not null unique,
      display_name text not null,
      created_at integer not null
    ) strict;

    create table sessions (
      token_hash text primary key,
      user_id text not null references users on delete cascade,
      created_at integer not null
    ) strict, without rowid;
    create index sessions_by_user on sessions (user_id);

    create table households (
      id text primary key,
      name text not null,
      timezone text not null,
      created_at integer not null
    ) strict, without rowid;

    create table memberships (
      user_id text primary key references users on delete cascade,
      household_id text not null references households on delete cascade,
      role text not null check (role in ('owner', 'member')),
      joined_at integer not null
    ) strict, without rowid;
    create index memberships_by_household on memberships (household_id);
    create unique index one_owner on memberships (household_id) where role = 'owner';

    create table invites (
      code text primary key,
      household_id text not null references households on delete cascade,
      created_by text not null references memberships on delete cascade,
      expires_at integer not null,
      used_by text,
      used_at integer
    ) strict;
    create index invites_by_household on invites (household_id);
    create index invites_by_creator on invites (created_by);

    create table garbage_types (
      position integer primary key,
      id text not null unique,
      household_id text not null references households on delete cascade,
      document text,
      updated_at integer not null
    ) strict;
    create index types_by_household on garbage_types (household_id);
    create index live_types on garbage_types (household_id, position, document)
      where document is not null;

    create table clamped_stamps (
      type_id text not null references garbage_types (id) on delete cascade,
      user_id text not null,
      sent integer not null,
      clamped integer not null,
      primary key (type_id, user_id, sent)
    ) strict, without rowid;

    create table reminder_settings (
      user_id text primary key references users on delete cascade,
      enabled integer not null,
      time text not null,
      remind_when_empty integer not null,
      timed_at integer not null,
      next_at integer
    ) strict, without rowid;
    create index reminders_by_next on reminder_settings (next_at) where next_at is not null;

    create table device_tokens (
      user_id text not null references users on delete cascade,
      token text not null,
      session_hash text not null references sessions on delete cascade,
      created_at integer not null,
      primary key (user_id, token)
    ) strict, without rowid;
    create index device_tokens_by_session on device_tokens (session_hash);

    create table reminder_sends (
      user_id text not null references users on delete cascade,
      date text not null,
      primary key (user_id, date)
    ) strict, without rowid;

    create table speaker_links (
      id text primary key,
      household_id text not null references households on delete cascade,
      user_id text not null references memberships on delete cascade,
      assistant_user_id text unique,
      link_code text unique,
      code_expires_at integer,
      linked_at integer
    ) strict;
    create index speaker_links_by_household on speaker_links (household_id);
    create index speaker_links_by_user on speaker_links (user_id);
    create index speaker_links_by_expiry on speaker_links (code_expires_at);
  `),

  "0002_field_edits": statements(FIELD_EDITS),
  "0003_faults": statements(FAULTS),
  "0004_evening_reminder": statements(EVENING_REMINDER),
  "0005_accounts": statements(ACCOUNTS),
  "0006_calendar_feeds": statements(CALENDAR_FEEDS),
  "0007_break_ids": BREAK_IDS,
  "0008_storage_bounds": statements(STORAGE_BOUNDS),
};
