import { message } from '@employee-records/core/import-messages';
import { firstFewOf, createTempTable, note, type Load, type Plan } from '../load.js';

const keyOf = (row: string) =>
  `coalesce(${row}.date, 'infinity'), coalesce(${row}.weekday, -1), coalesce(${row}.week, 0), coalesce(lower(${row}.office), '')`;
const sameHoliday = `(${keyOf('h')}) = (${keyOf('g')})`;

/** Two festivals can fall on one date, which then has both names. */
const givenHolidays = `
  select case when date not like '_/_' then date::date end as date,
    case when date like '_/_' then left(date, 1)::int end as weekday,
    case when date like '_/_' then nullif(right(date, 1), '0')::int end as week,
    nullif(min(office), '') as office, string_agg(distinct name, ' / ') as name
  from staged_holidays s where date is not null group by s.date, lower(coalesce(office, ''))`;

/** The weekly rules count as a year of their own. */
const yearOf = (row: string) => `coalesce(date_part('year', ${row}.date), 0)`;

export async function planHolidays(load: Load): Promise<Plan> {
  await createTempTable(load, 'given_holidays', givenHolidays);
  await createTempTable(
    load,
    'planned_holidays',
    `select g.*, h.name as stored from given_holidays g left join holidays h on ${sameHoliday}
     where g.name is distinct from h.name
     union all
     select date, weekday, week, office, null, name from holidays h
     where ${Boolean(load.options.replace)} and ${yearOf('h')} in (select ${yearOf('g')} from given_holidays g)
       and not exists (select from given_holidays g where ${sameHoliday})`,
  );
  const offices = await firstFewOf(
    load,
    `select office from given_holidays g where office is not null
       and not exists (select from reachable_employees e where lower(btrim(e.office)) = lower(g.office))
       and not exists (select from planned_employees p where lower(p.office) = lower(g.office))`,
  );
  if (offices.length > 0) note(load, message('unknown-offices', { offices }));

  return {
    added: 'planned_holidays where stored is null',
    changed: 'planned_holidays where name <> stored',
    removed: 'planned_holidays where name is null',
    previewed: 'planned_holidays',
    apply: () =>
      load.transaction.script(`
        delete from holidays h using planned_holidays g where ${sameHoliday};
        insert into holidays (date, weekday, week, office, name)
        select date, weekday, week, office, name from planned_holidays where name is not null`),
  };
}
