/** The secret is stored as it is, so that the user's other devices can show the link. */
export const CALENDAR_FEEDS = `
  create table calendar_feeds (
    user_id text primary key references memberships on delete cascade,
    secret text not null unique
  ) strict;
`;
