/**
 * An invite forgets a user who is deleted, and one erasure clears what earlier deletions left.
 * `served_at` starts a day before `next_at`, which frees reminders that a wrong clock has stalled.
 */
export const FAULTS = `
  create table new_invites (
    code text primary key,
    household_id text not null references households on delete cascade,
    created_by text not null references memberships on delete cascade,
    expires_at integer not null,
    used_by text references users on delete set null,
    used_at integer
  ) strict;
  insert into new_invites
    select code, household_id, created_by, expires_at,
      (select id from users where id = used_by), used_at
    from invites;
  drop table invites;
  alter table new_invites rename to invites;
  create index invites_by_household on invites (household_id);
  create index invites_by_creator on invites (created_by);
  create index invites_by_user on invites (used_by) where used_by is not null;

  create table pending_erasures (
    id integer primary key autoincrement,
    log_emptied integer not null default 0
  ) strict;
  insert into pending_erasures default values;

  create table write_probe (filler blob not null) strict;

  alter table reminder_settings add column served_at integer not null default 0;
  update reminder_settings set served_at = next_at - 86400000 where next_at is not null;
  create index reminders_by_served on reminder_settings (served_at);
  create index reminders_by_timed on reminder_settings (timed_at);
  alter table reminder_sends add column doubted integer not null default 0;
`;
