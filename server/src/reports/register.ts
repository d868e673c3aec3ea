import { invalid, isIsoDate, type DateRange, type Kind, type Page } from '@employee-records/core';
import * as z from 'zod';
import { numberOf } from '../applications/rows.js';
import type { Context } from '../context.js';
import { Refused } from '../refused.js';
import { inScope, type Scope } from './scope.js';
import { inSnapshot } from './snapshot.js';
import { daysBetween, isTakenInService, lastInService } from '../leave-account/taken.js';

/** A spell of leave or tour that was taken, cut to the month. */
export interface RegisterRow extends DateRange {
  employeeCode: string;
  name: string;
  designation: string;
  office: string;
  kind: Kind;
  leaveTypeCode: string | null;
  leaveTypeName: string | null;
  leaveTypeNameHi: string | null;
  days: number;
  number: string;
}

export const isMonth = (text: string): boolean => isIsoDate(`${text}-01`);

export const REGISTER_ORDER = 'office_key(office), "employeeCode", "fromDate"';

/** SQL for a month's `RegisterRow`s, each with its application's `id`. */
export function registerOf(month: string, scope?: Scope): string {
  if (!isMonth(month)) throw new Refused(invalid('month', { code: 'not-valid' }));
  const first = `date '${month}-01'`;
  const last = `(${first} + interval '1 month -1 day')::date`;
  return `
    select a.id, e.employee_code as "employeeCode", e.name, e.designation, e.office, a.kind,
      a.leave_type_code as "leaveTypeCode", t.name as "leaveTypeName", t.name_hi as "leaveTypeNameHi",
      spell.first as "fromDate", spell.last as "toDate", counted.days, ${numberOf('a')} as number
    from applications a
    join employees e on e.id = a.employee_id
    left join leave_types t on t.code = a.leave_type_code
    cross join lateral (select greatest(a.from_date, ${first}), least(${lastInService}, ${last})) spell (first, last)
    cross join lateral (select ${daysBetween('spell.first', 'spell.last')} offset 0) counted (days)
    where ${isTakenInService} and daterange(a.from_date, a.blocked_until, '[]') && daterange(${first}, ${last}, '[]')
      and counted.days > 0 and ${inScope('a.employee_id', scope)}`;
}

interface RegisterQuery {
  month: string;
  scope?: Scope;
  limit: number;
  cursor?: string;
}

/** A cursor is the id of the last application shown, which keeps its place even if it leaves the register. */
export async function readRegister(
  { database }: Context,
  { month, scope, limit, cursor }: RegisterQuery,
): Promise<Page<RegisterRow>> {
  if (!z.guid().optional().safeParse(cursor).success)
    throw new Refused(invalid('cursor', { code: 'not-valid' }));
  const values = [...(scope?.values ?? []), cursor ?? null, limit + 1];
  const [$cursor, $limit] = [`$${values.length - 1}::uuid`, `$${values.length}`];
  const statement = `
    with spells as (${registerOf(month, scope)})
    select (select count(*) from spells) as total, coalesce(json_agg(page order by ${REGISTER_ORDER}), '[]') as rows
    from (
      select * from spells
      where ${$cursor} is null or id <> ${$cursor} and (${REGISTER_ORDER}) > (
        select office_key(e.office), e.employee_code, a.from_date
        from applications a join employees e on e.id = a.employee_id where a.id = ${$cursor})
      order by ${REGISTER_ORDER} limit ${$limit}
    ) page`;
  type Found = { total: number; rows: (RegisterRow & { id: string })[] };
  const [{ total, rows }] = (await inSnapshot(database, ({ query }) => query(statement, values))) as [Found];
  return {
    items: rows.slice(0, limit).map(({ id, ...row }) => row),
    total,
    nextCursor: rows.length > limit ? (rows[limit - 1]?.id ?? null) : null,
  };
}
