import { countRows, keepAs, type Load, type Plan } from './context.js';
import { mergeByKey } from './merge.js';

export async function planLeaveTypes(load: Load): Promise<Plan> {
  await mergeByKey(load, {
    table: 'leave_types',
    key: { code: 'upper(code)' },
    values: ['name', 'allows_half_day', 'max_days_per_application'],
    subject: 'leave type',
  });
  await keepAs(
    load,
    'known_leave_types',
    `select upper(code) as key, code from leave_types
     union all
     select key_code, key_code from merged_leave_types where key_code not in (select upper(code) from leave_types)`,
  );
  await keepAs(
    load,
    'planned_leave_types',
    `select k.code, t.code is null as is_new, m.name, m.allows_half_day::boolean,
       case when m.max_days_per_application is null then t.max_days_per_application
         else nullif(m.max_days_per_application, '')::integer end as max_days_per_application
     from merged_leave_types m
     join known_leave_types k on k.key = m.key_code
     left join leave_types t on t.code = k.code
     except
     select code, false, name, allows_half_day, max_days_per_application from leave_types`,
  );

  return {
    added: await countRows(load, 'planned_leave_types where is_new'),
    changed: await countRows(load, 'planned_leave_types where not is_new'),
    apply: () =>
      load.transaction.script(`
        insert into leave_types (code, name, allows_half_day, max_days_per_application)
        select code, name, allows_half_day, max_days_per_application from planned_leave_types
        on conflict (code) do update set (name, allows_half_day, max_days_per_application) =
          (excluded.name, excluded.allows_half_day, excluded.max_days_per_application)`),
  };
}
