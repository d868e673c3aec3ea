import { aboveLimitInJune, yearOf, type IsoDate, type LeaveType } from '@employee-records/core';
import type { CreditsToDo } from '@employee-records/core/office';
import { personWithId } from '../../accounts/employee.js';
import type { Queryable } from '../../database/database.js';
import { readPolicy } from '../../leave-account/policy.js';
import { accountsOf } from '../../leave-account/stored.js';
import { hasOwnBalance } from '../leave-types/plan.js';
import { figureHolds, servesIn } from './entitlement.js';

const NAMED = 5;

/** Deriving a whole state's accounts would keep the clerk waiting, and the highest are enough to raise the question. */
const ACCOUNTS_TRIED = 1000;

/** SQL for a group's first few employees `e`, and how many they are. */
const PEOPLE = `(array_agg(e.id order by e.employee_code))[1:${NAMED}] as ids, count(*) as "peopleTotal"`;

async function withPeople<Row>(database: Queryable, groups: string, values: object = {}): Promise<Row[]> {
  const rows = await database.query<Row & { ids: unknown }>(
    `select *, array_to_json(array(select ${personWithId('named')} from unnest(ids) named)) as people
     from (${groups}) found order by 1, 2`,
    values,
  );
  return rows.map(({ ids, ...row }) => row as Row);
}

const PERIOD = 'credit_period($today::date, $credited::text)';
const ofAccount = (row: string) => `${row}.employee_id = e.id and ${row}.leave_type_code = $code`;

/**
 * Those who have never had any of a type are not waiting for it, unless they have just joined. A new period's rows
 * are too recent for the statistics, so `not exists` could be planned as a loop over all of them for each person.
 */
const withoutCredit = (inScope: string) => `
  with waiting as materialized (
    select e.id, e.employee_code, e.joined_on from employees e
    where ${inScope} and ${servesIn(PERIOD)}
      and credit_part(coalesce($creditDays::numeric, 12), ${PERIOD}, e.joined_on, e.left_on) > 0
      and e.id not in (
        select employee_id from standing_credits
        where leave_type_code = $code and date >= lower(${PERIOD}) and date < upper(${PERIOD}) and counted_days > 0))
  select $code::text as "leaveTypeCode", lower(${PERIOD}) as date, ${PEOPLE} from waiting e
  where (
      select count(*) = 0 from opening_balances o
      where ${ofAccount('o')} and o.year >= $year
        and (${figureHolds(`lower(${PERIOD})`, 'e.joined_on')} or $carriesForward and o.year > $year))
    and (${PERIOD} @> e.joined_on
      or exists (select from opening_balances o where ${ofAccount('o')})
      or exists (select from leave_credits c where ${ofAccount('c')}))
  having count(*) > 0`;

const doubled = (inScope: string) => `
  select leave_type_code as "leaveTypeCode", date, order_number as "orderNumber", first_date as "firstDate",
    first_number as "firstNumber", ${PEOPLE}
  from second_copies join employees e on e.id = employee_id where ${inScope} group by 1, 2, 3, 4, 5`;

/** Every stated figure and credit of the types that meet a condition, for people in scope. */
const figures = (inScope: string, types: string) => `
  select figure.* from (
    select employee_id, leave_type_code, year, opening as days, false as is_july_credit from opening_balances
    union all
    select employee_id, leave_type_code, date_part('year', date)::int, counted_days,
      counted_days > 0 and date_part('month', date) >= 7
    from standing_credits) figure
  join leave_types t on t.code = leave_type_code join employees e on e.id = employee_id
  where days is not null and ${types} and ${inScope}`;

const withEarlierYear = (inScope: string) => `
  select leave_type_code as "leaveTypeCode", 'carriesForward' as setting, ${PEOPLE}
  from (
    select employee_id, leave_type_code from (${figures(inScope, `t.carries_forward is null and ${hasOwnBalance('t')}`)}) figure
    group by 1, 2 having min(year) < greatest(max(year), date_part('year', $today::date))) account
  join employees e on e.id = employee_id group by 1`;

/** Those with a July credit who were above the limit before it. */
async function overTheLimit(database: Queryable, inScope: string, type: LeaveType): Promise<string[]> {
  const candidates = await database.query<{ id: string; years: number[] }>(
    `select employee_id as id, json_agg(distinct year) filter (where is_july_credit) as years
     from (${figures(inScope, 't.code = $code')}) figure
     group by 1 having bool_or(is_july_credit) and sum(days) filter (where days > 0) > $carryLimit
     order by sum(days) desc limit ${ACCOUNTS_TRIED}`,
    type,
  );
  const accounts = await accountsOf(
    database,
    candidates.map(({ id }) => id),
    type.code,
  );
  return candidates.flatMap(({ id, years }) => {
    const account = accounts.get(id);
    return account && years.some((year) => aboveLimitInJune(year, type, account)) ? [id] : [];
  });
}

type NotSaid = CreditsToDo['notSaid'][number];

async function settingsNotSaid(
  database: Queryable,
  inScope: string,
  types: LeaveType[],
  today: IsoDate,
): Promise<NotSaid[]> {
  const found = types.every(({ carryingSaid }) => carryingSaid)
    ? []
    : await withPeople<NotSaid>(database, withEarlierYear(inScope), { today });
  for (const type of types.filter(({ credited, carryLimit }) => credited === null && carryLimit !== null)) {
    const groups = `select $code::text as "leaveTypeCode", 'credited' as setting, ${PEOPLE}
      from employees e where e.id = any($ids::uuid[]) having count(*) > 0`;
    const ids = await overTheLimit(database, inScope, type);
    found.push(...(await withPeople<NotSaid>(database, groups, { code: type.code, ids })));
  }
  return found;
}

/** `inScope` is SQL that holds for an employee `e` in the clerk's scope. */
export async function readCreditsToDo(
  database: Queryable,
  inScope: string,
  today: IsoDate,
): Promise<CreditsToDo> {
  const { types } = await readPolicy(database);
  const due: CreditsToDo['due'] = [];
  for (const type of types.filter(({ credited, offered }) => credited !== null && offered)) {
    const values = { ...type, today, year: yearOf(today) };
    due.push(...(await withPeople<(typeof due)[number]>(database, withoutCredit(inScope), values)));
  }
  return {
    due,
    doubled: await withPeople(database, doubled(inScope)),
    notSaid: await settingsNotSaid(database, inScope, types, today),
  };
}
