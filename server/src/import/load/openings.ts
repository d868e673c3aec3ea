import { LIMITS } from '../limits.js';
import { countRows, keepAs, mayOverwrite, reportRows, type Load, type Plan } from './context.js';
import { reportUnknownEmployees } from './known-employees.js';
import { mergeByKey } from './merge.js';

export interface ChangedOpening {
  employeeCode: string;
  leaveTypeCode: string;
  year: number;
  openingBefore: number;
  openingAfter: number;
  availableBefore: number;
  availableAfter: number;
}

const changedOpenings = `
  select place, employee_code as "employeeCode", leave_type_code as "leaveTypeCode", year,
    stored as "openingBefore", opening as "openingAfter",
    stored - coalesce(used + pending, 0) as "availableBefore",
    opening - coalesce(used + pending, 0) as "availableAfter"
  from planned_openings left join leave_usage using (employee_id, leave_type_code, year)
  where stored is not null`;

async function reportUnknownTypes(load: Load): Promise<void> {
  if (!load.readInFull) return;
  const known = await load.transaction.query<{ code: string }>(
    'select code from known_leave_types order by 1 limit 30',
  );
  const advice =
    known.length > 0
      ? `The known codes are ${known.map(({ code }) => code).join(', ')}.`
      : 'Import the leave types first, or together with this file.';
  await reportRows(
    load,
    'leave_type',
    `select place, leave_type as value from staged_openings
     where leave_type is not null and not exists (select from known_leave_types where key = upper(leave_type))`,
    () => `Unknown leave type. ${advice}`,
  );
}

function reportLowerOpenings(load: Load): Promise<void> {
  return reportRows<ChangedOpening>(
    load,
    'opening',
    `select *, trim_scale("openingAfter")::text as value from (${changedOpenings}) changed
     where "openingAfter" < "openingBefore"`,
    (change) =>
      `It is lower than the stored opening of ${change.openingBefore} (${change.employeeCode}, ${change.leaveTypeCode} ${change.year}): ` +
      `available would go from ${change.availableBefore} to ${change.availableAfter}. Add --overwrite to apply it.`,
  );
}

export async function planOpenings(load: Load): Promise<Plan & { changes: ChangedOpening[] }> {
  await mergeByKey(load, {
    table: 'openings',
    key: { employee: 'upper(employee_code)', type: 'upper(leave_type)', year: 'year' },
    values: ['opening'],
    subject: 'employee, leave type and year',
  });
  await reportUnknownEmployees(load, 'staged_openings', 'employee_code');
  await reportUnknownTypes(load);
  await keepAs(
    load,
    'planned_openings',
    `select m.place, k.id as employee_id, k.employee_code, t.code as leave_type_code, m.key_year as year, m.opening,
       o.opening as stored
     from merged_openings m
     join known_employees k on k.key = m.key_employee
     join known_leave_types t on t.key = m.key_type
     left join opening_balances o on (o.employee_id, o.leave_type_code, o.year) = (k.id, t.code, m.key_year)
     where m.opening is not null and m.opening is distinct from o.opening`,
  );
  if (!mayOverwrite(load)) await reportLowerOpenings(load);
  const listed = await load.transaction.query<ChangedOpening & { place: number }>(
    `${changedOpenings} order by opening >= coalesce(used + pending, 0), place limit ${LIMITS.listed}`,
  );

  return {
    added: await countRows(load, 'planned_openings where stored is null'),
    changed: await countRows(load, 'planned_openings where stored is not null'),
    changes: listed.map(({ place, ...change }) => change),
    apply: () =>
      load.transaction.script(`
        update opening_balances o set opening = p.opening from planned_openings p
        where p.stored is not null
          and (o.employee_id, o.leave_type_code, o.year) = (p.employee_id, p.leave_type_code, p.year);
        insert into opening_balances (employee_id, leave_type_code, year, opening)
        select employee_id, leave_type_code, year, opening from planned_openings
        where stored is null order by employee_id`),
  };
}
