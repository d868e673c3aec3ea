/**
 * Every reader asks only `active`, so the database clears it once the last day of service has passed. Its own
 * clock may not be the server's, which therefore keeps the date in `service_day`.
 */
const datesOfService = `
alter table employees
  add joined_on date check (joined_on between '1900-01-01' and '2999-12-31'),
  add left_on date check (left_on between '1900-01-01' and '2999-12-31'),
  add constraint leaves_after_joining check (left_on >= joined_on);
create index employees_leaving on employees (left_on) include (active, id) where left_on is not null;

create table service_day (
  only_row boolean primary key default true check (only_row),
  today date not null default (now() at time zone interval '+05:30')::date
);
insert into service_day default values;

create function follow_left_on() returns trigger language plpgsql security definer as $$
begin
  if new.left_on < (select today from service_day) then
    if tg_argv[0] = 'leave' then new.active := false; else new.left_on := null; end if;
  end if;
  return new;
end $$;
-- Triggers fire in the order of their names. So a statement that sets both columns ends the service, and does so
-- before end_sessions looks.
create trigger dates_1_end_service before insert or update of left_on on employees for each row
  when (new.active and new.left_on is not null) execute function follow_left_on('leave');
create trigger dates_2_resume_service before update of active on employees for each row
  when (new.active and not old.active and new.left_on is not null) execute function follow_left_on('return');
`;

/** What an old file must not put back. */
const replacedValues = `
create table former_codes (code text primary key);

-- While two people swap codes, each has their id for one.
create function keep_former_code() returns trigger language plpgsql security definer as $$
begin
  insert into former_codes values (upper(old.employee_code)) on conflict do nothing;
  return null;
end $$;
create trigger keep_former_code after update on employees for each row
  when (upper(old.employee_code) <> upper(new.employee_code) and old.employee_code <> old.id::text)
  execute function keep_former_code();

create table desk_edits (employee_id uuid not null, field text not null, replaced text);
create index desk_edits_of_employee on desk_edits (employee_id);

-- A spreadsheet drops a code's leading zeros, so codes are also looked up without them.
create index employees_code_stem on employees (ltrim(upper(employee_code), '0'));
`;

/** These run with their owner's rights, so the personnel system needs none on what they read and write. */
const ownersRights = `
do $$
declare name text;
begin
  foreach name in array '{follow_left_on, keep_former_code}'::text[] loop
    execute format('alter function %I set search_path = %I, pg_temp', name, current_schema());
    execute format('revoke all on function %I from public', name);
  end loop;
end $$;
`;

/** Dates of service, and what each change to personnel records replaced. */
export const personnelChanges = `
${datesOfService}${replacedValues}${ownersRights}
alter table holidays add name_hi text;

-- To do asks who has no balance, one leave type at a time.
drop index openings_of_year, credits_of_date;
create index openings_of_type on opening_balances (leave_type_code, year, employee_id);
create index credits_of_type on leave_credits (leave_type_code, date, employee_id) include (order_number);

-- How a clerk last had a sheet with these headings read.
create table sheet_choices (
  clerk_id uuid not null,
  headings_digest text not null,
  choices json not null,
  primary key (clerk_id, headings_digest)
);

-- The operator's commands are logged too, with no clerk.
alter table office_log alter clerk_id drop not null;

-- The lines of each confirmed preview.
create table office_log_changes (
  log_id bigint not null,
  kind text not null,
  place bigint,
  change text not null,
  employee_id uuid,
  employee_code text,
  name text not null,
  record text,
  fields json not null,
  effect json
);
create index office_log_changes_of_entry on office_log_changes (log_id, employee_id);
create trigger log_is_append_only before update or delete or truncate on office_log_changes
  for each statement execute function refuse_log_change();
`;
