/** Dates of service, and what each change to personnel records replaced. */
export const personnelChanges = `
alter table employees add joined_on date, add left_on date;
alter table holidays add name_hi text;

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
create index office_log_changes_of_entry on office_log_changes (log_id);
create trigger log_is_append_only before update or delete or truncate on office_log_changes
  for each statement execute function refuse_log_change();
`;
