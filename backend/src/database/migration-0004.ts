/** The evening reminder's setting, and a ledger that holds each kind of reminder apart. */
export const EVENING_REMINDER = `
  alter table reminder_settings add column evening_enabled integer not null default 0;
  alter table reminder_settings add column evening_time text not null default '20:00';
  alter table reminder_settings add column evening_timed_at integer not null default 0;
  create index reminders_by_evening_timed on reminder_settings (evening_timed_at);

  create table new_reminder_sends (
    user_id text not null references users on delete cascade,
    kind text not null,
    date text not null,
    doubted integer not null default 0,
    primary key (user_id, kind, date)
  ) strict, without rowid;
  insert into new_reminder_sends select user_id, 'daily', date, doubted from reminder_sends;
  drop table reminder_sends;
  alter table new_reminder_sends rename to reminder_sends;
`;
