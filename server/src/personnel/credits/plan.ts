import { CLERK_ID, leaveOutOwnRows } from '../clerk-limits.js';
import { reportUnknownEmployees } from '../employees/known.js';
import { reportSecondYearOpenings } from '../leave-types/not-said.js';
import { resolveLeaveTypes } from '../leave-types/plan.js';
import { createTempTable, hasRows, notePeople, type Load, type Plan } from '../load.js';
import { mergeByKey } from '../merge.js';
import { changedFields } from '../preview.js';
import { limitOwnRow, shareInDeductions } from './own-row.js';
import { applyRules } from './rules.js';

const sameDate = '(c.employee_id, c.leave_type_code, c.date) = (p.employee_id, p.leave_type_code, p.date)';

/**
 * The rows that do not repeat a credit which counts. Where the order has reached the person before, `stored_number`
 * is how it was spelt, and `stored` the days that it now gives.
 */
const rowsToEnter = `
  with given as (
    select row_number() over () as id, m.place, k.id as employee_id, k.employee_code, k.is_new,
      t.code as leave_type_code, m.key_date as date, date_part('year', m.key_date)::int as year, m.days,
      m.order_number, m.key_order, m.note
    from merged_credits m
    join known_employees k on k.key = m.key_employee
    join known_leave_types t on upper(t.code) = m.key_type
    where m.days is not null),
  entered as (
    select p.id, min(c.order_number) as stored_number, max(c.counted_days) as stored,
      bool_or(c.counted_days = p.days) as is_repeat
    from given p join standing_credits c on ${sameDate} and order_key(c.order_number) = p.key_order group by 1)
  select p.*, stored_number, stored from given p left join entered using (id) where is_repeat is not true`;

/** A new person has no balance before. `checkBalances` gives everyone else's lines. */
const newPeoplesLines = `
  select p.place, 'added', employee_id, p.employee_code, e.name, leave_type_code || ' ' || year,
    ${changedFields({ credit: ['null', `format('%s (%s, %s)', trim_scale(days), order_number, date)`] })}, null::json
  from planned_credits p join planned_employees e on e.id = p.employee_id where p.is_new and days > 0`;

async function checkCredits(load: Load): Promise<void> {
  await reportUnknownEmployees(load, 'staged_credits');
  if (!load.options.order)
    await leaveOutOwnRows(load, 'credits', `planned_credits where employee_id = ${CLERK_ID}`);
  await applyRules(load);
  await limitOwnRow(load);
  await shareInDeductions(load);
  if (load.options.order) return;
  await notePeople(
    load,
    'like-credits',
    `select p.employee_code from planned_credits p join standing_credits c on ${sameDate} and c.counted_days = p.days`,
  );
}

/** The table of credits keeps its key, so one that is entered again is a revision. */
async function enterCredits({ transaction, options }: Load): Promise<void> {
  const key = 'employee_id, leave_type_code, date';
  await transaction.query(
    `with entered_again as (
       insert into credit_revisions (${key}, order_number, days, reason, recorded_by, recorded_at)
       select ${key}, stored_number, days, note, ${CLERK_ID}, $1 from planned_credits where stored_number is not null)
     insert into leave_credits (${key}, order_number, days, note, recorded_by, recorded_at)
     select ${key}, order_number, days, note, ${CLERK_ID}, $1 from planned_credits where stored_number is null
     order by employee_id on conflict do nothing`,
    [options.now.toISOString()],
  );
}

/** Makes `planned_credits`: those that will count from now on. */
export async function planCredits(load: Load): Promise<Plan> {
  const given = load.sheets.some(({ table }) => table === 'credits');
  if (given) await resolveLeaveTypes(load, 'staged_credits');
  await mergeByKey(load, {
    table: 'credits',
    key: {
      employee: 'upper(employee_code)',
      type: 'upper(leave_type)',
      date: 'date',
      order: 'order_key(order_number)',
    },
    keyNames: ['employee_code', 'leave_type', 'date', 'order_number'],
    values: ['days'],
    extra: ['min(order_number) as order_number', 'min(note) as note'],
  });
  await createTempTable(load, 'planned_credits', rowsToEnter);
  if (hasRows(load, 'openings')) await reportSecondYearOpenings(load);
  if (given) await checkCredits(load);

  return {
    added: 'planned_credits',
    previewed: '(select employee_code, leave_type_code, date, days, order_number, note from planned_credits)',
    changes: newPeoplesLines,
    touched: 'planned_credits',
    apply: () => enterCredits(load),
  };
}
