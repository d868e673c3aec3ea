import { dateInIndia } from '@employee-records/core';
import { message } from '@employee-records/core/import-messages';
import { LIMITS } from '../limits.js';
import { REMOVE } from '@employee-records/core/typed-values';
import { CLERK_ID, leaveOutOwnRows } from '../clerk-limits.js';
import { firstFewOf, createTempTable, note, reportRows, type Load, type Plan } from '../load.js';
import { reportUnknownEmployees } from '../employees/known.js';
import { reportTypesWithoutBalance, resolveLeaveTypes } from '../leave-types/plan.js';
import { mergeByKey } from '../merge.js';
import { changedFields } from '../preview.js';

const sameYear = '(o.employee_id, o.leave_type_code, o.year) = (p.employee_id, p.leave_type_code, p.year)';

const todayWithinYear = ({ options }: Load) =>
  `least(greatest(date '${dateInIndia(options.now)}', make_date(p.year, 1, 1)), make_date(p.year, 12, 31))`;

/** A new person has no balance before. `checkBalances` gives everyone else's lines. */
const newPeoplesLines = `
  select p.place, 'added', employee_id, p.employee_code, e.name, leave_type_code || ' ' || year,
    ${changedFields({ opening: ['null', 'trim_scale(opening)'], as_on: ['null', 'as_on'] })}, null::json
  from planned_openings p join planned_employees e on e.id = p.employee_id where p.is_new`;

async function noteFutureOpenings(load: Load): Promise<void> {
  const balances = await firstFewOf(
    load,
    `select t.code || ' ' || year from planned_openings p join known_leave_types t on t.code = p.leave_type_code
     where t.carries_forward and stored is null and year > ${load.options.thisYear}`,
  );
  if (balances.length > 0) note(load, message('future-openings', { balances }));
}

/** Makes `planned_openings`, where a null `opening` removes the stored one. */
export async function planOpenings(load: Load): Promise<Plan> {
  await resolveLeaveTypes(load, 'staged_openings');
  await mergeByKey(load, {
    table: 'openings',
    key: { employee: 'upper(employee_code)', type: 'upper(leave_type)', year: 'year' },
    keyNames: ['employee_code', 'leave_type', 'year'],
    values: ['opening', 'as_on'],
  });
  await reportUnknownEmployees(load, 'staged_openings');
  await createTempTable(
    load,
    'planned_openings',
    `select * from (
       select p.*, o.opening as stored, o.as_on as stored_as_on, coalesce(given_as_on, o.as_on, ${todayWithinYear(load)}) as as_on
       from (
         select m.place, k.id as employee_id, k.employee_code, k.is_new, t.code as leave_type_code,
           m.key_year as year, nullif(m.opening, '${REMOVE}')::numeric as opening, m.as_on as given_as_on
         from merged_openings m
         join known_employees k on k.key = m.key_employee
         join known_leave_types t on upper(t.code) = m.key_type
         where m.opening is not null
       ) p left join opening_balances o on ${sameYear}
     ) p where opening is distinct from stored or opening is not null and as_on <> stored_as_on`,
  );
  await leaveOutOwnRows(load, 'openings', `planned_openings where employee_id = ${CLERK_ID}`);
  // Checked only where a row changes something, so that an export of what was written by SQL reads back.
  await reportRows(
    load,
    'opening',
    'select place, trim_scale(opening)::text as value from planned_openings where opening < 0',
    () => message('negative-days'),
  );
  const stated = '(select * from planned_openings where opening is not null)';
  await reportRows(
    load,
    'year',
    `select distinct place, year::text as value from ${stated} p where year > ${load.options.thisYear + LIMITS.yearsAhead}`,
    () => message('far-ahead', { limit: LIMITS.yearsAhead }),
  );
  await reportRows<{ year: number }>(
    load,
    'as_on',
    `select distinct place, as_on::text as value, year from ${stated} p where date_part('year', as_on) <> year`,
    ({ year }) => message('as-on-other-year', { year }),
  );
  await reportTypesWithoutBalance(load, stated);
  await noteFutureOpenings(load);

  return {
    added: 'planned_openings where stored is null',
    changed: 'planned_openings where opening is not null and stored is not null',
    removed: 'planned_openings where opening is null',
    previewed: '(select employee_code, leave_type_code, year, opening, stored, as_on from planned_openings)',
    changes: newPeoplesLines,
    touched: 'planned_openings',
    // One statement states every figure, so an approval meanwhile comes before them all or after them all.
    apply: () =>
      load.transaction.script(`
        delete from opening_balances o using planned_openings p where p.opening is null and ${sameYear};
        with restated as (
          update opening_balances o set opening = p.opening, as_on = p.as_on from planned_openings p
          where p.opening is not null and p.stored is not null and ${sameYear})
        insert into opening_balances (employee_id, leave_type_code, year, opening, as_on)
        select employee_id, leave_type_code, year, opening, as_on from planned_openings
        where stored is null order by employee_id`),
  };
}
