import { message } from '@employee-records/core/import-messages';
import { REMOVE } from '@employee-records/core/typed-values';
import { createTempTable, firstFewOf, mayOverwrite, note, type Load, type Plan } from '../load.js';
import { changedFields } from '../preview.js';

const officeOf = (row: string) => `office_key(coalesce(${row}.office, ''))`;

/** Joins need plain equality, which null would fail. */
const keyOf = (row: string) =>
  `coalesce(${row}.date, 'infinity'), coalesce(${row}.weekday, -1), coalesce(${row}.week, 0), ${officeOf(row)}`;
export const sameHoliday = `(${keyOf('h')}) = (${keyOf('g')})`;

/** The weekly rules count as a year of their own. */
const listOf = (row: string) => `coalesce(date_part('year', ${row}.date), 0), ${officeOf(row)}`;

/** A date or a weekly rule, as a file would give it. */
const whenOf = (row: string) => `coalesce(${row}.date::text, concat(
  (array['1st ', '2nd ', '3rd ', '4th ', '5th '])[${row}.week], to_char(date '2023-01-01' + ${row}.weekday, 'FMDay')))`;

const titleOf = (name: string, row: string) => `concat(${name}, ' (' || ${row}.office || ')')`;

/** Two festivals can fall on one date, which then has both names. With no name, the holiday is removed. */
const givenHolidays = `
  select min(place) as place, case when date not like '_/_' then date::date end as date,
    case when date like '_/_' then left(date, 1)::int end as weekday,
    case when date like '_/_' then nullif(right(date, 1), '0')::int end as week,
    nullif(min(office), '') as office, string_agg(distinct nullif(name, '${REMOVE}'), ' / ') as name,
    coalesce(string_agg(distinct nullif(name_hi, ''), ' / '), min(name_hi)) as name_hi
  from staged_holidays s where (date, name) is not null group by s.date, ${officeOf('s')}`;

/** A file without Hindi names keeps the stored one, unless it renames the holiday. */
const plannedHolidays = (replace: boolean) => `
  select * from (
    select g.place, g.date, g.weekday, g.week, coalesce(h.office, g.office) as office, g.name,
      case when g.name is null then null
        when g.name_hi is null and g.name = h.name then h.name_hi else nullif(g.name_hi, '') end as name_hi,
      h.name as stored, h.name_hi as stored_hi
    from given_holidays g left join holidays h on ${sameHoliday}
    union all
    select null, date, weekday, week, office, null, null, name, name_hi from holidays h
    where ${replace} and (${listOf('h')}) in (select ${listOf('g')} from given_holidays g)
      and not exists (select from given_holidays g where ${sameHoliday})
  ) g where (name, name_hi) is distinct from (stored, stored_hi)`;

/** An old file must not bring back a holiday that the desk has since moved, renamed or removed. */
async function keepWhatTheDeskChanged(load: Load): Promise<void> {
  const undoing = `planned_holidays g where exists (
    select from office_log entry join office_log_changes line on line.log_id = entry.id
    where entry.action = 'holidays' and line.change <> 'added'
      and (line.record, lower(line.name)) = (${whenOf('g')}, lower(${titleOf('g.name', 'g')})))`;
  const holidays = await firstFewOf(
    load,
    `select ${whenOf('g')} || ' ' || ${titleOf('g.name', 'g')} from ${undoing}`,
  );
  if (holidays.length === 0) return;
  note(load, message('holidays-kept', { holidays }));
  await load.transaction.script(`delete from ${undoing}`);
}

async function noteUnknownOffices(load: Load): Promise<void> {
  const offices = await firstFewOf(
    load,
    `select office from planned_holidays g where office is not null and name is not null and ${officeOf('g')} not in (
       select ${officeOf('e')} from (select office from employees union select office from planned_employees) e)`,
  );
  if (offices.length > 0) note(load, message('unknown-offices', { offices }));
}

const previewLines = `
  select place, case when stored is null then 'added' when name is null then 'removed' else 'changed' end,
    null::uuid, null, ${titleOf('coalesce(stored, name)', 'g')}, ${whenOf('g')},
    ${changedFields({ name: ['stored', 'name'], name_hi: ['stored_hi', 'name_hi'] })},
    case when name is null then '${JSON.stringify(message('holiday-removed'))}'::json end
  from planned_holidays g`;

/** Makes `planned_holidays`, where a null `name` removes the stored holiday. */
export async function planHolidays(load: Load): Promise<Plan> {
  await createTempTable(load, 'given_holidays', givenHolidays);
  await createTempTable(load, 'planned_holidays', plannedHolidays(Boolean(load.options.replace)));
  if (!mayOverwrite(load)) await keepWhatTheDeskChanged(load);
  await noteUnknownOffices(load);

  return {
    added: 'planned_holidays where stored is null',
    changed: 'planned_holidays where (name, stored) is not null',
    removed: 'planned_holidays where name is null',
    previewed: 'planned_holidays',
    changes: previewLines,
    apply: () =>
      load.transaction.script(`
        delete from holidays h using planned_holidays g where ${sameHoliday};
        insert into holidays (date, weekday, week, office, name, name_hi)
        select distinct date, weekday, week, office, name, name_hi from planned_holidays where name is not null`),
  };
}
