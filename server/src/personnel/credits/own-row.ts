import { message } from '@employee-records/core/import-messages';
import { CLERK_ID } from '../clerk-limits.js';
import { note, type Load } from '../load.js';
import { setAside } from './rules.js';

/**
 * Before any part, and counting as 0 whoever the clerk left out, or whose credit stays withdrawn. The lower median
 * is the days of any majority, and cannot be raised by giving everyone else a different figure.
 */
const whatMostOthersGet = `
  select percentile_disc(0.5) within group (order by case when gone.reason = 'withdrawn' then 0 else c.before_part end)
  from proposed_credits c left join set_aside_credits gone using (employee_id)
  where c.employee_id <> ${CLERK_ID} and coalesce(gone.reason, 'withdrawn') = 'withdrawn'`;

const deductedInAYear = (employeeId: string) => `(
  select coalesce(-sum(counted_days), 0) from standing_credits
  where (employee_id, leave_type_code, recorded_by) = (${employeeId}, t.code, p.employee_id)
    and days < 0 and recorded_at > $today::date - 366)`;

/** With no usual credit to bound it, deducting from most others first and then crediting everyone must gain nothing. */
const unshared = `case when t.credit_days is null then greatest(0, (
  select percentile_disc(0.5) within group (order by ${deductedInAYear('other.employee_id')})
  from proposed_credits other where other.employee_id <> p.employee_id) - ${deductedInAYear('p.employee_id')}) else 0 end`;

const periodOf = (date: string) => `credit_period(${date}, t.credited)`;

const isDue = `
  (${periodOf('p.date')} @> $today::date or ${periodOf('p.date')} @> upper(${periodOf('$today::date')}))
  and not exists (
    select from counted_credits c
    where (c.employee_id, c.recorded_by, c.leave_type_code) = (p.employee_id, p.employee_id, t.code)
      and c.days > 0 and ${periodOf('p.date')} @> c.date)`;

/**
 * An order for everyone gives the clerk what it gives most others, at most the usual credit, once for the present
 * period and once for the next.
 */
export async function limitOwnRow(load: Load): Promise<void> {
  const { order, today } = load.options;
  if (!order) return;
  const usual = `least(greatest(0, most.days - ${unshared}), t.credit_days)`;
  await load.transaction.query(
    `update planned_credits p set days = case
       when most.days is null then 0
       when p.days < 0 then most.days
       when not (${isDue}) then 0
       when t.credited is null then least(p.days, ${usual})
       else least(p.days, credit_part(${usual}, ${periodOf('p.date')}, e.joined_on, e.left_on)) end
     from known_leave_types t, employees e, (${whatMostOthersGet}) most (days)
     where p.employee_id = ${CLERK_ID} and t.code = p.leave_type_code and e.id = p.employee_id`,
    { today },
  );
  await setAside(load, 'own', 'select id, null from planned_credits where days = 0');
}

/**
 * What the clerk has deducted from each person since crediting themselves, these rows included. Where the usual
 * credit already bounds that, only this order counts, or everyone's separate encashments would add up against them.
 */
const deductedSince = `
  select employee_id, -sum(days) as days from (
    select employee_id, days from planned_credits where days < 0 and leave_type_code = t.code
    union all
    select employee_id, counted_days from standing_credits
    where recorded_by = own.employee_id and leave_type_code = t.code and days < 0 and recorded_at >= own.recorded_at
      and (t.credit_days is null or order_key(order_number) = first.key_order)
  ) deductions group by 1`;

/** The lower median is the most that more than half of them have lost, by deduction or withdrawal. */
const stillOwed = `
  with deducted as (${deductedSince})
  select least(own.days, percentile_disc(0.5) within group (order by
      coalesce(deducted.days, 0) + other.days - coalesce(other.counted_days, 0)))
    - coalesce((select days from deducted where employee_id = own.employee_id), 0)
  from standing_credits other left join deducted using (employee_id)
  where (other.leave_type_code, other.date) = (t.code, own.date)
    and order_key(other.order_number) = order_key(own.order_number)
    and other.employee_id <> own.employee_id
  having count(*) > 0`;

/** The tables would refuse these. */
const cannotBeEntered = `
  exists (
    select from leave_credits c
    where (c.employee_id, c.leave_type_code, c.date) = (e.id, t.code, first.date) and order_key(c.order_number) = first.key_order)
  or t.carries_forward and exists (
    select from opening_balances o where (o.employee_id, o.leave_type_code) = (e.id, t.code) and o.year > first.year)`;

/** A deduction that reaches most of those whom the clerk credited along with themselves reaches the clerk too. */
export async function shareInDeductions(load: Load): Promise<void> {
  const { clerk, today } = load.options;
  if (!clerk) return;
  const added = await load.transaction.query<{ type: string; days: number }>(
    `insert into planned_credits
       (id, place, employee_id, employee_code, is_new, leave_type_code, date, year, days, order_number, key_order, note)
     select -first.id, first.place, e.id, e.employee_code, false, t.code, first.date, first.year, -owed.days,
       first.order_number, first.key_order, first.note
     from (
       select distinct on (leave_type_code) * from planned_credits where days < 0
       order by leave_type_code, count(*) over (partition by leave_type_code, date, key_order) desc, place) first
     join known_leave_types t on t.code = first.leave_type_code
     join employees e on e.id = ${CLERK_ID},
     lateral (
       select max((${stillOwed})) as days from counted_credits own
       where (own.employee_id, own.recorded_by, own.leave_type_code) = (e.id, e.id, t.code)
         and own.days > 0 and own.date > $today::date - 366) owed
     where owed.days > 0 and (${cannotBeEntered}) is not true
       and not exists (select from planned_credits p where (p.employee_id, p.leave_type_code) = (e.id, t.code))
     returning leave_type_code as type, -days as days`,
    { today },
  );
  for (const { type, days } of added) note(load, message('own-deduction', { type, days }));
}
