/** Dates of service, and what each change to personnel records replaced. */
export const personnelChanges = `
alter table employees add joined_on date, add left_on date;

-- The operator's commands are logged too, with no clerk.
alter table office_log alter clerk_id drop not null;
`;
