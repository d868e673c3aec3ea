import { dateInIndia, invalid, LIMITS, plusYears, type Refusal } from '@employee-records/core';
import type { CreditReply, CreditRequest } from '@employee-records/core/office';
import { brokenConstraint } from '../database/database.js';
import { lockFor } from '../database/locks.js';
import { Refused } from '../refused.js';
import { addToLog } from './log.js';
import { findPeople, peopleWithIds, scopeFilter } from './scope.js';
import type { Desk } from './write.js';

const BATCH = 5000;

/** What the table's own guards mean for the form. */
const REFUSALS: Record<string, Refusal> = {
  credit_differs: invalid('days', { code: 'credit-differs' }),
  credit_before_stated_opening: invalid('date', { code: 'credit-before-opening' }),
  credit_needs_own_balance: invalid('leaveTypeCode', { code: 'no-own-balance' }),
};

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

/** A preview is the credit itself, undone, so that it meets every refusal that confirming would. */
export async function credit(desk: Desk, request: CreditRequest): Promise<CreditReply> {
  const { transaction, clerk, now } = desk;
  const { date, days, orderNumber, note, employeeIds, designation, dryRun } = request;
  const asked = await peopleAskedFor(desk, request);
  const passedOver = employeeIds || designation ? asked.filter((id) => id === clerk.id) : [];
  const ids = asked.filter((id) => !passedOver.includes(id));
  if (employeeIds && passedOver.length > 0 && ids.length === 0) throw new Refused({ code: 'not-allowed' });

  const [type] = await transaction.query<{ code: string }>(
    'select code from leave_types where upper(code) = upper($1)',
    [request.leaveTypeCode],
  );
  if (!type) throw new Refused(invalid('leaveTypeCode', { code: 'unknown-leave-type' }));
  const [earliest, latest] = [
    plusYears(dateInIndia(now), -LIMITS.yearsAhead),
    plusYears(dateInIndia(now), LIMITS.yearsAhead),
  ];
  if (date < earliest) throw new Refused(invalid('date', { code: 'too-early', date: earliest }));
  if (date > latest) throw new Refused(invalid('date', { code: 'too-late', date: latest }));

  await transaction.query(`select ${lockFor('deskRequest', '$1')}`, [orderNumber]);
  const similar = await transaction.query<CreditReply['similar'][number]>(
    `select order_number as "orderNumber", date, days, count(*) as people from leave_credits
     where employee_id = any($1::uuid[]) and leave_type_code = $2 and (date, order_number) <> ($3, $5)
       and sign(days) = sign($4::numeric) and extract(year from date) = extract(year from $3::date)
       and (extract(month from date) > 6) = (extract(month from $3::date) > 6)
     group by 1, 2, 3 order by people desc, date limit 10`,
    [ids, type.code, date, days, orderNumber],
  );

  const credited: string[] = [];
  await transaction.script('savepoint preview');
  for (let start = 0; start < ids.length; start += BATCH) {
    desk.reportProgress((100 * start) / ids.length);
    const rows = await transaction
      .query<{ id: string }>(
        `insert into leave_credits
           (employee_id, leave_type_code, date, days, order_number, note, recorded_by, recorded_at)
         select unnest($1::uuid[]), $2, $3, $4, $5, $6, $7, $8 on conflict do nothing returning employee_id as id`,
        [ids.slice(start, start + BATCH), type.code, date, days, orderNumber, note, clerk.id, now],
      )
      .catch((error: unknown) => {
        const refusal = REFUSALS[brokenConstraint(error) ?? ''];
        throw refusal ? new Refused(refusal) : error;
      });
    credited.push(...rows.map(({ id }) => id));
  }
  const added = credited.length;
  if (dryRun) await transaction.script('rollback to preview');
  else if (added > 0)
    await addToLog(
      desk,
      { action: 'credit', orderNumber, details: { leaveTypeCode: type.code, date, days } },
      credited,
    );
  return {
    added,
    unchanged: ids.length - added,
    leftOut: await peopleWithIds(transaction, passedOver),
    similar,
  };
}
