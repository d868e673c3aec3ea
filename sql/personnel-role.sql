-- A role for a personnel system that writes to the database itself.
--
-- Run this once the tables exist, and again after an upgrade,
-- as their owner or a superuser, with the right to create roles:
--   psql "$ADMIN_URL" -v ON_ERROR_STOP=1 -f personnel-role.sql
-- Then give the system a login of its own:
--   create role pmis login password '...' in role personnel_system;
--
-- The role has no right at all on used and pending days, the ledger, the change feed, accounts or sessions.

do $$
begin
  if not exists (select from pg_roles where rolname = 'personnel_system') then
    create role personnel_system nologin;
  end if;
  execute format('grant connect on database %I to personnel_system', current_database());
  execute format('grant usage on schema %I to personnel_system', current_schema());
end $$;

-- Applications and the ledger refer to employees and leave types, so these are never deleted or re-keyed.
-- Someone who leaves is marked inactive.
grant select, insert on employees, leave_types to personnel_system;
grant update (employee_code, auth_subject, name, designation, office, department, reporting_officer_id, active,
    joined_on, left_on)
  on employees to personnel_system;
grant update (name, name_hi, allows_half_day, max_days_per_application, carries_forward, carry_limit,
    counts_holidays, needs_balance, charged_to, charge_rate, offered, credited, credit_days, enters_book)
  on leave_types to personnel_system;

grant select, insert, update, delete on opening_balances, holidays, service_book_entries to personnel_system;

-- A credit is never changed. A mistake is undone by another entry, or withdrawn at the desk.
grant select, insert (employee_id, leave_type_code, date, days, order_number, note)
  on leave_credits to personnel_system;

grant select on applications to personnel_system;
