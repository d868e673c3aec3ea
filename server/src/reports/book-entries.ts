import { dateInIndia } from '@employee-records/core';
import type { Queryable } from '../database/database.js';
import { attributeChanges } from '../personnel/book/attribute.js';
import { mergedDetails } from '../personnel/book/details.js';
import { finishedEntriesOf } from '../personnel/book/finished.js';
import { takeTurn } from '../personnel/load.js';
import { entryBytes, LARGEST_BOOK_BYTES } from '../service-book/size.js';
import { inScope, type Scope } from './scope.js';

export { ENTRY_DETAILS } from '../personnel/book/finished.js';

/** Matches one person at a time, since a join of whole tables on a poor estimate would take hours. */
export const finishedEntries = (now: Date, scope?: Scope): string => `
  select e.employee_code, entry.* from employees e, lateral (${finishedEntriesOf(dateInIndia(now))} offset 0) entry
  where ${inScope('e.id', scope)}`;

const countOf = (fate: keyof Entered) => `count(*) filter (where fate = '${fate}') as "${fate}"`;

export interface Entered {
  added: number;
  changed: number;
  unchanged: number;
  /** Not added, because the book would then be too large to open. */
  leftOut: number;
  /** Whose books gained or changed an entry. */
  employeeIds: string[];
}

/** Does what importing the export's service-book.csv would. Takes its turn with imports until the transaction ends. */
export async function enterInServiceBooks(
  transaction: Queryable,
  now: Date,
  { scope, dryRun = false, clerkId }: { scope?: Scope; dryRun?: boolean; clerkId?: string } = {},
): Promise<Entered> {
  if (!dryRun) await takeTurn(transaction);
  await attributeChanges(transaction, { clerkId, now });
  const at = `timestamptz '${now.toISOString()}'`;
  const [entered] = await transaction.query(
    `with finished as (${finishedEntries(now, scope)}),
     full_books as (
       select employee_id from finished f where entered_as is null group by 1
       having sum(${entryBytes('f')}) + (
         select coalesce(sum(${entryBytes('b')}), 0) from service_book_entries b where b.employee_id = f.employee_id
       ) > ${LARGEST_BOOK_BYTES}),
     planned as (
       select *, case
         when entered_as is not null then case when corrected then 'changed' else 'unchanged' end
         when employee_id in (table full_books) then 'leftOut' else 'added' end as fate
       from finished),
     additions as (
       insert into service_book_entries (employee_id, section, title, from_date, to_date, details, updated_at)
       select employee_id, section, title, from_date, to_date, details::json, ${at} from planned
       where fate = 'added' and ${!dryRun} order by employee_id, from_date),
     corrections as (
       update service_book_entries b
       set to_date = p.to_date, to_precision = 'day', updated_at = ${at},
         details = ${mergedDetails('b.details::text', 'p.details')}::json
       from planned p
       where p.fate = 'changed' and ${!dryRun} and (b.employee_id, b.write_order) = (p.employee_id, p.entered_as))
     select ${countOf('added')}, ${countOf('changed')}, ${countOf('unchanged')}, ${countOf('leftOut')},
       coalesce(json_agg(distinct employee_id) filter (where fate in ('added', 'changed')), '[]') as "employeeIds"
     from planned`,
    scope?.values,
  );
  return entered as Entered;
}
