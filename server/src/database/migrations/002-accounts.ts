/** Credentials and sessions. An account's subject is the upper-cased `auth_subject` of its employee. */
export const accounts = `
create table accounts (
  subject text primary key check (subject = upper(subject)),
  password_hash text,
  code_hash text,
  code_expires_at timestamptz(3),
  check ((code_hash is null) = (code_expires_at is null))
);
create index accounts_code_expiry on accounts (code_expires_at) where code_expires_at is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid not null,
  subject text not null,
  family_hash bytea not null unique,
  rotation_key bytea not null,
  refresh_hash bytea not null,
  previous_refresh_hash bytea,
  may_set_password boolean not null,
  expires_at timestamptz(3) not null
);
create index sessions_subject on sessions (subject);

create table access_tokens (
  token_hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  employee_id uuid not null,
  subject text not null,
  expires_at timestamptz(3) not null
);
create index access_tokens_session on access_tokens (session_id);

create table sign_in_failures (
  key text primary key,
  failures integer not null,
  last_failed_at timestamptz(3) not null
);

-- Runs with its owner's rights, so the personnel system needs none on sessions.
create function end_sessions() returns trigger language plpgsql security definer as $$
begin
  delete from sessions where subject = upper(old.auth_subject);
  return null;
end $$;
do $$ begin
  execute format('alter function end_sessions set search_path = %I, pg_temp', current_schema());
end $$;
revoke all on function end_sessions from public;
create trigger end_sessions after update on employees for each row
  when (upper(old.auth_subject) <> upper(new.auth_subject) or (old.active and not new.active))
  execute function end_sessions();
`;
