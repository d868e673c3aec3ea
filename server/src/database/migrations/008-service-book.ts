/**
 * Dates known only to the month or year, and a digest of each entry, from which a book's ETag is folded.
 *
 * The digest is generated, not kept by triggers, so it also holds through TRUNCATE, a restore, replication and
 * a load with triggers off, and two writers of one book share no row to wait on. The primary key carries it,
 * so an unchanged book is recognised from the index alone.
 */
export const serviceBook = `
alter table service_book_entries
  add from_precision text not null default 'day' check (from_precision in ('day', 'month', 'year')),
  add to_precision text not null default 'day' check (to_precision in ('day', 'month', 'year')),
  add constraint from_date_starts_its_period
    check (from_precision = 'day' or from_date = date_trunc(from_precision, from_date::timestamp)),
  add constraint to_date_ends_its_period
    check (to_precision = 'day' or to_date + 1 = date_trunc(to_precision, (to_date + 1)::timestamp)),
  add digest bigint generated always as (hash_record_extended(
    (id, section, title, from_date, from_precision, to_date, to_precision, details::text, updated_at, write_order), 0
  )) stored,
  drop constraint service_book_entries_pkey,
  add primary key (employee_id, write_order) include (digest);
`;
