import { type Employee, type Page, withLatinDigits } from '@employee-records/core';
import type { Overview, PeopleQuery, PersonFile } from '@employee-records/core/office';
import { employeeJson } from '../accounts/employee.js';
import { neverSignedIn } from '../accounts/links.js';
import { balancesOf, yearAt } from '../leave-account/balances.js';
import { readPolicy } from '../leave-account/policy.js';
import type { Context } from '../context.js';
import { applicationsOf } from './applications.js';
import type { Clerk } from './clerks.js';
import { readPage, scan } from './lists.js';
import { inOtherScript } from './other-script.js';
import { findPerson, personInScope, reachOver, scopeFilter } from './scope.js';

/** What the desk's forms offer to choose from. */
export async function readOverview({ database }: Context, clerk: Clerk): Promise<Overview> {
  const [overview] = await scan<Overview>(
    database,
    `with posts as (select distinct office, designation, department from employees e where ${await scopeFilter(database, clerk)})
     select ${personInScope(clerk, '$1::uuid')} as under,
       array(select min(office) from (select distinct office from posts) spelt group by office_key(office) order by 1) as offices,
       array(select distinct designation from posts order by 1) as designations,
       array(select distinct department from posts order by 1) as departments`,
    [clerk.underId],
  );
  return { ...(overview as Overview), books: clerk.books, leaveTypes: (await readPolicy(database)).types };
}

const NAME = 'lower(e.name collate "C")';
const SEARCHED = `lower((e.employee_code || ' ' || e.name || ' ' || e.office) collate "C")`;

/** Of the office `$2`. Each name is compared once, which is far quicker than once for each of its people. */
const SPELLINGS_OF_OFFICE = `array(
  with offices as materialized (select distinct office from employees)
  select office from offices where office_key(office) = office_key($2))`;

/** Those whose code, name or office has every word. An exact code comes first, then a name as typed. */
export async function searchPeople(
  { database }: Context,
  clerk: Clerk,
  query: PeopleQuery,
): Promise<Page<Employee>> {
  const typed = withLatinDigits(query.q ?? '').replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  const values: unknown[] = [typed, query.office ?? null];
  const matches = (typed.match(/\S+/g) ?? []).map(
    (word) =>
      `and (strpos(${SEARCHED}, $${values.push(word)}) > 0 or ${NAME} ~ $${values.push(inOtherScript(word))})`,
  );
  const found = `
    select e.id, case
      when lower(e.employee_code collate "C") = $1 then '0' when strpos(${NAME}, $1) > 0 then '1' else '2'
    end || ${NAME} as rank
    from employees e
    where ($2::text is null or e.office = any(${SPELLINGS_OF_OFFICE})) and ${await scopeFilter(database, clerk)} ${matches.join(' ')}`;
  const item = `select ${employeeJson('e')} from employees e where e.id = found.id`;
  return readPage(database, { found, item, values }, query);
}

export async function readPersonFile(
  { database, now }: Context,
  clerk: Clerk,
  id: string,
): Promise<PersonFile> {
  const employee = await findPerson(database, clerk, id);
  const [facts] = await scan<PersonFile>(
    database,
    `select ${personInScope(clerk, 'e.reporting_officer_id')} as officer, ${neverSignedIn('e')} as "neverSignedIn",
       exists (select from clerks where employee_id = e.id) as "isClerk",
       (select count(${personInScope(clerk, 's.id')}) from employees s
        where s.reporting_officer_id = e.id and s.active and s.id <> e.id) as staff,
       array_to_json(array(
         select json_build_object('id', h.id, 'at', h.at, 'to', ${personInScope(clerk, 'h.to_id')},
           'people', count(${personInScope(clerk, 'line.employee_id')}))
         from handovers h join handover_lines line on line.handover_id = h.id
         where h.from_id = e.id group by h.id order by h.at)) as handovers
     from employees e where e.id = $1`,
    [employee.id],
  );
  return {
    ...(facts as PersonFile),
    employee,
    reach: await reachOver(database, clerk, employee.id, now()),
    balances: (await balancesOf(database, [employee.id], yearAt(now()))).get(employee.id) ?? [],
    applications: await applicationsOf(database, clerk, employee.id),
  };
}
