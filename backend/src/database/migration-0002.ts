/** Records are written field by field, and receipts take the place of clamped stamps. */
export const FIELD_EDITS = `
  alter table garbage_types add column stamps text not null default '{}';
  alter table garbage_types add column updated_by text references users on delete set null;
  update garbage_types set
    stamps = json_object('*', updated_at),
    updated_by = (select id from users where id = document ->> 'updatedBy'),
    document = json_remove(document, '$.id', '$.householdId', '$.updatedAt', '$.updatedBy');
  drop index live_types;
  create index types_by_author on garbage_types (updated_by);

  alter table reminder_settings add column stamps text not null default '{}';
  alter table reminder_settings add column updated_at integer not null default 0;

  create table household_breaks (
    household_id text primary key references households on delete cascade,
    document text not null,
    stamps text not null,
    updated_at integer not null
  ) strict;

  create table edit_receipts (
    position integer primary key,
    user_id text not null references users on delete cascade,
    household_id text references households on delete cascade,
    record text not null,
    sent integer not null,
    stamp integer not null,
    digest text not null,
    previous text
  ) strict;
  create index receipts_by_author on edit_receipts (user_id, record);
  create index receipts_by_household on edit_receipts (household_id);
  insert into edit_receipts (user_id, household_id, record, sent, stamp, digest)
    select user_id, household_id, 'type ' || type_id, sent, clamped, ''
    from clamped_stamps join garbage_types on garbage_types.id = type_id
    where user_id in (select id from users) order by clamped;
  drop table clamped_stamps;
`;
