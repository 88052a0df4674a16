/** Links and invites that an earlier hand-over left with the old owner pass to the present one. */
export const ACCOUNTS = `
  alter table users add column departure text;

  create table deleted_sessions (token_hash text primary key) strict, without rowid;

  update speaker_links set user_id = (
    select user_id from memberships
    where household_id = speaker_links.household_id and role = 'owner');
  update invites set created_by = (
    select user_id from memberships
    where household_id = invites.household_id and role = 'owner');
`;
