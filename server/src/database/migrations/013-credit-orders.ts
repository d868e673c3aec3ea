const parts = `
-- The year or half-year that a credit is for. A type that has not said is taken to be half-yearly.
create function credit_period(day date, credited text) returns daterange language sql immutable parallel safe
return daterange(
  make_date(date_part('year', day)::int, case when credited = 'yearly' or date_part('month', day) < 7 then 1 else 7 end, 1),
  (make_date(date_part('year', day)::int, case when credited = 'yearly' or date_part('month', day) >= 7 then 12 else 6 end, 1)
    + interval '1 month')::date);

create function month_number(day date) returns integer language sql immutable parallel safe
return 12 * date_part('year', day)::int + date_part('month', day)::int;

-- What a period's days come to for its completed calendar months of service: to the nearest day, halves up.
create function credit_part(days numeric, period daterange, joined_on date, left_on date) returns numeric
language sql immutable parallel safe
return case when (joined_on > lower(period) or left_on + 1 < upper(period)) is not true then days else least(days, round(
  days * greatest(0, month_number(least(left_on + 1, upper(period)))
    - greatest(month_number(joined_on - 1) + 1, month_number(lower(period))))
  / (month_number(upper(period)) - month_number(lower(period))))) end;
`;

const sameCredit = (
  row: string,
) => `(${row}.employee_id, ${row}.leave_type_code, ${row}.date, ${row}.order_number)
  = (c.employee_id, c.leave_type_code, c.date, c.order_number)`;

const standing = `
-- Every credit, with the days that it now gives, or null while withdrawn. Unlike counted_credits, it joins by index.
create view standing_credits as
select c.*, case when exists (select from credit_revisions r where ${sameCredit('r')})
  then (select days from counted_credits counted where ${sameCredit('counted')}) else days end as counted_days
from leave_credits c;

create index deductions_of_clerk on leave_credits (recorded_by, leave_type_code) where days < 0;
`;

const doubled = `
-- The credits that repeat an earlier one under the same order number, from before that was checked.
create table doubled_credits as
select distinct on (1, 2, 3, 4) c.employee_id, c.leave_type_code, c.date, c.order_number,
  first.date as first_date, first.order_number as first_number
from leave_credits c join leave_credits first using (employee_id, leave_type_code)
where case when (first.recorded_at, first.date, first.order_number collate "C") < (c.recorded_at, c.date, c.order_number)
    and (first.date = c.date or first.days = c.days and credit_period(c.date, null) @> first.date)
  then order_key(first.order_number) = order_key(c.order_number) end
order by 1, 2, 3, 4, first.recorded_at, first.date, first.order_number collate "C";
alter table doubled_credits add primary key (employee_id, leave_type_code, date, order_number);

-- Those of them that still count twice.
create view second_copies as
select c.* from doubled_credits c
join standing_credits copy on ${sameCredit('copy')} and copy.counted_days is not null
join standing_credits first on first.counted_days is not null
  and (first.employee_id, first.leave_type_code, first.date, first.order_number)
    = (c.employee_id, c.leave_type_code, c.first_date, c.first_number);
`;

/** Credits as orders for named people. */
export const creditOrders = parts + standing + doubled;
