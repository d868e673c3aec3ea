import { aboveLimitInJune, hasOwnBalance, halfOf, yearOf } from '@employee-records/core';
import { message } from '@employee-records/core/import-messages';
import { reportRows, type Load } from '../load.js';
import { accountAfter, readPlannedAccounts } from '../openings/planned-accounts.js';
import { readTypes } from './plan.js';

const ACCOUNT = 'employee_id, leave_type_code';

/**
 * SQL for the years that the rows would add to accounts which have another, of types not said to carry or to lapse.
 * Null if every type has said.
 */
export async function secondYears(load: Load): Promise<string | null> {
  const types = await readTypes(load, 'known_leave_types');
  if (types.every((type) => type.carryingSaid || !hasOwnBalance(type))) return null;
  const inPlay = `(${ACCOUNT}) in (select ${ACCOUNT} from planned)`;
  return `
    with planned as (
      select ${ACCOUNT}, year from (
        select ${ACCOUNT}, year from planned_openings where opening is not null
        union all select ${ACCOUNT}, year from planned_credits) given
      join known_leave_types t on t.code = leave_type_code where t.carries_forward is null),
    years as (
      select *, false as is_stored from planned
      union all
      select ${ACCOUNT}, year, true from opening_balances o where ${inPlay} and not exists (
        select from planned_openings p
        where p.opening is null and (p.employee_id, p.leave_type_code, p.year) = (o.employee_id, o.leave_type_code, o.year))
      union all
      select ${ACCOUNT}, date_part('year', date)::int, true from standing_credits where ${inPlay} and counted_days is not null)
    select ${ACCOUNT}, year from (
      select ${ACCOUNT}, year, bool_or(is_stored) as is_stored,
        row_number() over (partition by ${ACCOUNT} order by bool_or(is_stored) desc, year) as rank
      from years group by 1, 2, 3) ranked
    where rank > 1 and not is_stored`;
}

export async function reportSecondYearOpenings(load: Load): Promise<void> {
  const years = await secondYears(load);
  if (years === null) return;
  await reportRows<{ employee: string; type: string }>(
    load,
    'opening',
    `select place, trim_scale(opening)::text as value, employee_code as employee, leave_type_code as type
     from planned_openings join (${years}) second using (${ACCOUNT}, year) where opening is not null`,
    ({ employee, type }) => message('carrying-not-said', { employee, type }),
  );
}

/** SQL for the planned credits before which days would lapse, were their type said to be half-yearly. */
export async function creditsOverTheLimit(load: Load): Promise<string | null> {
  const inDoubt = `planned_credits p join known_leave_types t on t.code = p.leave_type_code
    and t.credited is null and t.carry_limit is not null and p.days > 0 and date_part('month', p.date) >= 7`;
  const places: number[] = [];
  for await (const accounts of readPlannedAccounts(load, `select distinct ${ACCOUNT} from ${inDoubt}`)) {
    for (const account of accounts) {
      for (const { place, date } of account.credits)
        if (halfOf(date) === 2 && aboveLimitInJune(yearOf(date), account.typeAfter, accountAfter(account)))
          places.push(place);
    }
  }
  if (places.length === 0) return null;
  return `select p.id, null from ${inDoubt} where p.place in (select unnest('{${places}}'::bigint[]))`;
}
