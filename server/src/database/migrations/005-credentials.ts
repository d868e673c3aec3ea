/**
 * Ties credentials to one record. An account opens an employee only while its subject and its `employee_id`
 * are both that employee's. A null id waits for a record, and an id that nobody has never opens one.
 */
export const credentials = `
alter table accounts
  add employee_id uuid default gen_random_uuid(),
  add code_key_hash bytea,
  add has_signed_in boolean not null default false;

-- An account keeps nobody's id if it has no record, since it may once have had one, or if a session shows that it
-- was another person's.
update accounts a set
  has_signed_in = exists (select from sessions s where s.subject = a.subject),
  employee_id = coalesce(
    (select id from employees e where upper(e.auth_subject) = a.subject
       and not exists (select from sessions s where s.subject = a.subject and s.employee_id <> e.id)),
    employee_id);
alter table accounts alter employee_id drop default;
create unique index accounts_employee on accounts (employee_id);
analyze accounts;

-- A session lasts while its epoch is its employee's. Ending it so takes no lock that a request could wait for.
alter table employees add session_epoch integer not null default 0;
alter table access_tokens add session_epoch integer not null default 0;
alter table sessions
  add session_epoch integer not null default 0,
  add has_set_password boolean not null default false;
delete from sessions s
where not exists (select from accounts a where a.subject = s.subject and a.employee_id = s.employee_id);
drop index sessions_subject;
create index sessions_employee on sessions (employee_id);

drop trigger end_sessions on employees;
drop function end_sessions;
create function end_sessions() returns trigger language plpgsql as $$
begin
  new.session_epoch := old.session_epoch + 1;
  return new;
end $$;
create trigger end_sessions before update on employees for each row
  when (upper(old.auth_subject) <> upper(new.auth_subject) or (old.active and not new.active))
  execute function end_sessions();

create function link_new_account() returns trigger language plpgsql as $$
begin
  new.employee_id := (select id from employees where upper(auth_subject) = new.subject);
  return new;
end $$;
create trigger link_new_account before insert on accounts for each row
  when (new.employee_id is null) execute function link_new_account();

create function link_waiting_accounts() returns trigger language plpgsql as $$
begin
  update accounts set employee_id = (select id from employees where upper(auth_subject) = subject)
  where employee_id is null and (select id from employees where upper(auth_subject) = subject) is not null;
  return null;
end $$;
create trigger link_waiting_accounts after insert on employees
  for each statement execute function link_waiting_accounts();

create function follow_subject() returns trigger language plpgsql as $$
declare
  old_subject text := upper(old.auth_subject);
  new_subject text := upper(new.auth_subject);
  renumbered boolean := old_subject = upper(old.employee_code) and new_subject = upper(new.employee_code);
  kept_password text;
begin
  if exists (select from accounts where subject = new_subject and employee_id is null) then
    delete from accounts where employee_id = new.id
    returning case when renumbered and subject = old_subject then password_hash end into kept_password;
    update accounts set employee_id = new.id, password_hash = kept_password where subject = new_subject;
  elsif renumbered then
    delete from accounts where subject = new_subject and employee_id <> new.id;
    update accounts set subject = new_subject where subject = old_subject and employee_id = new.id;
  end if;
  return null;
end $$;
create trigger follow_subject after update on employees for each row
  when (upper(old.auth_subject) <> upper(new.auth_subject)) execute function follow_subject();

create function same_name(one text, other text) returns boolean language sql immutable
return lower(translate(normalize(one), ' .', '')) = lower(translate(normalize(other), ' .', ''));

-- A leaver's record under another name has been given to a newcomer.
create function void_credentials() returns trigger language plpgsql as $$
begin
  delete from accounts where employee_id = old.id;
  return null;
end $$;
create trigger void_credentials after update on employees for each row
  when (not (old.active and new.active) and not same_name(old.name, new.name))
  execute function void_credentials();

-- The same id may be inserted again, for anybody.
create function unlink_account() returns trigger language plpgsql as $$
begin
  update accounts set employee_id = gen_random_uuid() where employee_id = old.id;
  delete from sessions where employee_id = old.id;
  return null;
end $$;
create trigger unlink_account after delete on employees for each row execute function unlink_account();

-- These run with their owner's rights, so the personnel system needs none on accounts or sessions.
do $$
declare routine text;
begin
  foreach routine in array array['link_waiting_accounts', 'follow_subject', 'void_credentials', 'unlink_account'] loop
    execute format('alter function %I security definer set search_path = %I, pg_temp', routine, current_schema());
    execute format('revoke all on function %I from public', routine);
  end loop;
end $$;

drop table sign_in_failures;
create table sign_in_failures (
  employee_code text not null,
  address text not null,
  secret text not null,
  at timestamptz(3) not null,
  forgiven boolean not null default false
);
create index sign_in_failures_of_code on sign_in_failures (employee_code, secret, at);
create index sign_in_failures_of_address on sign_in_failures (address, secret, at);
`;
