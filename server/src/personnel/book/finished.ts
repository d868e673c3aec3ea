// Leave and tours that are over, as entries of the book.
import type { IsoDate } from '@employee-records/core';
import { numberOf } from '../../applications/rows.js';
import { daysBetween, isTakenInService, lastInService } from '../../leave-account/taken.js';
import { APPLICATION_NUMBER } from './columns.js';
import { applicationNumberIn, detailText } from './details.js';

export const ENTRY_DETAILS = ['Days', APPLICATION_NUMBER, 'Order number', 'Note'];

/** Typed text on one line, without the characters that an import takes for damage. */
const importable = (text: string) =>
  String.raw`nullif(btrim(regexp_replace(${text}, '[\s?\ufffd]+', ' ', 'g')), '')`;

/** Casual leave is not recorded in a service book, and is the kind with half days or free holidays. */
const entersBook = 'coalesce(t.enters_book, not t.allows_half_day and t.counts_holidays, true)';

const spells = (table: string, more: string) => `
  select section, from_date, from_precision, to_date, ${more},
    ${applicationNumberIn('details::text')} as number, ${detailText('details::text', 'Days')} as days
  from ${table} where section in ('leave', 'tour') and employee_id = e.id`;

const cutShort = `a.status = 'cancelled' or e.left_on < a.blocked_until`;
const saysSame = (row: string) => `${row}.to_date is not distinct from last_day
  and (${row}.days !~ '^[0-9.]+$' or ${row}.days = taken.days::text) is not false`;

/**
 * SQL for the rows of the employee `e`. `entered_as` is the entry that a row already has, and `corrected` says that
 * the office has since changed the leave itself. Leave that was entered and then cancelled altogether keeps its entry,
 * with no days. A spell has no row if the office wrote it into the book in its own words, or a clerk struck it out.
 */
export const finishedEntriesOf = (today: IsoDate): string => `
  select *, json_strip_nulls(json_build_object(${ENTRY_DETAILS.map((label) => `'${label}', "${label}"`).join(', ')}))::text as details
  from (
    with book as (${spells('service_book_entries', 'write_order')}),
      replaced as (${spells('service_book_history', 'changed_by')})
    select a.employee_id, a.kind::text as section, a.from_date, last_day as to_date, plain_title,
      concat_ws(' to ', plain_title, ${importable('a.destination')}) as title,
      taken.days::text as "Days", number as "${APPLICATION_NUMBER}", ${importable('a.order_number')} as "Order number",
      case when taken.days = 0 then 'Cancelled. No day of it was taken.' end as "Note",
      b.write_order as entered_as,
      not (${saysSame('b')}) and (${cutShort} or b.to_date = last_day) is true
        and not exists (select from replaced r where r.number = taken.number and ${saysSame('r')}) as corrected
    from applications a
    left join leave_types t on t.code = a.leave_type_code
    cross join lateral (
      select case when ${isTakenInService} then ${lastInService} end as last_day) service
    cross join lateral (
      select ${numberOf('a')} as number, coalesce(t.name, a.leave_type_code, 'Tour') as plain_title,
        coalesce(${daysBetween('a.from_date', 'last_day')}, 0) as days) taken
    left join (select distinct on (number) * from book order by number, write_order) b using (number)
    where a.employee_id = e.id and a.status in ('approved', 'cancelled') and coalesce(last_day < '${today}', true)
      and (b.write_order is not null or taken.days > 0 and ${entersBook}
        and not exists (select from replaced r where r.number = taken.number and r.changed_by is not null)
        and not exists (
          select from book own where own.number is null and own.from_precision = 'day'
            and (own.section, own.from_date) = (a.kind, a.from_date)))) finished`;
