import { dateInIndia, type Page } from '@employee-records/core';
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
import type { Context } from '../context.js';
import { after, DAY } from '../durations.js';
import type { Clerk } from './clerks.js';
import { findDeficits } from './deficits.js';
import { readPage, type Listing } from './lists.js';
import { personInScope, scopeFilter } from './scope.js';

const SHOWN_AT_FIRST = 5;

const LEFT = '(select id from employees where not active)';
const CARRIES = 'leave_type_code = any(array(select code from leave_types where carries_forward))';
const noRowIn = (table: string, condition: string) =>
  `not exists (select from ${table} where employee_id = e.id and ${condition})`;

function listings(clerk: Clerk, inScope: string, now: Date, inDeficit: string[]): Record<ToDoList, Listing> {
  const today = dateInIndia(now);
  const people = (condition: string, ...values: unknown[]) => ({
    found: `select e.id, e.employee_code collate "C" as rank from employees e where e.active and ${inScope} and ${condition}`,
    item: `select json_build_object('person', ${personJson('e')}) from employees e where e.id = found.id`,
    values,
  });
  const applications = (condition: string, ...values: unknown[]) => ({
    found: `select a.id, a.created_at as rank from applications a join employees e on e.id = a.employee_id
      where ${inScope} and ${condition}`,
    item: `select json_build_object('person', ${personJson('e')}, 'officer', ${personInScope(clerk, 'a.approver_id')},
        'application', json_build_object(
          'number', ${numberOf('a')}, 'fromDate', a.from_date, 'toDate', a.to_date, 'createdAt', a.created_at))
      from applications a join employees e on e.id = a.employee_id where a.id = found.id`,
    values,
  });

  return {
    waiting: applications(`a.status = 'pending' and a.created_at < $1`, after(now, -7 * DAY)),
    'officer-away': applications(
      `a.status = 'pending' and a.approver_id in (
         ${LEFT} union
         select employee_id from applications where status <> 'pending' and blocked_until >= $1 and from_date <= $1)`,
      today,
    ),
    'no-officer': people(
      `(coalesce(e.reporting_officer_id, e.id) = e.id or e.reporting_officer_id in ${LEFT})`,
    ),
    leavers: applications(
      `not e.active and (a.status = 'pending' or a.status = 'approved' and a.to_date >= $1)`,
      today,
    ),
    negative: people('e.id = any($1::uuid[])', inDeficit),
    'no-balance': people(
      [
        noRowIn('opening_balances', 'year = $1'),
        noRowIn('leave_credits', 'date between make_date($1, 1, 1) and make_date($1, 12, 31)'),
        noRowIn('opening_balances', `year < $1 and ${CARRIES}`),
        noRowIn('leave_credits', `date < make_date($1, 1, 1) and ${CARRIES}`),
      ].join(' and '),
      yearAt(now),
    ),
    'never-signed-in': people(neverSignedIn('e')),
  };
}

async function readList(context: Context, clerk: Clerk, inScope: string, list: ToDoList, query: PageQuery) {
  const { deficits, unchecked } = list === 'negative' ? await findDeficits(context, inScope) : {};
  const listing = listings(clerk, inScope, context.now(), [...(deficits?.keys() ?? [])])[list];
  const page = await readPage<ToDoItem>(context.database, listing, query);
  const items = page.items.map((item) => ({ ...item, deficits: deficits?.get(item.person.id) }));
  return { ...page, items, unchecked };
}

export async function readToDoList(
  context: Context,
  clerk: Clerk,
  list: ToDoList,
  query: PageQuery,
): Promise<Page<ToDoItem>> {
  return readList(context, clerk, await scopeFilter(context.database, clerk), list, query);
}

/** The first few of each list, with its total. */
export async function readToDo(context: Context, clerk: Clerk): Promise<ToDo> {
  const inScope = await scopeFilter(context.database, clerk);
  const pages = TO_DO_LISTS.map(async (list) => [
    list,
    await readList(context, clerk, inScope, list, { limit: SHOWN_AT_FIRST }),
  ]);
  return Object.fromEntries(await Promise.all(pages)) as ToDo;
}
