import { dateInIndia, hasOwnBalance, type Page } from '@employee-records/core';
import {
  TO_DO_LISTS,
  type PageQuery,
  type ToDo,
  type ToDoItem,
  type ToDoList,
} from '@employee-records/core/office';
import { personJson } from '../accounts/employee.js';
import { neverSignedIn } from '../accounts/links.js';
import { numberOf } from '../applications/rows.js';
import { yearAt } from '../leave-account/balances.js';
import { readPolicy } from '../leave-account/policy.js';
import type { Context } from '../context.js';
import { after, DAY } from '../durations.js';
import type { Clerk } from './clerks.js';
import { findDeficits } from './deficits.js';
import { readPage, type Listing } from './lists.js';
import { personInScope, scopeFilter } from './scope.js';

const SHOWN_AT_FIRST = 5;

const LEFT = '(select id from employees where not active)';

/** What a list is made from. `inScope` is SQL that holds for an employee `e`. */
interface Asking {
  context: Context;
  clerk: Clerk;
  inScope: string;
}

const people = ({ inScope }: Asking, condition: string, ...values: unknown[]): Listing => ({
  found: `select e.id, e.employee_code collate "C" as rank from employees e where e.active and ${inScope} and ${condition}`,
  item: `select json_build_object('person', ${personJson('e')}) from employees e where e.id = found.id`,
  values,
});

/** The applications `a` that meet any of the conditions. */
const applications = ({ clerk, inScope }: Asking, conditions: string[], ...values: unknown[]): Listing => ({
  found: conditions
    .map(
      (
        condition,
      ) => `select a.id, a.created_at as rank from applications a join employees e on e.id = a.employee_id
        where ${inScope} and ${condition}`,
    )
    .join(' union '),
  item: `select json_build_object('person', ${personJson('e')}, 'officer', ${personInScope(clerk, 'a.approver_id')},
      'application', json_build_object(
        'number', ${numberOf('a')}, 'fromDate', a.from_date, 'toDate', a.to_date, 'createdAt', a.created_at))
    from applications a join employees e on e.id = a.employee_id where a.id = found.id`,
  values,
});

/** SQL for those in scope with no balance of one type in a year. `type` is SQL for its code. */
function lackingType(inScope: string, type: string, carriesForward: boolean, year: number): string {
  const stated = `select employee_id from opening_balances where leave_type_code = ${type} and year <= ${year}`;
  const credited = `select employee_id from counted_credits where leave_type_code = ${type} and date <= '${year}-12-31'`;
  const notAmong = (holders: string) => `
    select e.id, e.employee_code, ${type} as code from employees e
    where e.active and ${inScope} and not exists (select from (${holders}) holder where employee_id = e.id)`;
  if (!carriesForward)
    return notAmong(`${stated} and year = ${year} union all ${credited} and date >= '${year}-01-01'`);
  // A type that carries has years of credits, so they are looked up only for the few who have no opening.
  return `(with unstated as materialized (${notAmong(stated)})
    select * from unstated e where (${credited} and employee_id = e.id limit 1) is null)`;
}

/** Those who lack a balance of some type that they are offered. An opening of 0 is a balance. */
async function withoutBalance({ context, inScope }: Asking): Promise<Listing> {
  const { types: allTypes } = await readPolicy(context.database);
  const types = allTypes.filter((type) => type.offered && hasOwnBalance(type));
  const lacking = types.map(({ carriesForward }, index) =>
    lackingType(inScope, `$${index + 1}::text`, carriesForward, yearAt(context.now())),
  );
  const nobody = 'select id, employee_code, null::text as code from employees where false';
  return {
    found: `select id, min(employee_code collate "C") as rank, array_agg(code) as codes
      from (${[nobody, ...lacking].join(' union all ')}) lacking group by id`,
    item: `select json_build_object('person', ${personJson('e')}, 'leaveTypeCodes', array(select unnest(codes) order by 1))
      from employees e where e.id = found.id`,
    values: types.map(({ code }) => code),
  };
}

const today = ({ context }: Asking) => dateInIndia(context.now());

const LISTINGS: Record<Exclude<ToDoList, 'negative'>, (asking: Asking) => Listing | Promise<Listing>> = {
  waiting: (asking) =>
    applications(
      asking,
      [`a.status = 'pending' and a.created_at < $1`],
      after(asking.context.now(), -7 * DAY),
    ),
  'officer-away': (asking) =>
    applications(
      asking,
      [
        `a.status = 'pending' and a.approver_id in (
           ${LEFT} union
           select employee_id from applications where status <> 'pending' and blocked_until >= $1 and from_date <= $1)`,
      ],
      today(asking),
    ),
  'no-officer': (asking) =>
    people(asking, `(coalesce(e.reporting_officer_id, e.id) = e.id or e.reporting_officer_id in ${LEFT})`),
  leavers: (asking) =>
    applications(
      asking,
      [
        `not e.active and (a.status = 'pending' or a.status = 'approved' and a.to_date >= $1)`,
        'e.left_on is not null and a.blocked_until > e.left_on',
      ],
      today(asking),
    ),
  'no-balance': withoutBalance,
  'never-signed-in': (asking) => people(asking, neverSignedIn('e')),
};

async function readList(asking: Asking, list: ToDoList, query: PageQuery): Promise<ToDo[ToDoList]> {
  const { context, inScope } = asking;
  if (list !== 'negative') return readPage(context.database, await LISTINGS[list](asking), query);
  const { deficits, unchecked } = await findDeficits(context, inScope);
  const listing = people(asking, 'e.id = any($1::uuid[])', [...deficits.keys()]);
  const page = await readPage<ToDoItem>(context.database, listing, query);
  const items = page.items.map((item) => ({ ...item, deficits: deficits.get(item.person.id) }));
  return { ...page, items, unchecked };
}

export async function readToDoList(
  context: Context,
  clerk: Clerk,
  list: ToDoList,
  query: PageQuery,
): Promise<Page<ToDoItem>> {
  return readList({ context, clerk, inScope: await scopeFilter(context.database, clerk) }, list, query);
}

/** The first few of each list, with its total. */
export async function readToDo(context: Context, clerk: Clerk): Promise<ToDo> {
  const inScope = await scopeFilter(context.database, clerk);
  const pages = TO_DO_LISTS.map(async (list) => [
    list,
    await readList({ context, clerk, inScope }, list, { limit: SHOWN_AT_FIRST }),
  ]);
  return Object.fromEntries(await Promise.all(pages)) as ToDo;
}
