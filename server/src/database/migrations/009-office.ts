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

-- These run with their owner's rights, so the personnel system needs none on the desk's tables.
create function end_clerkship() returns trigger language plpgsql security definer as $$
begin
  delete from clerks where employee_id = new.id;
  return null;
end $$;
create function end_loan() returns trigger language plpgsql security definer as $$
begin
  delete from handover_lines where employee_id = new.id and new.reporting_officer_id is distinct from (
    select officer_after from handover_lines where employee_id = new.id order by write_order desc limit 1);
  return null;
end $$;
do $$ begin
  execute format('alter function end_clerkship set search_path = %I, pg_temp', current_schema());
  execute format('alter function end_loan set search_path = %I, pg_temp', current_schema());
end $$;
revoke all on function end_clerkship, end_loan from public;
create trigger end_clerkship after update on employees for each row
  when (old.active and not new.active) execute function end_clerkship();
create trigger end_loan after update on employees for each row
  when (old.reporting_officer_id is distinct from new.reporting_officer_id) execute function end_loan();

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

create index applications_pending on applications (created_at) include (employee_id, approver_id, id)
  where status = 'pending';
`;
