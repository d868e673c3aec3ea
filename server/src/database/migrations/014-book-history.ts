const SAID = 'section, title, from_date, from_precision, to_date, to_precision, details';
const ENTRY = `employee_id, write_order, id, ${SAID}, updated_at`;

const entryColumns = `
  section text not null,
  title text not null,
  from_date date,
  from_precision text not null,
  to_date date,
  to_precision text not null,
  details json not null,
  updated_at timestamptz(3) not null,
  changed_at timestamptz(3) not null,
  changed_by uuid,
  reason text,
  misfiled boolean not null`;

const tables = `
-- Null leaves it to the type's other settings.
alter table leave_types add enters_book boolean;

-- What an entry said until it was corrected or removed. \`changed_by\` is a clerk, and null for the personnel
-- system. \`misfiled\` marks what was someone else's, which the book's owner is not shown.
create table service_book_history (
  employee_id uuid not null,
  id bigint generated always as identity,
  entry_id uuid not null,
  change text not null check (change in ('corrected', 'removed')),
  ${entryColumns},
  primary key (employee_id, id) include (entry_id, misfiled)
);

create function refuse_history_change() returns trigger language plpgsql as $$
begin
  raise exception 'The history of a service book is append-only.';
end $$;
create trigger history_is_append_only
  before delete or truncate or update of employee_id, change, ${SAID}, updated_at, changed_at, changed_by, reason
  on service_book_history for each statement execute function refuse_history_change();

-- A mistake that an employee reports. Without an entry, something is missing from the section.
create table service_book_queries (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid not null references employees,
  write_order bigint generated always as identity,
  request_key text,
  request_hash text not null,
  section text not null,
  entry_id uuid,
  note text not null,
  created_at timestamptz(3) not null,
  outcome text check (outcome in ('corrected', 'answered')),
  answer text,
  closed_by uuid references employees,
  closed_at timestamptz(3),
  unique (employee_id, request_key),
  check (num_nulls(outcome, closed_by, closed_at) in (0, 3))
);
create index service_book_queries_open on service_book_queries (write_order) where outcome is null;
create index clerks_of_books on clerks (under_id) where books;

-- Details, whatever their order and spacing. A direct writer can store JSON that jsonb cannot hold (a NUL, half a
-- surrogate pair, a vast exponent), and that is compared as text.
create function meaning_of_details(details text) returns jsonb language sql stable parallel safe as $$
  select case when details ~* ${String.raw`'\\u(0000|d[89a-f])|\de[+-]?\d{4}'`} then to_jsonb(details) else details::jsonb end
$$;

-- These two are filled and emptied within one transaction, so nobody ever sees another's rows.
create unlogged table replaced_entries (
  turn bigint generated always as identity,
  employee_id uuid not null,
  write_order bigint not null,
  id uuid not null,
  ${entryColumns}
);
create unlogged table book_transactions ();
`;

const setting = (name: string) => `nullif(current_setting('employee_records.${name}', true), '')`;

/**
 * A row that this transaction wrote has never been seen by anyone, and what it replaced is already set aside.
 * That stops being so once `set constraints` has had the history written early.
 */
const setAside = (row: string, from: string, movedToAnotherBook: string) => `
    insert into replaced_entries
      (${ENTRY}, changed_at, changed_by, reason, misfiled)
    select ${ENTRY.replace(/\w+/g, `${row}.$&`)},
      coalesce(${setting('changed_at')}::timestamptz, now()), ${setting('clerk_id')}::uuid, ${setting('reason')},
      coalesce(${setting('misfiled')}::boolean or ${movedToAnotherBook}, false)
    ${from} where ${row}.xmin <> pg_current_xact_id()::xid or ${setting('history_written')} is not null`;

/** Inserts have no trigger at all, so they cost what they did. */
const settingAside = `
create function set_entry_aside() returns trigger language plpgsql security definer as $$
begin
  if tg_op = 'TRUNCATE' then ${setAside('b', 'from service_book_entries b', 'false')};
  else ${setAside('old', '', 'new.employee_id <> old.employee_id')};
  end if;
  return null;
end $$;
create trigger set_entry_aside after update or delete on service_book_entries
  for each row execute function set_entry_aside();
create trigger set_entries_aside before truncate on service_book_entries
  for each statement execute function set_entry_aside();

create function keep_history_at_commit() returns trigger language plpgsql security definer as $$
begin
  insert into book_transactions select where not exists (select from book_transactions);
  return null;
end $$;
create trigger keep_history_at_commit after update or delete or truncate on service_book_entries
  for each statement execute function keep_history_at_commit();
`;

/**
 * How an entry that was replaced finds the one that now stands for it, the surest way first. `text` is a hash of
 * the entry as written. Parsing details costs far more, so `meaning` is worked out only for the few that are left.
 */
const PAIRED_BY = ['id, text', 'text', 'meaning', 'id', 'section, title, from_date'];

const hashOf = (details: string) => `hash_record_extended((${SAID.replace('details', details)}), 0)`;

/** Pairs rows by sorting them. A join would be planned on the statistics of a table that is always empty. */
function pairing(key: string, step: number) {
  const said = step < PAIRED_BY.indexOf('meaning') ? 'text' : 'meaning';
  const meaning = said === 'text' ? '' : `, ${hashOf('meaning_of_details(details::text)::text')} as meaning`;
  return `
    paired_${step} as (
      select *, count(*) over (partition by employee_id, ${key}, nth) = 2 as paired,
        (lead(${said}) over pair = ${said}) is true as same,
        ${['write_order', 'id', 'updated_at'].map((column) => `lead(${column}) over pair as new_${column}`).join(', ')}
      from (
        select *, row_number() over (partition by employee_id, ${key}, turn is null order by write_order) as nth
        from (select *${meaning} from unpaired_${step}) entries) numbered
      window pair as (partition by employee_id, ${key}, nth order by turn nulls last)),
    unpaired_${step + 1} as (select turn, ${ENTRY}, text from paired_${step} where not paired)`;
}

const comparable = `${ENTRY}, ${hashOf('details::text')} as text`;

const followingNewId = (table: string) => `
      update ${table} t set entry_id = r.new_id from rekeyed r where (t.employee_id, t.entry_id) = (r.employee_id, r.id)`;

/**
 * Runs at commit, so that a system which deletes its rows and writes the same again has changed nothing. Such an
 * entry keeps its date, and its history and reports follow it to its new id.
 */
const keeping = `
create function keep_book_history() returns trigger language plpgsql security definer
  set jit = off set work_mem = '64MB' as $$
declare books uuid[] := array(select distinct employee_id from replaced_entries);
begin
  if cardinality(books) > 0 then
    with unpaired_0 as (
      (select distinct on (employee_id, write_order) turn, ${comparable}
       from replaced_entries order by employee_id, write_order, turn)
      union all
      select null, ${comparable} from service_book_entries where employee_id = any(books) and age(xmin) <= 0),
    ${PAIRED_BY.map(pairing).join(',')},
    fates as (${PAIRED_BY.map(
      (_, step) => `
      select turn, employee_id, id, same, updated_at, new_write_order, new_id, new_updated_at
      from paired_${step} where turn is not null and (paired or ${step === PAIRED_BY.length - 1})`,
    ).join(' union all ')}),
    rekeyed as (select employee_id, id, new_id from fates where new_id <> id),
    earlier_changes as (${followingNewId('service_book_history')}),
    queries as (${followingNewId('service_book_queries')}),
    unchanged as (
      update service_book_entries b set updated_at = f.updated_at from fates f
      where (b.employee_id, b.write_order) = (f.employee_id, f.new_write_order)
        and f.same and f.new_updated_at = now()::timestamptz(3) and f.new_updated_at <> f.updated_at)
    insert into service_book_history
      (employee_id, entry_id, change, ${SAID}, updated_at, changed_at, changed_by, reason, misfiled)
    select r.employee_id, coalesce(f.new_id, r.id), case when f.new_id is null then 'removed' else 'corrected' end,
      ${SAID}, r.updated_at, changed_at, changed_by, reason, misfiled
    -- A full join, because that is never planned as a nested loop.
    from fates f full join replaced_entries r using (turn)
    where coalesce(not f.same, false) order by turn;
  end if;
  delete from replaced_entries;
  delete from book_transactions;
  perform set_config('employee_records.history_written', 'on', true);
  return null;
end $$;
create constraint trigger keep_book_history after insert on book_transactions
  deferrable initially deferred for each row execute function keep_book_history();
`;

/** These run with their owner's rights, so the personnel system needs none on the history. */
const ownersRights = `
do $$
declare name text;
begin
  foreach name in array '{set_entry_aside, keep_history_at_commit, keep_book_history}'::text[] loop
    execute format('alter function %I set search_path = %I, pg_temp', name, current_schema());
    execute format('revoke all on function %I from public', name);
  end loop;
end $$;
`;

/** What service books said before, and the mistakes that their owners report. */
export const bookHistory = tables + settingAside + keeping + ownersRights;
