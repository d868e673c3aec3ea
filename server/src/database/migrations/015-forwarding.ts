/** The twin of `officeKey` in core. */
const officeKey = String.raw`
create function office_key(office text) returns text language sql immutable parallel safe
return lower(btrim(regexp_replace(office collate "C", '[ \t\r\n\u00a0]+', ' ', 'g'))) collate "default";
`;

const forwards = `
create table forwards (
  application_id uuid not null references applications,
  place integer not null,
  by_id uuid not null references employees,
  to_id uuid not null references employees,
  remarks text,
  at timestamptz(3) not null,
  primary key (application_id, place)
);
create index forwards_of_officer on forwards (by_id, application_id);

-- forwarded_by is whoever forwarded it last. lent_by lists the officers who were handed over while they held a
-- forwarded application, earliest first, so that it can go back to them.
alter table applications add forwarded_by uuid, add lent_by uuid[];
create index applications_forwarded on applications (forwarded_by) where forwarded_by is not null;

-- An officer still reads what they decided, once another holds it.
create index applications_decided_and_moved on applications (decided_by, kind, status, status_since, write_order)
  where decided_by <> approver_id and order_number is null;

alter table changes add moved_to uuid, add forwarded_by uuid;

-- A request repeated across the upgrade gets its first reply in the present shape.
update idempotency_records set reply = left(reply, -1) || ',"forwards":[]}';
`;

const recounts = `
-- Marks the difference that a changed holiday made to leave which was already pending or approved.
alter table balance_ledger add recount boolean not null default false;
`;

/** Forwarding, recounting after a holiday changes, and when two offices are the same. */
export const forwarding = officeKey + forwards + recounts;
