import {
  dateInIndia,
  hasOwnBalance,
  invalid,
  LIMITS,
  plusYears,
  yearOf,
  type Refusal,
} from '@employee-records/core';
import {
  halfYearStart,
  type CreditReply,
  type CreditRequest,
  type RefusedFor,
} from '@employee-records/core/office';
import { readPolicy, typeOf } from '../leave-account/policy.js';
import { lockFor } from '../database/locks.js';
import { Refused } from '../refused.js';
import { addToLog } from '../personnel/log.js';
import { findPeople, peopleWithIds, scopeFilter } from './scope.js';
import type { Desk } from './write.js';

const BATCH = 5000;
const PEOPLE_NAMED = 10;
const EARLIEST = '1900-01-01';

async function peopleAskedFor({ transaction, clerk }: Desk, { employeeIds, designation }: CreditRequest) {
  const named = employeeIds && (await findPeople(transaction, clerk, employeeIds)).map(({ id }) => id);
  const rows = await transaction.query<{ id: string }>(
    `select e.id from employees e
     where coalesce(e.id = any($1::uuid[]), e.active) and ($2::text is null or lower(e.designation) = lower($2))
       and ${await scopeFilter(transaction, clerk)} order by e.id`,
    [named ?? null, designation ?? null],
  );
  return rows.map(({ id }) => id);
}

async function checkTerms({ transaction, now }: Desk, { leaveTypeCode, date }: CreditRequest) {
  const type = typeOf(await readPolicy(transaction), leaveTypeCode);
  if (!type) throw new Refused(invalid('leaveTypeCode', { code: 'unknown-leave-type' }));
  if (!hasOwnBalance(type)) throw new Refused(invalid('leaveTypeCode', { code: 'no-own-balance' }));
  const latest = plusYears(dateInIndia(now), LIMITS.yearsAhead);
  if (date < EARLIEST) throw new Refused(invalid('date', { code: 'too-early', date: EARLIEST }));
  if (date > latest) throw new Refused(invalid('date', { code: 'too-late', date: latest }));
  return type;
}

/** Those who do not have the credit yet. If the table would refuse it for anyone, the refusal names them. */
async function peopleDue(desk: Desk, request: CreditRequest, ids: string[]): Promise<string[]> {
  const { leaveTypeCode, date, days, orderNumber } = request;
  const { carriesForward } = await checkTerms(desk, request);
  const select = (columns: string, table: string, condition: string, ...values: unknown[]) =>
    desk.transaction.query<{ id: string; days?: number }>(
      `select distinct ${columns} from ${table}
       where employee_id in (select unnest($1::uuid[])) and leave_type_code = $2 and ${condition}`,
      [ids, leaveTypeCode, ...values],
    );
  async function refuseFor(rows: { id: string }[], refusal: Refusal) {
    if (rows.length === 0) return;
    const people = await peopleWithIds(
      desk.transaction,
      rows.slice(0, PEOPLE_NAMED).map(({ id }) => id),
    );
    throw new Refused(Object.assign(refusal, { people, peopleTotal: rows.length } satisfies RefusedFor));
  }

  const holders = await select(
    'employee_id as id, days',
    'leave_credits',
    'date = $3 and order_number = $4',
    date,
    orderNumber,
  );
  await refuseFor(
    holders.filter((holder) => holder.days !== days),
    invalid('days', { code: 'credit-differs' }),
  );
  const credited = new Set(holders.map(({ id }) => id));
  const statedLater = await select(
    'employee_id as id',
    'opening_balances',
    'year > $3 and $4',
    yearOf(date),
    carriesForward,
  );
  await refuseFor(
    statedLater.filter(({ id }) => !credited.has(id)),
    invalid('date', { code: 'credit-before-opening' }),
  );
  return ids.filter((id) => !credited.has(id));
}

export async function credit(desk: Desk, request: CreditRequest): Promise<CreditReply> {
  const { transaction, clerk, now } = desk;
  const { leaveTypeCode, date, days, orderNumber, note, employeeIds, designation, dryRun } = request;
  const asked = await peopleAskedFor(desk, request);
  const passedOver = employeeIds || designation ? asked.filter((id) => id === clerk.id) : [];
  const ids = asked.filter((id) => !passedOver.includes(id));
  if (employeeIds && passedOver.length > 0 && ids.length === 0) throw new Refused({ code: 'not-allowed' });

  await transaction.query(`select ${lockFor('deskRequest', '$1')}`, [orderNumber]);
  const due = await peopleDue(desk, request, ids);
  const similar = await transaction.query<CreditReply['similar'][number]>(
    `select order_number as "orderNumber", date, days, count(*) as people from leave_credits
     where employee_id in (select unnest($1::uuid[])) and leave_type_code = $2 and (date, order_number) <> ($3, $5)
       and sign(days) = sign($4::numeric) and date >= $6::date and date < $6::date + interval '6 months'
     group by 1, 2, 3 order by people desc, date limit 10`,
    [ids, leaveTypeCode, date, days, orderNumber, halfYearStart(date)],
  );

  if (!dryRun && due.length > 0) {
    for (let start = 0; start < due.length; start += BATCH) {
      desk.reportProgress((100 * start) / due.length);
      await transaction.query(
        `insert into leave_credits
           (employee_id, leave_type_code, date, days, order_number, note, recorded_by, recorded_at)
         select unnest($1::uuid[]), $2, $3, $4, $5, $6, $7, $8 on conflict do nothing`,
        [due.slice(start, start + BATCH), leaveTypeCode, date, days, orderNumber, note, clerk.id, now],
      );
    }
    await addToLog(desk, { action: 'credit', orderNumber, details: { leaveTypeCode, date, days } }, due);
  }
  const leftOut = await peopleWithIds(transaction, passedOver);
  return { added: due.length, unchanged: ids.length - due.length, leftOut, similar };
}
