/** Every write of every release so far changes one of these. */
const fencedTables = [
  'applications',
  'accounts',
  'sessions',
  'clerks',
  'office_log',
  'watched_balances',
  'employees',
  'leave_types',
  'holidays',
  'opening_balances',
  'leave_credits',
  'service_book_entries',
];

/**
 * A server or command that outlives an upgrade would write by rules that no longer hold. Each of our connections
 * declares its schema version, and those of 0.2.0 and before are known by their name. Any other, such as the
 * personnel system's, passes. Every release answers this error's state with 503.
 */
const fence = `
grant select on schema_migrations to public;
create function refuse_old_release() returns trigger language plpgsql as $$
declare
  declared integer := nullif(current_setting('employee_records.schema_version', true), '');
begin
  if declared is null and not starts_with(current_setting('application_name'), 'employee-records') then
    return null;
  end if;
  if coalesce(declared, 0) < (select count(*) from schema_migrations) then
    raise read_only_sql_transaction using message = 'a newer version of employee-records has upgraded it';
  end if;
  return null;
end $$;
${fencedTables
  .map(
    (table) => `create trigger refuse_old_release before insert or update or delete on ${table}
  for each statement execute function refuse_old_release();`,
  )
  .join('\n')}
`;

const codes = `
-- employee_id is null until a code that was issued ahead of its record is used. issued_by is null for the operator.
create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid,
  issued_at timestamptz(3) not null,
  issued_by uuid,
  used_at timestamptz(3),
  write_order bigint generated always as identity
);
create index sign_in_codes_of_employee on sign_in_codes (employee_id, write_order);
alter table accounts add code_id uuid;

-- A code lasts 7 days, which dates those that are still unused. The log has the clerk who issued one.
update accounts set code_id = gen_random_uuid() where code_hash is not null and code_key_hash is null;
insert into sign_in_codes (id, employee_id, issued_at, issued_by)
select code_id, employee_id, code_expires_at - interval '168 hours', (
  select clerk_id from office_log l join office_log_people p on p.log_id = l.id
  where p.employee_id = a.employee_id and action = 'codes' and at = code_expires_at - interval '168 hours' limit 1)
from accounts a where code_id is not null;

alter table sessions add shared_device boolean not null default false;
`;

const grants = `
-- Whom a person would really report to with that officer on their row. One who stands in does not count.
create function usual_officer(person uuid, officer uuid) returns uuid language sql stable
return coalesce((
  select (array_agg(officer_before order by write_order))[1] from handover_lines where employee_id = person
  having (array_agg(officer_after order by write_order desc))[1] = officer), officer);

-- office and officer_id are the clerk's own, as they were at the appointment.
alter table clerks add books boolean not null default false, add office text, add officer_id uuid;

create function note_clerks_post() returns trigger language plpgsql as $$
begin
  select office, usual_officer(id, reporting_officer_id) into new.office, new.officer_id
  from employees where id = new.employee_id;
  return new;
end $$;
create trigger note_clerks_post before insert or update on clerks for each row execute function note_clerks_post();
update clerks set office = null;

create function is_transferred(clerk clerks, office text, officer uuid) returns boolean language plpgsql stable as $$
begin
  return office_key(clerk.office) <> office_key(office)
    and clerk.officer_id is distinct from usual_officer(clerk.employee_id, officer);
end $$;

create function end_transferred_clerkship() returns trigger language plpgsql as $$
begin
  delete from clerks where employee_id = new.id and is_transferred(clerks, new.office, new.reporting_officer_id);
  return null;
end $$;
create trigger end_transferred_clerkship after update on employees for each row
  when ((old.office, old.reporting_officer_id) is distinct from (new.office, new.reporting_officer_id))
  execute function end_transferred_clerkship();

-- A clerk may have kept a copy of any slip.
create function void_clerks_codes() returns trigger language plpgsql as $$
begin
  update accounts set code_hash = null, code_expires_at = null
  where code_hash is not null and code_id in (select id from sign_in_codes where issued_by = old.employee_id);
  return null;
end $$;
create trigger void_clerks_codes after delete on clerks for each row execute function void_clerks_codes();

update accounts set code_hash = null, code_expires_at = null
where code_id in (select id from sign_in_codes where issued_by not in (select employee_id from clerks) and issued_by is not null);

-- This runs with its owner's rights, so the personnel system needs none on clerks or accounts.
do $$ begin
  execute format('alter function end_transferred_clerkship security definer set search_path = %I, pg_temp', current_schema());
end $$;
revoke all on function end_transferred_clerkship from public;
`;

/** Keeps older releases from writing, and adds who issued each sign-in code, shared computers, and clerks' posts. */
export const accountSafety = fence + codes + grants;
