/**
 * The change feed, counted per recipient. A writer holds the recipient's head until it commits, so positions
 * become visible in order. Each position has a random mark: a cursor from before a restore may name a
 * position that exists again, but not its mark.
 */
export const changes = `
create domain change_event text check (value in ('submitted', 'approved', 'rejected', 'deleted', 'cancelled'));

create table feed_heads (
  recipient_id uuid primary key,
  position integer not null,
  mark integer not null,
  previous_mark integer not null
) with (fillfactor = 80);

create table changes (
  recipient_id uuid not null,
  position integer not null,
  mark integer not null,
  previous_mark integer not null,
  application_id uuid not null,
  event change_event not null,
  at timestamptz(3) not null,
  primary key (recipient_id, position)
);
create index changes_age on changes (at);
`;
