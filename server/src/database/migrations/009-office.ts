/** A trigger function that runs with its owner's rights, so the personnel system needs none on the desk's tables. */
const asOwner = (name: string, statement: string) => `
create function ${name}() returns trigger language plpgsql security definer as $$
begin
  ${statement};
  return null;
end $$;
do $$ begin
  execute format('alter function ${name} set search_path = %I, pg_temp', current_schema());
end $$;
revoke all on function ${name} from public;`;

/** The office desk: its clerks, their handovers, and the log of all that they do. */
export const office = `
-- Without an officer, the clerk's scope is everyone.
create table clerks (
  employee_id uuid primary key references employees,
  under_id uuid references employees
);

create table handovers (
  id uuid primary key default gen_random_uuid(),
  from_id uuid not null references employees,
  to_id uuid not null references employees,
  at timestamptz(3) not null
);
create index handovers_of_officer on handovers (from_id);

-- A reporting line that is on loan. \`scopes\` names the officers that the person was under beforehand.
create table handover_lines (
  employee_id uuid not null,
  write_order bigint generated always as identity,
  handover_id uuid not null references handovers,
  officer_before uuid not null,
  officer_after uuid not null,
  scopes uuid[] not null,
  primary key (employee_id, write_order)
);
create index handover_lines_of_handover on handover_lines (handover_id);

create table office_log (
  id bigint generated always as identity primary key,
  at timestamptz(3) not null,
  clerk_id uuid not null references employees,
  action text not null,
  order_number text,
  officer_id uuid,
  details json not null,
  people integer not null
);
create table office_log_people (
  log_id bigint not null,
  employee_id uuid not null,
  primary key (log_id, employee_id)
);
create index office_log_of_employee on office_log_people (employee_id);

create function refuse_log_change() returns trigger language plpgsql as $$
begin
  raise exception 'The office log is append-only.';
end $$;
create trigger log_is_append_only before update or delete or truncate on office_log
  for each statement execute function refuse_log_change();
create trigger log_is_append_only before update or delete or truncate on office_log_people
  for each statement execute function refuse_log_change();

create table office_receipts (
  key_hash text primary key,
  request_hash text not null,
  sealed_reply bytea not null,
  created_at timestamptz(3) not null
);

-- How far each clerk's latest long request has come, for whichever server process is asked.
create table office_progress (
  clerk_id uuid primary key,
  key_hash text not null,
  percent integer not null
);

-- To do reads these, and so takes no longer as the years add up.
create index applications_pending on applications (created_at) include (employee_id, approver_id, id)
  where status = 'pending';
create index applications_taken on applications (blocked_until) include (from_date, employee_id)
  where status <> 'pending' and blocked_until is not null;
create index openings_of_year on opening_balances (year, employee_id);
create index credits_of_date on leave_credits (date, employee_id);
create index employees_left on employees (id) where not active;

-- No application takes a balance below zero, so To do looks for deficits only among those whose balance
-- something else may have lowered. A person can be here twice, so that no writer waits for another.
create table watched_balances (
  employee_id uuid not null,
  write_order bigint generated always as identity primary key
);
insert into watched_balances
select distinct employee_id from opening_balances full join leave_usage using (employee_id, year, leave_type_code)
where coalesce(opening, 0) < coalesce(used + pending, 0);

${asOwner(
  'watch_balance',
  `insert into watched_balances
   select distinct id from (values (new.employee_id), (old.employee_id)) holder (id) where id is not null`,
)}
create trigger watch_changed after update on opening_balances for each row
  when (old is distinct from new) execute function watch_balance();
create trigger watch_removed after delete on opening_balances for each row execute function watch_balance();
create trigger watch_deducted after insert on leave_credits for each row
  when (new.days < 0) execute function watch_balance();

${asOwner(
  'watch_new_openings',
  `insert into watched_balances
   select employee_id from added where opening < 0
   union
   select employee_id from added join leave_usage u using (employee_id, leave_type_code)
   where u.year > added.year or u.year = added.year and u.used + u.pending > opening
   union
   select employee_id from added join leave_credits using (employee_id, leave_type_code) where days < 0`,
)}
create trigger watch_added after insert on opening_balances referencing new table as added
  for each statement execute function watch_new_openings();

${asOwner(
  'watch_holders',
  'insert into watched_balances select distinct employee_id from leave_years where leave_type_code = new.code',
)}
create trigger watch_holders after update on leave_types for each row
  when ((old.carries_forward, old.carry_limit) is distinct from (new.carries_forward, new.carry_limit))
  execute function watch_holders();

${asOwner('end_clerkship', 'delete from clerks where employee_id = new.id')}
create trigger end_clerkship after update on employees for each row
  when (old.active and not new.active) execute function end_clerkship();

-- A line that anything but a handover changes is no longer on loan.
${asOwner(
  'end_loan',
  `delete from handover_lines where employee_id = new.id and new.reporting_officer_id is distinct from (
     select officer_after from handover_lines where employee_id = new.id order by write_order desc limit 1)`,
)}
create trigger end_loan after update on employees for each row
  when (old.reporting_officer_id is distinct from new.reporting_officer_id) execute function end_loan();
`;
