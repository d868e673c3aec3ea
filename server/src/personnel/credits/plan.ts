import { message } from '@employee-records/core/import-messages';
import { LIMITS } from '../limits.js';
import { CLERK_ID, leaveOutOwnRows } from '../clerk-limits.js';
import { createTempTable, notePeople, reportRows, type Load, type Plan } from '../load.js';
import { reportUnknownEmployees } from '../employees/known.js';
import { reportTypesWithoutBalance, resolveLeaveTypes } from '../leave-types/plan.js';
import { mergeByKey } from '../merge.js';

/** An order typed again in another case or spacing must not credit its days again. */
const orderOf = (column: string) => `upper(replace(${column}, ' ', ''))`;
const sameDate = '(c.employee_id, c.leave_type_code, c.date) = (p.employee_id, p.leave_type_code, p.date)';

function reportCreditsBeforeStatedYears(load: Load): Promise<void> {
  return reportRows<{ year: number }>(
    load,
    'date',
    `select c.place, c.date::text as value, max(stated.year) as year
     from planned_credits c
     join known_leave_types t on t.code = c.leave_type_code and t.carries_forward
     join (
       select employee_id, leave_type_code, year
       from opening_balances full join planned_openings p using (employee_id, leave_type_code, year)
       where p.place is null or p.opening is not null
     ) stated using (employee_id, leave_type_code)
     where stated.year > c.year and exists (select from planned_credits) group by 1, 2`,
    ({ year }) => message('credit-before-stated', { year }),
  );
}

/** Makes `planned_credits`: those that are not recorded yet. */
export async function planCredits(load: Load): Promise<Plan> {
  await resolveLeaveTypes(load, 'staged_credits');
  await mergeByKey(load, {
    table: 'credits',
    key: {
      employee: 'upper(employee_code)',
      type: 'upper(leave_type)',
      date: 'date',
      order: orderOf('order_number'),
    },
    keyNames: ['employee_code', 'leave_type', 'date', 'order_number'],
    values: ['days'],
    extra: ['min(order_number) as order_number', 'min(note) as note'],
  });
  await reportUnknownEmployees(load, 'staged_credits');
  await createTempTable(
    load,
    'planned_credits',
    `select p.*, c.days as stored from (
       select m.place, k.id as employee_id, k.employee_code, k.is_new, t.code as leave_type_code, m.key_date as date,
         date_part('year', m.key_date)::int as year, m.days, m.order_number, m.note
       from merged_credits m
       join known_employees k on k.key = m.key_employee
       join known_leave_types t on upper(t.code) = m.key_type
       where m.days is not null
     ) p left join leave_credits c on ${sameDate} and ${orderOf('c.order_number')} = ${orderOf('p.order_number')}
     where p.days is distinct from c.days`,
  );
  await leaveOutOwnRows(load, 'credits', `planned_credits where employee_id = ${CLERK_ID}`);
  await reportRows<{ stored: number }>(
    load,
    'days',
    'select place, trim_scale(days)::text as value, stored from planned_credits where stored is not null',
    ({ stored }) => message('credit-differs', { days: stored }),
  );
  await load.transaction.script('delete from planned_credits where stored is not null');
  await reportRows(
    load,
    'date',
    `select place, date::text as value from planned_credits where year > ${load.options.thisYear + LIMITS.yearsAhead}`,
    () => message('far-ahead', { limit: LIMITS.yearsAhead }),
  );
  await reportTypesWithoutBalance(load, 'planned_credits');
  await reportCreditsBeforeStatedYears(load);
  await notePeople(
    load,
    'like-credits',
    `select p.employee_code from planned_credits p join leave_credits c on ${sameDate} and c.days = p.days`,
  );

  return {
    added: 'planned_credits',
    previewed: '(select employee_code, leave_type_code, date, days, order_number, note from planned_credits)',
    touched: 'planned_credits',
    apply: () =>
      load.transaction.query(
        `insert into leave_credits (employee_id, leave_type_code, date, days, order_number, note, recorded_by, recorded_at)
         select employee_id, leave_type_code, date, days, order_number, note, ${CLERK_ID}, $1
         from planned_credits order by employee_id on conflict do nothing`,
        [load.options.now.toISOString()],
      ),
  };
}
