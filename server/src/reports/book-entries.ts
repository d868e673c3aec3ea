import { dateInIndia } from '@employee-records/core';
import { numberOf } from '../applications/rows.js';
import type { Queryable } from '../database/database.js';
import { advisoryLocks } from '../database/locks.js';
import { entryBytes, LARGEST_BOOK_BYTES } from '../service-book/size.js';
import { inScope, type Scope } from './scope.js';
import { daysTaken } from './taken.js';

/** The application's number is what ties an entry to it, here and in an import. */
export const ENTRY_DETAILS = ['Days', 'Application number', 'Order number', 'Note'];

/** Typed text on one line, without the characters that an import takes for damage. */
const importable = (text: string) =>
  String.raw`nullif(btrim(regexp_replace(${text}, '[\s?\ufffd]+', ' ', 'g')), '')`;

/** Read as text, since a direct writer can store JSON that PostgreSQL cannot take apart. */
const numberInEntry = String.raw`substring(details::text from '"Application number"\s*:\s*"([^"]+)"')`;

/**
 * SQL for the book's rows of someone's leave and tours that have ended. `entered_as` is the entry that a row already
 * has, whose title it keeps, and `corrected` says that the office has since shortened it. Leave that was entered
 * and then cancelled altogether keeps its entry, with no days. A spell that the office wrote into the book in its
 * own words, without a number, has no row.
 */
const finishedEntriesOf = (employeeId: string, now: Date) => `
  with book as (
    select section, title, from_date, from_precision, to_date, write_order, ${numberInEntry} as number
    from service_book_entries where section in ('leave', 'tour') and employee_id = ${employeeId})
  select a.employee_id, a.kind::text as section, a.from_date, a.blocked_until as to_date, plain_title,
    coalesce(b.title, concat_ws(' to ', plain_title, ${importable('a.destination')})) as title,
    taken.days::text as "Days", ${numberOf('a')} as "Application number",
    ${importable('a.order_number')} as "Order number",
    case when taken.days = 0 then 'Cancelled. No day of it was taken.' end as "Note",
    b.write_order as entered_as, a.status = 'cancelled' and b.to_date is distinct from a.blocked_until as corrected
  from applications a
  left join leave_types t on t.code = a.leave_type_code
  left join (select distinct on (number) * from book order by number, write_order) b on b.number = ${numberOf('a')}
  cross join lateral (
    select ${daysTaken} as days, coalesce(t.name, a.leave_type_code, 'Tour') as plain_title offset 0) taken
  where a.status in ('approved', 'cancelled') and coalesce(a.blocked_until < '${dateInIndia(now)}', true)
    and (taken.days > 0 or b.write_order is not null) and a.employee_id = ${employeeId}
    and not exists (
      select from book own where own.number is null and own.from_precision = 'day'
        and (own.section, own.from_date) = (a.kind, a.from_date))`;

/** Matches one person at a time, since a join of whole tables on a poor estimate would take hours. */
export const finishedEntries = (now: Date, scope?: Scope): string => `
  select e.employee_code, entry.* from employees e, lateral (${finishedEntriesOf('e.id', now)} offset 0) entry
  where ${inScope('e.id', scope)}`;

const labelled = ENTRY_DETAILS.map((label) => `'${label}', "${label}"`);
const details = `json_strip_nulls(json_build_object(${labelled.join(', ')}))`;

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
  { scope, dryRun = false }: { scope?: Scope; dryRun?: boolean } = {},
): Promise<Entered> {
  if (!dryRun) await transaction.query(`select pg_advisory_xact_lock(${advisoryLocks.import}, 0)`);
  const at = `timestamptz '${now.toISOString()}'`;
  const [entered] = await transaction.query(
    `with finished as (select *, ${details} as details from (${finishedEntries(now, scope)}) entry),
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
       select employee_id, section, title, from_date, to_date, details, ${at} from planned
       where fate = 'added' and ${!dryRun} order by employee_id, from_date),
     corrections as (
       update service_book_entries b
       set to_date = p.to_date, to_precision = 'day', details = p.details, updated_at = ${at} from planned p
       where p.fate = 'changed' and ${!dryRun} and (b.employee_id, b.write_order) = (p.employee_id, p.entered_as))
     select ${countOf('added')}, ${countOf('changed')}, ${countOf('unchanged')}, ${countOf('leftOut')},
       coalesce(json_agg(distinct employee_id) filter (where fate in ('added', 'changed')), '[]') as "employeeIds"
     from planned`,
    scope?.values,
  );
  return entered as Entered;
}
